import {useCallback} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';

import {useListItems} from '../../hooks/useListItems';
import {selectDisplayedPost} from '../../store/entities/selectors';
import PagedList from '../PagedList';
import PostSkeleton from '../skeleton/PostSkeleton';
import PostCard from './PostCard';

/**
 * A `PagedList` of post ids, without the posts deleted or blocked since it loaded.
 * @param cachedPostIds Shown until the query has data.
 */
export default function PostList({
  query,
  cachedPostIds,
  isInThread,
  ...listProps
}) {
  const store = useStore();
  const postIds = useListItems(query) ?? cachedPostIds;
  const availablePostIds = useSelector(
    state => postIds?.filter(postId => selectDisplayedPost(state, postId)),
    shallowEqual,
  );
  const renderPost = useCallback(
    ({item: postId}) => <PostCard postId={postId} isInThread={isInThread} />,
    [isInThread],
  );
  // Cards with the same number of media recycle into each other cheaply.
  const getMediaCount = useCallback(
    postId => selectDisplayedPost(store.getState(), postId)?.media.length,
    [store],
  );

  return (
    <PagedList
      query={query}
      items={availablePostIds}
      renderItem={renderPost}
      getItemType={getMediaCount}
      skeleton={<PostSkeleton />}
      {...listProps}
    />
  );
}
