import {createSlice} from '@reduxjs/toolkit';

import {feedsApi} from '../../queries/feeds';
import {
  selectDisplayedPost,
  selectMember,
  selectPost,
} from '../entities/selectors';

/** The ids of each feed's most recently loaded first page, by feed name. */
const feedCacheSlice = createSlice({
  name: 'feedCache',
  initialState: {},
  reducers: {
    /** Payload: the result of `selectFeedSnapshot`. */
    feedCacheRestored: (state, {payload}) => ({...payload.feeds, ...state}),
  },
  extraReducers: builder =>
    builder.addMatcher(
      feedsApi.endpoints.listFeed.matchFulfilled,
      (state, {meta, payload}) => {
        state[meta.arg.originalArgs] = payload.pages[0].items;
      },
    ),
});

export const {feedCacheRestored} = feedCacheSlice.actions;

export const selectCachedPostIds = (state, feedName) =>
  state.feedCache[feedName];

/** The cached pages, with every post and member that their cards show. */
export function selectFeedSnapshot(state) {
  const postIds = Object.values(state.feedCache)
    .flat()
    .flatMap(postId => {
      const displayedPost = selectDisplayedPost(state, postId);
      return [postId, displayedPost?.id, displayedPost?.quoteOfId];
    });
  const posts = [...new Set(postIds)].flatMap(
    id => selectPost(state, id) ?? [],
  );
  const members = [
    ...new Set(posts.map(post => selectMember(state, post.authorId))),
  ];
  return {feeds: state.feedCache, posts, members};
}

export default feedCacheSlice.reducer;
