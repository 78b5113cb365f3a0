import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../theme';
import BottleArt from './BottleArt';

/** The bottle on a tinted square. `children`, such as a Flag, lie over it. */
export default function FragranceTile({
  fragrance,
  fillPct,
  size = '100%',
  children,
}) {
  return (
    <View style={[styles.tile, {width: size}]}>
      <View style={StyleSheet.absoluteFill}>
        <BottleArt fragrance={fragrance} fillPct={fillPct} hasBackdrop />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
});
