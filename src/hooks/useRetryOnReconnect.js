import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';

import {selectIsOnline} from '../store/connection/slice';

/** Only the failed request is repeated, so a list never reloads while it is being read. */
export function useRetryOnReconnect(query) {
  const isOnline = useSelector(selectIsOnline);
  const retryIfFailed = useEffectEvent(() => {
    if (query.error?.code === 'offline') {
      const retryRequest = query.isFetchNextPageError
        ? query.fetchNextPage
        : query.refetch;
      retryRequest();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline]);
}
