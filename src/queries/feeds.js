import {api, createPageNormalizer, definePagedQuery} from './api';

export const FOR_YOU_FEED = 'for-you';
export const FOLLOWING_FEED = 'following';

export const feedsApi = api.injectEndpoints({
  endpoints: build => ({
    listFeed: definePagedQuery(build, {
      getUrl: feedName => `/feeds/${feedName}`,
      normalize: createPageNormalizer('posts'),
      providesTags: (result, error, feedName) =>
        feedName === FOLLOWING_FEED ? ['Follows'] : [],
    }),
  }),
});

export const {useListFeedInfiniteQuery} = feedsApi;
