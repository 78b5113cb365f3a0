import {VIOLATIONS} from '@spritzfolk/rules/reports';

import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {loadQueryPage} from '../../core/pagination.js';
import {fetchPost, fetchPosts} from '../posts/posts.js';
import {recordAction} from './log.js';
import {closeReports} from './reports.js';

/** SQL condition: `posts p` has content. Blocks and suspensions do not apply. */
const IS_REVIEWABLE = sql`(
  p.state <> 'deleted' and p.repost_of_id is null and u.status <> 'deleted'
)`;

export function fetchModeratedPosts(scope, postIds) {
  return fetchPosts(scope, postIds, IS_REVIEWABLE);
}

export function listHiddenPosts(scope, cursor) {
  const source = sql`
    select id, hidden_at as created_at from posts where state = 'hidden'
  `;
  return loadQueryPage(scope, {
    source,
    cursor,
    fetchItems: fetchModeratedPosts,
  });
}

/** Idempotent. Returns the post, or throws 404 for a deleted one. */
export function hidePost(scope, postId, reason) {
  const detail = VIOLATIONS[reason];
  return runScopedTransaction(scope, async transactionScope => {
    const {db} = transactionScope;
    const target = await db.queryRow(sql`
      update posts
      set state = 'hidden', hidden_at = now(), hidden_reason = ${detail},
        hidden_media_key = gen_random_uuid()
      where id = ${postId} and state = 'visible'
      returning author_id as "userId", id as "postId"
    `);
    if (target) {
      await closeReports(db, target, 'actioned');
      await recordAction(transactionScope, 'hide_post', {...target, detail});
    }
    return fetchPost(transactionScope, postId, IS_REVIEWABLE);
  });
}

/** Idempotent. Returns the post, or throws 404 for a deleted one. */
export function restorePost(scope, postId) {
  return runScopedTransaction(scope, async transactionScope => {
    const target = await transactionScope.db.queryRow(sql`
      update posts
      set state = 'visible', hidden_at = null, hidden_reason = null,
        hidden_media_key = null
      where id = ${postId} and state = 'hidden'
      returning author_id as "userId", id as "postId"
    `);
    if (target) {
      await recordAction(transactionScope, 'restore_post', target);
    }
    return fetchPost(transactionScope, postId, IS_REVIEWABLE);
  });
}
