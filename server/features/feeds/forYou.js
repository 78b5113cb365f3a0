import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {Type} from '../../core/schemas.js';
import {fetchPosts} from '../posts/posts.js';
import {RANKING_DEPTH} from './ranking.js';

/** The cursor is the rest of page 1's order, so any process can continue it. */
export const RankedCursorQuery = Type.Object({
  cursor: Type.Optional(
    Type.String({pattern: `^(r(\\.\\d{1,18}){1,${RANKING_DEPTH}})?$`}),
  ),
});

function encodeCursor(postIds) {
  return postIds.length > 0 ? ['r', ...postIds].join('.') : null;
}

function decodeCursor(cursor) {
  return cursor.split('.').slice(1);
}

export async function listForYouFeed(scope, rankingLoader, cursor) {
  const remainingIds = cursor
    ? decodeCursor(cursor)
    : await rankingLoader.load(scope.viewer);
  const items = [];
  while (items.length < PAGE_SIZE && remainingIds.length > 0) {
    const batchIds = remainingIds.splice(0, PAGE_SIZE - items.length);
    items.push(...(await fetchPosts(scope, batchIds)));
  }
  return {items, nextCursor: encodeCursor(remainingIds)};
}
