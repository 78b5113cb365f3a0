import {sql} from '../../core/database.js';
import {loadQueryPage, sortByIds} from '../../core/pagination.js';

/** Call it in the transaction of the action that it records. */
export function recordAction(
  {db, viewer},
  action,
  {userId, postId, fragranceId, detail},
) {
  return db.execute(sql`
    insert into moderation_log (moderator_id, action, user_id, post_id, fragrance_id, detail)
    values (${viewer.id}, ${action}, ${userId}, ${postId}, ${fragranceId}, ${detail})
  `);
}

async function fetchLogEntries({db}, entryIds) {
  const entries = await db.queryRows(sql`
    select l.id, l.action, moderator.handle as "moderatorHandle",
      u.id as "userId", u.handle as "userHandle", l.post_id as "postId",
      l.fragrance_id as "fragranceId", l.detail, l.created_at as "createdAt"
    from moderation_log l
    left join users moderator
      on moderator.id = l.moderator_id and moderator.status <> 'deleted'
    left join users u on u.id = l.user_id and u.status <> 'deleted'
    where l.id = any(${entryIds})
  `);
  return sortByIds(entries, entryIds);
}

export function listLogEntries(scope, cursor) {
  const source = sql`select id, created_at from moderation_log`;
  return loadQueryPage(scope, {source, cursor, fetchItems: fetchLogEntries});
}

export function listMemberLogEntries(scope, userId, cursor) {
  const source = sql`
    select id, created_at from moderation_log where user_id = ${userId}
  `;
  return loadQueryPage(scope, {source, cursor, fetchItems: fetchLogEntries});
}
