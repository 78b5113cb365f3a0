import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {colors, radii} from '../../theme';

const SHIMMER_WIDTH = 160;
const SHIMMER_TIMING = {duration: 1300};

/** A grey shape that stands for a line of text or a picture. */
export function SkeletonBlock({width = '100%', height = 12, isRound = false}) {
  const borderRadius = isRound ? radii.round : radii.control;
  return <View style={[styles.block, {width, height, borderRadius}]} />;
}

/** Repeats `children` `count` times under one moving highlight. */
export default function Skeleton({count = 1, style, children}) {
  const {width} = useWindowDimensions();
  const offset = useSharedValue(-SHIMMER_WIDTH);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(width, SHIMMER_TIMING), -1));
  }, [offset, width]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, style]}>
      {Array.from({length: count}, (_, index) => (
        <View key={index}>{children}</View>
      ))}
      <Animated.View style={[styles.shimmer, shimmerStyle]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="shimmer">
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop
                offset={0.5}
                stopColor={colors.background}
                stopOpacity={0.6}
              />
              <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#shimmer)" />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  block: {backgroundColor: colors.skeleton},
  shimmer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: SHIMMER_WIDTH,
  },
});
