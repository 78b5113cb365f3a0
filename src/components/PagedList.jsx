import {FlashList} from '@shopify/flash-list';
import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useListItems} from '../hooks/useListItems';
import {useRetryOnReconnect} from '../hooks/useRetryOnReconnect';
import {colors, spacing} from '../theme';
import ErrorState from './ErrorState';
import PullToRefresh from './PullToRefresh';

const NO_ITEMS = [];
const PREFETCH_DISTANCE_SCREENS = 3;
// New rows at the top should show, not hide above the scroll position.
const POSITION_MAINTENANCE = {disabled: true};

function getItemKey(item) {
  return item.id ?? item;
}

/**
 * Returns the list's `onEndReached`. FlashList calls it only once for each
 * `data`, so a call during a fetch takes effect when that fetch ends.
 */
function useNextPageLoader(query, data) {
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  const [dataAtEndReached, setDataAtEndReached] = useState(null);
  const shouldFetch =
    dataAtEndReached === data && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage]);

  return () => setDataAtEndReached(data);
}

function ListFooter({query, endOfList}) {
  if (query.isError) {
    const onRetry = query.hasNextPage ? query.fetchNextPage : query.refetch;
    return <ErrorState error={query.error} onRetry={onRetry} />;
  }
  if (query.hasNextPage || query.isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return endOfList;
}

function ListPlaceholder({query, skeleton, emptyState}) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.currentData && !query.hasNextPage ? emptyState : skeleton;
}

/**
 * A list of a query's items, with loading, empty, error, refresh and next-page
 * states. Other props go to FlashList.
 * @param query The result of an infinite query, or of a query for `{items}`.
 * @param items Replaces the query's own items.
 * @param onRefresh Refreshes the list's header when the member pulls down.
 */
export default function PagedList({
  query,
  items,
  skeleton,
  emptyState,
  endOfList = null,
  onRefresh,
  ...listProps
}) {
  useRetryOnReconnect(query);
  const queryItems = useListItems(query);
  const data = items ?? queryItems ?? NO_ITEMS;
  const handleEndReached = useNextPageLoader(query, data);

  function refreshList() {
    onRefresh?.();
    return query.refetch({refetchCachedPages: false}).unwrap();
  }

  return (
    <FlashList
      data={data}
      keyExtractor={getItemKey}
      onEndReached={handleEndReached}
      onEndReachedThreshold={PREFETCH_DISTANCE_SCREENS}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={refreshList} />}
      ListEmptyComponent={
        <ListPlaceholder
          query={query}
          skeleton={skeleton}
          emptyState={emptyState}
        />
      }
      ListFooterComponent={
        data.length > 0 ? (
          <ListFooter query={query} endOfList={endOfList} />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {padding: spacing.section},
});
