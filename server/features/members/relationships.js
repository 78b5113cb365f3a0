import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {InvalidInputError, NotFoundError} from '../../core/errors.js';
import {createNotification} from '../notifications/events.js';

/**
 * Locking in id order lets two members act on each other without a deadlock.
 * A deleted member's row is not awaited: their purge holds it, and then locks
 * the rows of their followers.
 */
function runWithBothUsersLocked(scope, userId, callback) {
  if (userId === scope.viewer.id) {
    throw new InvalidInputError('You can’t follow or block yourself.');
  }
  return runScopedTransaction(scope, async transactionScope => {
    const users = await transactionScope.db.queryRows(sql`
      select id from users
      where id in (${scope.viewer.id}, ${userId}) and status = 'active' and handle is not null
      order by id for no key update
    `);
    if (users.length < 2) {
      throw new NotFoundError('profile');
    }
    await callback(transactionScope);
  });
}

function deleteFollow(db, followerId, followeeId) {
  return db.execute(sql`
    delete from follows
    where follower_id = ${followerId} and followee_id = ${followeeId}
  `);
}

export function followMember(scope, userId) {
  return runWithBothUsersLocked(scope, userId, async transactionScope => {
    const {db, viewer} = transactionScope;
    // Read under the lock: `viewer.blockedIds` can predate a concurrent block.
    const block = await db.queryRow(sql`
      select from blocks
      where (blocker_id, blocked_id) in ((${viewer.id}, ${userId}), (${userId}, ${viewer.id}))
    `);
    if (block) {
      throw new NotFoundError('profile');
    }
    await db.execute(sql`
      insert into follows (follower_id, followee_id) values (${viewer.id}, ${userId})
      on conflict do nothing
    `);
    await createNotification(transactionScope, {
      type: 'follow',
      recipientId: userId,
    });
  });
}

export function unfollowMember(scope, userId) {
  return runWithBothUsersLocked(scope, userId, ({db, viewer}) =>
    deleteFollow(db, viewer.id, userId),
  );
}

export function blockMember(scope, userId) {
  return runWithBothUsersLocked(scope, userId, async ({db, viewer}) => {
    await db.execute(sql`
      insert into blocks (blocker_id, blocked_id) values (${viewer.id}, ${userId})
      on conflict do nothing
    `);
    await deleteFollow(db, viewer.id, userId);
    await deleteFollow(db, userId, viewer.id);
  });
}

export function unblockMember({db, viewer}, userId) {
  return db.execute(sql`
    delete from blocks where blocker_id = ${viewer.id} and blocked_id = ${userId}
  `);
}
