import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import Text from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {createAppleSession} from '../../queries/appleSignIn';
import {sessionStarted} from '../../store/session/slice';
import {colors, spacing} from '../../theme';

export default function AppleSignInButton() {
  const dispatch = useDispatch();
  const {appleSignIn} = useDevice();
  const [signIn, isSigningIn] = useAsyncAction(async () => {
    const credential = await appleSignIn.requestCredential();
    if (credential) {
      dispatch(sessionStarted(await createAppleSession(credential)));
    }
  });

  if (!appleSignIn) {
    return null;
  }
  return (
    <>
      {isSigningIn ? (
        <ActivityIndicator
          aria-label="Signing in with Apple"
          color={colors.text}
          style={styles.spinner}
        />
      ) : (
        <appleSignIn.Button onPress={signIn} />
      )}
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color="textSecondary">
          or
        </Text>
        <View style={styles.line} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  divider: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  line: {flex: 1, height: 1, backgroundColor: colors.divider},
  spinner: {height: 48},
});
