// Each parser takes text as a member types it, and returns `{value}` or
// `{error}` with a message for them.
import Big from 'big.js';

import {validateFill, validatePrice, validateSize} from './bottles.js';
import {CURRENCY_NAMES, LIBRARY_CURRENCY, roundMoney} from './money.js';

const ML_PER_OUNCE = 29.5735;
/** Labels round the metric size to ounces, so these convert back to it. */
const LABEL_SIZES_ML = {
  0.17: 5,
  0.25: 7.5,
  0.27: 8,
  0.3: 10,
  0.33: 10,
  0.34: 10,
  0.5: 15,
  0.67: 20,
  0.68: 20,
  1: 30,
  1.2: 35,
  1.3: 40,
  1.35: 40,
  1.6: 50,
  1.69: 50,
  1.7: 50,
  2: 60,
  2.4: 70,
  2.5: 75,
  2.7: 80,
  3: 90,
  3.3: 100,
  3.38: 100,
  3.4: 100,
  3.6: 105,
  4: 120,
  4.2: 125,
  5: 150,
  6.7: 200,
  6.8: 200,
  8.4: 250,
};
// The library prices a gram of candle wax as one millilitre.
const METRIC_UNITS = [
  {pattern: /^(mls?|millilit(re|er)s?|cc|g|gr|grams?)?$/, factor: 1},
  {pattern: /^cl$/, factor: 10},
  {pattern: /^(l|lit(re|er)s?)$/, factor: 1000},
];
const OUNCE_UNIT = /^(us)?(fl|fluid)?(oz|ounces?)$/;
const SIZE_PATTERN = /^(?:(\d{1,2}) ?[x×] ?)?([\d.,/ ]+)([a-z. ]*)$/;

const FILL_WORDS = new Map([
  ['full', 100],
  ['new', 100],
  ['sealed', 100],
  ['half', 50],
  ['empty', 0],
]);

/** The first code is what a symbol means unless the default currency shares it. */
const CURRENCY_SYMBOLS = {
  $: ['USD', 'ARS', 'AUD', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD'],
  '€': ['EUR'],
  '£': ['GBP', 'EGP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₺': ['TRY'],
  '₽': ['RUB'],
  '₴': ['UAH'],
  '₱': ['PHP'],
  '₪': ['ILS'],
  '₫': ['VND'],
  '฿': ['THB'],
  A$: ['AUD'],
  AU$: ['AUD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  HK$: ['HKD'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  S$: ['SGD'],
  US$: ['USD'],
  EURO: ['EUR'],
  EUROS: ['EUR'],
  KČ: ['CZK'],
  RM: ['MYR'],
  RP: ['IDR'],
  ZŁ: ['PLN'],
  // No one krone or krona is the usual meaning.
  KR: [null, 'DKK', 'ISK', 'NOK', 'SEK'],
};
const PRICE_PATTERN = /^([^\d.,-]*)([\d.,'’ ]*\d)(?:[.,]-*)? ?([^\d]*)$/;
const MAX_INPUT_LENGTH = 40;

/** Returns '' for overlong text, which then fails to parse. */
function normalizeInput(text) {
  const normalized = text
    .replace(/(\d)([¼½¾])/, '$1 $2')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();
  return normalized.length > MAX_INPUT_LENGTH ? '' : normalized.toLowerCase();
}

/** Reads "7.5", "7,5", "1,250.50", "1.250,50", "1 250" or "1 1/2" as a Big. */
function parseNumber(text, syntaxError) {
  const fraction = text.match(/^(?:(\d+) )?(\d+)\/([1-9]\d*)$/);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    return {value: Big(numerator).div(denominator).plus(whole)};
  }
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    return {
      error: `“${text}” could mean ${text.replace('.', '')} or ${Big(text).toFixed(2)}. Write one of those.`,
    };
  }
  const grouped = text.match(
    /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/,
  );
  if (grouped) {
    const [, integerPart, , decimals = 0] = grouped;
    return {value: Big(`${integerPart.replace(/\D/g, '')}.${decimals}`)};
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text)
    ? {value: Big(text.replace(',', '.'))}
    : {error: syntaxError};
}

function validateResult(value, validate) {
  const error = validate(value);
  return error ? {error} : {value};
}

function convertToMl(amount, unit) {
  if (OUNCE_UNIT.test(unit)) {
    const labelSize = LABEL_SIZES_ML[amount.round(2).toNumber()];
    return labelSize ? Big(labelSize) : amount.times(ML_PER_OUNCE).round(1);
  }
  const metricUnit = METRIC_UNITS.find(({pattern}) => pattern.test(unit));
  return metricUnit ? amount.times(metricUnit.factor) : null;
}

/** Reads "100", "7,5 ml", "3.4 fl. oz", "3x10ml" or "50 ml / 1.7 oz" as millilitres. */
export function parseSize(text) {
  const syntaxError = 'Enter a size such as 100 ml or 3.4 oz.';
  const input = normalizeInput(text);
  const metricPart = input.includes('oz') && input.match(/\d[\d.,]* ?ml/)?.[0];
  const match = (metricPart || input).match(SIZE_PATTERN);
  if (!match) {
    return {error: syntaxError};
  }
  const [, count = 1, amountText, unitText] = match;
  const unit = unitText.replace(/[. ]/g, '');
  // "50/100 ml" is an amount left, not a fraction.
  if (amountText.includes('/') && !OUNCE_UNIT.test(unit)) {
    return {error: syntaxError};
  }
  const {value: amount, error} = parseNumber(amountText.trim(), syntaxError);
  const sizeMl = amount && convertToMl(amount, unit);
  return sizeMl
    ? validateResult(sizeMl.times(count).round(2).toNumber(), validateSize)
    : {error: error ?? syntaxError};
}

/** Reads "80", "80%", "0.8", "3/4" or "half" as a whole percentage. */
export function parseFill(text) {
  const input = normalizeInput(text).replace(/^~ ?| (full|left)$/g, '');
  if (FILL_WORDS.has(input)) {
    return {value: FILL_WORDS.get(input)};
  }
  const {value: amount, error} = parseNumber(
    input.replace(/ ?%$/, ''),
    'Enter a fill level such as 80%.',
  );
  if (error) {
    return {error};
  }
  const isRatio = !input.endsWith('%') && /[.,/]/.test(input) && amount.lte(1);
  const percentage = isRatio ? amount.times(100) : amount;
  return validateResult(percentage.round().toNumber(), validateFill);
}

/** Reads an ISO 4217 code or a symbol. */
export function parseCurrency(text, defaultCurrency = LIBRARY_CURRENCY) {
  const symbol = normalizeInput(text).replace(/[. ]/g, '').toUpperCase();
  const codes = CURRENCY_SYMBOLS[symbol] ?? [symbol];
  const code = codes.includes(defaultCurrency) ? defaultCurrency : codes[0];
  return CURRENCY_NAMES.has(code)
    ? {value: code}
    : {error: 'Use a currency code such as USD, EUR or SEK.'};
}

/** The symbols around an amount must agree, as in "$120 CAD". */
function parsePriceCurrency(prefix, suffix, defaultCurrency) {
  const outer = parseCurrency(suffix || defaultCurrency, defaultCurrency);
  if (!prefix || outer.error) {
    return outer;
  }
  const inner = parseCurrency(prefix, outer.value);
  return suffix && inner.value !== outer.value
    ? {error: 'Give the price in one currency.'}
    : inner;
}

/** Reads "120", "$1,250" or "89,90 €" as `{amount, currency}`. Blank is no price. */
export function parsePrice(text, defaultCurrency = LIBRARY_CURRENCY) {
  const syntaxError = 'Enter a price such as 120 or 89.90.';
  if (/^[-–—]?$/.test(text.trim())) {
    return {value: {amount: null, currency: defaultCurrency}};
  }
  const input = normalizeInput(text).replace(/^(free|gift)$/, '0');
  const [, prefix, amountText, suffix] = input.match(PRICE_PATTERN) ?? [];
  if (!amountText) {
    return {error: syntaxError};
  }
  const number = parseNumber(amountText.trim(), syntaxError);
  const currency = parsePriceCurrency(prefix, suffix, defaultCurrency);
  const amount = number.value && roundMoney(number.value);
  const error = number.error ?? currency.error ?? validatePrice(amount);
  return error ? {error} : {value: {amount, currency: currency.value}};
}
