import {ScrollView, StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import FragranceRail, {
  RAIL_CARD_WIDTH,
} from '../../components/fragrance/FragranceRail';
import QueryBoundary from '../../components/QueryBoundary';
import Section from '../../components/Section';
import RailSkeleton from '../../components/skeleton/RailSkeleton';
import Text from '../../components/Text';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {useListPopularFragrancesQuery} from '../../queries/explore';
import {spacing} from '../../theme';

export default function DupeSuggestions({onPick, onOpenPicker}) {
  const luxuryQuery = useListPopularFragrancesQuery('luxury');
  const nicheQuery = useListPopularFragrancesQuery('niche');
  useRetryOnReconnect(nicheQuery);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <Text variant="display">Love the scent, not the price?</Text>
        <Text color="textSecondary">
          Pick a fragrance to see the closest alternatives that cost no more.
        </Text>
        <Button
          label="Choose a fragrance"
          icon="magnify"
          onPress={onOpenPicker}
          style={styles.button}
        />
      </View>
      <QueryBoundary
        query={luxuryQuery}
        skeleton={<RailSkeleton cardWidth={RAIL_CARD_WIDTH} />}>
        {({items}) => (
          <Section title="Luxury icons" hasGutter>
            <FragranceRail
              fragrances={items}
              showsTier={false}
              onPress={onPick}
            />
          </Section>
        )}
      </QueryBoundary>
      {nicheQuery.data && (
        <Section title="Niche favourites" hasGutter>
          <FragranceRail
            fragrances={nicheQuery.data.items}
            showsTier={false}
            onPress={onPick}
          />
        </Section>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.section, paddingBottom: spacing.section},
  introduction: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  button: {marginTop: spacing.sm},
});
