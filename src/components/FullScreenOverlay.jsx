import {StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../theme';

/** Covers the app while mounted. Android's back button calls `onClose`. */
export default function FullScreenOverlay({
  label,
  backgroundColor = colors.background,
  onClose,
  children,
}) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onClose()}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.fill}>
        <View
          role="dialog"
          aria-label={label}
          style={[
            styles.fill,
            {backgroundColor, paddingTop: top, paddingBottom: bottom},
          ]}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {marginTop: 0, marginBottom: 0},
  fill: {flex: 1},
});
