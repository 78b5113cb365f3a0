import {screen, waitFor} from '@testing-library/react-native';

import {
  expectRole,
  expectText,
  fakeApi,
  fillField,
  fireByLabel,
  renderApp,
  tap,
  tapBottomTab,
  tapButton,
} from '../support/renderApp';

async function requestCode(email) {
  await fillField('E-mail', email);
  await tapButton('Send me a code');
  await expectText('Check your e-mail');
  return fakeApi.mailbox.findLatestCode(email);
}

async function signIn(email) {
  await fillField('Sign-in code', await requestCode(email));
}

describe('sign-in', () => {
  beforeEach(() => renderApp());

  test('a malformed address is explained and not sent', async () => {
    await fillField('E-mail', 'not an address');
    await tapButton('Send me a code');
    await expectText(/Enter an e-mail address/);
    expect(fakeApi.requests).toEqual([]);
  });

  test('a wrong code shows the server’s message', async () => {
    await requestCode('newcomer@example.com');
    await fillField('Sign-in code', '000000');
    await expectText(/That code is wrong/);
  });

  test('Profile setup reports a taken handle while typing', async () => {
    await fakeApi.createMember({handle: 'oud_fan'});
    await signIn('newcomer@example.com');
    await fillField('Handle', 'Oud_Fan');
    await expectText('That handle is taken.');
  });

  test('Profile setup requires accepting the policy', async () => {
    await signIn('newcomer@example.com');
    await fillField('Name', 'Oud Fan');
    await fillField('Handle', 'oud_fan');
    await tapButton('Join Spritzfolk');
    await expectText('Accept the community policy to continue.');
    expect(fakeApi.requests).not.toContain('PATCH /me');
  });
});

describe('a signed-in member', () => {
  let member;
  beforeEach(async () => {
    member = await fakeApi.createMember();
  });

  test('sees a bio over the limit marked while typing', async () => {
    await renderApp(member, 'profile');
    await tapButton('Edit profile');
    await fillField('Bio', `${'a'.repeat(160)}👨‍👩‍👧‍👦`);
    await expectText('Keep your bio to 160 characters.');
  });

  test('is asked before leaving unsaved profile edits', async () => {
    await renderApp(member, 'profile');
    await tapButton('Edit profile');
    await fillField('Bio', 'Mostly vetiver');
    await tapButton('Back');
    await expectText('Discard changes?');
  });

  test('can list their followers', async () => {
    const follower = await fakeApi.createMember({displayName: 'Follower'});
    await follower.put(`/users/${member.id}/follow`);
    await renderApp(member, 'profile');
    await tapButton('1 follower');
    await expectRole('button', 'Follow Follower');
  });

  test('can switch one kind of push off', async () => {
    await renderApp(member, 'settings');
    await fireByLabel('Likes', 'valueChange', false);
    await waitFor(async () =>
      expect((await member.get('/me')).notifPrefs).toEqual({
        replies: true,
        follows: true,
        likes: false,
      }),
    );
  });

  test('can unblock a member', async () => {
    const blocked = await fakeApi.createMember();
    await member.put(`/users/${blocked.id}/block`);
    await renderApp(member, 'settings');
    await tapButton('Blocked members');
    await tapButton(`Unblock @${blocked.handle}`);
    await expectText('You haven’t blocked anyone');
  });

  test('leaves no draft or cache to the next member', async () => {
    const nextMember = await fakeApi.createMember();
    await renderApp(member);
    await tapButton('New post');
    await fillField('Post text', 'A private draft');
    await tapButton('Close');
    await tapBottomTab('Profile');
    await tapButton('Settings');
    await tapButton(member.email);
    await expectText('Sign out?');
    await tapButton('Sign out');

    await signIn(nextMember.email);
    await tap('button', 'New post');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
  });
});
