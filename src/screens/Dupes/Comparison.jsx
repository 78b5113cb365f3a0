import {compareFragrances} from '@spritzfolk/rules/comparison';
import {SAVINGS_SIZE_ML} from '@spritzfolk/rules/dupes';
import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {formatMoney} from '@spritzfolk/rules/money';
import {StyleSheet, View} from 'react-native';

import Figure from '../../components/Figure';
import AccordChips from '../../components/fragrance/AccordChips';
import {formatRetailPrice} from '../../components/fragrance/captions';
import FragranceCard from '../../components/fragrance/FragranceCard';
import {useOpenFragrance} from '../../components/fragrance/useOpenFragrance';
import ProTeaser from '../../components/ProTeaser';
import RadarChart from '../../components/RadarChart';
import Section from '../../components/Section';
import Skeleton, {SkeletonBlock} from '../../components/skeleton/Skeleton';
import Text from '../../components/Text';
import {useIsStackedLayout} from '../../hooks/useIsStackedLayout';
import {colors, radii, spacing} from '../../theme';
import Differences from './Differences';
import EstimateNote from './EstimateNote';
import KnownAlternativeBadge from './KnownAlternativeBadge';

function ComparedCard({fragrance, children, ...cardProps}) {
  const openFragrance = useOpenFragrance();
  return (
    <FragranceCard
      fragrance={fragrance}
      isFlagAtBottom
      onPress={openFragrance}
      style={styles.column}
      {...cardProps}>
      <Text variant="caption" color="textSecondary">
        Est. {formatRetailPrice(fragrance)}
      </Text>
      {children}
    </FragranceCard>
  );
}

export default function Comparison({original, dupe}) {
  const {fragrance: alternative, isKnownAlternative, matchPct, savings} = dupe;
  const comparison = compareFragrances(original, alternative);
  const sharedNotes = comparison.notes.shared;
  const hasProFigures = matchPct !== undefined;
  const figureStyle = [styles.figure, useIsStackedLayout() && styles.fullWidth];

  return (
    <>
      <View style={styles.columns}>
        <ComparedCard fragrance={original} flagLabel="Your pick" />
        <ComparedCard
          fragrance={alternative}
          flagLabel="Alternative"
          flagColor="text">
          {isKnownAlternative && <KnownAlternativeBadge />}
        </ComparedCard>
      </View>
      {hasProFigures && (
        <View style={styles.columns}>
          <Figure
            value={`${matchPct}%`}
            label="Match"
            variant="title"
            color="primary"
            style={figureStyle}
          />
          <Figure
            value={formatMoney(savings)}
            label={`Saved per ${SAVINGS_SIZE_ML} ml`}
            variant="title"
            color="success"
            style={figureStyle}
          />
        </View>
      )}
      <Section title="Scent profiles">
        <RadarChart
          series={[original, alternative].map(fragrance => ({
            label: formatFragranceName(fragrance),
            dims: fragrance.dims,
          }))}
        />
      </Section>
      <Section title="What they share">
        <AccordChips accords={comparison.accords.shared} />
        {sharedNotes.length > 0 && (
          <Text>Notes of {sharedNotes.join(', ')}</Text>
        )}
      </Section>
      <Differences
        original={original}
        alternative={alternative}
        comparison={comparison}
      />
      {!hasProFigures && (
        <ProTeaser
          feature="dupes"
          title="How close is it?"
          message="See the match percentage and what you would save."
        />
      )}
      <EstimateNote />
    </>
  );
}

export function ComparisonSkeleton() {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock width="48%" height={170} />
        <SkeletonBlock width="48%" height={170} />
        <SkeletonBlock height={260} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flex: 1},
  figure: {
    flexGrow: 1,
    flexBasis: 0,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  fullWidth: {flexBasis: '100%'},
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.section,
  },
});
