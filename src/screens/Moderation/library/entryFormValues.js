import {parsePrice} from '@spritzfolk/rules/bottleInput';
import {
  findLibraryEntryErrors,
  normalizeLibraryEntry,
} from '@spritzfolk/rules/libraryEntries';
import {LIBRARY_CURRENCY} from '@spritzfolk/rules/money';

const TERM_SEPARATOR = /[,;\n]/;

/** Takes a library entry, a suggestion, or `{}` for an empty form. */
export function createFormValues(source) {
  return {
    name: source.name ?? '',
    house: source.house ?? '',
    kind: source.kind ?? 'fragrance',
    concentration: source.concentration ?? null,
    tier: source.tier ?? null,
    yearText: String(source.year ?? ''),
    priceText: source.retailPricePerMl?.toFixed(2) ?? '',
    popularity: source.popularity ?? 1,
    accords: source.accords ?? [],
    notesText: source.notes?.join(', ') ?? '',
    labelKeywordsText: source.labelKeywords?.join(', ') ?? '',
    originals: source.originals ?? [],
  };
}

/** Returns the `entry` to send, and `errors` by the entry's field names. */
export function parseFormValues({
  yearText,
  priceText,
  notesText,
  labelKeywordsText,
  originals,
  ...fields
}) {
  const {value: price} = parsePrice(priceText);
  const entry = normalizeLibraryEntry({
    ...fields,
    year: yearText.trim() ? Number(yearText) : null,
    retailPricePerMl:
      price?.currency === LIBRARY_CURRENCY ? price.amount : null,
    notes: notesText.split(TERM_SEPARATOR),
    labelKeywords: labelKeywordsText.split(TERM_SEPARATOR),
    alternativeTo: originals.map(original => original.id),
  });
  return {entry, errors: findLibraryEntryErrors(entry)};
}
