import {SOTD_TAG} from '@spritzfolk/rules/tags';

import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';
import {serializeMedia} from '../media/urls.js';
import {selectMemberColumns, serializeMember} from '../members/members.js';
import {isPostReadable, isPostVisible} from './visibility.js';

/** `postIds`, and the ids of the posts that they repost or quote. */
function selectReferencedIds(postIds) {
  return sql`array(
    select unnest(array[
      id, repost_of_id, quote_of_id,
      case when repost_of_id is not null then
        (select quote_of_id from posts where id = entry.repost_of_id)
      end
    ])
    from posts entry where id = any(${postIds})
  )`;
}

// Scalar subqueries, not EXISTS, which PostgreSQL may run by hashing every row
// that the viewer ever liked.
function queryPostRows({db, viewer}, postIds, condition) {
  const isVisible = isPostVisible(viewer);
  const isIncluded = condition
    ? sql`case when p.id = any(${postIds}) then ${condition} else ${isVisible} end`
    : isVisible;
  return db.queryJsonRows(sql`
    select p.id::text, p.text, p.media, p.fragrance_ids as "fragranceIds", p.tags,
      p.reply_to_id::text as "replyToId", p.repost_of_id::text as "repostOfId",
      p.quote_of_id::text as "quoteOfId", p.like_count as "likeCount",
      p.reply_count as "replyCount", p.repost_count as "repostCount", p.state,
      p.hidden_reason as "hiddenReason", p.hidden_media_key as "hiddenMediaKey",
      p.created_at as "createdAt", ${selectMemberColumns(viewer)},
      p.like_count > 0 and (
        select true from likes where post_id = p.id and user_id = ${viewer.id}
      ) is true as "isLiked",
      p.repost_count > 0 and (
        select true from posts where repost_of_id = p.id and author_id = ${viewer.id}
      ) is true as "isReposted",
      (
        select true from bookmarks where post_id = p.id and user_id = ${viewer.id}
      ) is true as "isBookmarked"
    from posts p join users u on u.id = p.author_id
    where p.id = any(${selectReferencedIds(postIds)}) and ${isIncluded}
  `);
}

function serializePost({settings, catalog}, row) {
  // A set, because two tagged ids may have been merged into one.
  const fragrances = [...new Set(row.fragranceIds.map(catalog.findFragrance))];
  return {
    id: row.id,
    authorId: row.userId,
    author: serializeMember(settings, row),
    text: row.text,
    media: row.media.map(media =>
      serializeMedia(settings, media, row.hiddenMediaKey),
    ),
    fragranceIds: fragrances.map(fragrance => fragrance.id),
    fragrances,
    tags: row.tags,
    isSotd: row.tags.includes(SOTD_TAG),
    replyToId: row.replyToId,
    repostOfId: row.repostOfId,
    quoteOfId: row.quoteOfId,
    likeCount: row.likeCount,
    replyCount: row.replyCount,
    repostCount: row.repostCount,
    isLiked: row.isLiked,
    isReposted: row.isReposted,
    isBookmarked: row.isBookmarked,
    state: row.state,
    hiddenReason: row.hiddenReason,
    createdAt: new Date(row.createdAt),
    repostOf: null,
    quoteOf: null,
  };
}

/**
 * Turns ids into full posts, in order. Every list and thread reads through here.
 * @param condition On `posts p` and `users u`. By default, `isPostVisible`.
 */
export async function fetchPosts(scope, postIds, condition) {
  const rows = await queryPostRows(scope, postIds, condition);
  const postsById = new Map(
    rows.map(row => [row.id, serializePost(scope, row)]),
  );
  for (const post of postsById.values()) {
    post.repostOf = postsById.get(post.repostOfId) ?? null;
    post.quoteOf = postsById.get(post.quoteOfId) ?? null;
  }
  return postIds
    .map(id => postsById.get(id))
    .filter(post => post && (!post.repostOfId || post.repostOf));
}

export async function fetchPost(
  scope,
  postId,
  condition = isPostReadable(scope.viewer),
) {
  const [post] = await fetchPosts(scope, [postId], condition);
  if (!post) {
    throw new NotFoundError('post');
  }
  return post;
}
