import {useNavigation} from '@react-navigation/native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {selectToast, toastDismissed} from '../store/toast/slice';

const DURATION_MS = 4000;
const DURATION_WITH_BUTTON_MS = 7000;
// Clears the tab bar and a screen's action bar.
const BOTTOM_OFFSET = 64;

export default function Toast() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useSelector(selectToast);
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }
  const {id, message, button} = toast;
  const handleButtonPress = () =>
    button.action
      ? dispatch(button.action)
      : navigation.navigate(button.screen, button.params);

  return (
    <Snackbar
      key={id}
      visible
      duration={button ? DURATION_WITH_BUTTON_MS : DURATION_MS}
      action={button && {label: button.label, onPress: handleButtonPress}}
      onDismiss={() => dispatch(toastDismissed(id))}
      wrapperStyle={{bottom: BOTTOM_OFFSET + keyboardHeight}}>
      {message}
    </Snackbar>
  );
}
