import {sendRequest} from './client';

export function requestAccountDeletion() {
  return sendRequest({method: 'DELETE', url: '/me'});
}
