import {
  foldHandle,
  posesAsStaff,
  validateHandle,
} from '@spritzfolk/rules/handles';

import {sql} from '../../core/database.js';

export const HANDLE_TAKEN_MESSAGE = 'That handle is taken.';

/** Returns why `userId` cannot use `handle`, or null when they can. */
export async function checkHandleAvailability(db, userId, handle) {
  const formatError = validateHandle(handle);
  if (formatError) {
    return formatError;
  }
  const {isCurrent, isStaff, isTaken, resemblesOfficial} =
    await db.queryRow(sql`
      select u.handle = ${handle} as "isCurrent",
        u.is_official or u.is_moderator as "isStaff",
        exists (select from users where handle = ${handle}) as "isTaken",
        exists (
          select from users
          where is_official and folded_handle = ${foldHandle(handle)} and id <> u.id
        ) as "resemblesOfficial"
      from users u where u.id = ${userId}
    `);
  if (isCurrent) {
    return null;
  }
  if (isTaken) {
    return HANDLE_TAKEN_MESSAGE;
  }
  return resemblesOfficial || (posesAsStaff(handle) && !isStaff)
    ? 'That handle looks too much like an official account.'
    : null;
}
