import EmptyState from '../../components/EmptyState';
import MemberList from '../../components/member/MemberList';
import Screen from '../../components/Screen';
import {capitalize} from '../../format';
import {useListConnectionsInfiniteQuery} from '../../queries/members';

const EMPTY_TITLES = {
  followers: 'No followers yet',
  following: 'Not following anyone yet',
};

/** Params: `{userId, relation}`, where `relation` is "followers" or "following". */
export default function ConnectionsScreen({route}) {
  const {userId, relation} = route.params;
  const query = useListConnectionsInfiniteQuery({userId, relation});
  return (
    <Screen title={capitalize(relation)}>
      <MemberList
        query={query}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title={EMPTY_TITLES[relation]}
          />
        }
      />
    </Screen>
  );
}
