import {deriveDimensions} from '@spritzfolk/rules/accords';
import {
  formatEntryName,
  isSameRelease,
  normalizeLibraryEntry,
  validateLibraryEntry,
} from '@spritzfolk/rules/libraryEntries';

import {sql} from '../../core/database.js';
import {ApiError, assertValid, InvalidInputError} from '../../core/errors.js';
import {recordAction} from '../moderation/log.js';
import {findOrCreateHouseId, respellHouse} from './houses.js';
import {buildSlug, findUnusedId} from './slugs.js';
import {readEntry, readUnmergedEntry} from './transactions.js';

// The functions that write take the scope of `runLibraryTransaction`.

export function getLibraryEntry(catalog, fragranceId) {
  const entry = catalog.getFragrance(fragranceId);
  const originals = new Set(entry.alternativeTo.map(catalog.getFragrance));
  return {...entry, originals: [...originals]};
}

export async function listRetiredEntries({db, catalog}) {
  const rows = await db.queryRows(sql`
    select id from fragrances where is_retired and merged_into_id is null
    order by edited_at desc
  `);
  return rows.flatMap(row => catalog.findFragrance(row.id) ?? []);
}

async function prepareEntry({db, catalog}, input) {
  const entry = normalizeLibraryEntry(input);
  assertValid(validateLibraryEntry(entry));
  const originalIds = entry.alternativeTo.map(
    id => catalog.getFragrance(id).id,
  );
  return {
    ...entry,
    houseId: await findOrCreateHouseId(db, entry.house),
    alternativeTo: [...new Set(originalIds)],
  };
}

async function assertNotDuplicate(db, entry) {
  const houseEntries = await db.queryRows(sql`
    select f.name, h.name as house, f.kind, f.concentration, f.year,
      f.is_retired as "isRetired"
    from fragrances f join houses h on h.id = f.house_id
    where h.id = ${entry.houseId} and f.id <> ${entry.id} and f.merged_into_id is null
  `);
  const duplicate = houseEntries.find(other => isSameRelease(other, entry));
  if (duplicate) {
    const location = duplicate.isRetired
      ? 'among the retired entries'
      : 'in the library';
    throw new ApiError(
      409,
      'duplicate_fragrance',
      `${formatEntryName(duplicate)} is already ${location}.`,
    );
  }
}

async function writeEntry(db, entry) {
  await assertNotDuplicate(db, entry);
  const columns = sql`
    house_id, name, concentration, year, kind, tier, retail_price_per_ml,
    popularity, accords, notes, dims, label_keywords, alternative_to, edited_at
  `;
  const values = sql`
    ${entry.houseId}, ${entry.name}, ${entry.concentration}, ${entry.year},
    ${entry.kind}, ${entry.tier}, ${entry.retailPricePerMl}, ${entry.popularity},
    ${entry.accords}, ${entry.notes}, ${deriveDimensions(entry)},
    ${entry.labelKeywords}, ${entry.alternativeTo}, now()
  `;
  await db.execute(sql`
    insert into fragrances (id, ${columns}) values (${entry.id}, ${values})
    on conflict (id) do update set (${columns}) = (${values})
  `);
}

export async function recordEntryAction(scope, action, fragranceId) {
  const detail = formatEntryName(await readEntry(scope.db, fragranceId));
  await recordAction(scope, action, {fragranceId, detail});
}

/** Returns the new entry's id, which has the form of the data files' ids. */
export async function insertEntry(scope, input) {
  const entry = await prepareEntry(scope, input);
  const variant = (entry.concentration ?? entry.kind).toLowerCase();
  const baseId = `${entry.houseId}-${buildSlug(entry.name, 'entry')}-${variant}`;
  const similarRows = await scope.db.queryRows(sql`
    select id from fragrances where starts_with(id, ${baseId})
  `);
  const id = findUnusedId(baseId, similarRows);
  await writeEntry(scope.db, {...entry, id});
  return id;
}

export async function addEntry(scope, input) {
  const fragranceId = await insertEntry(scope, input);
  await recordEntryAction(scope, 'add_fragrance', fragranceId);
  return {fragranceId};
}

export async function editEntry(scope, fragranceId, input) {
  const storedEntry = await readUnmergedEntry(scope.db, fragranceId);
  const entry = await prepareEntry(scope, input);
  if (entry.alternativeTo.includes(fragranceId)) {
    throw new InvalidInputError(
      'A fragrance can’t be an alternative to itself.',
    );
  }
  if (
    entry.houseId === storedEntry.houseId &&
    entry.house !== storedEntry.house
  ) {
    await respellHouse(scope.db, entry.houseId, entry.house);
  }
  await writeEntry(scope.db, {...entry, id: fragranceId});
  await recordEntryAction(scope, 'edit_fragrance', fragranceId);
  return {fragranceId};
}

/** Idempotent. */
export async function setEntryRetired(scope, fragranceId, isRetired) {
  const entry = await readUnmergedEntry(scope.db, fragranceId);
  if (entry.isRetired !== isRetired) {
    await scope.db.execute(sql`
      update fragrances set is_retired = ${isRetired}, edited_at = now()
      where id = ${fragranceId}
    `);
    const action = isRetired ? 'retire_fragrance' : 'restore_fragrance';
    await recordEntryAction(scope, action, fragranceId);
  }
  return {fragranceId};
}
