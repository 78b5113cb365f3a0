import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Button from './Button';
import Overlay from './Overlay';
import Text from './Text';

const MAX_HEIGHT_RATIO = 0.8;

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
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  return (
    <Overlay placement="center" onClose={onClose}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        aria-modal
        alwaysBounceVertical={false}
        style={[styles.dialog, {maxHeight}]}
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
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
