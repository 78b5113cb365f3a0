import {formatEntryName} from '@spritzfolk/rules/libraryEntries';

import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {ApiError, NotFoundError} from '../../core/errors.js';

/**
 * Runs library writes one at a time. `scope.catalog` may predate the lock, so
 * `callback` reads what it is about to change with `readEntry`.
 */
export function runLibraryTransaction(scope, callback) {
  return runScopedTransaction(scope, async transactionScope => {
    await transactionScope.db.execute(
      sql`select from library_version for update`,
    );
    return callback(transactionScope);
  });
}

/** Follows a merge, which always points straight at an unmerged entry. */
export async function readEntry(db, fragranceId) {
  const entry = await db.queryRow(sql`
    select f.id, f.name, h.id as "houseId", h.name as house, f.concentration,
      f.kind, f.is_retired as "isRetired"
    from fragrances f join houses h on h.id = f.house_id
    where f.id = (select coalesce(merged_into_id, id) from fragrances where id = ${fragranceId})
  `);
  if (!entry) {
    throw new NotFoundError('fragrance');
  }
  return entry;
}

/** A change meant for a duplicate must not reach the entry that replaced it. */
export async function readUnmergedEntry(db, fragranceId) {
  const entry = await readEntry(db, fragranceId);
  if (entry.id !== fragranceId) {
    throw new ApiError(
      409,
      'already_merged',
      `This entry has been merged into ${formatEntryName(entry)}.`,
    );
  }
  return entry;
}
