import {useSelector} from 'react-redux';

import {useToggle} from '../../hooks/useToggle';
import {selectAccount} from '../../store/session/slice';
import ActionSheet from '../ActionSheet';
import {usePostOverlay} from './PostOverlayContext';

/** @param onRemoved Called after the post is deleted or its author is blocked. */
export default function PostMenuSheet({
  post,
  author,
  onOpenPost,
  onRemoved,
  onClose,
}) {
  const openOverlay = usePostOverlay();
  const follow = useToggle('follow', author.id);
  const account = useSelector(selectAccount);
  const isOwnPost = account?.id === author.id;

  const openAction = onOpenPost && {
    label: 'Open post',
    icon: 'comment-text-outline',
    onPress: onOpenPost,
  };
  const authorActions = [
    {
      label: 'Delete post',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () =>
        openOverlay('delete', {postId: post.id, onDeleted: onRemoved}),
    },
  ];
  const readerActions = [
    {
      label: `${follow.isOn ? 'Unfollow' : 'Follow'} @${author.handle}`,
      icon: follow.isOn ? 'account-minus-outline' : 'account-plus-outline',
      onPress: follow.toggle,
    },
    {
      label: 'Report post',
      icon: 'flag-outline',
      onPress: () => openOverlay('report', {target: {postId: post.id}}),
    },
    {
      label: `Block @${author.handle}`,
      icon: 'cancel',
      isDestructive: true,
      onPress: () =>
        openOverlay('block', {member: author, onBlocked: onRemoved}),
    },
    account?.isModerator &&
      post.state === 'visible' && {
        label: 'Hide post',
        icon: 'eye-off-outline',
        isDestructive: true,
        onPress: () => openOverlay('hide', {postId: post.id}),
      },
  ];

  return (
    <ActionSheet
      title="Post options"
      actions={[openAction, ...(isOwnPost ? authorActions : readerActions)]}
      onClose={onClose}
    />
  );
}
