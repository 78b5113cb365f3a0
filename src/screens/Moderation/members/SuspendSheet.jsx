import {VIOLATIONS} from '@spritzfolk/rules/reports';

import ReasonSheet from '../../../components/ReasonSheet';
import {useToast} from '../../../hooks/useToast';
import {useSuspendMemberMutation} from '../../../queries/moderation';

export default function SuspendSheet({member, initialReason, onClose}) {
  const [suspendMember] = useSuspendMemberMutation();
  const showToast = useToast();

  async function handleConfirm(reason) {
    await suspendMember({userId: member.id, reason}).unwrap();
    showToast(`@${member.handle} is suspended`);
  }

  return (
    <ReasonSheet
      title={`Suspend @${member.handle}?`}
      message="They’re signed out and hidden from everyone until you reinstate them."
      labelsByReason={VIOLATIONS}
      initialReason={initialReason}
      confirmLabel="Suspend member"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
