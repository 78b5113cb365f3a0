import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {selectToast, toastDismissed} from '../store/toast/slice';
import {maxFontScales} from '../theme';

const DURATION_MS = 4000;
const DURATION_WITH_BUTTON_MS = 7000;

/**
 * Opening a sheet or dialog dismisses the toast. One that appears while an
 * overlay is open sits at the top, clear of the overlay's buttons.
 */
export default function Toast({bottomInset, hasOverlay}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  useAnnouncement(toast?.message);

  const handleOverlayOpen = useEffectEvent(() => {
    if (toast) {
      dispatch(toastDismissed(toast.id));
    }
  });
  useEffect(() => {
    if (hasOverlay) {
      handleOverlayOpen();
    }
  }, [hasOverlay]);

  if (!toast) {
    return null;
  }
  const {id, message, button} = toast;
  const position = hasOverlay
    ? {top: insets.top, bottom: undefined}
    : {bottom: bottomInset + Math.max(0, keyboardHeight - insets.bottom)};
  const handleButtonPress = () =>
    button.action
      ? dispatch(button.action)
      : navigation.dispatch(StackActions.push(button.screen, button.params));

  return (
    <Snackbar
      key={id}
      visible
      duration={button ? DURATION_WITH_BUTTON_MS : DURATION_MS}
      action={
        button && {
          label: button.label,
          onPress: handleButtonPress,
          maxFontSizeMultiplier: maxFontScales.bar,
        }
      }
      maxFontSizeMultiplier={maxFontScales.bar}
      onDismiss={() => dispatch(toastDismissed(id))}
      wrapperStyle={[styles.wrapper, position]}>
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // `bottomInset` already includes the safe area that Snackbar would add.
  wrapper: {paddingBottom: 0},
});
