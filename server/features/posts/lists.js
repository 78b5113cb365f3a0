import {sql} from '../../core/database.js';
import {loadQueryPage} from '../../core/pagination.js';
import {fetchPosts} from './posts.js';
import {isPostReadable} from './visibility.js';

function listPosts(scope, source, cursor) {
  return loadQueryPage(scope, {source, cursor, fetchItems: fetchPosts});
}

function fetchReadablePosts(scope, postIds) {
  return fetchPosts(scope, postIds, isPostReadable(scope.viewer));
}

/** An author's own list includes their hidden posts, so they can see why. */
export function listMemberPosts(scope, userId, cursor) {
  const source = sql`
    select id, created_at from posts
    where author_id = ${userId} and state <> 'deleted' and repost_of_id is null
  `;
  const fetchItems =
    userId === scope.viewer.id ? fetchReadablePosts : fetchPosts;
  return loadQueryPage(scope, {source, cursor, fetchItems});
}

export function listMemberReposts(scope, userId, cursor) {
  const source = sql`
    select id, created_at from posts
    where author_id = ${userId} and state <> 'deleted' and repost_of_id is not null
  `;
  return listPosts(scope, source, cursor);
}

export function listBookmarks(scope, cursor) {
  const source = sql`
    select post_id as id, created_at from bookmarks where user_id = ${scope.viewer.id}
  `;
  return listPosts(scope, source, cursor);
}

/** @param kind "tag" or "fragrance". */
export function listTopicPosts(scope, {kind, topic}, cursor) {
  const source = sql`
    select post_id as id, created_at from post_topics
    where kind = ${kind} and topic = ${topic}
  `;
  return listPosts(scope, source, cursor);
}
