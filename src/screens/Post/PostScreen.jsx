import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ListHeading from '../../components/ListHeading';
import PostCard from '../../components/post/PostCard';
import PostList from '../../components/post/PostList';
import UnavailablePost from '../../components/post/UnavailablePost';
import Screen from '../../components/Screen';
import PostSkeleton from '../../components/skeleton/PostSkeleton';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import Text from '../../components/Text';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {
  useGetPostQuery,
  useListRepliesInfiniteQuery,
} from '../../queries/posts';
import {selectDisplayedPost} from '../../store/entities/selectors';
import {spacing} from '../../theme';
import ThreadParents from './ThreadParents';

function ThreadHeader({post}) {
  if (!post) {
    return <UnavailablePost style={styles.stub} />;
  }
  return (
    <>
      {post.replyToId && <ThreadParents postId={post.id} />}
      <PostCard postId={post.id} isSubject />
      {post.replyCount > 0 && <ListHeading title="Replies" />}
    </>
  );
}

function NoReplies({post}) {
  if (!post) {
    return (
      <Text color="textSecondary" align="center" style={styles.stub}>
        It may have been removed.
      </Text>
    );
  }
  return (
    post.state === 'visible' && (
      <EmptyState
        icon="comment-outline"
        title="No replies yet"
        message="Be the first to weigh in."
      />
    )
  );
}

function Thread({postId, post, onRefresh}) {
  const repliesQuery = useListRepliesInfiniteQuery(postId);
  return (
    <PostList
      query={repliesQuery}
      isInThread
      ListHeaderComponent={<ThreadHeader post={post} />}
      skeleton={<RowSkeleton count={2} />}
      emptyState={<NoReplies post={post} />}
      onRefresh={onRefresh}
    />
  );
}

function PostScreenBody({postId, post, query}) {
  if (!post && query.isFetching) {
    return <PostSkeleton count={1} />;
  }
  if (!post && query.isError && query.error.status !== 404) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Thread
      key={postId}
      postId={post?.id ?? postId}
      post={post}
      onRefresh={query.refetch}
    />
  );
}

export default function PostScreen({navigation, route}) {
  const {postId} = route.params;
  const query = useGetPostQuery(postId);
  const post = useSelector(state => selectDisplayedPost(state, postId));
  useRetryOnReconnect(query);

  const replyButton = post?.state === 'visible' && (
    <Button
      label="Write a reply"
      onPress={() => navigation.navigate('Composer', {replyToId: post.id})}
    />
  );
  return (
    <Screen title="Post" footer={replyButton}>
      <PostScreenBody postId={postId} post={post} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stub: {margin: spacing.gutter},
});
