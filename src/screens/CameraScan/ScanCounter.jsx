import {FREE_SCAN_LIMIT} from '@spritzfolk/rules/scans';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {selectRemainingScanCount} from './useOpenScan';

export default function ScanCounter() {
  const remainingCount = useSelector(selectRemainingScanCount);
  if (remainingCount === Infinity) {
    return null;
  }
  return (
    <View style={styles.counter}>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {remainingCount} of {FREE_SCAN_LIMIT} free scans left
        </Text>
        {Array.from({length: FREE_SCAN_LIMIT}, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < remainingCount && styles.filledDot]}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        A scan counts when you confirm a match.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  label: {flex: 1},
  dot: {
    width: 10,
    height: 10,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: colors.primary,
  },
  filledDot: {backgroundColor: colors.primary},
});
