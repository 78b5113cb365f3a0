import {parseCurrency} from '@spritzfolk/rules/bottleInput';

export const NUMBER_PATTERN = /^\d*[.,]?\d{1,9}$/;
const LABEL_OUNCES_PATTERN = /^(?:1[.,]7|3[.,][34])0*$/;
const CURRENCY_PATTERN = /\b[A-Z]{3}\b|[A-Z]{0,2}\p{Sc}/gu;

export function parseDecimal(cell) {
  return Number(cell.replace(',', '.'));
}

function findVolumeUnit(header) {
  return (
    header.match(/(ml|oz)s?\b/i)?.[1] ?? (/ounce/i.test(header) ? 'oz' : null)
  );
}

/** The first currency that `text` names by code or symbol, or null. */
function findCurrency(text) {
  const symbols = text
    .toUpperCase()
    .replaceAll('_', ' ')
    .match(CURRENCY_PATTERN);
  return (
    symbols?.map(symbol => parseCurrency(symbol).value).find(Boolean) ?? null
  );
}

function detectFillUnit(header, cells) {
  const numbers = cells
    .filter(cell => NUMBER_PATTERN.test(cell))
    .map(parseDecimal);
  const isRatio =
    numbers.every(number => number <= 1) &&
    !(/%|pct|percent/i.test(header) && numbers.every(Number.isInteger));
  return findVolumeUnit(header) ?? (isRatio ? 'ratio' : '%');
}

/**
 * What the sheet's bare numbers mean, from each header and its whole column.
 * @param headers Keyed by field, as each of `records` is.
 */
export function detectUnits(headers, records) {
  return {
    sizeUnit: findVolumeUnit(headers.size),
    hasLabelOunces: records.some(({size}) => LABEL_OUNCES_PATTERN.test(size)),
    fillUnit: detectFillUnit(
      headers.fill,
      records.map(({fill}) => fill),
    ),
    headerCurrency: findCurrency(headers.price),
    firstCellCurrency: findCurrency(
      records.find(({price}) => /\d/.test(price) && findCurrency(price))
        ?.price ?? '',
    ),
  };
}
