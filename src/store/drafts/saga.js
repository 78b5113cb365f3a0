import {put, select, throttle} from 'redux-saga/effects';

import {persistJson, takeLeadingPerKey, tryCall} from '../effects';
import {getMemberKey, readJson} from '../storage';
import {handleSubmission} from './publishSaga';
import {
  assetUploaded,
  draftChanged,
  draftDiscarded,
  draftsRestored,
  postPublished,
  selectDrafts,
  submissionRequested,
} from './slice';

const SAVE_INTERVAL_MS = 300;
const DRAFT_ACTIONS = [
  draftChanged,
  draftDiscarded,
  assetUploaded,
  postPublished,
];

function* saveDrafts(storageKey) {
  yield persistJson(storageKey, yield select(selectDrafts));
}

export function* watchDrafts(userId) {
  const storageKey = getMemberKey(userId, 'drafts');
  const {result: drafts} = yield tryCall(readJson, storageKey);
  yield put(draftsRestored(drafts));
  yield throttle(SAVE_INTERVAL_MS, DRAFT_ACTIONS, saveDrafts, storageKey);
  yield takeLeadingPerKey(
    submissionRequested,
    payload => payload.draftKey,
    handleSubmission,
  );
}
