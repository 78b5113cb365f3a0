import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {maxFontScales, spacing} from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import Flag from './Flag';
import FragranceTile from './FragranceTile';

/** For a rail or a two-column grid. `children` are further lines under the name. */
function FragranceCard({
  fragrance,
  fillPct,
  flagLabel = fragrance.tier,
  flagColor,
  isFlagAtBottom,
  onPress,
  style,
  children,
}) {
  return (
    <Touchable onPress={() => onPress(fragrance)} style={[styles.card, style]}>
      <FragranceTile fragrance={fragrance} fillPct={fillPct}>
        {Boolean(flagLabel) && (
          <Flag
            label={flagLabel}
            color={flagColor}
            isAtBottom={isFlagAtBottom}
          />
        )}
      </FragranceTile>
      <View style={styles.details}>
        <Text variant="eyebrow" color="textSecondary" numberOfLines={1}>
          {fragrance.house}
        </Text>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.heading}>
          {formatFragranceName(fragrance)}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  details: {gap: 2},
});

export default memo(FragranceCard);
