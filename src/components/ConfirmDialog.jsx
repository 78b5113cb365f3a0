import {useEffect} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {colors, radii, spacing} from '../theme';
import Button from './Button';
import Text from './Text';

/** Mount it to open it. It calls `onClose` on cancel, and after `onConfirm` succeeds. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}) {
  useEffect(() => Keyboard.dismiss(), []);

  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onClose()}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={handleConfirm}
            />
            <Button label={cancelLabel} variant="text" onPress={onClose} />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.section,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {
    gap: spacing.sm,
    padding: spacing.section,
    paddingBottom: spacing.sm,
  },
  buttons: {gap: spacing.xs, marginTop: spacing.md},
});
