import {all, call} from 'redux-saga/effects';

import {watchConnection} from './connection/saga';
import {watchDrafts} from './drafts/saga';
import {watchFeedCache} from './feedCache/saga';
import {watchPro} from './pro/saga';
import {watchPush} from './push/saga';
import {watchAccount} from './session/accountSaga';
import {watchRevocations} from './session/revocationSaga';
import {watchSession} from './session/saga';
import {watchToggles} from './toggles/saga';
import {watchVault} from './vault/saga';

/** These run from sign-in until the session ends, and receive the member's id. */
const MEMBER_SAGAS = [
  watchAccount,
  watchDrafts,
  watchFeedCache,
  watchPro,
  watchPush,
  watchToggles,
  watchVault,
];

export function* runRootSaga() {
  yield all([
    call(watchConnection),
    call(watchRevocations),
    call(watchSession, MEMBER_SAGAS),
  ]);
}
