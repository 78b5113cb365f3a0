import {sql} from '../../core/database.js';

/**
 * Sends `message` to each of a member's devices. Call it from a job. It fails
 * only if no device was reached, because a retry sends to all of them again.
 * @param message `{type, title?, body?, url?}`. With no `title` it is silent.
 */
export async function sendPush({db, log, pushSender}, userId, message) {
  const devices = await db.queryRows(sql`
    select push_token as token from sessions
    where user_id = ${userId} and push_token is not null
  `);
  const results = await Promise.allSettled(
    devices.map(({token}) => pushSender.send({token, message})),
  );
  const failures = results.filter(({status}) => status === 'rejected');
  for (const {reason} of failures) {
    log.warn({err: reason, userId}, 'push failed');
  }
  if (failures.length > 0 && failures.length === devices.length) {
    throw failures[0].reason;
  }
}
