import FragranceRail, {
  RAIL_CARD_WIDTH,
} from '../../components/fragrance/FragranceRail';
import Section from '../../components/Section';
import RailSkeleton from '../../components/skeleton/RailSkeleton';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {useListPopularFragrancesQuery} from '../../queries/explore';

export default function PopularFragrances({tier, title}) {
  const query = useListPopularFragrancesQuery(tier);
  useRetryOnReconnect(query);
  if (query.isError) {
    return null;
  }
  return (
    <Section title={title} hasGutter>
      {query.data ? (
        <FragranceRail fragrances={query.data.items} />
      ) : (
        <RailSkeleton cardWidth={RAIL_CARD_WIDTH} />
      )}
    </Section>
  );
}
