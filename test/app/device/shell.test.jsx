import {buildAppLink, buildLinkPath} from '@spritzfolk/rules/links';
import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';

import {
  expectLabel,
  expectRole,
  fakeApi,
  fillField,
  renderApp,
  tapButton,
} from '../support/renderApp';

const urlListeners = new Set();
let reader, post;

beforeEach(async () => {
  Linking.addEventListener.mockImplementation((eventName, listener) => {
    urlListeners.add(listener);
    return {remove: () => urlListeners.delete(listener)};
  });
  const author = await fakeApi.createMember();
  reader = await fakeApi.createMember();
  post = await author.createPost('Smoky today');
});

async function receivePostLink() {
  await waitFor(() => expect(urlListeners.size).toBe(1));
  const url = buildAppLink('post', post.id);
  act(() => urlListeners.forEach(listener => listener({url})));
}

async function signIn() {
  await fillField('E-mail', reader.email);
  await tapButton('Send me a code');
  await expectLabel('Sign-in code');
  await fillField('Sign-in code', fakeApi.state.codes.get(reader.email));
}

async function openFragrancePicker() {
  await tapButton('New post');
  await tapButton('Tag a fragrance');
  await expectLabel('Choose a fragrance');
}

async function expectPostAboveHome() {
  await expectRole('heading', 'Post');
  await tapButton('Back');
  await expectRole('tab', 'For you');
}

describe('links', () => {
  test('a link that launches a signed-out app opens after sign-in', async () => {
    await renderApp(null, buildLinkPath('post', post.id));
    await signIn();
    await expectPostAboveHome();
  });

  test('a link received on the sign-in screen opens after sign-in', async () => {
    await renderApp(null);
    await expectLabel('E-mail');
    await receivePostLink();
    await signIn();
    await expectPostAboveHome();
  });

  test('a linked screen is not covered by the previous screen’s overlay', async () => {
    await renderApp(reader);
    await openFragrancePicker();
    await receivePostLink();
    await expectRole('heading', 'Post');
    expect(screen.queryByLabelText('Choose a fragrance')).not.toBeOnTheScreen();
  });
});

describe('overlays', () => {
  test('screen readers skip the screen only while an overlay is open', async () => {
    await renderApp(reader);
    await openFragrancePicker();
    await waitFor(() =>
      expect(screen.queryByLabelText('Post text')).not.toBeOnTheScreen(),
    );
    await tapButton('Back');
    await expectLabel('Post text');
  });

  test('a full-screen overlay stretches Paper’s surface', async () => {
    await renderApp(reader);
    await openFragrancePicker();
    expect(screen.getByTestId('modal-surface')).toHaveStyle(
      Platform.select({ios: {flex: 1}, android: {height: '100%'}}),
    );
  });

  if (Platform.OS === 'android') {
    test('the back button closes the overlay, not its screen', async () => {
      await renderApp(reader);
      await openFragrancePicker();
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await expectLabel('Post text');
    });
  }
});
