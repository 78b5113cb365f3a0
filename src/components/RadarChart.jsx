import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Polygon, Text as SvgText} from 'react-native-svg';

import {colors, fonts, spacing} from '../theme';
import Text from './Text';

const WIDTH = 348;
const HEIGHT = 264;
const RADIUS = 102;
const LABEL_DISTANCE = 1.12;
const LABEL_FONT_SIZE = 12;
// Zero is a small ring, not the centre, so that a sparse profile keeps an area.
const ZERO_RADIUS = 14;
const RING_VALUES = [0, 0.25, 0.5, 0.75, 1];
// The dash tells the two series apart without colour.
const SERIES_STYLES = [
  {stroke: colors.primary, fill: colors.primary, fillOpacity: 0.18},
  {
    stroke: colors.text,
    strokeDasharray: '5 4',
    fill: colors.action,
    fillOpacity: 0.3,
  },
];

function getPoint(dimensionIndex, value) {
  const angle = (2 * Math.PI * dimensionIndex) / DIMENSIONS.length;
  const radius = ZERO_RADIUS + (RADIUS - ZERO_RADIUS) * value;
  return {
    x: Math.round(10 * radius * Math.sin(angle)) / 10,
    y: Math.round(-10 * radius * Math.cos(angle)) / 10,
  };
}

function formatPolygonPoints(values) {
  return values
    .map((value, index) => getPoint(index, value))
    .map(({x, y}) => `${x},${y}`)
    .join(' ');
}

function describeSeries({label, dims}) {
  const levels = DIMENSIONS.map(
    (name, index) => `${name} ${Math.round(100 * dims[index])}`,
  );
  return `${label}, out of 100: ${levels.join(', ')}.`;
}

function Axis({index}) {
  const end = getPoint(index, 1);
  const {x, y} = getPoint(index, LABEL_DISTANCE);
  const sideAnchor = x > 0 ? 'start' : 'end';
  return (
    <>
      <Line x2={end.x} y2={end.y} stroke={colors.skeleton} />
      <SvgText
        x={x}
        y={y + LABEL_FONT_SIZE / 3}
        textAnchor={x === 0 ? 'middle' : sideAnchor}
        fontFamily={fonts.medium}
        fontSize={LABEL_FONT_SIZE}
        fill={colors.textSecondary}>
        {DIMENSIONS[index]}
      </SvgText>
    </>
  );
}

function Legend({series}) {
  return (
    <View style={styles.legend}>
      {series.map(({label}, index) => (
        <View key={index} style={styles.legendItem}>
          <Svg width={23} height={4} aria-hidden>
            <Line
              y1={2}
              x2={23}
              y2={2}
              strokeWidth={3}
              {...SERIES_STYLES[index]}
            />
          </Svg>
          <Text variant="caption" style={styles.legendLabel}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * The ten dimensions on a radar. A screen reader reads every value.
 * @param series One or two of `{label, dims}`. Two series get a legend.
 */
export default function RadarChart({series}) {
  return (
    <View
      accessible
      role="img"
      aria-label={series.map(describeSeries).join(' ')}
      style={styles.container}>
      <View style={styles.chart}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
          {RING_VALUES.map(value => (
            <Polygon
              key={value}
              points={formatPolygonPoints(DIMENSIONS.map(() => value))}
              fill="none"
              stroke={value === 1 ? colors.border : colors.skeleton}
            />
          ))}
          {DIMENSIONS.map((name, index) => (
            <Axis key={name} index={index} />
          ))}
          {series.map(({dims}, index) => (
            <Polygon
              key={index}
              points={formatPolygonPoints(dims)}
              strokeWidth={2}
              strokeLinejoin="round"
              {...SERIES_STYLES[index]}
            />
          ))}
        </Svg>
      </View>
      {series.length > 1 && <Legend series={series} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {width: '100%', maxWidth: 420, alignSelf: 'center'},
  chart: {aspectRatio: WIDTH / HEIGHT},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
    rowGap: spacing.xs,
  },
  legendItem: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  legendLabel: {flexShrink: 1},
});
