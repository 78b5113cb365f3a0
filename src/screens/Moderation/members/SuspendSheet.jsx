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
      title="Suspend this member?"
      message={`@${member.handle} will be signed out, and hidden from everyone until reinstated.`}
      labelsByReason={VIOLATIONS}
      initialReason={initialReason}
      confirmLabel="Suspend member"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
