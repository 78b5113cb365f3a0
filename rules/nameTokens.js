import {CONCENTRATIONS} from './fragrances.js';
import {foldText} from './text.js';

/** Applied in order to text that is already lower case and has no accents. */
const REPLACEMENTS = [
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
  [/ø/g, 'o'],
  [/ı/g, 'i'],
  [/ß/g, 'ss'],
  [/[’‘ʼ`]/g, "'"],
  // A French elision ends a word: "d'Hermès". Other apostrophes do not: "Bade'e".
  [/\b([dl])'/g, '$1 '],
  [/'/g, ''],
  [/[&+]/g, ' and '],
  [/(?:\bn ?°|\bnr\b|\bnumber\b|#)[. ]*(?=\d)/g, ' no '],
  [/\d+/g, ' $& '],
  [/\b0+(?=\d)/g, ''],
  [/[^\p{L}\p{M}\d]+/gu, ' '],
  [/\beau de (?:parfume?|perfume)\b/g, 'edp'],
  [/\beau de toilette\b/g, 'edt'],
  [/\beau de cologne\b/g, 'edc'],
  [/\b(?:extrait de parfum|parfum extrait)\b/g, 'extrait'],
  [/\b(?:concentrated )?perfume oil\b/g, 'oil'],
  [/\b(?:body|fine fragrance|fragrance|perfume) mist\b/g, 'mist'],
];

/**
 * Splits a fragrance or house name into tokens that are equal however it is
 * written: "N°5 Eau de Parfum" and "no.05 EDP" both give no, 5, edp.
 */
export function tokenizeName(text) {
  // NFKD would turn "™" into letters and the acute accent "´" into a space.
  const foldedText = foldText(text.replace(/™/g, '').replace(/´/g, "'"));
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldedText,
  )
    .split(' ')
    .filter(Boolean);
}

/**
 * The entry of `CONCENTRATIONS` among `tokens`, or null. "EDP" outranks
 * "Parfum", which is also a word of names such as "Le Male Le Parfum".
 */
export function findConcentration(tokens) {
  return (
    CONCENTRATIONS.find(name => tokens.includes(name.toLowerCase())) ?? null
  );
}

/** Each adjacent pair as one token, the way people type "lhomme" or "tomford". */
export function joinAdjacentTokens(tokens) {
  return tokens.slice(1).map((token, index) => tokens[index] + token);
}
