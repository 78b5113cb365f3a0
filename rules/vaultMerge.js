import {
  findReadOnlyIds,
  FREE_BOTTLE_LIMIT,
  isOwned,
  READ_ONLY_MESSAGE,
  VAULT_FULL_MESSAGE,
} from './bottles.js';
import {
  canCreateRecord,
  COLLECTIONS,
  getWrittenFields,
  validateWrite,
} from './vaultWrites.js';

/**
 * One member's records, or at least those that the writes touch and, without
 * Pro, the oldest owned bottles.
 *
 * @typedef {object} Vault
 * @property {number} revision The revision of the latest change.
 * @property {Set<string>} appliedWriteIds
 * @property {Map<string, object>} bottles
 * @property {Map<string, object>} wears
 * @property {Map<string, object>} privateFragrances
 */

const IMMUTABLE_FIELDS = ['createdAt', 'bottleId'];
const NOT_FOUND_MESSAGE = 'This isn’t in your Vault.';

class RejectedWriteError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** For each field the later timestamp wins, and of equal ones the later arrival. */
function mergeFields(record, fields, timestamp) {
  const merged = {...record, fieldTimestamps: {...record.fieldTimestamps}};
  for (const [name, value] of Object.entries(fields)) {
    const isImmutable = IMMUTABLE_FIELDS.includes(name) && name in record;
    if (!isImmutable && timestamp >= (merged.fieldTimestamps[name] ?? 0)) {
      merged[name] = value;
      merged.fieldTimestamps[name] = timestamp;
    }
  }
  return merged;
}

function mergeRecord(vault, write) {
  const {collection, recordId, updatedAt} = write;
  const record = vault[collection].get(recordId);
  if (!record && !canCreateRecord(write)) {
    throw new RejectedWriteError('not_found', NOT_FOUND_MESSAGE);
  }
  return mergeFields(
    record ?? {id: recordId},
    getWrittenFields(write),
    updatedAt,
  );
}

function storeRecord(vault, collection, record) {
  vault.revision += 1;
  vault[collection].set(record.id, {...record, revision: vault.revision});
}

function enforceFreeLimits(vault, bottle) {
  const ownedBottles = [...vault.bottles.values()].filter(isOwned);
  const wasOwned = isOwned(vault.bottles.get(bottle.id));
  if (!wasOwned && ownedBottles.length >= FREE_BOTTLE_LIMIT) {
    throw new RejectedWriteError('pro_required', VAULT_FULL_MESSAGE);
  }
  if (findReadOnlyIds(ownedBottles).has(bottle.id)) {
    throw new RejectedWriteError('pro_required', READ_ONLY_MESSAGE);
  }
}

function storeBottle(vault, bottle, {isPro}) {
  if (!isPro && isOwned(bottle)) {
    enforceFreeLimits(vault, bottle);
  }
  const latestTimestamp = Math.max(...Object.values(bottle.fieldTimestamps));
  const updatedAt = new Date(latestTimestamp).toISOString();
  storeRecord(vault, 'bottles', {...bottle, updatedAt});
}

function resolveFragranceId(vault, fragranceId, {resolveLibraryId}) {
  const privateFragrance = vault.privateFragrances.get(fragranceId);
  if (privateFragrance && !privateFragrance.mergedIntoId) {
    return fragranceId;
  }
  const libraryId = resolveLibraryId(
    privateFragrance?.mergedIntoId ?? fragranceId,
  );
  if (!libraryId) {
    throw new RejectedWriteError(
      'not_found',
      'This fragrance isn’t available.',
    );
  }
  return libraryId;
}

function applyBottleWrite(vault, write, context) {
  const bottle = mergeRecord(vault, write);
  const fragranceId = resolveFragranceId(vault, bottle.fragranceId, context);
  storeBottle(vault, {...bottle, fragranceId}, context);
}

function applyWearWrite(vault, write, context) {
  const wear = mergeRecord(vault, write);
  const bottle = vault.bottles.get(wear.bottleId);
  if (!bottle) {
    throw new RejectedWriteError('not_found', NOT_FOUND_MESSAGE);
  }
  // A wear outweighs an earlier deletion of its bottle, whichever arrives first.
  const bottleFields = write.fields.isDeleted ? {} : {isDeleted: false};
  storeBottle(
    vault,
    mergeFields(bottle, bottleFields, write.updatedAt),
    context,
  );
  storeRecord(vault, 'wears', wear);
}

function applyPrivateFragranceWrite(vault, write) {
  const fragrance = {mergedIntoId: null, ...mergeRecord(vault, write)};
  const isSuggested = fragrance.isSuggested && !fragrance.mergedIntoId;
  storeRecord(vault, 'privateFragrances', {...fragrance, isSuggested});
}

const WRITE_HANDLERS = {
  bottles: applyBottleWrite,
  wears: applyWearWrite,
  privateFragrances: applyPrivateFragranceWrite,
};

function applyWrite(vault, write, context) {
  if (vault.appliedWriteIds.has(write.id)) {
    return;
  }
  const errorMessage = validateWrite(write);
  if (errorMessage) {
    throw new RejectedWriteError('invalid_input', errorMessage);
  }
  const updatedAt = Math.min(write.updatedAt, context.serverTime);
  WRITE_HANDLERS[write.collection](vault, {...write, updatedAt}, context);
  vault.appliedWriteIds.add(write.id);
}

/**
 * Applies `writes` to `vault` in order. A rejected write changes nothing and
 * does not stop the others.
 * @param {Vault} vault
 * @param context `{isPro, serverTime, resolveLibraryId}`. The last follows
 *   merges, and returns nothing for an unknown id.
 * @returns The rejections, as `{writeId, code, message}`.
 */
export function mergeWrites(vault, writes, context) {
  const rejections = [];
  for (const write of writes) {
    try {
      applyWrite(vault, write, context);
    } catch (error) {
      if (!(error instanceof RejectedWriteError)) {
        throw error;
      }
      const {code, message} = error;
      rejections.push({writeId: write.id, code, message});
    }
  }
  return rejections;
}

export function listRecordIds(writes, collection) {
  const recordIds = writes
    .filter(write => write.collection === collection)
    .map(write => write.recordId);
  return [...new Set(recordIds)];
}

/** The current state of the records that `writes` address, by collection. */
export function listWrittenRecords(vault, writes) {
  return Object.fromEntries(
    COLLECTIONS.map(collection => [
      collection,
      listRecordIds(writes, collection).flatMap(
        id => vault[collection].get(id) ?? [],
      ),
    ]),
  );
}
