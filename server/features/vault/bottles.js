import {RECORD_ID_PATTERN} from '@spritzfolk/rules/vaultWrites';

import {sql} from '../../core/database.js';
import {lockAllVaults} from './locks.js';

export async function countOwnedBottles(db, ownerId) {
  const row = await db.queryRow(sql`
    select count(*)::integer from owned_bottles where owner_id = ${ownerId}
  `);
  return row.count;
}

function closeSuggestion(db, privateFragranceId, mergedIntoId) {
  return db.execute(sql`
    with revised as (
      update vaults set revision = revision + 1
      where owner_id in (
        select owner_id from private_fragrances where id = ${privateFragranceId}
      )
      returning owner_id, revision
    )
    update private_fragrances p
    set is_suggested = false, revision = revised.revision,
      merged_into_id = coalesce(${mergedIntoId}, merged_into_id)
    from revised
    where p.id = ${privateFragranceId} and p.owner_id = revised.owner_id
  `);
}

function replaceFragranceId(db, {fromFragranceId, toFragranceId}) {
  return db.execute(sql`
    with moved as (
      select owner_id, id, row_number() over (partition by owner_id) - 1 as index
      from bottles where fragrance_id = ${fromFragranceId}
    ), revised as (
      update vaults set revision = revision + counts.count
      from (select owner_id, count(*) from moved group by owner_id) counts
      where vaults.owner_id = counts.owner_id
      returning vaults.owner_id, revision
    )
    update bottles b
    set fragrance_id = ${toFragranceId}, revision = revised.revision - moved.index
    from moved join revised using (owner_id)
    where b.id = moved.id and b.owner_id = moved.owner_id
  `);
}

/**
 * Moves every member's bottles of a library or private fragrance to a library
 * fragrance, under new revisions. A private id redirects from then on.
 */
export function moveBottles(db, {fromFragranceId, toFragranceId}) {
  return db.runTransaction(async transaction => {
    await lockAllVaults(transaction);
    await replaceFragranceId(transaction, {fromFragranceId, toFragranceId});
    if (RECORD_ID_PATTERN.test(fromFragranceId)) {
      await closeSuggestion(transaction, fromFragranceId, toFragranceId);
    }
  });
}

/** Declines a suggestion. The fragrance stays private in its owner's Vault. */
export function clearSuggestion(db, privateFragranceId) {
  return db.runTransaction(async transaction => {
    await lockAllVaults(transaction);
    await closeSuggestion(transaction, privateFragranceId, null);
  });
}

/** Resolves to null once the suggestion is approved, declined or withdrawn. */
export async function lockSuggestion(db, privateFragranceId) {
  await lockAllVaults(db);
  return db.queryRow(sql`
    select id, owner_id as "ownerId", name, house from private_fragrances
    where id = ${privateFragranceId} and is_suggested and merged_into_id is null
  `);
}
