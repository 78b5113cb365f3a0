import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';

/**
 * Points each `alternativeTo` id that was merged at the entry that replaced it.
 * The other rows keep their identity, which `memoizeByIdentity` relies on.
 */
function redirectMergedOriginals(rows) {
  const mergedIntoIds = new Map(rows.map(row => [row.id, row.mergedIntoId]));
  const resolveId = id =>
    mergedIntoIds.get(id) ? resolveId(mergedIntoIds.get(id)) : id;
  return rows.map(row => {
    if (!row.alternativeTo.some(id => mergedIntoIds.get(id))) {
      return row;
    }
    const originalIds = row.alternativeTo.map(resolveId);
    return {...row, alternativeTo: originalIds.filter(id => id !== row.id)};
  });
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

function queryChangedRows(db, sinceVersion) {
  return db.queryRows(sql`
    select f.id, f.name, h.id as "houseId", h.name as house,
      h.aliases as "houseAliases", f.concentration, f.year, f.kind, f.tier,
      f.retail_price_per_ml as "retailPricePerMl", f.popularity, f.accords,
      f.notes, f.dims, f.label_keywords as "labelKeywords",
      f.alternative_to as "alternativeTo", f.is_retired as "isRetired",
      f.merged_into_id as "mergedIntoId"
    from fragrances f join houses h on h.id = f.house_id
    where greatest(f.version, h.version) > ${sinceVersion}
    order by f.id
  `);
}

async function readLibraryVersion(db) {
  const row = await db.queryRow(sql`select version from library_version`);
  return row.version;
}

export function createCatalogCache(db) {
  let loaded = {version: -1, rowsById: new Map()};
  let latestLoad = null;

  async function loadCatalog(version) {
    const rowsById = new Map(loaded.rowsById);
    for (const row of await queryChangedRows(db, loaded.version)) {
      rowsById.set(row.id, row);
    }
    loaded = {version, rowsById};
    return createCatalog([...rowsById.values()]);
  }

  /** @param knownVersion The current library version, if already read. */
  async function getCatalog(knownVersion) {
    const version = knownVersion ?? (await readLibraryVersion(db));
    if (!latestLoad || latestLoad.version < version) {
      latestLoad = {version, promise: loadCatalog(version)};
    }
    try {
      return await latestLoad.promise;
    } catch (error) {
      latestLoad = null;
      throw error;
    }
  }

  return {getCatalog};
}
