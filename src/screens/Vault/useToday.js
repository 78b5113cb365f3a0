import {formatLocalDate} from '@spritzfolk/rules/wears';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const CLOCK_INTERVAL_MS = 10_000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The phone's `YYYY-MM-DD`, kept current on a screen left open overnight. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, formatLocalDate);
}
