import {StyleSheet, View} from 'react-native';

import Text from '../../../components/Text';

/** Gives chips the label, hint and error of a `TextField`. */
export default function FieldGroup({label, hint, errorMessage, children}) {
  const message = errorMessage || hint;
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(message) && (
        <Text
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}
          aria-live="polite">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
});
