import {sendRequest} from './client';

export function checkHealth() {
  return sendRequest({url: '/health'});
}
