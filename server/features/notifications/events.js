import {NOTIFICATION_PREFERENCE_KEYS} from '@spritzfolk/rules/notifications';

import {sql} from '../../core/database.js';
import {enqueueJob} from '../../core/jobs.js';

export const PUSH_NOTIFICATION_JOB = 'push_notification';

/** A like group stays open for one hour from its first like. */
function joinLikeGroup(db, postId) {
  return db.queryRow(sql`
    update notifications set updated_at = clock_timestamp()
    where post_id = ${postId} and type = 'like'
      and created_at > now() - interval '1 hour'
    returning id, updated_at as "updatedAt"
  `);
}

async function enqueuePush(db, notificationId, {type, recipientId}) {
  const {notifPrefs} = await db.queryRow(sql`
    select notif_prefs as "notifPrefs" from users where id = ${recipientId}
  `);
  if (notifPrefs[NOTIFICATION_PREFERENCE_KEYS[type]]) {
    await enqueueJob(db, PUSH_NOTIFICATION_JOB, {notificationId, recipientId});
  }
}

async function insertNotification({db, pushSender}, event) {
  const notification = await db.queryRow(sql`
    insert into notifications (recipient_id, type, post_id)
    values (${event.recipientId}, ${event.type}, ${event.postId})
    returning id, updated_at as "updatedAt"
  `);
  if (pushSender) {
    await enqueuePush(db, notification.id, event);
  }
  return notification;
}

/**
 * Records the viewer's action. Call it in the transaction of that action.
 * @param event `{type, recipientId, postId?}`
 */
export async function createNotification(scope, event) {
  const {db, viewer} = scope;
  if (event.recipientId === viewer.id) {
    return;
  }
  const eventKey = `${event.type}:${event.postId ?? event.recipientId}`;
  const earlierEvent = await db.queryRow(sql`
    select from notification_actors
    where actor_id = ${viewer.id} and event_key = ${eventKey}
  `);
  if (earlierEvent) {
    return;
  }
  const openGroup =
    event.type === 'like' ? await joinLikeGroup(db, event.postId) : null;
  const notification = openGroup ?? (await insertNotification(scope, event));
  await db.execute(sql`
    insert into notification_actors (notification_id, actor_id, event_key, created_at)
    values (${notification.id}, ${viewer.id}, ${eventKey}, ${notification.updatedAt})
  `);
}
