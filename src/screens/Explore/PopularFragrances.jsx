import FragranceRail, {
  RAIL_CARD_WIDTH,
} from '../../components/fragrance/FragranceRail';
import Section from '../../components/Section';
import RailSkeleton from '../../components/skeleton/RailSkeleton';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';

export default function PopularFragrances({query, title}) {
  useRetryOnReconnect(query);
  if (query.isError && !query.data) {
    return null;
  }
  return (
    <Section title={title} hasGutter>
      {query.data ? (
        <FragranceRail fragrances={query.data.items} showsTier={false} />
      ) : (
        <RailSkeleton cardWidth={RAIL_CARD_WIDTH} />
      )}
    </Section>
  );
}
