import {buffers, eventChannel} from 'redux-saga';
import {call, put, take, takeEvery} from 'redux-saga/effects';

import {writeJson} from './storage';
import {toastShown} from './toast/slice';

/** As `call`, but returns `{result}` or `{error}` instead of throwing. */
export function* tryCall(callee, ...args) {
  try {
    return {result: yield call(callee, ...args)};
  } catch (error) {
    return {error};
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
