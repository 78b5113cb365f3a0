import {fitsCharacterLimit} from './text.js';

// PostgreSQL stores neither U+0000 nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
// Bounds the size of a record in the phone's storage.
const MAX_CODE_UNITS_PER_CHARACTER = 2;

export function validateVaultText(text, maxCharacters) {
  if (typeof text !== 'string' || UNSTORABLE_CHARACTER.test(text)) {
    return 'This contains a character that can’t be saved.';
  }
  const fitsLimit =
    text.length <= maxCharacters ||
    (text.length <= maxCharacters * MAX_CODE_UNITS_PER_CHARACTER &&
      fitsCharacterLimit(text, maxCharacters));
  return fitsLimit ? null : `Use up to ${maxCharacters} characters.`;
}
