import {deleteSession, updateAccount} from '../../queries/account';
import {entitiesReceived} from '../../queries/api';
import {selectUnsyncedCount, selectVault} from '../vault/selectors';
import {accountReceived, sessionEnded} from './slice';

export function saveAccountChanges(changes) {
  return async dispatch => {
    const account = await updateAccount(changes);
    dispatch(accountReceived(account));
    dispatch(entitiesReceived({members: [account], syncedAt: Date.now()}));
  };
}

/** Unsynced Vault writes stay on the phone until the member signs in again. */
export function signOut() {
  return async (dispatch, getState) => {
    const mayHaveUnsyncedWrites =
      selectUnsyncedCount(getState()) > 0 ||
      selectVault(getState()).storageStatus !== 'restored';
    // Signing out of this phone must also work when the server cannot be told.
    await Promise.allSettled([deleteSession()]);
    dispatch(sessionEnded({keepsLocalData: mayHaveUnsyncedWrites}));
  };
}
