import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {StyleSheet, View} from 'react-native';

import Text from '../../../components/Text';
import {colors, spacing} from '../../../theme';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
// Twelve columns leave no room for larger type.
const MAX_FONT_SCALE = 1.2;

/** @param months The result of `countWearsPerMonth`. */
export default function MonthlyWearChart({months}) {
  const maxCount = Math.max(1, ...months.map(month => month.wearCount));
  const description = months
    .map(
      ({month, wearCount}) => `${format(parseISO(month), 'MMMM')} ${wearCount}`,
    )
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Wears per month: ${description}`}
      style={styles.chart}>
      {months.map(({month, wearCount}) => (
        <View key={month} style={styles.column}>
          {wearCount > 0 && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {wearCount}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              wearCount === 0 && styles.emptyBar,
              {height: (wearCount / maxCount) * MAX_BAR_HEIGHT},
            ]}
          />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {format(parseISO(month), 'MMMMM')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    alignSelf: 'stretch',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  emptyBar: {backgroundColor: colors.border},
});
