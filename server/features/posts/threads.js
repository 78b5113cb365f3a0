import {sql} from '../../core/database.js';
import {loadQueryPage} from '../../core/pagination.js';
import {fetchPost, fetchPosts} from './posts.js';

const MAX_PARENTS = 20;

export function listReplies(scope, postId, cursor) {
  return loadQueryPage(scope, {
    source: sql`select id, created_at from posts where reply_to_id = ${postId}`,
    order: 'asc',
    cursor,
    fetchItems: fetchPosts,
  });
}

/** Returns `{id, post}` from the top down. `post` is null when unavailable. */
export async function listParents(scope, postId) {
  const {replyToId} = await fetchPost(scope, postId);
  const parents = await scope.db.queryRows(sql`
    with recursive parents as (
      select id, reply_to_id, 1 as depth from posts where id = ${replyToId}
      union all
      select p.id, p.reply_to_id, depth + 1
      from parents join posts p on p.id = parents.reply_to_id
      where depth < ${MAX_PARENTS}
    )
    select id from parents order by depth desc
  `);
  const parentIds = parents.map(parent => parent.id);
  const posts = await fetchPosts(scope, parentIds);
  return parentIds.map(id => ({
    id,
    post: posts.find(post => post.id === id) ?? null,
  }));
}
