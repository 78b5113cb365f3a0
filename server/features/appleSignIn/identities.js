import {
  normalizeDisplayName,
  validateDisplayName,
} from '@spritzfolk/rules/accounts';

import {sql} from '../../core/database.js';
import {enqueueJob} from '../../core/jobs.js';
import {findOrCreateUserId} from '../accounts/accounts.js';

export const REVOKE_APPLE_TOKEN_JOB = 'revoke_apple_token';

/**
 * Returns the id of the identity's account. A new identity joins the account
 * that has its `email`. With a null `email` it always gets a new account.
 */
export function linkAppleIdentity(db, {subject, email, refreshToken}) {
  return db.runTransaction(async transaction => {
    // Two first sign-ins at once must not make two accounts.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${subject}))`,
    );
    const identity = await transaction.queryRow(sql`
      select user_id as "userId" from apple_identities where subject = ${subject}
    `);
    const userId =
      identity?.userId ?? (await findOrCreateUserId(transaction, email));
    await transaction.execute(sql`
      insert into apple_identities (subject, user_id, refresh_token)
      values (${subject}, ${userId}, ${refreshToken})
      on conflict (subject) do update set refresh_token = excluded.refresh_token
    `);
    return userId;
  });
}

/** Prefills Profile setup, so that the member does not type their name again. */
export async function suggestDisplayName(db, userId, fullName) {
  const displayName = normalizeDisplayName(fullName ?? '');
  if (!validateDisplayName(displayName)) {
    await db.execute(sql`
      update users set display_name = ${displayName}
      where id = ${userId} and display_name is null
    `);
  }
}

export async function unlinkAppleIdentities(db, userId) {
  const identities = await db.queryRows(sql`
    delete from apple_identities where user_id = ${userId}
    returning refresh_token as "refreshToken"
  `);
  for (const {refreshToken} of identities) {
    await enqueueJob(db, REVOKE_APPLE_TOKEN_JOB, {refreshToken});
  }
}
