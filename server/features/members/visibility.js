import {raw, sql} from '../../core/database.js';

/**
 * SQL condition: the user in `userIdColumn` is neither suspended nor deleted,
 * and no block stands between them and `viewer`.
 */
export function isMemberVisible(viewer, userIdColumn) {
  const userId = raw(userIdColumn);
  return sql`(
    ${userId} <> all(${viewer.blockedIds}::bigint[])
    and not exists (
      select from users inactive
      where inactive.id = ${userId} and inactive.status <> 'active'
    )
  )`;
}
