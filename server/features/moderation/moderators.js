import {normalizeEmail} from '@spritzfolk/rules/accounts';
import {normalizeHandle} from '@spritzfolk/rules/handles';

import {sql} from '../../core/database.js';
import {ANONYMOUS_VIEWER} from '../accounts/sessions.js';
import {recordAction} from './log.js';

/** @param accountName An e-mail address or a handle. */
export async function findUserIdByAccountName(db, accountName) {
  const user = await db.queryRow(sql`
    select id from users
    where status <> 'deleted' and (
      email = ${normalizeEmail(accountName)} or handle = ${normalizeHandle(accountName)}
    )
  `);
  if (!user) {
    throw new Error(
      `No account has the e-mail address or handle ${accountName}.`,
    );
  }
  return user.id;
}

/** Only an operator's command calls this. No route changes the role. */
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
