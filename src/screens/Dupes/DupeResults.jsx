import {useNavigation} from '@react-navigation/native';
import {MIN_MATCH_PCT} from '@spritzfolk/rules/dupes';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {formatRetailPrice} from '../../components/fragrance/captions';
import FragranceRow from '../../components/fragrance/FragranceRow';
import {useOpenFragrance} from '../../components/fragrance/useOpenFragrance';
import Icon from '../../components/Icon';
import PagedList from '../../components/PagedList';
import ProTeaser from '../../components/ProTeaser';
import QueryBoundary from '../../components/QueryBoundary';
import Section from '../../components/Section';
import {pluralize} from '../../format';
import {colors, radii, spacing} from '../../theme';
import DupeCard, {DupeSkeleton} from './DupeCard';
import EstimateNote from './EstimateNote';
import {useDupes} from './useDupes';

function ResultsHeader({original}) {
  const openFragrance = useOpenFragrance();
  return (
    <View style={styles.header}>
      <FragranceRow
        fragrance={original}
        accessory={<Icon name="chevron-right" color="textSecondary" />}
        onPress={openFragrance}
        style={styles.original}
      />
      <Section
        title="Closest matches"
        subtitle={`Priced up to about ${formatRetailPrice(original)}`}
      />
    </View>
  );
}

function ResultsFooter({isPro, lockedCount}) {
  const teaserTitle =
    lockedCount > 0
      ? `${lockedCount} more ${pluralize(lockedCount, 'match', 'matches')}`
      : 'How close are they?';
  return (
    <View style={styles.footer}>
      {!isPro && (
        <ProTeaser
          feature="dupes"
          title={teaserTitle}
          message="See every alternative, how closely each one matches and what you would save."
        />
      )}
      <EstimateNote />
    </View>
  );
}

function NoResults({title, message, onOpenPicker}) {
  return (
    <EmptyState icon="compare-horizontal" title={title} message={message}>
      <Button label="Try another fragrance" onPress={onOpenPicker} />
    </EmptyState>
  );
}

export default function DupeResults({fragranceId, onOpenPicker}) {
  const navigation = useNavigation();
  const {isPro, originalQuery, dupesQuery} = useDupes(fragranceId);
  const openComparison = useCallback(
    ({id}) => navigation.push('Comparison', {fragranceId, dupeId: id}),
    [navigation, fragranceId],
  );

  return (
    <QueryBoundary query={originalQuery} skeleton={<DupeSkeleton />}>
      {original =>
        original.kind === 'fragrance' ? (
          <PagedList
            query={dupesQuery}
            keyExtractor={dupe => dupe.fragrance.id}
            renderItem={({item}) => (
              <DupeCard dupe={item} onPress={openComparison} />
            )}
            ListHeaderComponent={<ResultsHeader original={original} />}
            skeleton={<DupeSkeleton />}
            endOfList={
              <ResultsFooter
                isPro={isPro}
                lockedCount={dupesQuery.data?.lockedCount}
              />
            }
            emptyState={
              <NoResults
                title="Hard to beat at this price"
                message={`Nothing in the library that costs the same or less is a ${MIN_MATCH_PCT}% match or better.`}
                onOpenPicker={onOpenPicker}
              />
            }
          />
        ) : (
          <NoResults
            title={`${original.name} is a scent for the home`}
            message="The Dupe Finder compares fragrances that you wear."
            onOpenPicker={onOpenPicker}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.section,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  original: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  footer: {gap: spacing.gutter, padding: spacing.gutter},
});
