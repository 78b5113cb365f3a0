import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';

import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import {formatDate} from '../../format';
import {useListModerationLogInfiniteQuery} from '../../queries/moderation';
import {describeLogEntry} from './logEntries';

function findSubjectRoute({postId, fragranceId, userId}, listedUserId) {
  if (postId) {
    return {name: 'Post', params: {postId}};
  }
  if (fragranceId) {
    return {name: 'EditLibraryEntry', params: {fragranceId}};
  }
  return userId && userId !== listedUserId
    ? {name: 'ModerateMember', params: {userId}}
    : null;
}

function LogRow({entry, listedUserId}) {
  const navigation = useNavigation();
  const {icon, summary, actorName} = describeLogEntry(entry);
  const time = `${formatDate(entry.createdAt)}, ${format(entry.createdAt, 'HH:mm')}`;
  const route = findSubjectRoute(entry, listedUserId);
  const linkProps = route
    ? {onPress: () => navigation.push(route.name, route.params)}
    : {accessory: null};

  return (
    <ListRow
      icon={icon}
      label={summary}
      description={[entry.detail, `By ${actorName} · ${time}`]
        .filter(Boolean)
        .join('\n')}
      {...linkProps}
    />
  );
}

/** The whole log or, with `userId`, the entries about one member. */
export default function ModerationLog({userId, header}) {
  const query = useListModerationLogInfiniteQuery(userId);
  return (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      renderItem={({item}) => <LogRow entry={item} listedUserId={userId} />}
      skeleton={<RowSkeleton />}
      emptyState={
        <EmptyState
          icon="history"
          title="Nothing on record"
          message="What moderators do is listed here."
        />
      }
    />
  );
}
