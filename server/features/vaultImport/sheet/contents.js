import {MAX_SHEET_ROWS} from '@spritzfolk/rules/sheets';

import {InvalidInputError} from '../../../core/errors.js';
import {createPhrase} from '../matching/tokens.js';
import {detectColumns} from './columns.js';
import {createRecord, fillGroupedHouses, isFragranceRecord} from './records.js';
import {TooManyRowsError} from './table.js';
import {detectUnits} from './units.js';

/** Returns `{records, units, skippedRowNumbers, ignoredColumns}`. */
export function readContents(table, library) {
  const columns = detectColumns(table, library);
  const headers = createRecord(table.headers, columns);
  const records = [];
  const skippedRowNumbers = table.titleRows.map(({rowNumber}) => rowNumber);
  let headingHouse = '';
  for (const {rowNumber, cells} of table.rows) {
    const record = createRecord(cells, columns);
    // A list's heading, such as "Dior:" or "Summer:".
    if (cells.length === 1 && record.name.endsWith(':')) {
      const heading = record.name.slice(0, -1);
      headingHouse = library.findHouse(createPhrase(heading)) ? heading : '';
      skippedRowNumbers.push(rowNumber);
    } else if (!isFragranceRecord(record, headers)) {
      skippedRowNumbers.push(rowNumber);
    } else if (records.length === MAX_SHEET_ROWS) {
      throw new TooManyRowsError();
    } else {
      records.push({...record, house: record.house || headingHouse, rowNumber});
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
    records: 'house' in columns ? fillGroupedHouses(records) : records,
    units: detectUnits(headers, records),
    skippedRowNumbers,
    ignoredColumns: table.headers.filter(
      (header, index) => header && !usedIndexes.includes(index),
    ),
  };
}
