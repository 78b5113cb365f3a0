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
import {forwardEvents, persistJson, superviseSaga, tryCall} from '../effects';
import {clearMemberStorage, readJson, storage} from '../storage';
import {queueRevocation} from './revocationSaga';
import {
  accountReceived,
  selectAccount,
  selectMayBeDeleted,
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
    session ? sessionStarted(session) : sessionEnded({reason: 'unauthorized'}),
  );
}

function* endSessionIfUnauthorized({isSessionRejected}) {
  if (isSessionRejected) {
    // The response to a deletion may be lost, or follow another request's 401.
    const reason = (yield select(selectMayBeDeleted))
      ? 'deletion'
      : 'unauthorized';
    yield put(sessionEnded({reason}));
  }
}

function* runSession({token, user}, memberSagas) {
  yield fork(forwardEvents, subscribeToResponses, endSessionIfUnauthorized);
  yield fork(saveSession, token);
  yield takeEvery(accountReceived, saveSession, token);
  for (const saga of memberSagas) {
    yield fork(superviseSaga, saga, user.id);
  }
}

function* cleanUpSession({token, user}, {reason, keepsVault}) {
  yield call([storage, storage.removeItem], SESSION_KEY);
  if (reason === 'signOut') {
    yield fork(queueRevocation, token);
    yield call(clearMemberStorage, user.id, 'feeds');
    if (!keepsVault) {
      yield call(clearMemberStorage, user.id, 'vault');
    }
  }
  if (reason === 'deletion') {
    yield call(clearMemberStorage, user.id);
  }
  yield call(deleteUnusedAssets);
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
    yield fork(tryCall, cleanUpSession, session, options);
  }
}
