import {FRAGRANCES} from '../../fakeApi/fragrances';
import {
  app,
  deferResponse,
  goOffline,
  goOnline,
  phone,
  selectState,
  server,
  USER,
} from '../support/startPhone';
import {createUser} from '../support/virtualServer';

const LONGER_THAN_ANY_BACKOFF_MS = 20_000;

describe('sign-out', () => {
  let revokedTokens;

  beforeEach(() => {
    revokedTokens = [];
    server.routes['/auth/session'] = ({headers}) => {
      revokedTokens.push(headers.Authorization);
    };
  });

  test('ends the session on the server once the connection returns', async () => {
    goOffline();
    await phone.dispatch(app.signOut());
    goOnline();
    await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
    expect(revokedTokens).toEqual([`Bearer ${USER.id}`]);
  });

  test('ends the session on the server after a restart', async () => {
    goOffline();
    await phone.dispatch(app.signOut());
    goOnline();
    await phone.restart();
    expect(revokedTokens).toEqual([`Bearer ${USER.id}`]);
    expect(await app.storage.getAllKeys()).toEqual([]);
  });

  test('keeps the next member signed in when the old token gets a 401', async () => {
    goOffline();
    await phone.dispatch(app.signOut());
    await phone.signIn(createUser('2'));
    phone.handleRequest = config =>
      config.url === '/auth/session'
        ? {status: 401}
        : server.handleRequest(config);
    await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
    expect(await app.listKeys('pendingRevocation/')).toEqual([]);
    expect(selectState(app.selectUserId)).toBe('2');
  });

  test('keeps a draft for its author alone', async () => {
    await phone.dispatch(app.draftChanged('post', {text: 'Half a thought'}));
    await phone.dispatch(app.signOut());
    await phone.signIn(createUser('2'));
    expect(selectState(app.selectDrafts)).toEqual({});
    await phone.dispatch(app.signOut());
    await phone.signIn(USER);
    expect(selectState(app.selectDraft, 'post').text).toBe('Half a thought');
  });

  test('leaves an offline phone offline', async () => {
    await phone.dispatch(app.connectionLost());
    phone.store.dispatch(app.signOut());
    expect(selectState(app.selectIsOnline)).toBe(false);
  });
});

describe('after a deletion request gets no response, a 401', () => {
  async function receiveUnauthorized() {
    phone.handleRequest = () => ({status: 401});
    await phone.dispatch(app.syncRequested());
  }

  beforeEach(async () => {
    await phone.dispatch(app.draftChanged('post', {text: 'Half a thought'}));
    goOffline();
    await expect(phone.store.dispatch(app.deleteAccount())).rejects.toThrow();
  });

  test('deletes the member’s data from the phone', async () => {
    await receiveUnauthorized();
    expect(await app.storage.getAllKeys()).toEqual([]);
  });

  test('keeps it if the account has loaded since', async () => {
    await phone.dispatch(app.accountReceived(USER));
    await receiveUnauthorized();
    expect(await app.storage.getAllKeys()).toContain(
      app.getMemberKey(USER.id, 'drafts'),
    );
  });
});

test.each([
  ['a proxy’s 502', false, {status: 502, data: '<h1>Bad Gateway</h1>'}],
  ['a proxy’s 503', false, {status: 503, data: ''}],
  ['the server’s own 503', true, {status: 503, data: {code: 'unavailable'}}],
])('after %s, isOnline is %s', async (_, expectedIsOnline, response) => {
  phone.handleRequest = () => response;
  await phone.dispatch(app.syncRequested());
  expect(selectState(app.selectIsOnline)).toBe(expectedIsOnline);
});

test('a slow account refresh does not undo a later profile edit', async () => {
  const deliverResponse = deferResponse('/me');
  await phone.dispatch(app.appForegrounded());
  server.routes['/me'] = () => ({...USER, handle: 'renamed'});
  await phone.dispatch(app.saveAccountChanges({handle: 'renamed'}));
  await deliverResponse();
  expect(selectState(app.selectAccount).handle).toBe('renamed');
});

test('the Vault still syncs after one of its sagas throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.device.playHaptic.mockImplementationOnce(() => {
    throw new Error('Haptics unavailable');
  });
  await phone.dispatch(app.wearsRequested({bottleIds: [], date: '2026-08-10'}));
  await phone.dispatch(app.addBottles([{fragrance: FRAGRANCES[0]}]));
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
  expect(server.vault.bottles.size).toBe(1);
  expect(logError).toHaveBeenCalledTimes(1);
  logError.mockRestore();
});
