import {VIOLATIONS} from '@spritzfolk/rules/reports';

import {useToast} from '../../hooks/useToast';
import {useHidePostMutation} from '../../queries/moderation';
import ReasonSheet from '../ReasonSheet';

export default function HidePostSheet({postId, initialReason, onClose}) {
  const [hidePost] = useHidePostMutation();
  const showToast = useToast();

  async function handleConfirm(reason) {
    await hidePost({postId, reason}).unwrap();
    showToast('Post hidden');
  }

  return (
    <ReasonSheet
      title="Hide this post?"
      message="Its author will still see it, with the reason you choose."
      labelsByReason={VIOLATIONS}
      initialReason={initialReason}
      confirmLabel="Hide post"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
