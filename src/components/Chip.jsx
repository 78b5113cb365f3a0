import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// Extends the chip's 38 points to a 44-point target.
const HIT_SLOP = 3;

/** Without `onPress` it is a label. With `isSelected` it is a checkbox. */
export default function Chip({label, icon, isSelected, onPress, ...props}) {
  const color = isSelected ? 'primary' : 'text';
  const style = [styles.chip, isSelected && styles.selected];
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={style}
      {...props}>
      {content}
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({style, ...props}) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  label: {flexShrink: 1},
});
