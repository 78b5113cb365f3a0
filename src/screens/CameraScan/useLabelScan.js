import {useNavigation} from '@react-navigation/native';
import {countRemainingScans} from '@spritzfolk/rules/scans';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useDevice} from '../../device/DeviceContext';
import {useAddToVault} from '../../hooks/useAddToVault';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {fetchAccount} from '../../queries/account';
import {confirmScan, createScan} from '../../queries/scans';
import {accountReceived} from '../../store/session/slice';

/**
 * `attempt` is null until a photo is sent. It is then `{photo}` with one of
 * `progress` (of the upload, from 0 to 1), `scan` and `error`.
 */
export function useLabelScan() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {files} = useDevice();
  const addToVault = useAddToVault();
  const [attempt, setAttempt] = useState(null);

  // Another phone can use the last scan, or the last place in the Vault.
  async function handleRefusal(error) {
    if (error.code === 'pro_required') {
      const account = await fetchAccount();
      dispatch(accountReceived(account));
      const feature = countRemainingScans(account) === 0 ? 'scans' : 'vault';
      navigation.navigate('Paywall', {feature});
    }
    throw error;
  }

  const [readPhoto, isReading] = useAsyncAction(async photo => {
    const setProgress = progress =>
      setAttempt(current => ({...current, progress}));
    setAttempt({photo, progress: 0});
    try {
      const filePart = await files.createUploadPart(photo);
      const scan = await createScan(filePart, setProgress).catch(handleRefusal);
      setAttempt({photo, scan});
    } catch (error) {
      setAttempt({photo, error});
    }
  });

  const [confirmCandidate, isConfirming] = useAsyncAction(async fragrance => {
    const {id, sizeMl} = attempt.scan;
    const account = await confirmScan(id, fragrance.id).catch(handleRefusal);
    dispatch(accountReceived(account));
    if (navigation.isFocused()) {
      addToVault(fragrance, {
        sizeMl: sizeMl ?? undefined,
        replacesScreen: true,
      });
    }
  });

  return {attempt, readPhoto, isReading, confirmCandidate, isConfirming};
}
