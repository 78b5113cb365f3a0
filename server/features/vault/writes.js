import {FREE_BOTTLE_LIMIT} from '@spritzfolk/rules/bottles';
import {
  listRecordIds,
  listWrittenRecords,
  mergeWrites,
} from '@spritzfolk/rules/vaultMerge';
import {
  COLLECTIONS,
  RECORD_ID_PATTERN,
  validateWrite,
} from '@spritzfolk/rules/vaultWrites';

import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {assertKnownCommit} from './commits.js';
import {lockVault} from './locks.js';
import {findRecords, listLibraryFragrances, upsertRecords} from './records.js';

const REPLAY_WINDOW_DAYS = 180;

function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

/** Each write frees at most one slot, so these decide every cap and lapse check. */
async function listOldestOwnedIds({db, viewer}, writeCount) {
  const rows = await db.queryRows(sql`
    select id from owned_bottles where owner_id = ${viewer.id}
    order by created_at, id limit ${FREE_BOTTLE_LIMIT + writeCount}
  `);
  return rows.map(row => row.id);
}

async function loadBottles(scope, writes, wears) {
  const ids = [
    ...listRecordIds(writes, 'bottles'),
    ...writes.flatMap(write => write.fields.bottleId ?? []),
    ...wears.map(wear => wear.bottleId),
  ];
  if (!scope.viewer.isPro) {
    ids.push(...(await listOldestOwnedIds(scope, writes.length)));
  }
  const rows = await findRecords(scope, 'bottles', sql`id = any(${ids})`);
  return rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
}

function loadPrivateFragrances(scope, writes, bottles) {
  const ids = [
    ...listRecordIds(writes, 'privateFragrances'),
    ...writes.flatMap(write => write.fields.fragranceId ?? []),
    ...bottles.map(bottle => bottle.fragranceId),
  ].filter(id => RECORD_ID_PATTERN.test(id));
  return findRecords(scope, 'privateFragrances', sql`id = any(${ids})`);
}

/** Loads the part of the viewer's Vault that `mergeWrites` needs. */
async function loadVault(scope, allWrites, revision) {
  const writes = allWrites.filter(write => !validateWrite(write));
  const appliedWrites = await scope.db.queryRows(sql`
    select id from applied_vault_writes
    where owner_id = ${scope.viewer.id} and id = any(${writes.map(({id}) => id)})
  `);
  const wearIds = listRecordIds(writes, 'wears');
  const wears = await findRecords(scope, 'wears', sql`id = any(${wearIds})`);
  const bottles = await loadBottles(scope, writes, wears);
  const privateFragrances = await loadPrivateFragrances(scope, writes, bottles);
  return {
    revision,
    appliedWriteIds: new Set(appliedWrites.map(({id}) => id)),
    bottles: indexById(bottles),
    wears: indexById(wears),
    privateFragrances: indexById(privateFragrances),
  };
}

/** Resolves to `{commitId}`. */
async function saveVault(scope, vault, previousRevision) {
  const {db, viewer} = scope;
  for (const collection of COLLECTIONS) {
    const changedRecords = [...vault[collection].values()].filter(
      record => record.revision > previousRevision,
    );
    await upsertRecords(scope, collection, changedRecords);
  }
  await db.execute(sql`
    insert into applied_vault_writes (owner_id, id)
    select ${viewer.id}, unnest(${[...vault.appliedWriteIds]}::uuid[])
    on conflict do nothing
  `);
  return db.queryRow(sql`
    update vaults set revision = ${vault.revision} where owner_id = ${viewer.id}
    returning commit_id as "commitId"
  `);
}

/** Resolves to `{result}`, or to `{libraryVersion}` if that exceeds `catalogVersion`. */
async function applyWritesUnlessStale(scope, batch, catalogVersion) {
  const {catalog, viewer} = scope;
  const {writes} = batch;
  const {
    revision,
    commitId: latestCommitId,
    serverTime,
    libraryVersion,
  } = await lockVault(scope);
  if (libraryVersion > catalogVersion) {
    return {libraryVersion};
  }
  await assertKnownCommit(scope, batch.commitId, latestCommitId);
  const vault = await loadVault(scope, writes, revision);
  const rejections = mergeWrites(vault, writes, {
    isPro: viewer.isPro,
    serverTime,
    resolveLibraryId: id => catalog.findFragrance(id)?.id,
  });
  const {commitId} = await saveVault(scope, vault, revision);

  const records = listWrittenRecords(vault, writes);
  const fragrances = listLibraryFragrances(catalog, records.bottles);
  return {result: {...records, fragrances, rejections, commitId, serverTime}};
}

/**
 * Merges a phone's writes in one transaction. If the library changed while it
 * waited for its locks, it starts again, so that no bottle misses a merge.
 */
export async function applyWrites(scope, batch, catalogCache) {
  let attempt = {libraryVersion: scope.viewer.libraryVersion};
  while (!attempt.result) {
    const {libraryVersion} = attempt;
    const catalog = await catalogCache.getCatalog(libraryVersion);
    attempt = await runScopedTransaction({...scope, catalog}, transaction =>
      applyWritesUnlessStale(transaction, batch, libraryVersion),
    );
  }
  return attempt.result;
}

export function deleteExpiredWriteIds(db) {
  return db.execute(sql`
    delete from applied_vault_writes
    where applied_at < now() - make_interval(days => ${REPLAY_WINDOW_DAYS})
  `);
}
