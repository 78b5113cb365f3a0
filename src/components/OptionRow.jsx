import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
};

/**
 * A radio button or checkbox, followed by `label` or by `children`.
 * @param {'radio' | 'checkbox'} role
 */
export default function OptionRow({
  role,
  label,
  isSelected,
  style,
  children,
  ...props
}) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.row, style]}
      {...props}>
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      {children ?? <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});
