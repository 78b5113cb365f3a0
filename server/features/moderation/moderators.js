import {sql} from '../../core/database.js';
import {ANONYMOUS_VIEWER} from '../accounts/sessions.js';
import {recordAction} from './log.js';

/** Only the operator's command calls this. No route changes the role. */
export function setModeratorRole(db, userId, isModerator) {
  return db.runTransaction(async transaction => {
    const hasChanged = await transaction.execute(sql`
      update users set is_moderator = ${isModerator}
      where id = ${userId} and is_moderator <> ${isModerator}
    `);
    if (hasChanged) {
      await recordAction(
        {db: transaction, viewer: ANONYMOUS_VIEWER},
        isModerator ? 'grant_moderator' : 'revoke_moderator',
        {userId},
      );
    }
  });
}
