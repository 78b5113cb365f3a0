import {
  parseCurrency,
  parseFill,
  parsePrice,
  parseSize,
} from '@spritzfolk/rules/bottleInput';
import {validateNotes} from '@spritzfolk/rules/bottles';

/** The form holds numbers as the text that was typed. */
export function createFormValues(bottle) {
  return {
    fragrance: bottle.fragrance,
    status: bottle.status,
    format: bottle.format,
    size: String(bottle.sizeMl),
    sizeUnit: 'ml',
    fill: String(bottle.fillPct),
    price: bottle.purchasePrice?.toFixed(2) ?? '',
    currency: bottle.currency,
    isFavorite: bottle.isFavorite,
    notes: bottle.notes,
  };
}

/** Returns the bottle's `fields`, and `errors` by form value name. */
export function parseFormValues(values) {
  const hasUnit = /[a-z]/i.test(values.size.normalize('NFKC'));
  const size = parseSize(values.size + (hasUnit ? '' : values.sizeUnit));
  const fill = parseFill(values.fill);
  const currency = parseCurrency(values.currency);
  const price = parsePrice(values.price, currency.value);
  return {
    fields: {
      fragrance: values.fragrance,
      status: values.status,
      format: values.format,
      sizeMl: size.value,
      fillPct: fill.value,
      purchasePrice: price.value?.amount,
      currency: price.value?.currency,
      isFavorite: values.isFavorite,
      notes: values.notes,
    },
    errors: {
      size: size.error,
      fill: fill.error,
      price: price.error,
      currency: currency.error,
      notes: validateNotes(values.notes),
    },
  };
}

/** Sending only these keeps another phone's edits to the other fields. */
export function pickChangedFields(fields, original) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== original[name]),
  );
}

/** An amount and its currency are written together, so no merge can split them. */
export function pickBottleChanges(fields, bottle) {
  const changes = pickChangedFields(fields, bottle);
  const {purchasePrice, currency} = fields;
  return 'purchasePrice' in changes || 'currency' in changes
    ? {...changes, purchasePrice, currency}
    : changes;
}
