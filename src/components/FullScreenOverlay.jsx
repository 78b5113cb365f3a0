import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInsetStyle} from '../hooks/useBottomInsetStyle';
import {colors} from '../theme';
import Overlay from './Overlay';

/** Covers the app while mounted. Android's back button calls `onClose`. */
export default function FullScreenOverlay({
  label,
  backgroundColor = colors.background,
  onClose,
  children,
}) {
  const {top} = useSafeAreaInsets();
  const bottomInsetStyle = useBottomInsetStyle();
  return (
    <Overlay placement="fill" onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-modal
        style={[
          styles.content,
          {backgroundColor, paddingTop: top},
          bottomInsetStyle,
        ]}>
        {children}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
