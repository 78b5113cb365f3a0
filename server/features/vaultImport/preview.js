import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {
  validateFragranceName,
  validateHouseName,
} from '@spritzfolk/rules/privateFragrances';

import {memoizeByIdentity} from '../../core/memoize.js';
import {identifyExportedRecord, readCreatedAt} from './exportedRecords.js';
import {createLibraryIndex} from './matching/libraryIndex.js';
import {readBottleFields} from './sheet/bottleFields.js';
import {readContents} from './sheet/contents.js';
import {extractInlineAmounts} from './sheet/records.js';
import {identifyWrittenRecord} from './writtenRecords.js';

// Other requests get a turn between batches.
const ROWS_PER_BATCH = 25;

const getLibraryIndex = memoizeByIdentity(({fragrances}) =>
  createLibraryIndex(fragrances),
);

function identifyRecord(record, namedRecord, {catalog, library}) {
  const problem = record.name
    ? (validateFragranceName(record.name) ?? validateHouseName(record.house))
    : 'This row has no fragrance name.';
  if (problem) {
    return {fragrance: null, candidates: [], privateFields: null, problem};
  }
  return (
    identifyExportedRecord(record, catalog) ??
    identifyWrittenRecord(namedRecord, library)
  );
}

function previewRecord(record, context) {
  const namedRecord = extractInlineAmounts(record);
  const identity = identifyRecord(record, namedRecord, context);
  const {fields, problems} = readBottleFields(
    record.fragranceId ? record : namedRecord,
    context.units,
  );
  return {
    rowNumber: record.rowNumber,
    house: record.house,
    name: record.name,
    createdAt: readCreatedAt(record),
    ...fields,
    ...identity,
    hasUnreadableCell: problems.length > 0,
    problem: [identity.problem, ...problems].filter(Boolean).join(' ') || null,
  };
}

/** Matches the rows of a `readTable` result to the library. Saves nothing. */
export async function previewTable(table, catalog) {
  const library = await getLibraryIndex(catalog);
  await yieldToEventLoop();
  const {records, units, ...summary} = readContents(table, library);
  const rows = [];
  for (const record of records) {
    if (rows.length % ROWS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
    rows.push(previewRecord(record, {catalog, library, units}));
  }
  return {rows, ...summary};
}
