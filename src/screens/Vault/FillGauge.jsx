import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../theme';

/** Decorative: the fill is always written beside it. */
export default function FillGauge({bottle: {fillPct, isLow}}) {
  return (
    <View style={styles.track}>
      <View
        style={[styles.level, isLow && styles.low, {width: `${fillPct}%`}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.skeleton,
  },
  level: {flex: 1, backgroundColor: colors.primary},
  low: {backgroundColor: colors.danger},
});
