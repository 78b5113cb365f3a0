import {formatMoney} from '@spritzfolk/rules/money';
import {
  computeCostPerWearHistory,
  countWearsPerMonth,
} from '@spritzfolk/rules/wears';
import {useSelector} from 'react-redux';

import ProTeaser from '../../../components/ProTeaser';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import {selectIsPro} from '../../../store/session/slice';
import LineChart from '../charts/LineChart';
import MonthlyWearChart from '../charts/MonthlyWearChart';

const COST_CHART_TITLE = 'Cost per wear over time';

function CostChart({bottle: {purchasePrice, currency, wears}}) {
  const history = computeCostPerWearHistory(purchasePrice, wears);
  if (purchasePrice === null || history.length < 2) {
    return (
      <Text variant="detail" color="textSecondary">
        {purchasePrice === null
          ? 'Add what you paid to watch it fall with each wear.'
          : 'Wear it on another day to start the chart.'}
      </Text>
    );
  }
  return (
    <LineChart
      title={COST_CHART_TITLE}
      points={history.map(({date, costPerWear}) => ({
        date,
        value: costPerWear,
      }))}
      formatValue={value => formatMoney(value, currency)}
      height={96}
    />
  );
}

export default function BottleAnalytics({bottle, today}) {
  const isPro = useSelector(selectIsPro);
  if (!isPro) {
    return (
      <ProTeaser
        feature="analytics"
        title="See how you wear it"
        message="Chart wears per month and cost per wear over time."
      />
    );
  }
  if (bottle.wears.length === 0) {
    return null;
  }
  return (
    <>
      <Section title="Wears per month">
        <MonthlyWearChart months={countWearsPerMonth(bottle.wears, today)} />
      </Section>
      <Section title={COST_CHART_TITLE}>
        <CostChart bottle={bottle} />
      </Section>
    </>
  );
}
