import {
  all,
  call,
  fork,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import {tryCall} from '../effects';
import {accountReceived, selectIsPro} from '../session/slice';
import {toastShown} from '../toast/slice';
import {createVaultStorage} from './persistence';
import {watchLowJuice} from './reminderSaga';
import {selectBottles, selectRejectedEntries, selectVault} from './selectors';
import {
  rejectedWritesRetried,
  restoreFailed,
  restoreRequested,
  syncFinished,
  vaultRestored,
  writeRejected,
  writesQueued,
  writesSettled,
} from './slice';
import {runSyncLoop} from './syncSaga';
import {watchWears} from './wearSaga';

// Starting empty after a failed read would overwrite the stored queue.
function* restoreVault(vaultStorage) {
  let attempt = yield tryCall(vaultStorage.load);
  while (attempt.error) {
    yield put(restoreFailed());
    yield take(restoreRequested);
    attempt = yield tryCall(vaultStorage.load);
  }
  yield put(vaultRestored(attempt.result));
}

function* saveVault(vaultStorage, vault, action) {
  const {error} = yield tryCall(vaultStorage.save, vault);
  // Anything else that failed to save can be pulled again.
  if (error && writesQueued.match(action)) {
    yield put(
      toastShown({
        message:
          'Couldn’t save your Vault to this phone. Keep the app open until it syncs.',
      }),
    );
  }
}

function* persistVault(vaultStorage) {
  while (true) {
    const previousVault = yield select(selectVault);
    const action = yield take();
    const vault = yield select(selectVault);
    // The end of a session resets the state just before it cancels this saga.
    if (vault !== previousVault && vault.storageStatus === 'restored') {
      yield fork(saveVault, vaultStorage, vault, action);
    }
  }
}

function* retryIfUpgraded() {
  const needsPro = (yield select(selectRejectedEntries)).some(
    ({rejection}) => rejection.code === 'pro_required',
  );
  if (needsPro && (yield select(selectIsPro))) {
    yield put(rejectedWritesRetried());
  }
}

function isRejection(action) {
  return (
    writeRejected.match(action) ||
    (writesSettled.match(action) && action.payload.rejections.length > 0)
  );
}

// The change is undone on whichever screen is open, so that needs explaining.
function* announceRejection() {
  yield put(
    toastShown({
      message: 'A change to your Vault wasn’t saved',
      button: {label: 'See why', screen: 'RejectedChanges'},
    }),
  );
}

/** Fills the selectors' caches after launch, so that a large Vault opens faster. */
function* precomputeBottles() {
  yield take(syncFinished);
  yield select(selectBottles);
}

export function* watchVault(userId) {
  const vaultStorage = createVaultStorage(userId);
  yield call(restoreVault, vaultStorage);
  yield all([
    call(persistVault, vaultStorage),
    call(watchLowJuice),
    call(watchWears),
    takeEvery(accountReceived, retryIfUpgraded),
    takeEvery(isRejection, announceRejection),
    call(precomputeBottles),
    call(runSyncLoop),
  ]);
}
