import {appleAuth} from '@invertase/react-native-apple-authentication';
import NetInfo from '@react-native-community/netinfo';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform, Share} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {check, request, RESULTS} from 'react-native-permissions';
import FileShare from 'react-native-share';

import {appleSignIn} from '../../../src/device/native/appleSignIn';
import {subscribeToNetwork} from '../../../src/device/native/network';
import {createPermissions} from '../../../src/device/native/permissions';
import {shareLink, shareTextFile} from '../../../src/device/native/share';
import {pickSpreadsheet} from '../../../src/device/native/spreadsheetPicker';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: '*/*'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-file-access', () => require('./nodeFileAccess'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

describe('permissions', () => {
  test.each([
    [RESULTS.GRANTED, 'granted'],
    [RESULTS.DENIED, 'undetermined'],
    [RESULTS.BLOCKED, 'denied'],
  ])('the camera result %s becomes %s', async (result, status) => {
    check.mockResolvedValue(result);
    expect(await createPermissions().check('camera')).toBe(status);
  });

  test('a refused camera stays denied when check cannot tell', async () => {
    const permissions = createPermissions();
    request.mockResolvedValue(RESULTS.BLOCKED);
    check.mockResolvedValue(RESULTS.DENIED);
    await permissions.request('camera');
    expect(await permissions.check('camera')).toBe('denied');
  });

  test('photos are granted without a system prompt', async () => {
    expect(await createPermissions().request('photos')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });
});

describe('subscribeToNetwork', () => {
  test('disables reachability requests', () => {
    subscribeToNetwork(jest.fn());
    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    subscribeToNetwork(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState({isConnected, isInternetReachable: false});
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('sharing', () => {
  test('a link goes in the field that the platform reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const url = 'https://example.com/posts/1';
    await shareLink({title: 'A post', url});
    expect(share.mock.lastCall[0]).toMatchObject(
      Platform.select({ios: {url}, android: {message: url}}),
    );
  });

  test('text is shared as a named file', async () => {
    await shareTextFile({
      name: 'vault.csv',
      mimeType: 'text/csv',
      text: 'Hermès',
    });
    const [{url}] = FileShare.open.mock.lastCall;
    expect(url).toMatch(/^file:.*\/vault\.csv$/);
    expect(await FileSystem.readFile(url)).toBe('Hermès');
  });
});

describe('pickSpreadsheet', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'content://1', name: 'a.csv', type: null}]);
  });

  test('returns a local copy that has a MIME type', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///a.csv'},
    ]);
    expect(await pickSpreadsheet()).toEqual({
      kind: 'document',
      uri: 'file:///a.csv',
      name: 'a.csv',
      mimeType: 'application/octet-stream',
    });
  });

  test('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
    await expect(pickSpreadsheet()).rejects.toThrow('Couldn’t open that file.');
  });

  test('returns null when the member cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await pickSpreadsheet()).toBeNull();
  });
});

describe('appleSignIn', () => {
  const CREDENTIAL = {
    identityToken: 'jwt',
    authorizationCode: 'code',
    nonce: 'raw',
  };

  test.each([
    [{givenName: 'Given', familyName: 'Family'}, 'Given Family'],
    [{givenName: null, familyName: null}, null],
    [null, null],
  ])('returns the name %j as %j', async (name, fullName) => {
    appleAuth.performRequest.mockResolvedValue({...CREDENTIAL, fullName: name});
    expect(await appleSignIn.requestCredential()).toEqual({
      ...CREDENTIAL,
      fullName,
    });
  });

  test('returns null when the member cancels', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1001'});
    expect(await appleSignIn.requestCredential()).toBeNull();
  });

  test('turns any other error into a message', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1000'});
    await expect(appleSignIn.requestCredential()).rejects.toThrow(
      'Apple couldn’t sign you in.',
    );
  });
});
