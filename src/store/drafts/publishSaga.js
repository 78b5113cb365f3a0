import {buildPostText} from '@spritzfolk/rules/posts';
import {shallowEqual} from 'react-redux';
import {call, put, select} from 'redux-saga/effects';
import {v4 as generateUuid} from 'uuid';

import {api, entitiesReceived} from '../../queries/api';
import {feedsApi, FOR_YOU_FEED} from '../../queries/feeds';
import {createPost} from '../../queries/posts';
import {tryCall} from '../effects';
import {toastShown} from '../toast/slice';
import {
  draftChanged,
  postPublished,
  selectDraft,
  selectFocusedDraftKey,
  submissionFailed,
} from './slice';
import {uploadDraftAssets} from './uploadSaga';

const EARLIER_VERSION_MESSAGE =
  'An earlier version went through before you edited it. Tap Post to publish this one as well.';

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
  const {getRunningQueryThunk, updateQueryData} = feedsApi.util;
  return async dispatch => {
    // A response in flight would overwrite the update.
    await dispatch(getRunningQueryThunk('listFeed', FOR_YOU_FEED));
    dispatch(
      updateQueryData('listFeed', FOR_YOU_FEED, ({pages}) => {
        if (!pages.some(page => page.items.includes(postId))) {
          pages[0].items.unshift(postId);
        }
      }),
    );
  };
}

function hasSameContent(post, newPost) {
  return (
    post.text === buildPostText(newPost) &&
    shallowEqual(post.fragranceIds, newPost.fragranceIds) &&
    shallowEqual(
      post.media.map(({id}) => id),
      newPost.mediaIds,
    ) &&
    shallowEqual(
      post.media.map(({altText}) => altText),
      newPost.altTexts.map(altText => altText.trim()),
    )
  );
}

/** Detaches the draft from the post that has its `clientId` and its uploads. */
function renewClientId(draftKey) {
  return draftChanged(draftKey, {
    clientId: generateUuid(),
    mediaIdsByUri: {},
    sentBodies: [],
  });
}

/**
 * Returns `{post, isEarlierVersion}`. If an earlier request succeeded and its
 * response was lost, `post` is the one that it created.
 */
function* sendDraft(submission) {
  const {draftKey, replyToId, quoteOfId} = submission;
  yield call(uploadDraftAssets, draftKey, yield select(selectDraft, draftKey));
  const {sentBodies, ...draft} = yield select(selectDraft, draftKey);
  const newPost = {...buildNewPost(draft), replyToId, quoteOfId};
  const body = JSON.stringify(newPost);
  yield put(draftChanged(draftKey, {sentBodies: [...sentBodies, body]}));

  const {result: post, error} = yield tryCall(createPost, newPost);
  // The member may have deleted the post that an earlier request created.
  if (error?.status === 404 && sentBodies.length > 0) {
    yield put(renewClientId(draftKey));
    return yield call(sendDraft, submission);
  }
  if (error) {
    throw error;
  }
  const wasEdited = sentBodies.some(sentBody => sentBody !== body);
  return {post, isEarlierVersion: wasEdited && !hasSameContent(post, newPost)};
}

function* addPostToLists(post) {
  yield put(api.util.invalidateTags(['Posts']));
  if (!post.replyToId) {
    yield put(prependToForYou(post.id));
  }
}

function* reportFailure({draftKey, ...params}, errorMessage) {
  yield put(submissionFailed({draftKey, errorMessage}));
  // The Composer shows `errorMessage`, but it can be closed during an upload.
  if (draftKey !== (yield select(selectFocusedDraftKey))) {
    yield put(
      toastShown({
        message: 'Not posted. Your draft is saved.',
        button: {label: 'Open draft', screen: 'Composer', params},
      }),
    );
  }
}

function* publishDraft(submission) {
  const {draftKey, replyToId} = submission;
  const {post, isEarlierVersion} = yield call(sendDraft, submission);
  if (isEarlierVersion) {
    yield put(renewClientId(draftKey));
    yield put(entitiesReceived({posts: [post], syncedAt: Date.now()}));
    yield call(reportFailure, submission, EARLIER_VERSION_MESSAGE);
  } else {
    yield put(
      toastShown({
        message: replyToId ? 'Reply posted' : 'Posted',
        button: {label: 'View', screen: 'Post', params: {postId: post.id}},
      }),
    );
    yield put(postPublished({draftKey, post, syncedAt: Date.now()}));
  }
  yield call(addPostToLists, post);
}

export function* handleSubmission({payload}) {
  const {draftKey} = payload;
  const {error} = yield tryCall(publishDraft, payload);
  if (error?.code === 'media_missing') {
    // The server deleted the uploads of an old draft, so a retry sends them again.
    yield put(draftChanged(draftKey, {mediaIdsByUri: {}}));
  }
  if (error) {
    yield call(reportFailure, payload, error.message);
  }
}
