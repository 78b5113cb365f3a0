import {buffers, eventChannel} from 'redux-saga';
import {call, delay, put, take, takeEvery} from 'redux-saga/effects';

import {writeJson} from './storage';
import {toastShown} from './toast/slice';

const RESTART_DELAY_MS = 1000;

/** As `call`, but returns `{result}` or `{error}` instead of throwing. */
export function* tryCall(callee, ...args) {
  try {
    return {result: yield call(callee, ...args)};
  } catch (error) {
    return {error};
  }
}

/** Restarts `saga` after an uncaught error, which would otherwise end every saga. */
export function* superviseSaga(saga, ...args) {
  while (true) {
    const {error} = yield tryCall(saga, ...args);
    if (!error) {
      return;
    }
    console.error(`Restarting the saga ${saga.name}`, error);
    yield delay(RESTART_DELAY_MS);
  }
}

/** Runs `handleEvent` for each value that `subscribe(listener)` emits. */
export function* forwardEvents(subscribe, handleEvent) {
  const channel = eventChannel(subscribe, buffers.expanding());
  try {
    while (true) {
      yield call(handleEvent, yield take(channel));
    }
  } finally {
    channel.close();
  }
}

/** As `takeLeading`, but with one `worker` at a time per `getKey(payload)`. */
export function takeLeadingPerKey(pattern, getKey, worker) {
  const activeKeys = new Set();
  return takeEvery(pattern, function* runUnlessActive(action) {
    const key = getKey(action.payload);
    if (!activeKeys.has(key)) {
      activeKeys.add(key);
      yield call(worker, action);
      activeKeys.delete(key);
    }
  });
}

/** Writes to storage, and tells the member if that fails. */
export function* persistJson(key, value) {
  const {error} = yield tryCall(writeJson, key, value);
  if (error) {
    yield put(
      toastShown({
        message: 'Couldn’t save to this phone. Is its storage full?',
      }),
    );
  }
}
