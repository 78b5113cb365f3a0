import {parseISO} from 'date-fns/parseISO';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import Text from '../../../components/Text';
import {colors, spacing} from '../../../theme';
import {formatDay} from '../captions';

const VIEW_BOX_SIZE = 100;
const TOP_PADDING = 5;
const BOTTOM_PADDING = 12;

/** Maps `values` onto 0 to 1. Equal values go to the middle. */
function normalizeValues(values) {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return values.map(value => (range === 0 ? 0.5 : (value - min) / range));
}

function buildLinePath(points) {
  const xs = normalizeValues(points.map(({date}) => parseISO(date).getTime()));
  const ys = normalizeValues(points.map(({value}) => value));
  const plotHeight = VIEW_BOX_SIZE - TOP_PADDING - BOTTOM_PADDING;
  const coordinates = xs.map((x, index) =>
    [x * VIEW_BOX_SIZE, TOP_PADDING + (1 - ys[index]) * plotHeight]
      .map(coordinate => coordinate.toFixed(2))
      .join(' '),
  );
  return `M${coordinates.join('L')}`;
}

/** @param points At least two `{date, value}`, oldest first. */
export default function LineChart({title, points, formatValue, height}) {
  const linePath = buildLinePath(points);
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  const describePoint = ({date, value}) =>
    `${formatValue(value)} on ${formatDay(date)}`;

  function renderCaption({date, value}, align) {
    return (
      <View style={styles.caption}>
        <Text variant="caption" align={align}>
          {formatValue(value)}
        </Text>
        <Text variant="caption" color="textSecondary" align={align}>
          {formatDay(date)}
        </Text>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: from ${describePoint(firstPoint)} to ${describePoint(lastPoint)}`}
      style={styles.chart}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        preserveAspectRatio="none">
        <Path
          d={`${linePath}V${VIEW_BOX_SIZE}H0Z`}
          fill={colors.primary}
          fillOpacity={0.1}
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={styles.captions}>
        {renderCaption(firstPoint, 'left')}
        {renderCaption(lastPoint, 'right')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xs},
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  caption: {flex: 1},
});
