import {isAnyOf} from '@reduxjs/toolkit';
import {debounce, put, select} from 'redux-saga/effects';

import {feedsApi} from '../../queries/feeds';
import {membersApi} from '../../queries/members';
import {postsApi} from '../../queries/posts';
import {persistJson, tryCall} from '../effects';
import {getMemberKey, readJson} from '../storage';
import {toggleConfirmed} from '../toggles/slice';
import {feedCacheRestored, selectFeedSnapshot} from './slice';

const SAVE_DELAY_MS = 300;

const changesFeeds = isAnyOf(
  feedsApi.endpoints.listFeed.matchFulfilled,
  membersApi.endpoints.blockMember.matchFulfilled,
  postsApi.endpoints.deletePost.matchFulfilled,
  toggleConfirmed,
);

function* saveFeedCache(storageKey) {
  yield persistJson(storageKey, yield select(selectFeedSnapshot));
}

export function* watchFeedCache(userId) {
  const storageKey = getMemberKey(userId, 'feeds');
  yield debounce(SAVE_DELAY_MS, changesFeeds, saveFeedCache, storageKey);
  const {result: snapshot} = yield tryCall(readJson, storageKey);
  if (snapshot) {
    yield put(feedCacheRestored(snapshot));
  }
}
