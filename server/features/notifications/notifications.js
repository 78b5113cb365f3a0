import {COUNT_CAP} from '@spritzfolk/rules/posts';

import {inlineNumber, sql} from '../../core/database.js';
import {loadQueryPage, sortByIds} from '../../core/pagination.js';
import {selectMemberColumns, serializeMember} from '../members/members.js';
import {isMemberVisible} from '../members/visibility.js';
import {isPostVisible} from '../posts/visibility.js';

/** The newest actors of `notifications n` whom the viewer may see. */
function selectVisibleActors(viewer, limit) {
  return sql`
    select a.actor_id, a.created_at from notification_actors a
    where a.notification_id = n.id and ${isMemberVisible(viewer, 'a.actor_id')}
    order by a.created_at desc limit ${inlineNumber(limit)}
  `;
}

/** The text of the post of `notifications n`. Null when it is unavailable. */
function selectPostText(viewer) {
  return sql`
    select p.text from posts p where p.id = n.post_id and ${isPostVisible(viewer)}
    limit 1
  `;
}

export async function fetchNotifications({db, settings, viewer}, ids) {
  const rows = await db.queryJsonRows(sql`
    select n.id::text, n.type, n.post_id::text as "postId", post.text as "postText",
      n.created_at as "createdAt", actors.latest_at as "updatedAt",
      actors.latest_at <= n.read_through as read, actors.count as "actorCount",
      ${selectMemberColumns(viewer)}
    from notifications n
    cross join lateral (
      select count(*)::integer, max(created_at) as latest_at,
        (array_agg(actor_id))[1] as latest_id
      from (${selectVisibleActors(viewer, COUNT_CAP)}) visible
    ) actors
    join users u on u.id = actors.latest_id
    left join lateral (${selectPostText(viewer)}) post on true
    where n.id = any(${ids}) and (n.post_id is null or post.text is not null)
  `);
  return sortByIds(rows, ids).map(row => ({
    id: row.id,
    recipientId: viewer.id,
    type: row.type,
    actorId: row.userId,
    actor: serializeMember(settings, row),
    actorCount: row.actorCount,
    postId: row.postId,
    postText: row.postText,
    read: row.read,
    createdAt: new Date(row.createdAt),
    updatedAt: new Date(row.updatedAt),
  }));
}

export function listNotifications(scope, cursor) {
  const source = sql`
    select id, created_at from notifications where recipient_id = ${scope.viewer.id}
  `;
  return loadQueryPage(scope, {source, cursor, fetchItems: fetchNotifications});
}

export function countUnreadNotifications({db, viewer}) {
  return db.queryRow(sql`
    select count(*)::integer from (
      select from notifications n,
        lateral (${selectVisibleActors(viewer, 1)}) latest
      where n.recipient_id = ${viewer.id} and n.read_through < n.updated_at
        and n.read_through < latest.created_at
        and (n.post_id is null or (${selectPostText(viewer)}) is not null)
      limit ${inlineNumber(COUNT_CAP)}
    ) unread
  `);
}

/** Entries that changed after `through` stay unread: the viewer has not seen them. */
export function markNotificationsRead({db, viewer}, through) {
  return db.execute(sql`
    update notifications set read_through = least(updated_at, ${through})
    where recipient_id = ${viewer.id}
      and read_through < updated_at and read_through < ${through}
  `);
}
