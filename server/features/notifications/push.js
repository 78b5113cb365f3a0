import {sql} from '../../core/database.js';

/**
 * Sends `message` to each of a member's devices. Call it from a job.
 * @param message `{type, title?, body?, url?}`. With no `title` it is silent.
 */
export async function sendPush({db, pushSender}, userId, message) {
  const devices = await db.queryRows(sql`
    select push_token as token from sessions
    where user_id = ${userId} and push_token is not null
  `);
  await Promise.all(
    devices.map(({token}) => pushSender.send({token, message})),
  );
}
