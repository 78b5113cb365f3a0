import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import ErrorState from '../../components/ErrorState';
import Icon from '../../components/Icon';
import PullToRefresh from '../../components/PullToRefresh';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {
  useGetTrendingQuery,
  useListPopularFragrancesQuery,
} from '../../queries/explore';
import {useListSuggestedMembersQuery} from '../../queries/members';
import {colors, radii, spacing} from '../../theme';
import FeaturedTags from './FeaturedTags';
import PopularFragrances from './PopularFragrances';
import SuggestedMembers from './SuggestedMembers';
import {TrendingFragrances, TrendingTags} from './Trending';

export default function ExploreScreen({navigation}) {
  const scrollRef = useRef(null);
  const trendingQuery = useGetTrendingQuery();
  const membersQuery = useListSuggestedMembersQuery();
  const designerQuery = useListPopularFragrancesQuery('designer');
  const nicheQuery = useListPopularFragrancesQuery('niche');
  const cloneQuery = useListPopularFragrancesQuery('clone');
  useScrollToTop(scrollRef);
  useRefetchOnFocus(trendingQuery);
  useRetryOnReconnect(trendingQuery);
  useRetryOnReconnect(membersQuery);
  const refreshSections = () =>
    Promise.all(
      [trendingQuery, membersQuery, designerQuery, nicheQuery, cloneQuery].map(
        query => query.refetch().unwrap(),
      ),
    );

  return (
    <Screen title="Explore">
      <ScrollView
        ref={scrollRef}
        refreshControl={<PullToRefresh onRefresh={refreshSections} />}
        contentContainerStyle={styles.content}>
        <Touchable
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}>
          <Icon name="magnify" color="textSecondary" />
          <Text
            color="textSecondary"
            numberOfLines={1}
            style={styles.searchLabel}>
            Search people, fragrances, tags
          </Text>
        </Touchable>
        <FeaturedTags />
        {trendingQuery.isError && !trendingQuery.data && (
          <ErrorState error={trendingQuery.error} onRetry={refreshSections} />
        )}
        <TrendingTags trends={trendingQuery.data?.tags} />
        <TrendingFragrances trends={trendingQuery.data?.fragrances} />
        <SuggestedMembers userIds={membersQuery.data?.items} />
        <PopularFragrances query={designerQuery} title="Designer favourites" />
        <PopularFragrances query={nicheQuery} title="Niche worth knowing" />
        <PopularFragrances query={cloneQuery} title="Big on a budget" />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.section, paddingBottom: spacing.section},
  searchButton: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  searchLabel: {flex: 1},
});
