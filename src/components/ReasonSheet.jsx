import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAsyncAction} from '../hooks/useAsyncAction';
import {spacing} from '../theme';
import Button from './Button';
import Notice from './Notice';
import OptionRow from './OptionRow';
import Sheet from './Sheet';
import Text from './Text';

/**
 * Asks for one reason. It closes after `onConfirm(reason)` succeeds.
 * @param labelsByReason `REPORT_REASONS` or `VIOLATIONS`.
 */
export default function ReasonSheet({
  title,
  message,
  labelsByReason,
  initialReason,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const [selectedReason, setSelectedReason] = useState(initialReason);
  const [error, setError] = useState(null);
  const [handleConfirm] = useAsyncAction(async () => {
    setError(null);
    await onConfirm(selectedReason);
    onClose();
  }, setError);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <>
          {error && <Notice isError message={error.message} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={!selectedReason}
            onPress={handleConfirm}
          />
        </>
      }>
      <Text variant="detail" color="textSecondary">
        {message}
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(labelsByReason).map(([reason, label]) => (
          <OptionRow
            key={reason}
            role="radio"
            label={label}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
