import {screen, waitFor} from '@testing-library/react-native';

import {getMemberKey, storage, writeJson} from '../../../src/store/storage';
import {createError} from '../../fakeApi/errors';
import {addBottle} from '../../support/vault';
import {
  device,
  expectText,
  failRequests,
  fakeApi,
  renderApp,
  tapButton,
} from '../support/renderApp';

async function openDeleteAccount(memberFields) {
  const member = await fakeApi.createMember(memberFields);
  await addBottle(member);
  await writeJson(getMemberKey(member.id, 'example'), 'private text');
  await renderApp(member, 'settings');
  await tapButton('Delete account');
}

async function confirmDeletion() {
  await tapButton('Delete my account');
  await tapButton('Delete for good');
}

function expectEmptyStorage() {
  return waitFor(async () => expect(await storage.getAllKeys()).toEqual([]));
}

test('deletion is confirmed on the sign-in screen', async () => {
  await openDeleteAccount();
  await confirmDeletion();
  await expectText('Your account has been deleted.');
  await expectText('Send me a code');
});

test('deletion clears the phone’s storage', async () => {
  await openDeleteAccount();
  await confirmDeletion();
  await expectEmptyStorage();
});

test('storage is also cleared when a 401 ends the session first', async () => {
  await openDeleteAccount();
  failRequests(
    'DELETE /me',
    createError(401, 'unauthorized', 'Sign in to continue.'),
  );
  await confirmDeletion();
  await expectEmptyStorage();
});

test('a failed deletion shows the error and can be tried again', async () => {
  await openDeleteAccount();
  failRequests(
    'DELETE /me',
    createError(503, 'unavailable', 'Try again soon.'),
  );
  await confirmDeletion();
  await expectText('Try again soon.');
  expect(screen.getByRole('button', {name: 'Delete for good'})).toBeEnabled();
});

test('a subscriber is warned to cancel in the store', async () => {
  await openDeleteAccount({isPro: true});
  await expectText(/doesn’t cancel a Pro subscription/);
});

test('the Vault can be exported first', async () => {
  await openDeleteAccount();
  await tapButton('Export my Vault first');
  await tapButton(/Export bottles/);
  expect(device.files.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({text: expect.stringContaining('Aventus')}),
  );
});
