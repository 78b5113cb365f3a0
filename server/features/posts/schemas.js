import {MAX_PHOTOS} from '@spritzfolk/rules/media';
import {MAX_POST_FRAGRANCES} from '@spritzfolk/rules/posts';

import {Enum, Id, Nullable, Timestamp, Type, Uuid} from '../../core/schemas.js';
import {FragranceId, FragranceSummary} from '../library/schemas.js';
import {Media} from '../media/schemas.js';
import {Member} from '../members/schemas.js';

const QuotedPost = Type.Object({
  id: Id,
  authorId: Id,
  author: Member,
  text: Type.String(),
  media: Type.Array(Media),
  fragranceIds: Type.Array(FragranceId),
  fragrances: Type.Array(FragranceSummary),
  tags: Type.Array(Type.String()),
  isSotd: Type.Boolean(),
  replyToId: Nullable(Id),
  repostOfId: Nullable(Id),
  quoteOfId: Nullable(Id),
  likeCount: Type.Integer(),
  replyCount: Type.Integer(),
  repostCount: Type.Integer(),
  isLiked: Type.Boolean(),
  isReposted: Type.Boolean(),
  isBookmarked: Type.Boolean(),
  state: Enum(['visible', 'hidden']),
  hiddenReason: Nullable(Type.String()),
  createdAt: Timestamp,
});

/** `quoteOf` is null, beside a `quoteOfId`, when the quoted post is unavailable. */
const OriginalPost = Type.Object({
  ...QuotedPost.properties,
  quoteOf: Nullable(QuotedPost),
});

/** A repost is a post with no content, whose `repostOf` is the original. */
export const Post = Type.Object({
  ...OriginalPost.properties,
  repostOf: Nullable(OriginalPost),
});

export const NewPost = Type.Object({
  clientId: Uuid,
  text: Type.String(),
  mediaIds: Type.Optional(Type.Array(Uuid, {default: []})),
  altTexts: Type.Optional(
    Type.Array(Type.String(), {maxItems: MAX_PHOTOS, default: []}),
  ),
  videoPosterId: Type.Optional(Nullable(Uuid)),
  fragranceIds: Type.Optional(
    Type.Array(FragranceId, {maxItems: MAX_POST_FRAGRANCES, default: []}),
  ),
  isSotd: Type.Optional(Type.Boolean()),
  replyToId: Type.Optional(Nullable(Id)),
  quoteOfId: Type.Optional(Nullable(Id)),
});
