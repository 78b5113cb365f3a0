import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';
import {createNotification} from '../notifications/events.js';
import {isPostVisible} from './visibility.js';

/** An interaction with a repost applies to its original. */
function selectOriginalId(postId) {
  return sql`(select coalesce(repost_of_id, id) from posts where id = ${postId})`;
}

/** Returns the post that an interaction applies to, or throws 404. */
export async function findTargetPost({db, viewer}, postId) {
  const post = await db.queryRow(sql`
    select p.id, p.author_id as "authorId" from posts p
    where p.id = ${selectOriginalId(postId)} and ${isPostVisible(viewer)}
  `);
  if (!post) {
    throw new NotFoundError('post');
  }
  return post;
}

export async function likePost(scope, postId) {
  const post = await findTargetPost(scope, postId);
  await runScopedTransaction(scope, async transactionScope => {
    // The counter trigger locks the post, so likes join their group one by one.
    const isNew = await transactionScope.db.execute(sql`
      insert into likes (user_id, post_id) values (${scope.viewer.id}, ${post.id})
      on conflict do nothing
    `);
    if (isNew) {
      await createNotification(transactionScope, {
        type: 'like',
        recipientId: post.authorId,
        postId: post.id,
      });
    }
  });
}

export function unlikePost({db, viewer}, postId) {
  return db.execute(sql`
    delete from likes
    where user_id = ${viewer.id} and post_id = ${selectOriginalId(postId)}
  `);
}

export async function bookmarkPost(scope, postId) {
  const post = await findTargetPost(scope, postId);
  await scope.db.execute(sql`
    insert into bookmarks (user_id, post_id) values (${scope.viewer.id}, ${post.id})
    on conflict do nothing
  `);
}

export function removeBookmark({db, viewer}, postId) {
  return db.execute(sql`
    delete from bookmarks
    where user_id = ${viewer.id} and post_id = ${selectOriginalId(postId)}
  `);
}

export async function createRepost(scope, postId) {
  const post = await findTargetPost(scope, postId);
  await scope.db.execute(sql`
    insert into posts (author_id, repost_of_id) values (${scope.viewer.id}, ${post.id})
    on conflict do nothing
  `);
}

export function removeRepost({db, viewer}, postId) {
  return db.execute(sql`
    delete from posts
    where author_id = ${viewer.id} and repost_of_id = ${selectOriginalId(postId)}
  `);
}
