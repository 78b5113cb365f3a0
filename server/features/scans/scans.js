import {FREE_BOTTLE_LIMIT, VAULT_FULL_MESSAGE} from '@spritzfolk/rules/bottles';
import {countRemainingScans, SCAN_LIMIT_MESSAGE} from '@spritzfolk/rules/scans';

import {ProRequiredError} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {InvalidInputError, NotFoundError} from '../../core/errors.js';
import {fetchAccount} from '../accounts/accounts.js';
import {countOwnedBottles} from '../vault/bottles.js';

/** Throws 403 unless the viewer has a scan left and room for its bottle. */
export async function assertCanScan(scope) {
  const {db, viewer} = scope;
  if (viewer.isPro) {
    return;
  }
  if (countRemainingScans(await fetchAccount(scope, viewer.id)) === 0) {
    throw new ProRequiredError(SCAN_LIMIT_MESSAGE);
  }
  if ((await countOwnedBottles(db, viewer.id)) >= FREE_BOTTLE_LIMIT) {
    throw new ProRequiredError(VAULT_FULL_MESSAGE);
  }
}

/** Resolves to the new scan's id. */
export async function recordScan({db, viewer}, candidateIds) {
  const {id} = await db.queryRow(sql`
    insert into scans (user_id, candidate_ids)
    values (${viewer.id}, ${candidateIds})
    returning id
  `);
  return id;
}

/** Counts a free member's scan on its first confirmation. Needs a transaction. */
export async function confirmScan(scope, scanId, fragranceId) {
  const {db, viewer} = scope;
  // Serializes the member's confirmations, so none sees a stale count.
  await db.execute(sql`
    select from users where id = ${viewer.id} for no key update
  `);
  const scan = await db.queryRow(sql`
    select candidate_ids as "candidateIds", is_confirmed as "isConfirmed"
    from scans where id = ${scanId} and user_id = ${viewer.id}
  `);
  if (!scan) {
    throw new NotFoundError('scan');
  }
  if (!scan.candidateIds.includes(fragranceId)) {
    throw new InvalidInputError('Choose one of this scan’s matches.');
  }
  if (scan.isConfirmed) {
    return;
  }
  await assertCanScan(scope);
  await db.execute(sql`
    update scans set is_confirmed = true where id = ${scanId}
  `);
  if (!viewer.isPro) {
    await db.execute(sql`
      update users set scans_used = scans_used + 1 where id = ${viewer.id}
    `);
  }
}

export function deleteExpiredScans(db) {
  return db.execute(sql`
    delete from scans where created_at < now() - interval '7 days'
  `);
}
