import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';

/** Points each `alternativeTo` id that was merged at the entry that replaced it. */
function redirectMergedOriginals(rows) {
  const mergedIntoIds = new Map(rows.map(row => [row.id, row.mergedIntoId]));
  const resolveId = id =>
    mergedIntoIds.get(id) ? resolveId(mergedIntoIds.get(id)) : id;
  return rows.map(row => ({
    ...row,
    alternativeTo: row.alternativeTo.map(resolveId).filter(id => id !== row.id),
  }));
}

/** An immutable snapshot of the library. */
export function createCatalog(storedRows) {
  const rows = redirectMergedOriginals(storedRows);
  const rowsById = new Map(rows.map(row => [row.id, row]));

  /** Follows merges, and also finds retired entries. */
  function findFragrance(id) {
    const row = rowsById.get(id);
    return row?.mergedIntoId ? findFragrance(row.mergedIntoId) : (row ?? null);
  }

  function getFragrance(id) {
    const fragrance = findFragrance(id);
    if (!fragrance) {
      throw new NotFoundError('fragrance');
    }
    return fragrance;
  }

  return {
    /** The entries that search, dupes, scans and imports may offer. */
    fragrances: rows.filter(row => !row.isRetired && !row.mergedIntoId),
    findFragrance,
    getFragrance,
  };
}

/** Wraps `buildIndex(catalog)` so that it runs once per catalog snapshot. */
export function memoizePerCatalog(buildIndex) {
  const indexes = new WeakMap();
  return catalog => {
    if (!indexes.has(catalog)) {
      indexes.set(catalog, buildIndex(catalog));
    }
    return indexes.get(catalog);
  };
}

async function loadCatalog(db) {
  const rows = await db.queryRows(sql`
    select f.id, f.name, h.id as "houseId", h.name as house,
      h.aliases as "houseAliases", f.concentration, f.year, f.kind, f.tier,
      f.retail_price_per_ml as "retailPricePerMl", f.popularity, f.accords,
      f.notes, f.dims, f.label_keywords as "labelKeywords",
      f.alternative_to as "alternativeTo", f.is_retired as "isRetired",
      f.merged_into_id as "mergedIntoId"
    from fragrances f join houses h on h.id = f.house_id
    order by f.id
  `);
  return createCatalog(rows);
}

async function readLibraryVersion(db) {
  const row = await db.queryRow(sql`select version from library_version`);
  return row.version;
}

export function createCatalogCache(db) {
  let cached = null;

  /** @param knownVersion The current library version, if already read. */
  async function getCatalog(knownVersion) {
    const version = knownVersion ?? (await readLibraryVersion(db));
    if (!cached || cached.version < version) {
      cached = {version, promise: loadCatalog(db)};
    }
    try {
      return await cached.promise;
    } catch (error) {
      cached = null;
      throw error;
    }
  }

  return {getCatalog};
}
