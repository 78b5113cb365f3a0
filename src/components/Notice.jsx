import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';

/** An inline message. `children` go under it, for a button. */
export default function Notice({
  message,
  isError = false,
  icon,
  style,
  children,
}) {
  useAnnouncement(isError ? message : null);
  const color = isError ? 'danger' : 'primary';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-outline';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'off' : 'polite'}
      style={[styles.notice, isError && styles.error, style]}>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <View style={styles.content}>
        <Text variant="detail" color={isError ? 'danger' : 'text'}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  error: {backgroundColor: colors.dangerTint},
  content: {flex: 1, alignItems: 'flex-start', gap: spacing.sm},
});
