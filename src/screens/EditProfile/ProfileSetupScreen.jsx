import {validatePolicyAcceptance} from '@spritzfolk/rules/accounts';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {signOut} from '../../store/session/thunks';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import IdentityFields from './IdentityFields';
import {useProfileForm} from './useProfileForm';

export default function ProfileSetupScreen({navigation}) {
  const dispatch = useDispatch();
  const form = useProfileForm();
  const [acceptsPolicy, setAcceptsPolicy] = useState(false);
  const [policyError, setPolicyError] = useState(null);

  async function handleSubmit() {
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
        <Touchable
          role="checkbox"
          aria-checked={acceptsPolicy}
          onPress={() => setAcceptsPolicy(!acceptsPolicy)}
          style={styles.checkbox}>
          <Icon
            name={acceptsPolicy ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color="primary"
          />
          <Text style={styles.checkboxLabel}>
            I accept the community policy: be kind, and no sales or swaps.
          </Text>
        </Touchable>
        {policyError && !acceptsPolicy && (
          <Text role="alert" variant="caption" color="danger">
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
  checkbox: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.md},
  checkboxLabel: {flex: 1},
  deleteLink: {marginTop: 'auto'},
  policyLink: {alignSelf: 'flex-start', marginLeft: 24},
});
