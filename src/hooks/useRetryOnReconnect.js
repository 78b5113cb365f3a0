import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';

import {selectIsOnline} from '../store/connection/slice';

/** Only a failed query refetches, so a list never reloads while it is being read. */
export function useRetryOnReconnect(query) {
  const isOnline = useSelector(selectIsOnline);
  const retryIfFailed = useEffectEvent(() => {
    if (query.error?.code === 'offline') {
      query.refetch();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline]);
}
