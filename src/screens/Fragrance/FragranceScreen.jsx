import {formatFragranceName} from '@spritzfolk/rules/fragrances';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PostList from '../../components/post/PostList';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import {useShareLink} from '../../hooks/useShareLink';
import {useGetFragranceQuery} from '../../queries/fragrances';
import {useListFragrancePostsInfiniteQuery} from '../../queries/posts';
import FragranceActionBar from './FragranceActionBar';
import FragranceDetails from './FragranceDetails';
import {FragranceHeroSkeleton} from './FragranceHero';

export default function FragranceScreen({navigation, route}) {
  const {fragranceId} = route.params;
  const fragranceQuery = useGetFragranceQuery(fragranceId);
  const postsQuery = useListFragrancePostsInfiniteQuery(fragranceId);
  const shareLink = useShareLink();
  const fragrance = fragranceQuery.currentData;
  const title = fragrance ? formatFragranceName(fragrance) : 'Fragrance';
  const openComposer = () => navigation.navigate('Composer', {fragrance});

  return (
    <Screen
      title={title}
      actions={
        fragrance && (
          <>
            <IconButton
              icon="pencil-plus-outline"
              label="Post about this fragrance"
              onPress={openComposer}
            />
            <IconButton
              icon="share-variant-outline"
              label="Share this fragrance"
              onPress={() => shareLink('fragrance', fragrance.id, title)}
            />
          </>
        )
      }
      footer={fragrance && <FragranceActionBar fragrance={fragrance} />}>
      <QueryBoundary
        query={fragranceQuery}
        skeleton={<FragranceHeroSkeleton />}>
        {() => (
          <PostList
            query={postsQuery}
            ListHeaderComponent={<FragranceDetails fragrance={fragrance} />}
            emptyState={
              <EmptyState
                icon="comment-text-outline"
                title="No posts yet"
                message="Tried it? Tell other collectors what you think.">
                <Button
                  label="Write the first"
                  variant="secondary"
                  onPress={openComposer}
                />
              </EmptyState>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
