import {sendRequest} from './client';

/** @param {import('../device/DeviceContext').AppleCredential} credential */
export function createAppleSession(credential) {
  return sendRequest({method: 'POST', url: '/auth/apple', data: credential});
}
