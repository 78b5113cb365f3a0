import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import FragranceCard from '../../components/fragrance/FragranceCard';
import {RAIL_CARD_WIDTH} from '../../components/fragrance/FragranceRail';
import {useOpenFragrance} from '../../components/fragrance/useOpenFragrance';
import Notice from '../../components/Notice';
import ProTeaser from '../../components/ProTeaser';
import QueryBoundary from '../../components/QueryBoundary';
import Rail from '../../components/Rail';
import Section from '../../components/Section';
import RailSkeleton from '../../components/skeleton/RailSkeleton';
import {useListHomeScentMatchesQuery} from '../../queries/homeScents';
import {selectIsPro} from '../../store/session/slice';
import {spacing} from '../../theme';

function MatchRail({matches}) {
  const openFragrance = useOpenFragrance();
  if (matches.length === 0) {
    return (
      <Notice
        message="No candle or home scent in the library is close to your profile yet."
        style={styles.inset}
      />
    );
  }
  return (
    <Rail
      data={matches}
      keyExtractor={({fragrance}) => fragrance.id}
      renderItem={({item}) => (
        <FragranceCard
          fragrance={item.fragrance}
          flagLabel={`${item.matchPct}% match`}
          onPress={openFragrance}
          style={styles.card}
        />
      )}
    />
  );
}

function HomeScentMatches({profile}) {
  const query = useListHomeScentMatchesQuery(profile);
  return (
    <QueryBoundary
      query={query}
      skeleton={<RailSkeleton cardWidth={RAIL_CARD_WIDTH} />}>
      {({items}) => <MatchRail matches={items} />}
    </QueryBoundary>
  );
}

export default function HomeScents({profile}) {
  const isPro = useSelector(selectIsPro);
  return (
    <Section title="For your home" hasGutter>
      {isPro ? (
        <HomeScentMatches profile={profile} />
      ) : (
        <ProTeaser
          feature="homeScents"
          title="Candles that smell like your shelf"
          message="Candles and diffusers, ranked by how closely they match your profile."
          style={styles.inset}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {width: RAIL_CARD_WIDTH},
  inset: {marginHorizontal: spacing.gutter},
});
