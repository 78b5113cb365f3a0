import {StyleSheet, View} from 'react-native';

import Text from '../../components/Text';
import {formatQuantity, pluralize} from '../../format';
import {spacing} from '../../theme';
import CurrencyChip from './CurrencyChip';
import FreeLimitNotice from './FreeLimitNotice';

function hasAssumedCurrency({row}) {
  return row.isCurrencyAssumed && row.purchasePrice !== null;
}

export default function ReviewSummary({
  drafts,
  plan,
  freeSlotCount,
  onUpdateDrafts,
}) {
  const matchedCount = drafts.filter(
    ({fragrance}) => fragrance && !fragrance.isPrivate,
  ).length;
  const assumedCurrency = drafts.find(hasAssumedCurrency)?.currency;
  const {undecidedCount, overLimitDrafts} = plan;
  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="title">
          {matchedCount} of {drafts.length} {pluralize(drafts.length, 'row')}{' '}
          matched
        </Text>
        <Text variant="detail" color="textSecondary" aria-live="polite">
          {undecidedCount > 0 &&
            `${formatQuantity(undecidedCount, 'needs', 'need')} your choice. `}
          Nothing is saved yet.
        </Text>
      </View>
      {assumedCurrency && (
        <CurrencyChip
          currency={assumedCurrency}
          onChange={currency =>
            onUpdateDrafts(({row}) => row.isCurrencyAssumed && {currency})
          }
        />
      )}
      {overLimitDrafts.size > 0 && (
        <FreeLimitNotice
          freeSlotCount={freeSlotCount}
          advice={`${overLimitDrafts.size} of the ticked rows won’t fit.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
});
