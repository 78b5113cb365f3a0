import {SIZE_PATTERN} from './vocabulary.js';

const FIELDS = [
  'house',
  'name',
  'concentration',
  'gender',
  'format',
  'status',
  'isOwned',
  'size',
  'fill',
  'price',
  'currency',
  'favorite',
  'fragranceId',
  'createdAt',
  'kind',
  'accords',
  'retailPricePerMl',
];
// Longer than any valid value. It bounds the work that one cell can cause.
const MAX_CELL_LENGTH = 300;
const MIN_GROUPED_BLANK_COUNT = 2;
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/?a|none|null|unknown|tbd)$/i;
const TOTAL_PATTERN = /^(?:grand |sub)?(?:totals?|sum|average)\b[^\p{L}]*$/iu;
const LIST_MARKER_PATTERN = /^(?:\d+[.)]|[-•*])\s+/;
const INLINE_SIZE_PATTERN = new RegExp(
  `(?:\\d ?[x×] ?)?${SIZE_PATTERN.source}`,
  'gi',
);
const INLINE_FILL_PATTERN = /\d+ ?%(?: full| left)?/g;
const INLINE_PRICE_PATTERN = /\p{Sc}\d[\d.,]*\b|\d[\d.,]* ?\p{Sc}/gu;

/** One row as `{[field]: text}`, with '' for a field that the sheet lacks. */
export function createRecord(cells, columns) {
  const isExported = Boolean(cells[columns.fragranceId]);
  const record = {};
  for (const field of FIELDS) {
    const cell = cells[columns[field]] ?? '';
    const isPlaceholder =
      !isExported && field !== 'name' && PLACEHOLDER_PATTERN.test(cell);
    record[field] = isPlaceholder ? '' : cell.slice(0, MAX_CELL_LENGTH);
  }
  const notes = [cells[columns.notes], cells[columns.comments]].filter(Boolean);
  return {...record, notes: notes.join('\n')};
}

/** False for a total, a repeated header, a rule of dashes or a row with no name. */
export function isFragranceRecord(record, headers) {
  const text = `${record.house} ${record.name}`.trim();
  const isNamed = /[\p{L}\d]/u.test(text) && !TOTAL_PATTERN.test(text);
  const isRepeatedHeader = FIELDS.every(
    field => record[field] === headers[field],
  );
  return (isNamed || Boolean(record.fragranceId)) && !isRepeatedHeader;
}

/** A sheet that is grouped by house names each house once, above blank cells. */
export function fillGroupedHouses(records) {
  const houses = records.map(({house}) => house).filter(Boolean);
  const isGrouped =
    records[0].house &&
    !records[0].fragranceId &&
    new Set(houses).size === houses.length &&
    records.length - houses.length >= MIN_GROUPED_BLANK_COUNT;
  if (!isGrouped) {
    return records;
  }
  let house = '';
  return records.map(record => {
    house = record.house || house;
    return {...record, house};
  });
}

/** Moves the amounts in "Sauvage 100ml, 80%, $95" from `name` to their fields. */
export function extractInlineAmounts(record) {
  const result = {...record};
  const patterns = {size: INLINE_SIZE_PATTERN};
  if (!record.house) {
    Object.assign(patterns, {
      fill: INLINE_FILL_PATTERN,
      price: INLINE_PRICE_PATTERN,
    });
    result.name = result.name.replace(LIST_MARKER_PATTERN, '');
  }
  for (const [field, pattern] of Object.entries(patterns)) {
    result[field] ||= result.name.match(pattern)?.[0] ?? '';
    result.name = result.name.replace(pattern, '');
  }
  const name = result.name
    .replace(/\([\s/,]*\)/g, '')
    .replace(/[\s,;/–—-]+$/, '');
  return {...result, name: name || record.name};
}
