import {createAction} from '@reduxjs/toolkit';
import {createApi} from '@reduxjs/toolkit/query/react';

import {sendRequest} from './client';

/** Payload: `{posts?, members?, unavailablePostIds?, syncedAt}`. */
export const entitiesReceived = createAction('api/entitiesReceived');

/**
 * An endpoint's `extraOptions.normalize(body)` returns `{result, posts?, members?}`.
 * The cache keeps `result`, and the posts and members go to the entity store.
 */
async function runQuery(config, {dispatch}, {normalize} = {}) {
  const syncedAt = Date.now();
  let body;
  try {
    body = await sendRequest(config);
  } catch ({status, code, message}) {
    return {error: {status, code, message}};
  }
  if (!normalize) {
    return {data: body};
  }
  const {result, ...entities} = normalize(body);
  dispatch(entitiesReceived({...entities, syncedAt}));
  return {data: result};
}

/** Each resource's file injects its endpoints. A `query` returns an axios config. */
export const api = createApi({
  baseQuery: runQuery,
  // Cached data shows at once while it is fetched again.
  refetchOnMountOrArgChange: true,
  tagTypes: [
    'Blocks',
    'Bookmarks',
    'Follows',
    'Moderation',
    'Notifications',
    'Posts',
    'Reposts',
    'Subscription',
    'UnreadCount',
  ],
  endpoints: () => ({}),
});

/** Defines an infinite query on a `{items, nextCursor}` route. */
export function definePagedQuery(build, {getUrl, normalize, ...options}) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({queryArg, pageParam}) => ({
      url: getUrl(queryArg),
      params: {cursor: pageParam || undefined},
    }),
    extraOptions: {normalize},
    ...options,
  });
}

/** @param entityType "posts" or "members". */
export function createPageNormalizer(entityType) {
  return ({items, nextCursor}) => ({
    result: {items: items.map(item => item.id), nextCursor},
    [entityType]: items,
  });
}
