import {sql} from '../../server/core/database.js';

/** Sets flags that no member can set through the API. */
export function assignRoles(db, userId, {isPro, isModerator, isOfficial}) {
  return db.execute(sql`
    update users
    set is_moderator = ${Boolean(isModerator)}, is_official = ${Boolean(isOfficial)},
      pro_plan = ${isPro ? 'yearly' : null},
      pro_expires_at = case when ${isPro} then now() + interval '1 year' end
    where id = ${userId}
  `);
}
