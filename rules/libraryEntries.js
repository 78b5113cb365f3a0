import {formatFragranceName} from './fragrances.js';
import {tokenizeName} from './nameTokens.js';
import {validateFragranceName, validateHouseName} from './privateFragrances.js';
import {fitsCharacterLimit, normalizeSpaces} from './text.js';

const MAX_ACCORDS = 10;
export const MAX_ORIGINALS = 5;
export const POPULARITY_LABELS = new Map([
  [1, 'Obscure'],
  [2, 'Known'],
  [3, 'Well known'],
  [4, 'Popular'],
  [5, 'Best-seller'],
]);

const MIN_ACCORDS = 3;
const EARLIEST_YEAR = 1500;
const MIN_PRICE_PER_ML = 0.01;
const MAX_PRICE_PER_ML = 1000;
const MAX_TERMS = 20;
const MAX_TERM_CHARACTERS = 60;

function normalizeTerms(terms) {
  return [...new Set(terms.map(normalizeSpaces).filter(Boolean))];
}

export function normalizeLibraryEntry(entry) {
  const isWearable = entry.kind === 'fragrance';
  return {
    ...entry,
    name: normalizeSpaces(entry.name),
    house: normalizeSpaces(entry.house),
    concentration: isWearable ? entry.concentration : null,
    notes: normalizeTerms(entry.notes.map(note => note.toLowerCase())),
    labelKeywords: normalizeTerms(entry.labelKeywords),
    alternativeTo: isWearable ? entry.alternativeTo : [],
  };
}

/** "Aventus EDP by Creed". A member's suggestion may have no house. */
export function formatEntryName(entry) {
  return [formatFragranceName(entry), entry.house].filter(Boolean).join(' by ');
}

/** Equal for two spellings of one name, such as "Hermès" and "HERMES". */
export function buildNameKey(name) {
  return tokenizeName(name).join('');
}

/** Namesakes are distinct only by kind, by concentration or by two known years. */
export function isSameRelease(entryA, entryB) {
  return (
    buildNameKey(entryA.name) === buildNameKey(entryB.name) &&
    entryA.kind === entryB.kind &&
    entryA.concentration === entryB.concentration &&
    (!entryA.year || !entryB.year || entryA.year === entryB.year)
  );
}

function validateHouse(house) {
  return (
    validateHouseName(house) ??
    (buildNameKey(house) ? null : 'Enter the house.')
  );
}

function validateYear(year) {
  const latestYear = new Date().getFullYear() + 1;
  const isInRange =
    Number.isInteger(year) && year >= EARLIEST_YEAR && year <= latestYear;
  return year === null || isInRange
    ? null
    : `Enter a year from ${EARLIEST_YEAR} to ${latestYear}, or leave it empty.`;
}

function validatePricePerMl(price) {
  return price >= MIN_PRICE_PER_ML && price <= MAX_PRICE_PER_ML
    ? null
    : `Enter a price per ml from ${MIN_PRICE_PER_ML} to ${MAX_PRICE_PER_ML} US dollars.`;
}

function validateAccordCount(accords) {
  return accords.length >= MIN_ACCORDS && accords.length <= MAX_ACCORDS
    ? null
    : `Choose ${MIN_ACCORDS} to ${MAX_ACCORDS} accords.`;
}

function validateTerms(terms, pluralName) {
  const isValid =
    terms.length <= MAX_TERMS &&
    terms.every(term => fitsCharacterLimit(term, MAX_TERM_CHARACTERS));
  return isValid
    ? null
    : `Enter up to ${MAX_TERMS} ${pluralName} of up to ${MAX_TERM_CHARACTERS} characters.`;
}

/** Takes a normalized entry. Returns an error message, or null, by field name. */
export function findLibraryEntryErrors(entry) {
  return {
    name: validateFragranceName(entry.name),
    house: validateHouse(entry.house),
    tier: entry.tier ? null : 'Choose a tier.',
    year: validateYear(entry.year),
    retailPricePerMl: validatePricePerMl(entry.retailPricePerMl),
    accords: validateAccordCount(entry.accords),
    notes: validateTerms(entry.notes, 'notes'),
    labelKeywords: validateTerms(entry.labelKeywords, 'label keywords'),
  };
}

export function validateLibraryEntry(entry) {
  return Object.values(findLibraryEntryErrors(entry)).find(Boolean) ?? null;
}
