import {sql} from '../../core/database.js';
import {enqueueJob} from '../../core/jobs.js';
import {RECOMPUTE_TRENDS_JOB} from '../explore/trends.js';
import {SWEEP_MEDIA_JOB} from '../media/records.js';
import {erasePosts} from '../posts/deletion.js';

export const PURGE_ACCOUNT_JOB = 'purge_account';

/** Leaves anonymous stubs, which other members' replies and quotes point to. */
async function anonymizePosts(db, userId) {
  await db.execute(sql`
    delete from posts where author_id = ${userId} and repost_of_id is not null
  `);
  const posts = await db.queryRows(sql`
    update posts set author_id = null, client_id = null
    where author_id = ${userId} returning id
  `);
  await erasePosts(
    db,
    posts.map(post => post.id),
  );
}

/** Deletes other members' notifications in which `userId` is the only actor. */
function deleteCausedNotifications(db, userId) {
  return db.execute(sql`
    delete from notifications n
    where id in (select notification_id from notification_actors where actor_id = ${userId})
      and not exists (
        select from notification_actors where notification_id = n.id and actor_id <> ${userId}
      )
  `);
}

/** Foreign keys delete or anonymize the other rows, and triggers correct the counters. */
export function purgeAccount(db, userId) {
  return db.runTransaction(async transaction => {
    // The lock keeps a request that is still in flight from adding rows.
    const user = await transaction.queryRow(sql`
      select id from users where id = ${userId} and status = 'deleted' for update
    `);
    if (!user) {
      return;
    }
    await anonymizePosts(transaction, userId);
    await deleteCausedNotifications(transaction, userId);
    await transaction.execute(sql`delete from users where id = ${userId}`);
    await enqueueJob(transaction, SWEEP_MEDIA_JOB);
    await enqueueJob(transaction, RECOMPUTE_TRENDS_JOB);
  });
}

export async function enqueuePendingPurges(db) {
  const users = await db.queryRows(
    sql`select id from users where status = 'deleted'`,
  );
  for (const {id} of users) {
    await enqueueJob(db, PURGE_ACCOUNT_JOB, {userId: id});
  }
}
