import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, dimensionColors, radii, spacing} from '../../theme';
import Text from '../Text';

const NAME_WIDTH = 76;
const LEVEL_WIDTH = 26;
const MAX_FONT_SCALE = 1.6;

/** The ten dimensions as bars, strongest first. */
export default function DimensionBars({dims}) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const bars = DIMENSIONS.map((name, index) => ({
    name,
    level: Math.round(100 * dims[index]),
  })).sort((a, b) => b.level - a.level);

  return (
    <View style={styles.bars}>
      {bars.map(({name, level}) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${name}, ${level} out of 100`}
          style={styles.row}>
          <Text
            variant="detail"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{width: NAME_WIDTH * fontScale}}>
            {name}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                {width: `${level}%`, backgroundColor: dimensionColors[name]},
              ]}
            />
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{width: LEVEL_WIDTH * fontScale}}>
            {level}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  track: {flex: 1, borderRadius: radii.round, backgroundColor: colors.divider},
  fill: {height: 10, borderRadius: radii.round},
});
