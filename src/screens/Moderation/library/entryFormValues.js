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
    year: String(source.year ?? ''),
    retailPricePerMl: source.retailPricePerMl?.toFixed(2) ?? '',
    popularity: source.popularity ?? 1,
    accords: source.accords ?? [],
    notes: source.notes?.join(', ') ?? '',
    labelKeywords: source.labelKeywords?.join(', ') ?? '',
    originals: source.originals ?? [],
  };
}

export function parseFormValues({originals, ...values}) {
  const {value: price} = parsePrice(values.retailPricePerMl);
  const fields = normalizeLibraryEntry({
    ...values,
    year: values.year.trim() ? Number(values.year) : null,
    retailPricePerMl:
      price?.currency === LIBRARY_CURRENCY ? price.amount : null,
    notes: values.notes.split(TERM_SEPARATOR),
    labelKeywords: values.labelKeywords.split(TERM_SEPARATOR),
    alternativeTo: originals.map(original => original.id),
  });
  return {fields, errors: findLibraryEntryErrors(fields)};
}
