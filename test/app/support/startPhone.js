import {VirtualPhone} from './VirtualPhone';
import {createUser, createVirtualServer} from './virtualServer';

jest.useFakeTimers();

/** Each test of the importing file starts with `USER` signed in on `phone`. */
export const USER = createUser('1');
export const phone = new VirtualPhone();
export const {app} = phone;
export let server;

export function goOnline() {
  phone.handleRequest = server.handleRequest;
}

export function goOffline() {
  phone.handleRequest = () => Promise.reject(new Error('Offline'));
}

/** Holds back the next response from `url`. Returns a function that delivers it. */
export function deferResponse(url) {
  let resolveResponse;
  phone.handleRequest = async config => {
    const response = server.handleRequest(config);
    if (config.url === url) {
      goOnline();
      await new Promise(resolve => (resolveResponse = resolve));
    }
    return response;
  };
  return () => {
    resolveResponse();
    return jest.advanceTimersByTimeAsync(0);
  };
}

export function selectState(selector, ...args) {
  return selector(phone.store.getState(), ...args);
}

beforeEach(async () => {
  server = createVirtualServer(USER);
  goOnline();
  await phone.start(USER);
});
afterEach(() => phone.reset());
