import {hash} from 'node:crypto';

import {sql} from '../../core/database.js';
import {readLibraryFiles} from './files.js';

function upsertHouses(db, houses) {
  return db.execute(sql`
    insert into houses (id, name, aliases)
    select * from json_to_recordset(${JSON.stringify(houses)})
      as house(id text, name text, aliases text[])
    on conflict (id) do update
    set name = excluded.name, aliases = excluded.aliases
  `);
}

function upsertFragrances(db, fragrances) {
  return db.execute(sql`
    insert into fragrances (
      id, house_id, name, concentration, year, kind, tier, retail_price_per_ml,
      popularity, accords, notes, dims, label_keywords, alternative_to
    )
    select * from json_to_recordset(${JSON.stringify(fragrances)}) as fragrance(
      id text, "houseId" text, name text, concentration text, year integer,
      kind text, tier text, "retailPricePerMl" numeric, popularity integer,
      accords text[], notes text[], dims float8[], "labelKeywords" text[],
      "alternativeTo" text[]
    )
    on conflict (id) do update set
      house_id = excluded.house_id,
      name = excluded.name,
      concentration = excluded.concentration,
      year = excluded.year,
      kind = excluded.kind,
      tier = excluded.tier,
      retail_price_per_ml = excluded.retail_price_per_ml,
      popularity = excluded.popularity,
      accords = excluded.accords,
      notes = excluded.notes,
      dims = excluded.dims,
      label_keywords = excluded.label_keywords,
      alternative_to = excluded.alternative_to
    where fragrances.edited_at is null
  `);
}

/** Copies the data files into the database, keeping moderators' edits. */
export async function loadLibraryFiles(db, directory) {
  const library = await readLibraryFiles(directory);
  const filesHash = hash('sha256', JSON.stringify(library));
  await db.runTransaction(async transaction => {
    // The row lock also serializes processes that start at the same time.
    const hasChanged = await transaction.execute(sql`
      update library_version set files_hash = ${filesHash}
      where files_hash is distinct from ${filesHash}
    `);
    if (hasChanged) {
      await upsertHouses(transaction, library.houses);
      await upsertFragrances(transaction, library.fragrances);
    }
  });
}
