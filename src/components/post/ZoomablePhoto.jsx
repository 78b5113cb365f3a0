import {StyleSheet} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useDevice} from '../../device/DeviceContext';

/** Two fingers zoom and move the photo until they lift. One finger is the pager's. */
export default function ZoomablePhoto({photo}) {
  const {CachedImage} = useDevice();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(Math.max(1, event.scale));
    },
    onFinalize: () => {
      'worklet';
      scale.set(withTiming(1));
    },
  });
  const panGesture = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    },
    onFinalize: () => {
      'worklet';
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        aria-label={photo.altText || 'Photo'}
        style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          {/* The feed size is cached, and shows until the full size arrives. */}
          {[photo.feedUrl, photo.url].map(uri => (
            <CachedImage
              key={uri}
              source={{uri}}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ))}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: {width: '100%', height: '100%'},
});
