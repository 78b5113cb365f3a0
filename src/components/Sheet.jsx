import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {useBottomInsetStyle} from '../hooks/useBottomInsetStyle';
import {colors, radii, spacing} from '../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SheetScrollView from './SheetScrollView';
import Text, {BarFontScale} from './Text';

const SLIDE_TIMING = {duration: 300};
const DISMISS_DISTANCE = 80;

function SheetContent({title, onClose, footer, contentStyle, children}) {
  const {height: windowHeight} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = useBottomInsetStyle();
  const offset = useSharedValue(windowHeight / 2);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const maxHeight = windowHeight - insets.top - spacing.xl;

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal
      style={[styles.sheet, {maxHeight}, bottomInsetStyle, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={() => onClose()} />
          </View>
        </View>
      </GestureDetector>
      <SheetScrollView contentContainerStyle={[styles.content, contentStyle]}>
        {children}
      </SheetScrollView>
      {footer && (
        <View style={styles.footer}>
          <BarFontScale>{footer}</BarFontScale>
        </View>
      )}
    </Animated.View>
  );
}

/** A bottom sheet. Mount it to open it, and unmount it in `onClose`. */
export default function Sheet(props) {
  return (
    <Overlay placement="bottom" onClose={props.onClose}>
      <SheetContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 6,
    paddingVertical: spacing.xs,
  },
  title: {flex: 1},
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
