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

import {fetchAccount} from '../../queries/account';
import {api} from '../../queries/api';
import {submitReceipt} from '../../queries/pro';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';
import {pushReceived} from '../push/saga';
import {accountRefreshRequested} from '../session/accountSaga';
import {accountReceived, selectAccount, selectIsPro} from '../session/slice';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Delivers a purchase or renewal that the server has not heard of. */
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

function* checkExpiry() {
  const account = yield select(selectAccount);
  const {pro} = account;
  if (pro.active && Date.parse(pro.expiresAt) <= Date.now()) {
    // Only the server knows of a renewal, so Pro lapses if it cannot answer.
    const {result} = yield tryCall(fetchAccount);
    const lapsedPro = {...pro, active: false, inTrial: false};
    yield put(accountReceived(result ?? {...account, pro: lapsedPro}));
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
