import {useSelector} from 'react-redux';

import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import PostSkeleton from '../../components/skeleton/PostSkeleton';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {useGetMemberQuery} from '../../queries/members';
import {selectMember} from '../../store/entities/selectors';
import {selectUserId} from '../../store/session/slice';
import MemberMenu from './MemberMenu';
import ProfileTimeline from './ProfileTimeline';

/** Params: `{handle, userId?}`. With `userId`, a stored member shows at once. */
export default function MemberScreen({route}) {
  const {handle, userId} = route.params;
  const query = useGetMemberQuery({handle, userId});
  const member = useSelector(state =>
    selectMember(state, userId ?? query.currentData),
  );
  const isOwn = useSelector(selectUserId) === member?.id;
  useRetryOnReconnect(query);

  if (!member || query.error?.status === 404) {
    return (
      <Screen title="Profile">
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <PostSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Profile" actions={!isOwn && <MemberMenu member={member} />}>
      <ProfileTimeline
        key={member.id}
        member={member}
        isOwn={isOwn}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
