import {call, put, select} from 'redux-saga/effects';

import {api} from '../../queries/api';
import {sendToggle} from '../../queries/toggles';
import {takeLeadingPerKey} from '../effects';
import {toastShown} from '../toast/slice';
import {TOGGLES} from './definitions';
import {
  getToggleKey,
  selectPendingValue,
  toggleConfirmed,
  toggleFailed,
  toggleRequested,
} from './slice';

function* saveToggle(toggle) {
  try {
    yield call(sendToggle, toggle);
  } catch (error) {
    yield put(toggleFailed(toggle));
    yield put(
      toastShown({
        message: `Couldn’t update your ${toggle.name}. ${error.message}`,
      }),
    );
    return;
  }
  yield put(toggleConfirmed({...toggle, syncedAt: Date.now()}));
  const {cacheTag} = TOGGLES[toggle.name];
  if (cacheTag) {
    yield put(api.util.invalidateTags([cacheTag]));
  }
}

/** Keeps one request in flight per target. The latest tap replaces a waiting one. */
function* savePendingValues({payload: target}) {
  let {isOn} = target;
  while (isOn !== undefined) {
    yield call(saveToggle, {...target, isOn});
    isOn = yield select(selectPendingValue, target);
  }
}

export function* watchToggles() {
  yield takeLeadingPerKey(toggleRequested, getToggleKey, savePendingValues);
}
