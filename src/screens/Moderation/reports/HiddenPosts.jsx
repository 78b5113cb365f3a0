import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import PostSkeleton from '../../../components/skeleton/PostSkeleton';
import {formatDate} from '../../../format';
import {useToast} from '../../../hooks/useToast';
import {
  useListHiddenPostsInfiniteQuery,
  useRestorePostMutation,
} from '../../../queries/moderation';
import ReviewCard from './ReviewCard';

export default function HiddenPosts() {
  const query = useListHiddenPostsInfiniteQuery();
  const [restorePost] = useRestorePostMutation();
  const showToast = useToast();

  async function handleRestore(post) {
    await restorePost(post.id).unwrap();
    showToast('Post restored');
  }

  return (
    <PagedList
      query={query}
      renderItem={({item: post}) => (
        <ReviewCard
          eyebrow={`Hidden · posted ${formatDate(post.createdAt)}`}
          reasonText={post.hiddenReason}
          member={post.author}
          post={post}
          actions={[{label: 'Restore', onPress: () => handleRestore(post)}]}
        />
      )}
      skeleton={<PostSkeleton />}
      emptyState={
        <EmptyState
          icon="eye-outline"
          title="No hidden posts"
          message="A post that a moderator hides can be restored from here."
        />
      }
    />
  );
}
