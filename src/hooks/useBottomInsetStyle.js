import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** An animated bottom padding that clears the home bar or the keyboard. */
export function useBottomInsetStyle() {
  const {bottom} = useSafeAreaInsets();
  // The offset is negative while the keyboard is open.
  const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
  return useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottom, -keyboardOffset.get()),
  }));
}
