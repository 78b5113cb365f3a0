import {useToast} from '../../hooks/useToast';
import {useBlockMemberMutation} from '../../queries/members';
import ConfirmDialog from '../ConfirmDialog';

export default function BlockDialog({member, onBlocked, onClose}) {
  const [blockMember] = useBlockMemberMutation();
  const showToast = useToast();

  async function handleConfirm() {
    await blockMember(member.id).unwrap();
    showToast(`Blocked @${member.handle}`);
    onBlocked?.();
  }

  return (
    <ConfirmDialog
      title={`Block @${member.handle}?`}
      message="You won’t see each other’s posts or profiles, and any follows between you end. You can unblock them in Settings."
      confirmLabel="Block"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
