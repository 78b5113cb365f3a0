import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import {StyleSheet} from 'react-native';

import {radii} from '../../theme';

function Button({onPress, style}) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={radii.control}
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

function formatFullName(name) {
  return [name?.givenName, name?.familyName].filter(Boolean).join(' ') || null;
}

async function requestCredential() {
  try {
    // The library generates the nonce and sends Apple its SHA-256 hash.
    const {identityToken, authorizationCode, nonce, fullName} =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
    return {
      identityToken,
      authorizationCode,
      nonce,
      fullName: formatFullName(fullName),
    };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw new Error('Apple couldn’t sign you in. Try again, or use e-mail.', {
      cause: error,
    });
  }
}

/** @type {import('../DeviceContext').AppleSignIn | null} */
export const appleSignIn = appleAuth.isSupported
  ? {Button, requestCredential}
  : null;

const styles = StyleSheet.create({
  // The native button has no size of its own.
  button: {width: '100%', height: 48},
});
