import {COLLECTIONS} from '@spritzfolk/rules/vaultWrites';

import {inlineNumber, raw, sql} from '../../core/database.js';
import {assertKnownCommit} from './commits.js';
import {findRecords, listLibraryFragrances, SERVER_TIME} from './records.js';

export const CHANGE_PAGE_SIZE = 500;

/** Reads the Vault's latest revision, and the last one that fits in the page. */
function findPageBounds({db, viewer}, sinceRevision) {
  const selectRevisions = table => sql`(
    select revision from ${raw(table)}
    where owner_id = ${viewer.id} and revision > ${sinceRevision}
    order by revision limit ${inlineNumber(CHANGE_PAGE_SIZE)}
  )`;
  return db.queryRow(sql`
    select ${SERVER_TIME} as "serverTime", version as "libraryVersion",
      coalesce(v.revision, 0) as "latestRevision", v.commit_id as "commitId",
      (
        ${selectRevisions('bottles')}
        union all ${selectRevisions('wears')}
        union all ${selectRevisions('private_fragrances')}
        order by revision offset ${inlineNumber(CHANGE_PAGE_SIZE - 1)} limit 1
      ) as "fullPageRevision"
    from library_version left join vaults v on v.owner_id = ${viewer.id}
  `);
}

/** A record that changes during these reads moves to a later page. */
export async function listChanges(scope, checkpoint, catalogCache) {
  const {sinceRevision} = checkpoint;
  const {
    serverTime,
    libraryVersion,
    commitId,
    latestRevision,
    fullPageRevision,
  } = await findPageBounds(scope, sinceRevision);
  await assertKnownCommit(scope, checkpoint.commitId, commitId);
  const revision = fullPageRevision ?? latestRevision;
  const isInPage = sql`revision > ${sinceRevision} and revision <= ${revision}`;

  const records = {};
  for (const collection of COLLECTIONS) {
    records[collection] =
      revision > sinceRevision
        ? await findRecords(scope, collection, isInPage)
        : [];
  }
  // A bottle may have moved to an entry that is newer than `scope.catalog`.
  const catalog = await catalogCache.getCatalog(libraryVersion);
  return {
    ...records,
    fragrances: listLibraryFragrances(catalog, records.bottles),
    revision,
    hasMore: revision < latestRevision,
    libraryVersion,
    commitId,
    serverTime,
  };
}

/** Pages through the library entries of the viewer's bottles, by id. */
export async function listVaultFragrances({db, viewer, catalog}, cursor = '') {
  const rows = await db.queryRows(sql`
    select distinct fragrance_id as "fragranceId" from bottles
    where owner_id = ${viewer.id} and fragrance_id > ${cursor}
    order by fragrance_id limit ${inlineNumber(CHANGE_PAGE_SIZE)}
  `);
  const isFull = rows.length === CHANGE_PAGE_SIZE;
  return {
    items: listLibraryFragrances(catalog, rows),
    nextCursor: isFull ? rows.at(-1).fragranceId : null,
  };
}
