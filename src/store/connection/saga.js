import {AppState} from 'react-native';
import {
  delay,
  fork,
  getContext,
  put,
  select,
  takeLatest,
} from 'redux-saga/effects';

import {subscribeToResponses} from '../../queries/client';
import {checkHealth} from '../../queries/health';
import {forwardEvents, tryCall} from '../effects';
import {
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsOnline,
} from './slice';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;

function* setOnline(isOnline) {
  if (isOnline !== (yield select(selectIsOnline))) {
    yield put(isOnline ? connectionRestored() : connectionLost());
  }
}

// Only a response proves that the server is reachable: a network may have no route to it.
function* handleNetworkChange(isConnected) {
  if (!isConnected) {
    yield setOnline(false);
  } else if (!(yield select(selectIsOnline))) {
    yield tryCall(checkHealth);
  }
}

function* probeUntilOnline() {
  let delayMs = FIRST_PROBE_DELAY_MS;
  while (!(yield select(selectIsOnline))) {
    yield delay(delayMs);
    yield tryCall(checkHealth);
    delayMs = Math.min(delayMs * 2, MAX_PROBE_DELAY_MS);
  }
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function* handleAppStateChange(appState) {
  if (appState === 'active') {
    yield put(appForegrounded());
  }
}

export function* watchConnection() {
  const {subscribeToNetwork} = yield getContext('device');
  yield takeLatest([connectionLost, appForegrounded], probeUntilOnline);
  yield fork(forwardEvents, subscribeToResponses, ({isReachable}) =>
    setOnline(isReachable),
  );
  yield fork(forwardEvents, subscribeToNetwork, handleNetworkChange);
  yield fork(forwardEvents, subscribeToAppState, handleAppStateChange);
}
