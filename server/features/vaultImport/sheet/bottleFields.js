import {
  parseCurrency,
  parseFill,
  parsePrice,
  parseSize,
} from '@spritzfolk/rules/bottleInput';
import {BOTTLE_DEFAULTS, validateNotes} from '@spritzfolk/rules/bottles';

import {NUMBER_PATTERN, parseDecimal} from './units.js';
import {findAnswer, findValue, SIZE_PATTERN} from './vocabulary.js';

const MAX_LABEL_OUNCES = 9;
const MAX_QUOTED_LENGTH = 30;
// "60/100 ml" is what is left and the bottle's size.
const PARTIAL_PATTERN = /^~?([\d.,]+) ?(?:ml)? ?\/ ?([\d.,]+) ?(?:ml)?$/i;
const NO_VALUE = {value: null};

function readSize(cell, format, {sizeUnit, hasLabelOunces}) {
  if (!cell || (!/\d/.test(cell) && findValue('format', cell))) {
    return NO_VALUE;
  }
  if (NUMBER_PATTERN.test(cell)) {
    const isOunces =
      hasLabelOunces &&
      format === 'bottle' &&
      parseDecimal(cell) <= MAX_LABEL_OUNCES;
    return parseSize(`${cell} ${sizeUnit ?? (isOunces ? 'oz' : 'ml')}`);
  }
  const result = parseSize(cell);
  // "10 ml decant"
  const amount = findValue('format', cell) && cell.match(SIZE_PATTERN)?.[0];
  return result.error && amount ? parseSize(amount) : result;
}

function readAmountLeft(cell, sizeMl) {
  if (/^0+ ?[a-z]/i.test(cell)) {
    return {value: 0};
  }
  const {value: leftMl, error} = parseSize(cell);
  if (error || !sizeMl) {
    return {error: error ?? 'It needs the bottle’s size.'};
  }
  return parseFill(`${Math.round((100 * leftMl) / sizeMl)}%`);
}

function readFill(cell, sizeMl, {fillUnit}) {
  if (!cell) {
    return NO_VALUE;
  }
  if (NUMBER_PATTERN.test(cell) && fillUnit === 'ratio') {
    return {value: Math.round(100 * parseDecimal(cell))};
  }
  const text = NUMBER_PATTERN.test(cell) ? `${cell} ${fillUnit}` : cell;
  return SIZE_PATTERN.test(text)
    ? readAmountLeft(text, sizeMl)
    : parseFill(text);
}

function readStatus({status, isOwned}) {
  if (!status) {
    return {value: findAnswer(isOwned) === 'no' ? 'wishlist' : 'owned'};
  }
  const value =
    findValue('status', status) ?? (findValue('format', status) && 'owned');
  return value ? {value} : {error: 'Use owned, wishlist, finished or sold.'};
}

function splitPartialSize(record) {
  const [, leftMl, sizeMl] = record.size.match(PARTIAL_PATTERN) ?? [];
  return sizeMl
    ? {...record, size: `${sizeMl} ml`, fill: record.fill || `${leftMl} ml`}
    : record;
}

/**
 * Returns `{fields, problems}`. A cell that is blank or unreadable gives null
 * or the default, and an unreadable one adds a message to `problems`.
 */
export function readBottleFields(sheetRecord, units) {
  const record = splitPartialSize(sheetRecord);
  const problems = [];
  function unwrapResult(field, {value = null, error}) {
    if (error) {
      const excerpt = record[field].slice(0, MAX_QUOTED_LENGTH);
      problems.push(`Couldn’t use the ${field} “${excerpt}”. ${error}`);
    }
    return value;
  }

  const format =
    findValue('format', record.format || `${record.size} ${record.name}`) ??
    BOTTLE_DEFAULTS.format;
  const sizeMl = unwrapResult('size', readSize(record.size, format, units));
  const statedCurrency = record.currency
    ? unwrapResult('currency', parseCurrency(record.currency))
    : units.headerCurrency;
  const currency =
    statedCurrency ?? units.firstCellCurrency ?? BOTTLE_DEFAULTS.currency;
  const price = unwrapResult('price', parsePrice(record.price, currency));
  const notesError = record.notes && validateNotes(record.notes);
  const fields = {
    format,
    status:
      unwrapResult('status', readStatus(record)) ?? BOTTLE_DEFAULTS.status,
    sizeMl,
    fillPct: unwrapResult('fill', readFill(record.fill, sizeMl, units)),
    purchasePrice: price?.amount ?? null,
    currency: price?.currency ?? currency,
    isCurrencyAssumed: !statedCurrency && !/[\p{L}\p{Sc}]/u.test(record.price),
    isFavorite: findAnswer(record.favorite) === 'yes',
    notes: unwrapResult('notes', {
      value: notesError ? '' : record.notes,
      error: notesError,
    }),
  };
  return {fields, problems};
}
