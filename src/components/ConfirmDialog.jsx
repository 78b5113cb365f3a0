import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Button from './Button';
import Overlay from './Overlay';
import Text, {BarFontScale} from './Text';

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
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        style={[styles.dialog, {maxHeight}]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <BarFontScale>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={handleConfirm}
            />
            <Button label={cancelLabel} variant="text" onPress={onClose} />
          </BarFontScale>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {borderRadius: radii.sheet, backgroundColor: colors.background},
  content: {
    gap: spacing.sm,
    padding: spacing.section,
    paddingBottom: spacing.md,
  },
  buttons: {
    gap: spacing.xs,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.sm,
  },
});
