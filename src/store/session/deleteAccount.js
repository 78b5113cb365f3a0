import {requestAccountDeletion} from '../../queries/accountDeletion';
import {clearMemberStorage} from '../storage';
import {toastShown} from '../toast/slice';
import {selectUserId, sessionEnded} from './slice';

export function deleteAccount() {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    try {
      await requestAccountDeletion();
    } catch (error) {
      // Another request's 401 can end the deleted account's session first, and
      // a session that ends that way keeps its local data.
      if (error.status === 401) {
        await clearMemberStorage(userId);
      }
      throw error;
    }
    dispatch(sessionEnded({reason: 'deletion'}));
    dispatch(toastShown({message: 'Your account has been deleted.'}));
  };
}
