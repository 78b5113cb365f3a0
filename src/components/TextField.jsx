import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme';
import Text from './Text';

/** A labelled input. `errorMessage` replaces `hint`. Other props go to the input. */
export default function TextField({
  label,
  hint,
  hintColor = 'textSecondary',
  errorMessage,
  style,
  ...props
}) {
  const message = errorMessage || hint;
  useAnnouncement(errorMessage);

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={message}
        error={Boolean(errorMessage)}
        style={props.multiline ? styles.multiline : styles.singleLine}
        contentStyle={props.multiline && styles.multilineContent}
        {...props}
      />
      {Boolean(message) && (
        <Text variant="caption" color={errorMessage ? 'danger' : hintColor}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  singleLine: {height: 48},
  multiline: {minHeight: 96},
  multilineContent: {paddingTop: spacing.md, paddingBottom: spacing.md},
});
