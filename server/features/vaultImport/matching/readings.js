import {createPhrase, removeFromPhrase} from './tokens.js';

export const EAU_PATTERN = /\b(?:edp|edt|edc)\b/g;
const PACKAGING_PATTERN =
  /\b(?:(?:natural )?spray|vaporisateur|travel(?: size)?|full (?:size|bottle)|tester|decant|sample|vial|mini|miniature|rollerball|refill(?:able)?|partial|backup|unisex|for women men|for men women)\b/g;
const YEAR_PATTERN = / ((?:19|20)\d\d)(?: version| batch)?$/;

/** Each can end a name ("Aventus Cologne") or describe it ("Grapefruit Cologne"). */
const SUFFIXES = [
  [/ de parfum$/, {}],
  [/ (?:pure parfum|pure perfume|parfum)$/, {concentration: 'Parfum'}],
  [/ (?:extrait|extract)$/, {concentration: 'Extrait'}],
  [/ cologne intense$/, {concentration: 'EDP'}],
  [/ cologne$/, {concentration: 'EDC'}],
  [/ (?:oil|attar)$/, {concentration: 'Oil'}],
  [/ mist$/, {concentration: 'Mist'}],
  [/ (?:scented |\d wick )?candle$/, {kind: 'candle'}],
  [/ (?:(?:reed )?diffuser|home scent)$/, {kind: 'home'}],
  [/ (?:perfume|fragrance|cologne absolue)$/, {}],
];

/** For "SauvageEDT", "E.D.P." and "Eau de Toillete". */
function normalizeConcentrations(text) {
  return text
    .replace(/([a-z])(E[Dd][PTC])\b/, '$1 $2')
    .replace(/\be\.d\.([ptc])\b/i, 'ed$1')
    .replace(/\b(?:eau d[eu] )?toil+et+e?\b/i, 'edt');
}

function extractYear(reading) {
  const match = reading.phrase.match(YEAR_PATTERN);
  if (!match) {
    return [];
  }
  const phrase = reading.phrase.slice(0, match.index);
  return [{...reading, phrase, year: Number(match[1])}];
}

function extractSuffix(reading) {
  const [pattern, attributes] =
    SUFFIXES.find(([suffix]) => suffix.test(reading.phrase)) ?? [];
  // In "Le Beau Le Parfum EDP", "Parfum" can only be a part of the name.
  if (!pattern || (reading.concentration && attributes.concentration)) {
    return [];
  }
  const phrase = reading.phrase.replace(pattern, '');
  return [{...reading, ...attributes, phrase}];
}

/** `reading`, then its variants with a final year or suffix as an attribute. */
export function expandReading(reading) {
  return [reading, ...extractYear(reading)].flatMap(variant => [
    variant,
    ...extractSuffix(variant),
  ]);
}

/**
 * The ways to divide `text` into a name and its attributes, most literal first.
 * @returns `[{phrase, concentration?, kind?, year?}]`
 */
export function listReadings(text) {
  const fullPhrase = createPhrase(normalizeConcentrations(text));
  const [eau, conflictingEau] = new Set(fullPhrase.match(EAU_PATTERN));
  const concentration = conflictingEau ? undefined : eau?.toUpperCase();
  const literalPhrase = removeFromPhrase(fullPhrase, EAU_PATTERN);
  const phrases = new Set([
    literalPhrase,
    removeFromPhrase(literalPhrase, PACKAGING_PATTERN),
  ]);
  return [...phrases].flatMap(phrase => expandReading({phrase, concentration}));
}
