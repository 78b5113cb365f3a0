import {requestAccountDeletion} from '../../queries/accountDeletion';
import {toastShown} from '../toast/slice';
import {deletionRequested, sessionEnded} from './slice';

export function deleteAccount() {
  return async dispatch => {
    dispatch(deletionRequested());
    await requestAccountDeletion();
    dispatch(sessionEnded({reason: 'deletion'}));
    dispatch(toastShown({message: 'Your account has been deleted.'}));
  };
}
