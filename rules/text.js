import {countGraphemes} from 'unicode-segmenter/grapheme';

// The longest emoji is 35 bytes. The ceiling stops stacked combining marks.
const MAX_BYTES_PER_CHARACTER = 40;

/** Counts graphemes with a library because Hermes has no Intl.Segmenter. */
export function countCharacters(text) {
  return countGraphemes(text);
}

export function fitsCharacterLimit(text, maxCharacters) {
  const byteCount = new TextEncoder().encode(text).length;
  return (
    byteCount <= maxCharacters * MAX_BYTES_PER_CHARACTER &&
    countCharacters(text) <= maxCharacters
  );
}

/** True when `text` holds only white space and invisible code points. */
export function isBlank(text) {
  return /^[\s\p{Default_Ignorable_Code_Point}]*$/u.test(text);
}

export function normalizeSpaces(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Removes case and Latin accents, so that "Hermès" equals "hermes". */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
