import {updateAccount} from '../../queries/account';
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

/** Drafts and unsynced Vault writes stay on the phone for the next sign-in. */
export function signOut() {
  return (dispatch, getState) => {
    const mayHaveUnsyncedWrites =
      selectUnsyncedCount(getState()) > 0 ||
      selectVault(getState()).storageStatus !== 'restored';
    dispatch(
      sessionEnded({reason: 'signOut', keepsVault: mayHaveUnsyncedWrites}),
    );
  };
}
