import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {accountRefreshRequested} from '../../store/session/accountSaga';
import {selectAccount} from '../../store/session/slice';
import ProfileTimeline from './ProfileTimeline';

export default function ProfileScreen({navigation}) {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  useFocusEffect(
    useCallback(() => {
      dispatch(accountRefreshRequested());
    }, [dispatch]),
  );

  return (
    <Screen
      title="Profile"
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <ProfileTimeline member={account} isOwn />
    </Screen>
  );
}
