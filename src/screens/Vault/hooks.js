import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@spritzfolk/rules/wears';
import {useCallback, useSyncExternalStore} from 'react';
import {AppState, BackHandler, Platform} from 'react-native';
import {useDispatch} from 'react-redux';

import {syncRequested} from '../../store/vault/actions';

const CLOCK_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = 15_000;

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

/** Returns `composeSotd(fragrance)`. A private fragrance cannot be tagged. */
export function useComposeSotd() {
  const navigation = useNavigation();
  return fragrance =>
    navigation.navigate('Composer', {
      isSotd: true,
      fragrance: fragrance.isPrivate ? undefined : fragrance,
    });
}

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the tab. */
export function useAndroidBack(isEnabled, onBack) {
  useFocusEffect(
    useCallback(() => {
      if (isEnabled && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [isEnabled, onBack]),
  );
}
