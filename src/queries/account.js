import {api} from './api';
import {sendRequest, sendRequestWithToken} from './client';

export function requestSignInCode(email) {
  return sendRequest({method: 'POST', url: '/auth/code', data: {email}});
}

export function createSession({email, code}) {
  return sendRequest({
    method: 'POST',
    url: '/auth/session',
    data: {email, code},
  });
}

export function deleteSession(token) {
  return sendRequestWithToken({method: 'DELETE', url: '/auth/session'}, token);
}

export function fetchAccount() {
  return sendRequest({url: '/me'});
}

export function updateAccount(changes) {
  return sendRequest({method: 'PATCH', url: '/me', data: changes});
}

export function registerPushToken(token) {
  return sendRequest({method: 'PUT', url: '/me/push-token', data: {token}});
}

export const {useCheckHandleQuery} = api.injectEndpoints({
  endpoints: build => ({
    checkHandle: build.query({
      query: handle => ({url: '/me/handle-availability', params: {handle}}),
    }),
  }),
});
