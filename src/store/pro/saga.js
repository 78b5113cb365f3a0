import {
  call,
  delay,
  fork,
  getContext,
  put,
  select,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';

import {api} from '../../queries/api';
import {submitReceipt} from '../../queries/pro';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';
import {pushReceived} from '../push/saga';
import {accountRefreshRequested, refreshAccount} from '../session/accountSaga';
import {accountReceived, selectAccount, selectIsPro} from '../session/slice';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Submits a purchase or renewal that the server has not recorded. */
function* submitEntitlement() {
  const {billing} = yield getContext('device');
  const receipt = billing && (yield call(billing.getEntitlement));
  if (receipt) {
    yield call(submitReceipt, receipt);
    yield put(accountRefreshRequested());
  }
}

function* submitEntitlementUnlessPro() {
  if (!(yield select(selectIsPro))) {
    yield tryCall(submitEntitlement);
  }
}

function selectHasProExpired(state) {
  const {pro} = selectAccount(state);
  return pro.active && Date.parse(pro.expiresAt) <= Date.now();
}

function* checkExpiry() {
  if (!(yield select(selectHasProExpired))) {
    return;
  }
  // Only the server knows of a renewal, so Pro lapses if it is unreachable.
  const wasRefreshed = yield call(refreshAccount);
  if (!wasRefreshed && (yield select(selectHasProExpired))) {
    const account = yield select(selectAccount);
    const pro = {...account.pro, active: false, inTrial: false};
    yield put(accountReceived({...account, pro}));
  }
}

function* handlePush({payload: message}) {
  if (message.type === 'entitlement') {
    yield put(accountRefreshRequested());
  }
}

function* refreshSubscription() {
  yield put(api.util.invalidateTags(['Subscription']));
}

export function* watchPro() {
  yield takeEvery(pushReceived, handlePush);
  yield takeEvery(accountReceived, refreshSubscription);
  yield takeLeading(
    [appForegrounded, connectionRestored],
    submitEntitlementUnlessPro,
  );
  yield fork(tryCall, submitEntitlement);
  while (true) {
    yield call(checkExpiry);
    yield delay(EXPIRY_CHECK_INTERVAL_MS);
  }
}
