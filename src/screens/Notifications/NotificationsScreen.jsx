import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import {useListItems} from '../../hooks/useListItems';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../queries/notifications';
import NotificationRow from './NotificationRow';

function renderNotification({item}) {
  return <NotificationRow notification={item} />;
}

/** Rows keep their highlight until the next fetch, so the member sees what was new. */
function useMarkReadWhileFocused(notifications = []) {
  const isFocused = useIsFocused();
  const [markRead] = useMarkNotificationsReadMutation();
  const latestUnreadAt = notifications
    .filter(notification => !notification.read)
    .map(notification => notification.updatedAt)
    .sort()
    .at(-1);

  useEffect(() => {
    if (isFocused && latestUnreadAt) {
      markRead(latestUnreadAt);
    }
  }, [isFocused, latestUnreadAt, markRead]);
}

export default function NotificationsScreen({navigation}) {
  const query = useListNotificationsInfiniteQuery();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(query);
  useMarkReadWhileFocused(useListItems(query));

  return (
    <Screen title="Notifications">
      <PagedList
        ref={listRef}
        query={query}
        renderItem={renderNotification}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Replies, follows and likes will show up here.">
            <Button
              label="Post your scent of the day"
              onPress={() => navigation.navigate('Composer', {isSotd: true})}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
