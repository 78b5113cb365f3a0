import {validateMediaSelection} from '@spritzfolk/rules/media';
import {
  buildPostText,
  validateAltText,
  validatePostContent,
} from '@spritzfolk/rules/posts';
import {extractTags} from '@spritzfolk/rules/tags';

import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {assertValid, InvalidInputError} from '../../core/errors.js';
import {consumeRateLimit} from '../../core/rateLimits.js';
import {attachMedia, lockUnusedUploads} from '../media/records.js';
import {createNotification} from '../notifications/events.js';
import {findTargetPost} from './interactions.js';

const POSTS_PER_MEMBER = {name: 'posts', maxHits: 300, windowSeconds: 600};

function resolveFragranceIds(catalog, fragranceIds) {
  const fragrances = fragranceIds.map(catalog.findFragrance);
  if (fragrances.includes(null)) {
    throw new InvalidInputError('Only library fragrances can be tagged.');
  }
  return [...new Set(fragrances.map(fragrance => fragrance.id))];
}

function listUploadIds({mediaIds, videoPosterId}) {
  return videoPosterId ? [...mediaIds, videoPosterId] : mediaIds;
}

/** Returns the value of `posts.media`. */
async function buildAttachments({db, viewer}, input) {
  const uploads = await lockUnusedUploads(db, viewer.id, listUploadIds(input));
  const poster = input.videoPosterId ? uploads.pop() : null;
  assertValid(validateMediaSelection(uploads));
  if (poster && (poster.kind !== 'photo' || uploads[0]?.kind !== 'video')) {
    throw new InvalidInputError('A cover must be a photo, on a video post.');
  }
  return uploads.map((upload, index) => ({
    ...upload,
    altText: input.altTexts[index]?.trim(),
    posterId: poster?.id,
  }));
}

/** Holds a lock until commit, so concurrent retries of one draft take turns. */
async function findPostByClientId({db, viewer}, clientId) {
  await db.execute(sql`
    select pg_advisory_xact_lock(uuid_hash_extended(${clientId}, ${viewer.id}))
  `);
  return db.queryRow(sql`
    select id from posts where author_id = ${viewer.id} and client_id = ${clientId}
  `);
}

async function insertPost(scope, input) {
  const {db, viewer, catalog} = scope;
  await consumeRateLimit(db, POSTS_PER_MEMBER, viewer.id);
  const fragranceIds = resolveFragranceIds(catalog, input.fragranceIds);
  const attachments = await buildAttachments(scope, input);
  const parent =
    input.replyToId && (await findTargetPost(scope, input.replyToId));
  const quoted =
    input.quoteOfId && (await findTargetPost(scope, input.quoteOfId));

  const post = await db.queryRow(sql`
    insert into posts (
      author_id, client_id, text, tags, media, fragrance_ids, reply_to_id, quote_of_id
    ) values (
      ${viewer.id}, ${input.clientId}, ${input.text}, ${extractTags(input.text)},
      ${JSON.stringify(attachments)}, ${fragranceIds}, ${parent?.id}, ${quoted?.id}
    )
    returning id
  `);
  await attachMedia(db, listUploadIds(input), post.id);
  if (parent) {
    await createNotification(scope, {
      type: 'reply',
      recipientId: parent.authorId,
      postId: post.id,
    });
  }
  return post;
}

/** Idempotent on `input.clientId`. Returns `{id}`. */
export function createPost(scope, input) {
  const text = buildPostText(input);
  const attachmentCount = input.mediaIds.length + input.fragranceIds.length;
  assertValid(validatePostContent({text, attachmentCount}));
  input.altTexts.forEach(altText => assertValid(validateAltText(altText)));

  return runScopedTransaction(scope, async transactionScope => {
    const existing = await findPostByClientId(transactionScope, input.clientId);
    return existing ?? insertPost(transactionScope, {...input, text});
  });
}
