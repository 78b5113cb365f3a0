import {appendTag, SOTD_TAG} from './tags.js';
import {fitsCharacterLimit, isBlank} from './text.js';

export const PAGE_SIZE = 20;
export const MAX_POST_CHARACTERS = 500;
export const MAX_ALT_TEXT_CHARACTERS = 300;
export const MAX_POST_FRAGRANCES = 5;

/** Counts of likers, unread entries and tagged posts stop here: "99+". */
export const COUNT_CAP = 100;

/** Returns the text to store: trimmed, with #SOTD appended at most once. */
export function buildPostText({text, isSotd}) {
  return isSotd ? appendTag(text.trim(), SOTD_TAG) : text.trim();
}

export function validateAltText(altText) {
  return fitsCharacterLimit(altText, MAX_ALT_TEXT_CHARACTERS)
    ? null
    : `Keep a photo description to ${MAX_ALT_TEXT_CHARACTERS} characters.`;
}

export function validatePostContent({text, attachmentCount}) {
  if (isBlank(text) && attachmentCount === 0) {
    return 'Write something, or add a photo or a fragrance.';
  }
  return fitsCharacterLimit(text, MAX_POST_CHARACTERS)
    ? null
    : `Keep your post to ${MAX_POST_CHARACTERS} characters, tags included.`;
}
