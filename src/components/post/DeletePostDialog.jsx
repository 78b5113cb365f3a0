import {useToast} from '../../hooks/useToast';
import {useDeletePostMutation} from '../../queries/posts';
import ConfirmDialog from '../ConfirmDialog';

export default function DeletePostDialog({postId, onDeleted, onClose}) {
  const [deletePost] = useDeletePostMutation();
  const showToast = useToast();

  async function handleConfirm() {
    await deletePost(postId).unwrap();
    showToast('Post deleted');
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title="Delete this post?"
      message="Its text, photos and video are removed for good. Replies from others stay."
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
