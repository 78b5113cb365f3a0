import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {MemberRow} from '../../components/member/MemberList';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import {
  useListBlockedMembersInfiniteQuery,
  useUnblockMemberMutation,
} from '../../queries/members';

export default function BlockedMembersScreen() {
  const query = useListBlockedMembersInfiniteQuery();
  const [unblockMember] = useUnblockMemberMutation();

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
              onPress={() => unblockMember(member.id).unwrap()}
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
