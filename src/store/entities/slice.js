import {createSlice} from '@reduxjs/toolkit';

import {entitiesReceived} from '../../queries/api';
import {membersApi} from '../../queries/members';
import {postsApi} from '../../queries/posts';
import {postPublished} from '../drafts/slice';
import {feedCacheRestored} from '../feedCache/slice';
import {computeToggleCount, TOGGLES} from '../toggles/definitions';
import {toggleConfirmed} from '../toggles/slice';

// `syncedAt` is when the request began, so a slow response cannot undo a newer like.
function storeEntity(table, entity, syncedAt) {
  if (syncedAt >= (table[entity.id]?.syncedAt ?? 0)) {
    table[entity.id] = {...entity, syncedAt};
  }
}

// Nor can it bring back a member blocked, or a post deleted, while it was in flight.
function storeMember(state, member, syncedAt) {
  if (syncedAt >= (state.blockTimes[member.id] ?? 0)) {
    storeEntity(state.members, member, syncedAt);
  }
}

function storePost(state, {author, repostOf, quoteOf, ...post}, syncedAt) {
  const removedAt =
    state.deletionTimes[post.id] ?? state.blockTimes[author.id] ?? 0;
  if (syncedAt < removedAt) {
    return;
  }
  storeEntity(state.members, author, syncedAt);
  storeEntity(state.posts, post, syncedAt);
  if (repostOf) {
    storePost(state, repostOf, syncedAt);
  }
  if (quoteOf) {
    storePost(state, quoteOf, syncedAt);
  } else if (quoteOf === null && post.quoteOfId) {
    removeUnavailablePost(state, post.quoteOfId);
  }
}

// The author keeps their copy of a hidden post, which says why it is hidden.
function removeUnavailablePost(state, postId) {
  if (state.posts[postId]?.state === 'visible') {
    delete state.posts[postId];
  }
}

function storeEntities(state, {payload}) {
  payload.posts?.forEach(post => storePost(state, post, payload.syncedAt));
  payload.members?.forEach(member =>
    storeMember(state, member, payload.syncedAt),
  );
  payload.unavailablePostIds?.forEach(id => removeUnavailablePost(state, id));
}

function storeCachedEntities(state, {payload}) {
  payload.posts.forEach(post => storeEntity(state.posts, post, 0));
  payload.members.forEach(member => storeEntity(state.members, member, 0));
}

function applyToggle(state, {payload: {name, targetId, isOn, syncedAt}}) {
  const {entityType, flagField, countField} = TOGGLES[name];
  const entity = state[entityType][targetId];
  if (!entity) {
    return;
  }
  if (countField) {
    entity[countField] = computeToggleCount(entity, name, isOn);
  }
  Object.assign(entity, {[flagField]: isOn, syncedAt});
}

function adjustParentReplyCount(state, reply, delta) {
  const parent = reply?.state === 'visible' && state.posts[reply.replyToId];
  if (parent) {
    parent.replyCount += delta;
  }
}

function storePublishedPost(state, {payload: {post, syncedAt}}) {
  storePost(state, post, syncedAt);
  adjustParentReplyCount(state, post, 1);
}

function removeDeletedPost(state, {meta}) {
  const postId = meta.arg.originalArgs;
  adjustParentReplyCount(state, state.posts[postId], -1);
  state.deletionTimes[postId] = meta.fulfilledTimeStamp;
  delete state.posts[postId];
}

function removeMissingPost(state, {meta, payload: error}) {
  if (error?.status === 404) {
    delete state.posts[meta.arg.originalArgs];
  }
}

function removeBlockedMember(state, {meta}) {
  const userId = meta.arg.originalArgs;
  state.blockTimes[userId] = meta.fulfilledTimeStamp;
  delete state.members[userId];
  for (const post of Object.values(state.posts)) {
    if (post.authorId === userId) {
      delete state.posts[post.id];
    }
  }
}

/** Each post and member is stored once. Lists hold ids. */
const entitiesSlice = createSlice({
  name: 'entities',
  initialState: {posts: {}, members: {}, deletionTimes: {}, blockTimes: {}},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(entitiesReceived, storeEntities)
      .addCase(feedCacheRestored, storeCachedEntities)
      .addCase(toggleConfirmed, applyToggle)
      .addCase(postPublished, storePublishedPost)
      .addMatcher(
        postsApi.endpoints.deletePost.matchFulfilled,
        removeDeletedPost,
      )
      .addMatcher(postsApi.endpoints.getPost.matchRejected, removeMissingPost)
      .addMatcher(
        membersApi.endpoints.blockMember.matchFulfilled,
        removeBlockedMember,
      ),
});

export default entitiesSlice.reducer;
