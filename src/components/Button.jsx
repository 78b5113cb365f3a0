import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';

import {useAsyncAction} from '../hooks/useAsyncAction';
import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  text: 'primary',
  danger: 'danger',
};
// Extends the compact button's 40 points to a 44-point target.
const COMPACT_HIT_SLOP = 2;

/**
 * While a promise from `onPress` is pending, the button shows a spinner and
 * ignores taps. A rejection shows as a toast.
 * @param variant "primary" (one per screen), "secondary", "text" or "danger".
 */
export default function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const [handlePress, isPending] = useAsyncAction(onPress);
  const showsSpinner = isBusy || isPending;
  const labelColor = disabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={disabled || isBusy}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : 0}
      onPress={() => handlePress()}
      style={({pressed}) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && variant !== 'text' && styles.disabled,
        pressed && styles.pressed,
        style,
      ]}
      {...props}>
      {showsSpinner && (
        <ActivityIndicator color={colors[labelColor]} aria-hidden />
      )}
      {icon && !showsSpinner && (
        <Icon name={icon} size={20} color={labelColor} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyBold'}
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: {backgroundColor: colors.action},
  secondary: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  danger: {borderWidth: 1, borderColor: colors.danger},
  compact: {minHeight: 40},
  disabled: {backgroundColor: colors.divider, borderColor: colors.divider},
  pressed: {opacity: 0.85, transform: [{scale: 0.98}]},
  label: {flexShrink: 1},
});
