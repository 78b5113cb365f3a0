import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAsyncAction} from '../hooks/useAsyncAction';
import {MIN_TOUCH_SIZE, spacing} from '../theme';
import Button from './Button';
import Icon from './Icon';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

function ReasonOption({label, isSelected, onPress}) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <Text style={styles.optionLabel}>{label}</Text>
    </Touchable>
  );
}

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
          <ReasonOption
            key={reason}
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
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  optionLabel: {flex: 1},
});
