import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {syncRequested} from '../../store/vault/actions';

const POLL_INTERVAL_MS = 15_000;

/** Pulls another phone's changes for as long as this screen is in front. */
export function useSyncWhileFocused() {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      const requestSync = () => dispatch(syncRequested());
      requestSync();
      const timer = setInterval(requestSync, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [dispatch]),
  );
}
