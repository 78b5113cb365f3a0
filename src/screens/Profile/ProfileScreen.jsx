import {useFocusEffect, useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {accountRefreshRequested} from '../../store/session/accountSaga';
import {selectAccount} from '../../store/session/slice';
import ProfileTimeline from './ProfileTimeline';

export default function ProfileScreen({navigation}) {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const listRef = useRef(null);
  const refreshAccount = useCallback(() => {
    dispatch(accountRefreshRequested());
  }, [dispatch]);
  useFocusEffect(refreshAccount);
  useScrollToTop(listRef);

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
      <ProfileTimeline
        ref={listRef}
        member={account}
        isOwn
        onRefresh={refreshAccount}
      />
    </Screen>
  );
}
