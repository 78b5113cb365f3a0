import {useState} from 'react';
import {StyleSheet} from 'react-native';

import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import {useOpenMember} from '../../../components/member/useOpenMember';
import QueryBoundary from '../../../components/QueryBoundary';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import RowSkeleton from '../../../components/skeleton/RowSkeleton';
import SwitchRow from '../../../components/SwitchRow';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {
  useGetModeratedMemberQuery,
  useReinstateMemberMutation,
  useSetOfficialFlagMutation,
} from '../../../queries/moderation';
import {spacing} from '../../../theme';
import ModerationLog from '../ModerationLog';
import MemberSummary from './MemberSummary';
import SuspendSheet from './SuspendSheet';

function OfficialFlagRow({member}) {
  const [setOfficialFlag] = useSetOfficialFlagMutation();
  const [handleChange, isPending] = useAsyncAction(isOfficial =>
    setOfficialFlag({userId: member.id, isOfficial}).unwrap(),
  );
  return (
    <SwitchRow
      label="Official account"
      description="Shows the badge on their profile and posts"
      icon="check-decagram-outline"
      value={member.isOfficial}
      onValueChange={handleChange}
      disabled={isPending}
    />
  );
}

function SuspensionRow({member}) {
  const [reinstateMember] = useReinstateMemberMutation();
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);

  return (
    <>
      {member.isSuspended ? (
        <ListRow
          label="Reinstate"
          icon="account-check-outline"
          onPress={() => setOverlayName('reinstate')}
        />
      ) : (
        <ListRow
          label="Suspend"
          icon="account-cancel-outline"
          isDestructive
          onPress={() => setOverlayName('suspend')}
        />
      )}
      {overlayName === 'suspend' && (
        <SuspendSheet member={member} onClose={closeOverlay} />
      )}
      {overlayName === 'reinstate' && (
        <ConfirmDialog
          title={`Reinstate @${member.handle}?`}
          message="They can sign in again, and their profile and posts come back. Hidden posts stay hidden."
          confirmLabel="Reinstate member"
          onConfirm={() => reinstateMember(member.id).unwrap()}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

function MemberControls({member}) {
  const openMember = useOpenMember();
  const {isSuspended} = member;
  return (
    <>
      <MemberSummary member={member} />
      {!isSuspended && (
        <ListRow
          label="View profile"
          icon="account-outline"
          onPress={() => openMember(member)}
        />
      )}
      <OfficialFlagRow member={member} />
      {(isSuspended || !member.isModerator) && (
        <SuspensionRow member={member} />
      )}
      <Section title="History" hasGutter style={styles.history} />
    </>
  );
}

/** Params: `{userId}`. */
export default function ModerateMemberScreen({route}) {
  const {userId} = route.params;
  const query = useGetModeratedMemberQuery(userId);
  return (
    <Screen title="Moderate account">
      <QueryBoundary query={query} skeleton={<RowSkeleton count={3} />}>
        {member => (
          <ModerationLog
            userId={userId}
            header={<MemberControls member={member} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  history: {paddingTop: spacing.section, paddingBottom: spacing.xs},
});
