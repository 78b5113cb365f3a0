import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import Text from '../../components/Text';
import {
  bottleColors,
  colors,
  dimensionColors,
  radii,
  spacing,
} from '../../theme';

function FramedBottle() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 160" aria-hidden>
      <Rect x={65} y={16} width={30} height={22} rx={3} fill={colors.text} />
      <Rect x={70} y={38} width={20} height={7} fill={bottleColors.collar} />
      <Rect
        x={38}
        y={45}
        width={84}
        height={98}
        rx={10}
        fill={bottleColors.glass}
        stroke={bottleColors.outline}
      />
      <Rect
        x={43}
        y={56}
        width={74}
        height={81}
        rx={6}
        fill={dimensionColors.Warm}
        opacity={0.55}
      />
      <Rect
        x={55}
        y={74}
        width={50}
        height={44}
        rx={2}
        fill={colors.background}
      />
      <Path
        d="M65 95h30"
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M71 84h18M68 106h24"
        stroke={bottleColors.outline}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M26 76v-12h18M134 76v-12h-18M26 116v12h18M134 116v12h-18"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default function FramingTip() {
  return (
    <View style={styles.tip}>
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <FramedBottle />
        </View>
      </View>
      <Text role="heading" variant="heading">
        Fill the frame with the label
      </Text>
      <Text variant="detail" color="textSecondary">
        Show the name and the house, and tilt away any glare. The box works too.
        We don’t keep your photo.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {flexGrow: 1, gap: spacing.xs},
  picture: {
    flexGrow: 1,
    minHeight: 140,
    marginBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
