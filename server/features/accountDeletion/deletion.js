import {sql} from '../../core/database.js';
import {enqueueJob} from '../../core/jobs.js';
import {deleteUserSessions} from '../accounts/sessions.js';
import {unlinkAppleIdentities} from '../appleSignIn/identities.js';
import {releaseSubscriptions} from '../pro/subscriptions.js';
import {PURGE_ACCOUNT_JOB} from './purge.js';

/**
 * Hides the account and queues its purge. Its e-mail address, Apple identity
 * and purchases are free for a new account at once.
 */
export function deleteAccount(db, {id: userId, email}) {
  return db.runTransaction(async transaction => {
    // Before the user row, which is the lock order of `applySubscription`.
    await releaseSubscriptions(transaction, userId);
    await transaction.execute(sql`
      update users set status = 'deleted', email = null where id = ${userId}
    `);
    await transaction.execute(
      sql`delete from sign_in_codes where email = ${email}`,
    );
    await deleteUserSessions(transaction, userId);
    await unlinkAppleIdentities(transaction, userId);
    await enqueueJob(transaction, PURGE_ACCOUNT_JOB, {userId});
  });
}
