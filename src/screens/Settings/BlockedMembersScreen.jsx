import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {MemberRow} from '../../components/member/MemberList';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import {useToast} from '../../hooks/useToast';
import {
  useListBlockedMembersInfiniteQuery,
  useUnblockMemberMutation,
} from '../../queries/members';

export default function BlockedMembersScreen() {
  const query = useListBlockedMembersInfiniteQuery();
  const [unblockMember] = useUnblockMemberMutation();
  const showToast = useToast();

  async function handleUnblock({id, handle}) {
    await unblockMember(id).unwrap();
    showToast(`Unblocked @${handle}`);
  }

  return (
    <Screen title="Blocked members">
      <PagedList
        query={query}
        renderItem={({item: member}) => (
          <MemberRow member={member}>
            <Button
              label="Unblock"
              aria-label={`Unblock @${member.handle}`}
              variant="secondary"
              isCompact
              onPress={() => handleUnblock(member)}
            />
          </MemberRow>
        )}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            icon="cancel"
            title="You haven’t blocked anyone"
            message="Block someone from their profile or from one of their posts."
          />
        }
      />
    </Screen>
  );
}
