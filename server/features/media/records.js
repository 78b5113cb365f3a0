import {sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';
import {sortByIds} from '../../core/pagination.js';

export const SWEEP_MEDIA_JOB = 'sweep_media';

const IS_UNUSED = sql`(
  m.post_id is null and not exists (select from users where avatar_id = m.id)
)`;

/** Returns `ownerId`'s finished, unused uploads in the order of `mediaIds`. */
export async function lockUnusedUploads(db, ownerId, mediaIds) {
  const rows = await db.queryRows(sql`
    select id, kind, file_name as "fileName", width, height, duration_s as "durationS"
    from media m
    where id = any(${mediaIds}) and owner_id = ${ownerId}
      and kind is not null and ${IS_UNUSED}
    order by id for update
  `);
  if (rows.length !== mediaIds.length) {
    throw new ApiError(
      400,
      'media_missing',
      'A photo or video needs to be uploaded again.',
    );
  }
  return sortByIds(
    rows,
    mediaIds.map(id => id.toLowerCase()),
  );
}

export function attachMedia(db, mediaIds, postId) {
  return db.execute(sql`
    update media set post_id = ${postId} where id = any(${mediaIds})
  `);
}

/** Media without an owner is no longer served, and the next sweep deletes it. */
export function releaseMedia(db, mediaId) {
  return db.execute(
    sql`update media set owner_id = null where id = ${mediaId}`,
  );
}

export function releasePostMedia(db, postIds) {
  return db.execute(sql`
    update media set owner_id = null where post_id = any(${postIds})
  `);
}

export function releaseAbandonedUploads(db) {
  return db.execute(sql`
    update media m set owner_id = null
    where ${IS_UNUSED} and created_at < now() - interval '24 hours'
  `);
}

export function listReleasedMedia(db) {
  return db.queryRows(sql`select id from media where owner_id is null`);
}

export function findServableMedia(db, mediaId, accessKey) {
  return db.queryRow(sql`
    select m.id from media m
    join users owner on owner.id = m.owner_id
    left join posts p on p.id = m.post_id
    where m.id = ${mediaId} and (
      (owner.status = 'active' and coalesce(p.state, 'visible') = 'visible')
      or (owner.status <> 'deleted' and p.hidden_media_key = ${accessKey})
    )
  `);
}
