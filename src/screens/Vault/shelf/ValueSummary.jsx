import {useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {FREE_BOTTLE_LIMIT, VALUE_HISTORY_DAYS} from '@spritzfolk/rules/bottles';
import {formatMoney, sumMoney} from '@spritzfolk/rules/money';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {formatQuantity, pluralize} from '../../../format';
import {useRetryOnReconnect} from '../../../hooks/useRetryOnReconnect';
import {useGetValueHistoryQuery} from '../../../queries/vault';
import {selectIsPro} from '../../../store/session/slice';
import {selectOwnedBottles, selectVault} from '../../../store/vault/selectors';
import {colors, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';
import LineChart from '../charts/LineChart';
import {useToday} from '../useToday';

const CHART_TITLE = `${VALUE_HISTORY_DAYS}-day value chart`;

const selectSummary = createSelector([selectOwnedBottles], bottles => {
  const values = bottles.flatMap(bottle => bottle.value ?? []);
  return {
    totalValue: sumMoney(values),
    bottleCount: bottles.length,
    unpricedCount: bottles.length - values.length,
  };
});

/** The stored snapshots show offline. Today's point is the live total. */
function ValueChart({totalValue}) {
  const today = useToday();
  // `today` is the cache key, so each new day fetches again.
  const query = useGetValueHistoryQuery(today);
  useRetryOnReconnect(query);
  const pastPoints = useSelector(state => selectVault(state).valueSnapshots)
    .filter(({date}) => date < today)
    .map(snapshot => ({date: snapshot.date, value: snapshot.totalValue}));

  if (pastPoints.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {query.isError
          ? `Your ${CHART_TITLE} couldn’t be loaded.`
          : `Your ${CHART_TITLE} gains a point each day.`}
      </Text>
    );
  }
  return (
    <LineChart
      title={CHART_TITLE}
      points={[...pastPoints, {date: today, value: totalValue}]}
      formatValue={formatMoney}
      height={48}
    />
  );
}

function ChartTeaser() {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Paywall', {feature: 'valueChart'})}
      style={styles.teaser}>
      <Icon name="chart-line" size={20} color="primary" />
      <Text variant="label" color="primary" style={styles.teaserLabel}>
        {CHART_TITLE} with Pro
      </Text>
      <Icon name="chevron-right" size={20} color="primary" />
    </Touchable>
  );
}

export default function ValueSummary() {
  const isPro = useSelector(selectIsPro);
  const {totalValue, bottleCount, unpricedCount} = useSelector(
    selectSummary,
    shallowEqual,
  );
  return (
    <View style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text variant="eyebrow" color="primary">
            Estimated value
          </Text>
          <Text variant="caption" color="textSecondary">
            {isPro || bottleCount > FREE_BOTTLE_LIMIT
              ? formatQuantity(bottleCount, 'bottle')
              : `${bottleCount} of ${FREE_BOTTLE_LIMIT} free bottles`}
          </Text>
        </View>
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {formatMoney(totalValue)}
        </Text>
        <Text variant="caption" color="textSecondary">
          From size and fill level. Not an appraisal.
        </Text>
        {unpricedCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatQuantity(unpricedCount, 'bottle')} with no retail price{' '}
            {pluralize(unpricedCount, 'is', 'are')} left out.
          </Text>
        )}
      </View>
      {isPro ? <ValueChart totalValue={totalValue} /> : <ChartTeaser />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  teaser: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  teaserLabel: {flex: 1},
});
