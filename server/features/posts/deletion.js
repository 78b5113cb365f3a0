import {sql} from '../../core/database.js';
import {ApiError, NotFoundError} from '../../core/errors.js';
import {releasePostMedia} from '../media/records.js';
import {removeRepost} from './interactions.js';

/** Erases the content and keeps the row, which replies and quotes point to. */
export function erasePosts(db, postIds) {
  return db.runTransaction(async transaction => {
    await transaction.execute(sql`
      update posts
      set state = 'deleted', text = '', media = '[]', tags = '{}',
        fragrance_ids = '{}', hidden_reason = null, hidden_media_key = null
      where id = any(${postIds})
    `);
    await releasePostMedia(transaction, postIds);
  });
}

export async function deletePost(scope, postId) {
  const post = await scope.db.queryRow(sql`
    select author_id as "authorId", repost_of_id as "repostOfId"
    from posts where id = ${postId}
  `);
  if (!post) {
    throw new NotFoundError('post');
  }
  if (post.authorId !== scope.viewer.id) {
    throw new ApiError(403, 'forbidden', 'You can only delete your own posts.');
  }
  if (post.repostOfId) {
    await removeRepost(scope, post.repostOfId);
  } else {
    await erasePosts(scope.db, [postId]);
  }
}
