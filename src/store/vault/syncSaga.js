import {MAX_WRITES_PER_REQUEST} from '@spritzfolk/rules/vaultWrites';
import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';

import {
  fetchVaultChanges,
  fetchVaultFragrances,
  sendVaultWrites,
} from '../../queries/vault';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';
import {syncRequested} from './actions';
import {buildLostWrites} from './lostWrites';
import {selectCheckpoint, selectPendingWrites, selectVault} from './selectors';
import {
  changesPulled,
  fragrancesPulled,
  refreshRequested,
  rejectedWritesRetried,
  syncFinished,
  vaultRebased,
  writeRejected,
  writesQueued,
  writesSettled,
} from './slice';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// Small enough to upload within the request timeout on a poor signal.
const MAX_BATCH_CHARACTERS = 80_000;
/** With these statuses the request body itself was refused. */
const INVALID_BODY_STATUSES = [400, 413];

const SYNC_TRIGGERS = [
  appForegrounded,
  connectionRestored,
  refreshRequested,
  rejectedWritesRetried,
  syncRequested,
  writesQueued,
];

function takeBatch(writes) {
  let characterCount = 0;
  return writes.slice(0, MAX_WRITES_PER_REQUEST).filter((write, index) => {
    characterCount += JSON.stringify(write).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}

/** Bisects a refused batch, so that only the write at fault is rejected. */
function* pushWrites(writes) {
  const checkpoint = yield select(selectCheckpoint);
  const {result, error} = yield tryCall(sendVaultWrites, writes, checkpoint);
  if (!error) {
    yield put(writesSettled({...result, writes}));
  } else if (!INVALID_BODY_STATUSES.includes(error.status)) {
    throw error;
  } else if (writes.length === 1) {
    const rejection = {code: error.code, message: error.message};
    yield put(writeRejected({writeId: writes[0].id, rejection}));
  } else {
    const middleIndex = Math.floor(writes.length / 2);
    yield call(pushWrites, writes.slice(0, middleIndex));
    yield call(pushWrites, writes.slice(middleIndex));
  }
}

function* pullFragrances(libraryVersion) {
  const fragrances = [];
  let cursor;
  do {
    const page = yield call(fetchVaultFragrances, cursor);
    fragrances.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  yield put(fragrancesPulled({fragrances, libraryVersion}));
}

function* drainQueue() {
  let writes = yield select(selectPendingWrites);
  while (writes.length > 0) {
    yield call(pushWrites, takeBatch(writes));
    writes = yield select(selectPendingWrites);
  }
}

function* exchangeChanges() {
  let page;
  do {
    yield call(drainQueue);
    page = yield call(fetchVaultChanges, yield select(selectCheckpoint));
    yield put(changesPulled(page));
  } while (page.hasMore);

  const {libraryVersion} = yield select(selectCheckpoint);
  if (page.libraryVersion !== libraryVersion) {
    yield call(pullFragrances, page.libraryVersion);
  }
}

/** Changes nothing until the last page, so an interrupted rebase starts again. */
function* rebaseVault() {
  const pages = [yield call(fetchVaultChanges, {revision: 0})];
  while (pages.at(-1).hasMore) {
    pages.push(yield call(fetchVaultChanges, pages.at(-1)));
  }
  const lostWrites = buildLostWrites(yield select(selectVault), pages);
  yield put(vaultRebased({pages, lostWrites}));
}

function* syncVault() {
  const {error} = yield tryCall(exchangeChanges);
  // The server was restored from a backup older than this phone's last sync.
  if (error?.code === 'unknown_commit') {
    yield call(rebaseVault);
    yield call(exchangeChanges);
  } else if (error) {
    throw error;
  }
}

/** One request at a time, so that responses arrive in revision order. */
export function* runSyncLoop() {
  const triggers = yield actionChannel(SYNC_TRIGGERS, buffers.sliding(1));
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  try {
    while (true) {
      const {error} = yield tryCall(syncVault);
      yield put(syncFinished(error?.message ?? null));
      if (error) {
        yield race([take(triggers), delay(retryDelayMs)]);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      } else {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        yield take(triggers);
      }
    }
  } finally {
    triggers.close();
  }
}
