import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';

import {colors, maxFontScales, spacing} from '../../theme';
import Text from '../Text';

const HEIGHT = 22;

/** A notched label on a tile's left edge. `color` is a key of `colors`. */
export default function Flag({label, color = 'primary', isAtBottom = false}) {
  return (
    <View style={[styles.flag, isAtBottom ? styles.bottom : styles.top]}>
      <View style={[styles.body, {backgroundColor: colors[color]}]}>
        <Text
          variant="eyebrow"
          color="textInverse"
          maxFontSizeMultiplier={maxFontScales.bar}>
          {label}
        </Text>
      </View>
      <Svg width={8} height={HEIGHT} aria-hidden>
        <Polygon points="0,0 8,0 1,11 8,22 0,22" fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {position: 'absolute', left: 0, flexDirection: 'row'},
  top: {top: spacing.sm},
  bottom: {bottom: 0},
  body: {
    height: HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
});
