import {createAction} from '@reduxjs/toolkit';
import {put, takeLatest} from 'redux-saga/effects';

import {fetchAccount} from '../../queries/account';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';
import {accountReceived} from './slice';

export const accountRefreshRequested = createAction(
  'session/accountRefreshRequested',
);

function* refreshAccount() {
  // On failure the stored account stays in use until the next trigger.
  const {result: account} = yield tryCall(fetchAccount);
  if (account) {
    yield put(accountReceived(account));
  }
}

export function* watchAccount() {
  yield takeLatest(
    [accountRefreshRequested, appForegrounded, connectionRestored],
    refreshAccount,
  );
  yield put(accountRefreshRequested());
}
