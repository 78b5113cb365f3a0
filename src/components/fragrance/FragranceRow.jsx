import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import FragranceTile from './FragranceTile';

function FragranceRow({fragrance, onPress, accessory, style}) {
  return (
    <Touchable onPress={() => onPress(fragrance)} style={[styles.row, style]}>
      <FragranceTile fragrance={fragrance} size={52} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {formatFragranceName(fragrance)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {[fragrance.house, fragrance.year].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1, gap: 2},
});

export default memo(FragranceRow);
