import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import SwitchRow from '../../components/SwitchRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectAccount} from '../../store/session/slice';
import {saveAccountChanges} from '../../store/session/thunks';
import SettingsGroup from './SettingsGroup';

function PreferenceSwitch({preferenceKey, ...rowProps}) {
  const dispatch = useDispatch();
  const savedValue = useSelector(selectAccount).notifPrefs[preferenceKey];
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const [savePreference, isSaving] = useAsyncAction(value => {
    setRequestedValue(value);
    return dispatch(saveAccountChanges({notifPrefs: {[preferenceKey]: value}}));
  });
  return (
    <SwitchRow
      {...rowProps}
      value={isSaving ? requestedValue : savedValue}
      onValueChange={savePreference}
    />
  );
}

export default function NotificationSettings() {
  return (
    <SettingsGroup title="Push notifications">
      <PreferenceSwitch
        preferenceKey="replies"
        label="Replies"
        icon="comment-outline"
      />
      <PreferenceSwitch
        preferenceKey="follows"
        label="New followers"
        icon="account-plus-outline"
      />
      <PreferenceSwitch
        preferenceKey="likes"
        label="Likes"
        icon="heart-outline"
      />
    </SettingsGroup>
  );
}
