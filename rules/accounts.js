import {fitsCharacterLimit, isBlank, normalizeSpaces} from './text.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
const MAX_DISPLAY_NAME_CHARACTERS = 50;
export const MAX_BIO_CHARACTERS = 160;
const MAX_EMAIL_LENGTH = 254;

// The HTML standard's pattern plus a required dot. It excludes the commas,
// brackets and line breaks that would change a mail header.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export function normalizeEmail(input) {
  return input.trim().toLowerCase();
}

export function validateEmail(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? null
    : 'Enter an e-mail address such as name@example.com.';
}

export function normalizeDisplayName(input) {
  return normalizeSpaces(input);
}

export function validateDisplayName(displayName) {
  if (isBlank(displayName)) {
    return 'Enter the name other collectors will see.';
  }
  return fitsCharacterLimit(displayName, MAX_DISPLAY_NAME_CHARACTERS)
    ? null
    : `Keep your name to ${MAX_DISPLAY_NAME_CHARACTERS} characters.`;
}

export function validateBio(bio) {
  return fitsCharacterLimit(bio, MAX_BIO_CHARACTERS)
    ? null
    : `Keep your bio to ${MAX_BIO_CHARACTERS} characters.`;
}

export function validatePolicyAcceptance(acceptsPolicy) {
  return acceptsPolicy ? null : 'Accept the community policy to continue.';
}
