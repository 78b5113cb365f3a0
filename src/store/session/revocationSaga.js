import {call, fork, takeLatest} from 'redux-saga/effects';
import {v4 as generateUuid} from 'uuid';

import {deleteSession} from '../../queries/account';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';
import {listKeys, readJson, storage, writeJson} from '../storage';

const KEY_PREFIX = 'pendingRevocation/';

function* revokeToken(storageKey, token) {
  const {error} = yield tryCall(deleteSession, token);
  if (!error || error.status === 401) {
    yield call([storage, storage.removeItem], storageKey);
  }
}

function* revokeStoredTokens() {
  for (const storageKey of yield call(listKeys, KEY_PREFIX)) {
    yield call(revokeToken, storageKey, yield call(readJson, storageKey));
  }
}

/** Ends a session on the server. `token` stays in storage until that succeeds. */
export function* queueRevocation(token) {
  const storageKey = KEY_PREFIX + generateUuid();
  yield tryCall(writeJson, storageKey, token);
  yield tryCall(revokeToken, storageKey, token);
}

export function* watchRevocations() {
  yield takeLatest(
    [appForegrounded, connectionRestored],
    tryCall,
    revokeStoredTokens,
  );
  yield fork(tryCall, revokeStoredTokens);
}
