import {requestAccountDeletion} from '../../queries/accountDeletion';
import {toastShown} from '../toast/slice';
import {deletionRequested, selectUserId, sessionEnded} from './slice';

export function deleteAccount() {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    dispatch(deletionRequested());
    await requestAccountDeletion();
    // Another request's 401 may already have ended the session.
    if (selectUserId(getState()) === userId) {
      dispatch(sessionEnded({reason: 'deletion'}));
    }
    dispatch(toastShown({message: 'Your account has been deleted.'}));
  };
}
