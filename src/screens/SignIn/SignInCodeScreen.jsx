import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@spritzfolk/rules/accounts';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import {useDispatch} from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useToast} from '../../hooks/useToast';
import {createSession, requestSignInCode} from '../../queries/account';
import {sessionStarted} from '../../store/session/slice';
import {colors, radii, textStyles} from '../../theme';

export default function SignInCodeScreen({route}) {
  const {email} = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const [signIn, isSigningIn] = useAsyncAction(
    async fullCode => {
      setErrorMessage(null);
      dispatch(sessionStarted(await createSession({email, code: fullCode})));
    },
    error => setErrorMessage(error.message),
  );

  async function resendCode() {
    await requestSignInCode(email);
    inputRef.current?.clear();
    setErrorMessage(null);
    showToast('A new code is on its way.');
  }

  return (
    <Screen title="Check your e-mail" isScrollable>
      <Text color="textSecondary">
        Enter the code we sent to <Text variant="bodyBold">{email}</Text>. It
        works for {SIGN_IN_CODE_TTL_MINUTES} minutes.
      </Text>
      <OtpInput
        ref={inputRef}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={colors.primary}
        onTextChange={setCode}
        onFilled={signIn}
        textInputProps={{'aria-label': 'Sign-in code'}}
        textProps={{maxFontSizeMultiplier: 1.5}}
        theme={{
          pinCodeContainerStyle: styles.digitBox,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {errorMessage && <Notice isError message={errorMessage} />}
      <Button
        label="Sign in"
        isBusy={isSigningIn}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => signIn(code)}
      />
      <Button label="Send a new code" variant="text" onPress={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  digitBox: {
    width: '15%',
    height: 56,
    borderRadius: radii.control,
    borderColor: colors.border,
  },
  digit: {...textStyles.title, color: colors.text},
});
