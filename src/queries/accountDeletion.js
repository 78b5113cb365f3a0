import {sendRequestWithToken} from './client';

export function requestAccountDeletion() {
  return sendRequestWithToken({method: 'DELETE', url: '/me'});
}
