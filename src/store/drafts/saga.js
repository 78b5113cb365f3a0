import {call, put, select, throttle} from 'redux-saga/effects';

import {api} from '../../queries/api';
import {feedsApi, FOR_YOU_FEED} from '../../queries/feeds';
import {createPost} from '../../queries/posts';
import {persistJson, takeLeadingPerKey, tryCall} from '../effects';
import {getMemberKey, readJson} from '../storage';
import {toastShown} from '../toast/slice';
import {
  assetUploaded,
  draftChanged,
  draftDiscarded,
  draftsRestored,
  postPublished,
  selectDraft,
  selectDrafts,
  submissionFailed,
  submissionRequested,
} from './slice';
import {uploadDraftAssets} from './uploadSaga';

const SAVE_INTERVAL_MS = 300;
const DRAFT_ACTIONS = [
  draftChanged,
  draftDiscarded,
  assetUploaded,
  postPublished,
];

function buildNewPost({attachments, mediaIdsByUri, ...draft}) {
  return {
    clientId: draft.clientId,
    text: draft.text,
    isSotd: draft.isSotd,
    fragranceIds: draft.fragrances.map(fragrance => fragrance.id),
    mediaIds: attachments.map(({asset}) => mediaIdsByUri[asset.uri]),
    altTexts: attachments.map(({altText}) => altText),
    videoPosterId: mediaIdsByUri[attachments[0]?.asset.poster?.uri],
  };
}

// A new post may rank low, but its author expects to see it first.
function prependToForYou(postId) {
  return feedsApi.util.updateQueryData('listFeed', FOR_YOU_FEED, ({pages}) => {
    if (!pages.some(page => page.items.includes(postId))) {
      pages[0].items.unshift(postId);
    }
  });
}

function* publishDraft({draftKey, replyToId, quoteOfId}) {
  yield call(uploadDraftAssets, draftKey, yield select(selectDraft, draftKey));
  const newPost = buildNewPost(yield select(selectDraft, draftKey));
  const post = yield call(createPost, {...newPost, replyToId, quoteOfId});

  yield put(
    toastShown({
      message: replyToId ? 'Reply posted' : 'Posted',
      button: {label: 'View', screen: 'Post', params: {postId: post.id}},
    }),
  );
  yield put(postPublished({draftKey, post, syncedAt: Date.now()}));
  yield put(api.util.invalidateTags(['Posts']));
  if (!replyToId) {
    yield put(prependToForYou(post.id));
  }
}

function* handleSubmission({payload}) {
  const {draftKey} = payload;
  const {error} = yield tryCall(publishDraft, payload);
  if (error?.code === 'media_missing') {
    // The server swept the uploads of an old draft, so a retry sends them again.
    yield put(draftChanged(draftKey, {mediaIdsByUri: {}}));
  }
  if (error) {
    yield put(submissionFailed({draftKey, errorMessage: error.message}));
  }
}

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
