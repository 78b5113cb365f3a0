import {CURRENCY_NAMES} from '@spritzfolk/rules/money';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import ActionSheet from '../../components/ActionSheet';
import Chip, {ChipGroup} from '../../components/Chip';
import Text from '../../components/Text';
import {pluralize} from '../../format';
import {spacing} from '../../theme';
import FreeLimitNotice from './FreeLimitNotice';

function hasAssumedCurrency({row}) {
  return row.isCurrencyAssumed && row.purchasePrice !== null;
}

function CurrencyChip({currency, onUpdateDrafts}) {
  const [isChoosing, setIsChoosing] = useState(false);

  function changeCurrency(code) {
    onUpdateDrafts(({row}) => row.isCurrencyAssumed && {currency: code});
  }

  return (
    <ChipGroup>
      <Chip
        label={`Prices read as ${currency}`}
        icon="pencil-outline"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title="Currency"
          actions={[...CURRENCY_NAMES].map(([code, name]) => ({
            label: `${name} (${code})`,
            onPress: () => changeCurrency(code),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ChipGroup>
  );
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
            `${undecidedCount} ${pluralize(undecidedCount, 'needs', 'need')} your choice. `}
          Nothing is saved yet.
        </Text>
      </View>
      {assumedCurrency && (
        <CurrencyChip
          currency={assumedCurrency}
          onUpdateDrafts={onUpdateDrafts}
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
