import {SOTD_TAG} from '@spritzfolk/rules/tags';

import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';
import {serializeMedia} from '../media/urls.js';
import {selectMemberColumns, serializeMember} from '../members/members.js';
import {isPostReadable, isPostVisible} from './visibility.js';

// Scalar subqueries, not EXISTS, which PostgreSQL may run by hashing every row
// that the viewer ever liked.
function queryPostRows({db, viewer}, postIds, condition) {
  return db.queryRows(sql`
    select p.id, p.text, p.media, p.fragrance_ids as "fragranceIds", p.tags,
      p.reply_to_id as "replyToId", p.repost_of_id as "repostOfId",
      p.quote_of_id as "quoteOfId", p.like_count as "likeCount",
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
    where p.id = any(${postIds}) and ${condition}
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
    createdAt: row.createdAt,
    repostOf: null,
    quoteOf: null,
  };
}

async function fetchPostsById(
  scope,
  postIds,
  condition = isPostVisible(scope.viewer),
) {
  const rows =
    postIds.length > 0 ? await queryPostRows(scope, postIds, condition) : [];
  return new Map(rows.map(row => [row.id, serializePost(scope, row)]));
}

async function embedReferencedPosts(scope, posts, idField, postField) {
  const referencedIds = posts.flatMap(post => post[idField] ?? []);
  const referencedPosts = await fetchPostsById(scope, referencedIds);
  for (const post of posts) {
    post[postField] = referencedPosts.get(post[idField]) ?? null;
  }
}

/**
 * Turns ids into full posts, in order. Every list and thread reads through here.
 * @param condition On `posts p` and `users u`. By default, `isPostVisible`.
 */
export async function fetchPosts(scope, postIds, condition) {
  const postsById = await fetchPostsById(scope, postIds, condition);
  const posts = postIds.flatMap(id => postsById.get(id) ?? []);
  await embedReferencedPosts(scope, posts, 'repostOfId', 'repostOf');
  const originals = posts.map(post => post.repostOf ?? post);
  await embedReferencedPosts(scope, originals, 'quoteOfId', 'quoteOf');
  return posts.filter(post => !post.repostOfId || post.repostOf);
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
