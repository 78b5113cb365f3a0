import {randomUUID} from 'node:crypto';

import {listWrittenRecords, mergeWrites} from '@spritzfolk/rules/vaultMerge';
import {COLLECTIONS} from '@spritzfolk/rules/vaultWrites';

import {createError} from './errors.js';

export function createEmptyVault() {
  return {
    revision: 0,
    commitIds: [],
    appliedWriteIds: new Set(),
    bottles: new Map(),
    wears: new Map(),
    privateFragrances: new Map(),
  };
}

export function getVault(user) {
  user.vault ??= createEmptyVault();
  return user.vault;
}

function assertKnownCommit(vault, commitId) {
  if (commitId && !vault.commitIds.includes(commitId)) {
    throw createError(409, 'unknown_commit', 'Your Vault needs a full sync.');
  }
}

function buildResponse(vault, listRecords, library) {
  const records = Object.fromEntries(
    COLLECTIONS.map(collection => [collection, listRecords(collection)]),
  );
  const fragrances = library.filter(({id}) =>
    records.bottles.some(bottle => bottle.fragranceId === id),
  );
  const commitId = vault.commitIds.at(-1) ?? null;
  return {...records, fragrances, commitId, serverTime: Date.now()};
}

export function applyWrites(vault, writes, {isPro, library, commitId}) {
  assertKnownCommit(vault, commitId);
  const rejections = mergeWrites(vault, writes, {
    isPro,
    serverTime: Date.now(),
    resolveLibraryId: id => library.find(entry => entry.id === id)?.id,
  });
  vault.commitIds.push(randomUUID());
  const records = listWrittenRecords(vault, writes);
  return {
    ...buildResponse(vault, collection => records[collection], library),
    rejections,
  };
}

export function listChanges(
  vault,
  sinceRevision,
  {library, libraryVersion = 1, pageSize = 500, commitId},
) {
  assertKnownCommit(vault, commitId);
  const revision = Math.min(vault.revision, sinceRevision + pageSize);
  const listRecords = collection =>
    [...vault[collection].values()].filter(
      record => record.revision > sinceRevision && record.revision <= revision,
    );
  return {
    ...buildResponse(vault, listRecords, library),
    revision,
    hasMore: revision < vault.revision,
    libraryVersion,
  };
}

export function registerVaultRoutes(app, state) {
  app.post('/vault/writes', ({viewer, body}) =>
    applyWrites(getVault(viewer), body.writes, {
      commitId: body.commitId,
      isPro: viewer.pro.active,
      library: state.fragrances,
    }),
  );

  app.get('/vault/changes', ({viewer, query}) =>
    listChanges(getVault(viewer), Number(query.sinceRevision ?? 0), {
      library: state.fragrances,
      libraryVersion: state.libraryVersion,
      commitId: query.commitId,
    }),
  );

  app.get('/vault/fragrances', () => ({
    items: state.fragrances,
    nextCursor: null,
  }));

  app.get('/vault/value-history', ({viewer}) => {
    if (!viewer.pro.active) {
      throw createError(403, 'pro_required', 'This is part of Spritzfolk Pro.');
    }
    return {items: state.valueSnapshots ?? [], nextCursor: null};
  });
}
