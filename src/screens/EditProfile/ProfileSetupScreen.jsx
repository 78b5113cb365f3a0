import {validatePolicyAcceptance} from '@spritzfolk/rules/accounts';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import Button from '../../components/Button';
import OptionRow from '../../components/OptionRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {signOut} from '../../store/session/thunks';
import {spacing} from '../../theme';
import IdentityFields from './IdentityFields';
import {useProfileForm} from './useProfileForm';

export default function ProfileSetupScreen({navigation}) {
  const dispatch = useDispatch();
  const form = useProfileForm();
  const [acceptsPolicy, setAcceptsPolicy] = useState(false);
  const [policyError, setPolicyError] = useState(null);

  async function handleSubmit() {
    // The keyboard would cover the policy checkbox and its error.
    Keyboard.dismiss();
    setPolicyError(validatePolicyAcceptance(acceptsPolicy));
    if (form.validateForm() && acceptsPolicy) {
      await form.saveProfile({acceptsPolicy});
    }
  }

  return (
    <Screen
      title="Set up your profile"
      actions={
        <Button
          label="Sign out"
          variant="text"
          isCompact
          onPress={() => dispatch(signOut())}
        />
      }
      footer={<Button label="Join Spritzfolk" onPress={handleSubmit} />}
      isScrollable>
      <IdentityFields form={form} />
      <View>
        <OptionRow
          role="checkbox"
          label="I accept the community policy: be kind, and no sales or swaps."
          isSelected={acceptsPolicy}
          onPress={() => setAcceptsPolicy(!acceptsPolicy)}
        />
        {policyError && !acceptsPolicy && (
          <Text
            role="alert"
            variant="caption"
            color="danger"
            style={styles.policyError}>
            {policyError}
          </Text>
        )}
        <Button
          label="Read the community policy"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Document', {slug: 'policy'})}
          style={styles.policyLink}
        />
      </View>
      <Button
        label="Delete this account"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('DeleteAccount')}
        style={styles.deleteLink}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteLink: {marginTop: 'auto'},
  policyError: {marginLeft: 36, marginTop: spacing.xs},
  policyLink: {alignSelf: 'flex-start', marginLeft: 24},
});
