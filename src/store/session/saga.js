import {
  call,
  cancel,
  fork,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import {api} from '../../queries/api';
import {setSessionToken, subscribeToResponses} from '../../queries/client';
import {deleteUnusedAssets} from '../drafts/cleanupSaga';
import {forwardEvents, persistJson, tryCall} from '../effects';
import {clearMemberStorage, readJson, storage} from '../storage';
import {
  accountReceived,
  selectAccount,
  sessionEnded,
  sessionStarted,
} from './slice';

export const SESSION_KEY = 'session';

function* saveSession(token) {
  yield persistJson(SESSION_KEY, {token, user: yield select(selectAccount)});
}

function* restoreSession() {
  const {result: session} = yield tryCall(readJson, SESSION_KEY);
  yield put(
    session ? sessionStarted(session) : sessionEnded({keepsLocalData: true}),
  );
}

function* endSessionIfUnauthorized(status) {
  if (status === 401) {
    yield put(sessionEnded({keepsLocalData: true}));
  }
}

function* runSession({token, user}, memberSagas) {
  yield fork(forwardEvents, subscribeToResponses, endSessionIfUnauthorized);
  yield fork(saveSession, token);
  yield takeEvery(accountReceived, saveSession, token);
  for (const saga of memberSagas) {
    yield fork(saga, user.id);
  }
}

function* deleteSessionData(userId, {keepsLocalData}) {
  yield call([storage, storage.removeItem], SESSION_KEY);
  if (!keepsLocalData) {
    yield call(clearMemberStorage, userId);
    yield call(deleteUnusedAssets);
  }
}

export function* watchSession(memberSagas) {
  yield fork(restoreSession);
  yield fork(tryCall, deleteUnusedAssets);
  while (true) {
    const {payload: session} = yield take(sessionStarted);
    setSessionToken(session.token);
    const sessionTask = yield fork(runSession, session, memberSagas);

    const {payload: options} = yield take(sessionEnded);
    yield cancel(sessionTask);
    setSessionToken(null);
    yield put(api.util.resetApiState());
    yield fork(tryCall, deleteSessionData, session.user.id, options);
  }
}
