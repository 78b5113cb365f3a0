import {screen} from '@testing-library/react-native';
import {Pressable} from 'react-native';

import {
  device,
  expectRole,
  expectText,
  fakeApi,
  renderApp,
  tapButton,
} from '../support/renderApp';
import {createUnsignedJws} from '../support/testBilling';

const BUTTON_LABEL = 'Sign in with Apple';

function AppleButton({onPress}) {
  return (
    <Pressable role="button" aria-label={BUTTON_LABEL} onPress={onPress} />
  );
}

async function signInWithApple(requestCredential) {
  device.appleSignIn = {Button: AppleButton, requestCredential};
  await renderApp();
  await tapButton(BUTTON_LABEL);
}

test('a first sign-in leads to Profile setup with the name filled in', async () => {
  await signInWithApple(async () => ({
    identityToken: createUnsignedJws({email: 'amber@example.com'}),
    fullName: 'Amber Collector',
  }));
  expect(await screen.findByDisplayValue('Amber Collector')).toBeOnTheScreen();
});

test('cancelling sends nothing', async () => {
  await signInWithApple(async () => null);
  await expectRole('button', BUTTON_LABEL);
  expect(fakeApi.requests).not.toContain('POST /auth/apple');
});

test('a failure shows its message', async () => {
  await signInWithApple(() => Promise.reject(new Error('Apple is busy.')));
  await expectText('Apple is busy.');
});
