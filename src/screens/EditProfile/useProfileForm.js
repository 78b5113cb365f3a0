import {
  normalizeDisplayName,
  validateBio,
  validateDisplayName,
} from '@spritzfolk/rules/accounts';
import {normalizeHandle, validateHandle} from '@spritzfolk/rules/handles';
import {useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useDebounce} from 'use-debounce';

import {useDevice} from '../../device/DeviceContext';
import {SEARCH_DEBOUNCE_MS} from '../../hooks/useSearchText';
import {useCheckHandleQuery} from '../../queries/account';
import {uploadMedia} from '../../queries/uploads';
import {selectAccount} from '../../store/session/slice';
import {saveAccountChanges} from '../../store/session/thunks';

/** The server's answer for exactly `handle`, or undefined while there is none. */
function useHandleAvailability(handle, currentHandle) {
  const [debouncedHandle] = useDebounce(handle, SEARCH_DEBOUNCE_MS);
  const skip =
    debouncedHandle === currentHandle ||
    Boolean(validateHandle(debouncedHandle));
  const {currentData} = useCheckHandleQuery(debouncedHandle, {skip});
  return debouncedHandle === handle ? currentData : undefined;
}

export function useProfileForm() {
  const dispatch = useDispatch();
  const {files} = useDevice();
  const account = useSelector(selectAccount);
  const savedValues = {
    handle: account.handle ?? '',
    displayName: account.displayName ?? '',
    bio: account.bio,
    avatarUrl: account.avatarUrl,
    avatarAsset: null,
  };
  const [values, setValues] = useState(savedValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const profile = {
    handle: normalizeHandle(values.handle),
    displayName: normalizeDisplayName(values.displayName),
    bio: values.bio.trim(),
  };
  const availability = useHandleAvailability(profile.handle, account.handle);
  const errors = {
    handle: validateHandle(profile.handle) ?? availability?.reason,
    displayName: validateDisplayName(profile.displayName),
    bio: validateBio(profile.bio),
  };

  /** Undefined leaves the avatar as it is, and null removes it. */
  async function resolveAvatarId() {
    if (values.avatarAsset) {
      const media = await uploadMedia(
        await files.createUploadPart(values.avatarAsset),
      );
      return media.id;
    }
    return values.avatarUrl ? undefined : null;
  }

  return {
    values,
    hasChanges: !shallowEqual(values, savedValues),
    isHandleAvailable: availability?.isAvailable,
    updateValues: changes => setValues(current => ({...current, ...changes})),
    // A field is not marked wrong before anything has been typed in it.
    getError: name =>
      hasSubmitted || values[name].length > 2 ? errors[name] : null,
    validateForm() {
      setHasSubmitted(true);
      return !Object.values(errors).some(Boolean);
    },
    async saveProfile(extraChanges) {
      const avatarId = await resolveAvatarId();
      await dispatch(
        saveAccountChanges({...profile, avatarId, ...extraChanges}),
      );
    },
  };
}
