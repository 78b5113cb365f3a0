import {HANDLE_PATTERN} from './handles.js';

export const SOTD_TAG = 'sotd';

export const FEATURED_TAGS = [
  {tag: SOTD_TAG, label: 'SOTD', description: 'What everyone is wearing'},
  {tag: 'blindbuy', label: 'BlindBuy', description: 'Bought without a sniff'},
  {tag: 'dupealert', label: 'DupeAlert', description: 'Close for much less'},
  {tag: 'shelfie', label: 'Shelfie', description: 'Collections on show'},
];

const MIN_TAG_LETTERS = 2;
const MAX_TAG_LETTERS = 30;
// Combining marks are not letters, so they need a bound of their own.
const MAX_TAG_CODE_UNITS = 120;

const TOKEN_PATTERN = new RegExp(
  [
    // URLs and words are consumed whole, so a "#" or "@" inside starts nothing.
    String.raw`(?:https?://|www\.|[\w.-]{1,80}\.[a-z]{2,20}/)\S*`,
    String.raw`\w[\w#@]*`,
    // Japanese and Chinese keyboards type the full-width sign.
    String.raw`[#＃]([\p{L}\p{N}](?:[\u200c\u200d]?[\p{L}\p{N}\p{M}])*)`,
    String.raw`@(\w+)`,
  ].join('|'),
  'giu',
);

export function normalizeTag(tag) {
  return tag
    .trim()
    .replace(/^[#＃]/, '')
    .toLowerCase()
    .normalize('NFC');
}

export function formatTag(tag) {
  const featuredTag = FEATURED_TAGS.find(featured => featured.tag === tag);
  return `#${featuredTag?.label ?? tag}`;
}

function hasTagLength(word) {
  // Checked first: `normalize` is quadratic in a run of combining marks.
  if (word.length > MAX_TAG_CODE_UNITS) {
    return false;
  }
  const letterCount = word.normalize('NFC').match(/[\p{L}\p{N}]/gu).length;
  return letterCount >= MIN_TAG_LETTERS && letterCount <= MAX_TAG_LETTERS;
}

function parseToken([text, tagWord, handleWord]) {
  if (tagWord && hasTagLength(tagWord)) {
    return {text, tag: normalizeTag(tagWord)};
  }
  if (handleWord && HANDLE_PATTERN.test(handleWord.toLowerCase())) {
    return {text, handle: handleWord.toLowerCase()};
  }
  return null;
}

/** Splits `text` into `{text, tag?, handle?}` segments that rejoin to `text`. */
export function splitPostText(text) {
  const segments = [];
  let offset = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const token = parseToken(match);
    if (token) {
      segments.push({text: text.slice(offset, match.index)}, token);
      offset = match.index + token.text.length;
    }
  }
  segments.push({text: text.slice(offset)});
  return segments.filter(segment => segment.text);
}

/** The unfinished tag, with its "#", that ends at `cursorIndex`. Null if none. */
export function findTagBeforeCursor(text, cursorIndex) {
  const match = text
    .slice(0, cursorIndex)
    .match(/(?:^|\s)([#＃][\p{L}\p{N}\p{M}]{0,30})$/u);
  return match?.[1] ?? null;
}

export function extractTags(text) {
  const tags = splitPostText(text).flatMap(segment => segment.tag ?? []);
  return [...new Set(tags)];
}

/** Appends `tag` unless `text` has it already. */
export function appendTag(text, tag) {
  return extractTags(text).includes(tag)
    ? text
    : `${text} ${formatTag(tag)}`.trimStart();
}
