import {normalizeEmail, validateEmail} from '@spritzfolk/rules/accounts';
import {useState} from 'react';

import Button from '../../components/Button';
import LegalLinks from '../../components/LegalLinks';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {requestSignInCode} from '../../queries/account';
import AppleSignInButton from './AppleSignInButton';
import WelcomeHero from './WelcomeHero';

export default function SignInScreen({navigation}) {
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  async function sendCode() {
    const email = normalizeEmail(emailText);
    const validationError = validateEmail(email);
    setErrorMessage(validationError);
    if (!validationError) {
      await requestSignInCode(email);
      navigation.navigate('SignInCode', {email});
    }
  }
  const [handleSubmit, isSending] = useAsyncAction(sendCode, error =>
    setErrorMessage(error.message),
  );

  return (
    <Screen header={false} isScrollable>
      <WelcomeHero />
      <AppleSignInButton />
      <TextField
        label="E-mail"
        hint="New or returning, we’ll send you a code. No password needed."
        errorMessage={errorMessage}
        value={emailText}
        onChangeText={setEmailText}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label="Send me a code"
        isBusy={isSending}
        onPress={handleSubmit}
      />
      <LegalLinks />
    </Screen>
  );
}
