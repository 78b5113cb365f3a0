import {tokenizeName} from '@spritzfolk/rules/nameTokens';
import {distance} from 'fastest-levenshtein';

// Words that people add or omit without meaning another fragrance.
const FILLER_PATTERN =
  /\b(?:and(?: amp)?|et|the|by|edition|no?(?= \d)|l(?= ed[pt]\b)|le(?= parfum\b))\b/g;
const GENDER_PATTERNS = {
  male: /\b(?:(?:pour|for) )?(?:hommes?|mens?|man|him|uomo)\b/,
  female: /\b(?:(?:pour|for) )?(?:femmes?|womens?|woman|her|donna)\b/,
};
/** Spellings that people swap, each with the one that stands for both. */
const SPELLINGS = new Map(
  Object.entries({
    acqua: 'aqua',
    ambre: 'amber',
    aoud: 'oud',
    aqva: 'aqua',
    bergamote: 'bergamot',
    bleu: 'blue',
    gray: 'grey',
    ii: '2',
    iii: '3',
    jasmin: 'jasmine',
    mister: 'mr',
    musc: 'musk',
    noire: 'noir',
    oudh: 'oud',
    st: 'saint',
    vanille: 'vanilla',
  }),
);
const MIN_MISSPELLED_LENGTH = 5;

export function splitPhrase(phrase) {
  return phrase.split(' ').filter(Boolean);
}

/** A phrase is a name's significant tokens, joined by single spaces. */
export function createPhrase(text) {
  const tokens = tokenizeName(text).map(token => SPELLINGS.get(token) ?? token);
  return removeFromPhrase(tokens.join(' '), FILLER_PATTERN);
}

export function removeFromPhrase(phrase, pattern) {
  return splitPhrase(phrase.replace(pattern, ' ')).join(' ');
}

/** Equal for "spice bomb" and "spicebomb". */
export function createKey(phrase) {
  return phrase.replaceAll(' ', '');
}

/** Returns `{gender, baseName}`. `gender` is "male", "female" or null. */
export function splitGender(phrase) {
  for (const [gender, pattern] of Object.entries(GENDER_PATTERNS)) {
    if (pattern.test(phrase)) {
      return {gender, baseName: removeFromPhrase(phrase, pattern)};
    }
  }
  return {gender: null, baseName: phrase};
}

function sortLetters(word) {
  return [...word].sort().join('');
}

function collapseRepeatedLetters(word) {
  return word.replace(/(.)\1+/g, '$1');
}

/** True for one wrong letter, one misplaced letter, or wrongly doubled letters. */
export function isMisspelling(word, correctWord) {
  if (
    word.length < MIN_MISSPELLED_LENGTH ||
    Math.abs(word.length - correctWord.length) > 1 ||
    /\d/.test(word)
  ) {
    return false;
  }
  const editCount = distance(word, correctWord);
  return (
    editCount === 1 ||
    (editCount === 2 &&
      (sortLetters(word) === sortLetters(correctWord) ||
        collapseRepeatedLetters(word) === collapseRepeatedLetters(correctWord)))
  );
}
