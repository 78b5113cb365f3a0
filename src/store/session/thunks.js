import {deleteSession, updateAccount} from '../../queries/account';
import {entitiesReceived} from '../../queries/api';
import {accountReceived, sessionEnded} from './slice';

export function saveAccountChanges(changes) {
  return async dispatch => {
    const account = await updateAccount(changes);
    dispatch(accountReceived(account));
    dispatch(entitiesReceived({members: [account], syncedAt: Date.now()}));
  };
}

export function signOut() {
  return async dispatch => {
    // Signing out of this phone must also work when the server cannot be told.
    await Promise.allSettled([deleteSession()]);
    dispatch(sessionEnded({keepsLocalData: false}));
  };
}
