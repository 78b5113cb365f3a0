export const HANDLE_PATTERN = /^[a-z0-9_]{3,20}$/;

const BRAND_NAME = 'spritzfolk';
const STAFF_WORDS = ['official', 'admin', 'moderator', 'support'];
const NON_STAFF_WORDS = /unofficial|supportive|supporter/g;

// "1" reads as both "i" and "l", so all three fold to one letter.
const HOMOGLYPHS = {
  0: 'o',
  1: 'i',
  l: 'i',
  2: 'z',
  3: 'e',
  4: 'a',
  5: 's',
  6: 'g',
  7: 't',
  8: 'b',
  9: 'g',
};

export function normalizeHandle(input) {
  return input.trim().replace(/^@/, '').toLowerCase();
}

/** Two handles resemble each other when their folded forms are equal. */
export function foldHandle(handle) {
  return handle
    .toLowerCase()
    .replace(/_/g, '')
    .replace(/[\dl]/g, character => HOMOGLYPHS[character]);
}

export function validateHandle(handle) {
  return HANDLE_PATTERN.test(handle)
    ? null
    : 'Use 3–20 characters: letters a–z, digits or underscores.';
}

/** A staff word counts at the start or end of a word, so "badminton" passes. */
export function posesAsStaff(handle) {
  const remainder = handle.replace(NON_STAFF_WORDS, '_');
  const foldedWords = [remainder, ...remainder.split('_')]
    .flatMap(word => [word, word.replace(/^\d+|\d+$/g, '')])
    .map(foldHandle);
  const hasStaffWord = STAFF_WORDS.map(foldHandle).some(staffWord =>
    foldedWords.some(
      word => word.startsWith(staffWord) || word.endsWith(staffWord),
    ),
  );
  return hasStaffWord || foldHandle(handle).includes(foldHandle(BRAND_NAME));
}
