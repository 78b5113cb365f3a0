import {compareByCreation, isOwned} from '@spritzfolk/rules/bottles';
import {v4 as generateUuid} from 'uuid';

/** One write per timestamp, so that each field merges as its original write did. */
function buildRecordWrites(collection, record, serverRecord) {
  const lostFields = Object.entries(record.fieldTimestamps).filter(
    ([name, timestamp]) =>
      !serverRecord || timestamp > serverRecord.fieldTimestamps[name],
  );
  const timestamps = new Set(lostFields.map(([, timestamp]) => timestamp));
  const parentFields =
    collection === 'wears' ? {bottleId: record.bottleId} : {};
  return [...timestamps]
    .sort((a, b) => a - b)
    .map(updatedAt => {
      // With the later fields included, the first write can create the record.
      const entries = lostFields
        .filter(([, timestamp]) => timestamp >= updatedAt)
        .map(([name]) => [name, record[name]]);
      return {
        id: generateUuid(),
        collection,
        recordId: record.id,
        fields: {...parentFields, ...Object.fromEntries(entries)},
        updatedAt,
      };
    });
}

// A bottle that frees a slot under the free cap precedes those that take one.
function compareByUploadOrder(a, b) {
  return isOwned(a) - isOwned(b) || compareByCreation(a, b);
}

/**
 * Builds the writes for every field that is newer in `vault` than on the server.
 * @param pages Every page of the server's changes, from revision 0.
 */
export function buildLostWrites(vault, pages) {
  const recordsByCollection = {
    privateFragrances: Object.values(vault.privateFragrances),
    bottles: Object.values(vault.bottles).sort(compareByUploadOrder),
    wears: Object.values(vault.wearsByBottleId).flatMap(Object.values),
  };
  return Object.entries(recordsByCollection).flatMap(
    ([collection, records]) => {
      const serverRecords = new Map(
        pages
          .flatMap(page => page[collection])
          .map(record => [record.id, record]),
      );
      return records.flatMap(record =>
        buildRecordWrites(collection, record, serverRecords.get(record.id)),
      );
    },
  );
}
