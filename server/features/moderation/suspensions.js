import {VIOLATIONS} from '@spritzfolk/rules/reports';

import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';
import {deleteUserSessions} from '../accounts/sessions.js';
import {recordAction} from './log.js';
import {fetchModeratedMember} from './members.js';
import {closeReports} from './reports.js';

/** A suspended member's media is served only with a key, which the queue needs. */
function createReportedMediaKeys(db, userId) {
  return db.execute(sql`
    update posts set hidden_media_key = gen_random_uuid()
    where state = 'visible' and id in (
      select post_id from reports where user_id = ${userId} and state = 'open'
    )
  `);
}

function clearReportedMediaKeys(db, userId) {
  return db.execute(sql`
    update posts set hidden_media_key = null
    where state = 'visible' and hidden_media_key is not null
      and id in (select post_id from reports where user_id = ${userId})
  `);
}

/** Idempotent. Reports on the member's posts stay open. Returns the member. */
export async function suspendMember(scope, userId, reason) {
  const {isModerator} = await fetchModeratedMember(scope, userId);
  if (isModerator) {
    throw new ApiError(403, 'forbidden', 'A moderator can’t be suspended.');
  }
  return runScopedTransaction(scope, async transactionScope => {
    const {db} = transactionScope;
    const hasChanged = await db.execute(sql`
      update users set status = 'suspended' where id = ${userId} and status = 'active'
    `);
    if (hasChanged) {
      await deleteUserSessions(db, userId);
      await closeReports(db, {userId, postId: null}, 'actioned');
      await createReportedMediaKeys(db, userId);
      await recordAction(transactionScope, 'suspend_member', {
        userId,
        detail: VIOLATIONS[reason],
      });
    }
    return fetchModeratedMember(transactionScope, userId);
  });
}

/** Idempotent. Returns the member. */
export function reinstateMember(scope, userId) {
  return runScopedTransaction(scope, async transactionScope => {
    const {db} = transactionScope;
    const hasChanged = await db.execute(sql`
      update users set status = 'active' where id = ${userId} and status = 'suspended'
    `);
    if (hasChanged) {
      await clearReportedMediaKeys(db, userId);
      await recordAction(transactionScope, 'reinstate_member', {userId});
    }
    return fetchModeratedMember(transactionScope, userId);
  });
}
