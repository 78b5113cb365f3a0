import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {
  findTopDimensions,
  RECENT_WEAR_DAYS,
} from '@spritzfolk/rules/scentProfile';
import {StyleSheet, View} from 'react-native';

import Figure from '../../components/Figure';
import Notice from '../../components/Notice';
import RadarChart from '../../components/RadarChart';
import Text from '../../components/Text';
import {capitalize, formatQuantity} from '../../format';
import {colors, dimensionColors, radii, spacing} from '../../theme';
import {describeDimensions} from './descriptions';

const HEADLINE_DIMENSION_COUNT = 3;

export default function ProfileSummary({bottles, profile}) {
  const topDimensions = findTopDimensions(profile).filter(
    index => profile[index] > 0,
  );
  const excludedCount = bottles.filter(({fragrance}) => !fragrance.dims).length;
  const includedCount = bottles.length - excludedCount;
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <Text variant="eyebrow" color="textSecondary">
          Your profile
        </Text>
        <Text role="heading" variant="display">
          {capitalize(
            describeDimensions(
              topDimensions.slice(0, HEADLINE_DIMENSION_COUNT),
            ),
          )}
        </Text>
        <Text variant="detail" color="textSecondary">
          {`From ${formatQuantity(includedCount, 'bottle')}. What you wore in the last ${RECENT_WEAR_DAYS} days counts for more.`}
        </Text>
      </View>
      <RadarChart series={[{label: 'Your profile', dims: profile}]} />
      <View style={styles.figures}>
        {topDimensions.map(index => (
          <Figure
            key={index}
            label={DIMENSIONS[index]}
            value={Math.round(100 * profile[index])}
            style={[
              styles.figure,
              {borderTopColor: dimensionColors[DIMENSIONS[index]]},
            ]}
          />
        ))}
      </View>
      {excludedCount > 0 && (
        <Notice
          message={`${formatQuantity(excludedCount, 'bottle is', 'bottles are')} left out: a private fragrance counts once you give it accords.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.gutter, paddingHorizontal: spacing.gutter},
  titles: {gap: spacing.xs},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  figure: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 3,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
