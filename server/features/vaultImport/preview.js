import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {
  validateFragranceName,
  validateHouseName,
} from '@spritzfolk/rules/privateFragrances';
import {MAX_SHEET_ROWS} from '@spritzfolk/rules/sheets';

import {InvalidInputError} from '../../core/errors.js';
import {memoizePerCatalog} from '../library/catalog.js';
import {identifyExportedRecord, readCreatedAt} from './exportedRecords.js';
import {createLibraryIndex} from './matching/libraryIndex.js';
import {readBottleFields} from './sheet/bottleFields.js';
import {detectColumns} from './sheet/columns.js';
import {
  createRecord,
  extractInlineAmounts,
  fillGroupedHouses,
  isFragranceRecord,
} from './sheet/records.js';
import {TooManyRowsError} from './sheet/table.js';
import {detectUnits} from './sheet/units.js';
import {identifyWrittenRecord} from './writtenRecords.js';

// About 3 ms of work, after which other requests get a turn.
const ROWS_PER_BATCH = 25;

const getLibraryIndex = memoizePerCatalog(({fragrances}) =>
  createLibraryIndex(fragrances),
);

function readSheet(table, library) {
  const columns = detectColumns(table, library);
  const headers = createRecord(table.headers, columns);
  const records = [];
  const skippedRowNumbers = table.titleRows.map(({rowNumber}) => rowNumber);
  for (const {rowNumber, cells} of table.rows) {
    const record = createRecord(cells, columns);
    if (!isFragranceRecord(record, headers)) {
      skippedRowNumbers.push(rowNumber);
    } else if (records.length === MAX_SHEET_ROWS) {
      throw new TooManyRowsError();
    } else {
      records.push({...record, rowNumber});
    }
  }
  if (!records.some(({name}) => name)) {
    throw new InvalidInputError(
      records.length > 0
        ? 'The sheet has houses but no fragrance names. Put them in a column headed Name.'
        : 'No fragrances found. Give each one a row, with its house and name.',
    );
  }
  const usedIndexes = Object.values(columns);
  return {
    records: fillGroupedHouses(records),
    units: detectUnits(headers, records),
    skippedRowNumbers,
    ignoredColumns: table.headers.filter(
      (header, index) => header && !usedIndexes.includes(index),
    ),
  };
}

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
  const {records, units, ...summary} = readSheet(table, library);
  const rows = [];
  for (const record of records) {
    if (rows.length % ROWS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
    rows.push(previewRecord(record, {catalog, library, units}));
  }
  return {rows, ...summary};
}
