import {
  computeCostPerWear,
  GONE_STATUSES,
  isOwned,
} from '@spritzfolk/rules/bottles';
import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {formatMoney} from '@spritzfolk/rules/money';
import {StyleSheet, View} from 'react-native';

import Figure from '../../../components/Figure';
import Flag from '../../../components/fragrance/Flag';
import FragranceTile from '../../../components/fragrance/FragranceTile';
import Text from '../../../components/Text';
import {colors, radii, spacing} from '../../../theme';
import {describeContents, getBottleFlag, getDrawnFillPct} from '../captions';
import FillGauge from '../FillGauge';

function formatAmount(amount, currency) {
  return amount === null ? '—' : formatMoney(amount, currency);
}

export default function BottleSummary({bottle}) {
  const {fragrance, wears, purchasePrice, currency} = bottle;
  const flag = getBottleFlag(bottle);
  const costPerWear = computeCostPerWear(purchasePrice, wears.length);
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <FragranceTile
          fragrance={fragrance}
          fillPct={getDrawnFillPct(bottle)}
          size="42%">
          {flag.label !== '' && <Flag {...flag} />}
        </FragranceTile>
        <View style={styles.texts}>
          <Text variant="eyebrow" color="primary">
            {fragrance.house}
          </Text>
          <Text role="heading" variant="title">
            {formatFragranceName(fragrance)}
          </Text>
          {isOwned(bottle) && <FillGauge bottle={bottle} />}
          <Text variant="detail">{describeContents(bottle)}</Text>
          {purchasePrice !== null && (
            <Text variant="detail" color="textSecondary">
              Paid {formatMoney(purchasePrice, currency)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.figures}>
        {!GONE_STATUSES.includes(bottle.status) && (
          <Figure
            label="Value estimate"
            value={formatAmount(bottle.value)}
            style={styles.figure}
          />
        )}
        {bottle.status !== 'wishlist' && (
          <>
            <Figure
              label="Cost per wear"
              value={formatAmount(costPerWear, currency)}
              style={styles.figure}
            />
            <Figure label="Wears" value={wears.length} style={styles.figure} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.gutter},
  texts: {flex: 1, gap: spacing.xs},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  figure: {flexGrow: 1, alignItems: 'center'},
});
