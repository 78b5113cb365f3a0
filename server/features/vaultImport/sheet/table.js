import {MAX_SHEET_ROWS, unescapeFormula} from '@spritzfolk/rules/sheets';
import iconv from 'iconv-lite';
import {detect} from 'jschardet';
import Papa from 'papaparse';

import {InvalidInputError} from '../../../core/errors.js';
import {findHeaderIndex} from './headers.js';

// What Excel, Numbers, Sheets and Notepad write.
const DETECTION_OPTIONS = {
  detectEncodings: [
    'utf-8',
    'utf-16',
    'utf-16-le',
    'utf-16-be',
    'windows-1252',
    'windows-1251',
    'macroman',
  ],
};
const MAX_TITLE_ROWS = 30;
// Spreadsheets pad a file with empty rows, which do not count as rows to import.
const MAX_PARSED_ROWS = 4 * MAX_SHEET_ROWS;
const MAX_COLUMNS = 200;
const OVERLONG_LINE_PATTERN = /(?:^|\n)[^\n]{100000}/;

export class TooManyRowsError extends InvalidInputError {
  constructor() {
    super(
      `A sheet can have up to ${MAX_SHEET_ROWS.toLocaleString('en')} rows. Split it and import each part.`,
    );
  }
}

export function decodeSheet(bytes) {
  const {encoding} = detect(bytes, DETECTION_OPTIONS);
  if (!encoding) {
    throw new InvalidInputError(
      'That isn’t a CSV file. In your spreadsheet app, save or export the sheet as CSV.',
    );
  }
  return iconv.decode(bytes, encoding);
}

/** Leaves one kind of line break, and no other control character but the tab. */
function normalizeText(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\t\n]/gu, '');
}

/** The header decides the delimiter: a title and decimal commas are misleading. */
function findHeaderDelimiter(text) {
  const lines = text.split('\n', MAX_TITLE_ROWS).map(line => Papa.parse(line));
  const rows = lines.map(({data: [cells = []]}) => cells.slice(0, MAX_COLUMNS));
  const header = lines[findHeaderIndex(rows)];
  return header?.data[0].length > 1 ? header.meta.delimiter : undefined;
}

function parseRows(text) {
  if (OVERLONG_LINE_PATTERN.test(text)) {
    throw new InvalidInputError(
      'A row is too long to read. Give each fragrance a row of its own.',
    );
  }
  const {data, errors, meta} = Papa.parse(text, {
    delimiter: findHeaderDelimiter(text),
    preview: MAX_PARSED_ROWS,
    // Fast mode splits the whole text into lines before it applies `preview`.
    fastMode: false,
  });
  const quoteError = errors.find(({code}) => code === 'MissingQuotes');
  if (quoteError) {
    throw new InvalidInputError(
      `Row ${quoteError.row + 1} opens a quotation mark (") that never closes. Remove it and try again.`,
    );
  }
  if (meta.truncated) {
    throw new TooManyRowsError();
  }
  // In a list with one fragrance a line, a comma is a part of the name.
  const isList = errors.some(({code}) => code === 'UndetectableDelimiter');
  return isList ? data.map(cells => [cells.join(meta.delimiter)]) : data;
}

/**
 * Reads delimited text, without its empty rows.
 * @returns `{titleRows, headers, rows}`. A row is `{rowNumber, cells}`.
 */
export function readTable(text) {
  const rows = parseRows(normalizeText(text))
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells
        .slice(0, MAX_COLUMNS)
        .map(cell => unescapeFormula(cell).trim()),
    }))
    .filter(({cells}) => cells.some(Boolean));
  const headerIndex = findHeaderIndex(
    rows.slice(0, MAX_TITLE_ROWS).map(({cells}) => cells),
  );
  return {
    titleRows: rows.slice(0, Math.max(headerIndex, 0)),
    headers: rows[headerIndex]?.cells ?? [],
    rows: rows.slice(headerIndex + 1),
  };
}
