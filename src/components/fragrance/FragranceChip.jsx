import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {StyleSheet, View} from 'react-native';

import {colors, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import BottleArt from './BottleArt';

export default function FragranceChip({fragrance, isRemovable, onPress}) {
  const name = formatFragranceName(fragrance);
  const label = `${name} by ${fragrance.house}`;
  return (
    <Touchable
      aria-label={isRemovable ? `Remove ${label}` : label}
      onPress={() => onPress(fragrance)}
      style={styles.chip}>
      <BottleArt fragrance={fragrance} size={34} />
      <View style={styles.texts}>
        <Text variant="eyebrow" color="textSecondary" numberOfLines={1}>
          {fragrance.house}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
      </View>
      {isRemovable && <Icon name="close" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  texts: {flexShrink: 1, paddingRight: spacing.xs},
});
