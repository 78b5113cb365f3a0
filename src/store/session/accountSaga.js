import {createAction} from '@reduxjs/toolkit';
import {call, put, race, take, takeLatest} from 'redux-saga/effects';

import {fetchAccount} from '../../queries/account';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';
import {accountReceived} from './slice';

export const accountRefreshRequested = createAction(
  'session/accountRefreshRequested',
);

/** Returns false on failure, and the stored account then stays in use. */
export function* refreshAccount() {
  const {response} = yield race({
    response: tryCall(fetchAccount),
    update: take(accountReceived),
  });
  // The response in flight may predate that update, such as a purchase.
  if (!response) {
    return yield call(refreshAccount);
  }
  if (response.result) {
    yield put(accountReceived(response.result));
  }
  return !response.error;
}

export function* watchAccount() {
  yield takeLatest(
    [accountRefreshRequested, appForegrounded, connectionRestored],
    refreshAccount,
  );
  yield put(accountRefreshRequested());
}
