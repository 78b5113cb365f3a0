import {tokenizeName} from '@spritzfolk/rules/nameTokens';

export const SIZE_PATTERN =
  /(?<![\d.,])(?:\d+[.,/]|[.,])?\d+\s*(?:ml|(?:fl\.?\s*)?oz)\b\.?/i;

/** For each field, its values and the words that collectors use for them. */
const VOCABULARY = {
  format: {
    sample: /\b(?:samples?|vial|probe|echantillon|muestra)\b/,
    decant: /\b(?:decants?|split|abfullung)\b/,
    bottle:
      /\b(?:bottles?|fb|fs|full size|flakon|partial|tester|mini|travel)\b/,
  },
  status: {
    owned:
      /^(?:own|owned|(?:i )?have(?: it)?|have now|keep|keeper|current|active|in use|in collection|bought|purchased|for sale)$/,
    wishlist: /^(?:wish ?list|wish|(?:i )?want(?: it)?|wanted|to buy|to try)$/,
    finished: /^(?:finished|empty|used up|(?:i )?had(?: it)?|gone)$/,
    sold: /^(?:sold|swapped|traded|returned|destashed)$/,
    givenAway: /^(?:given away|gave away|gifted away|donated)$/,
  },
  gender: {
    unisex: /^(?:unisex|u|shared|for women and men)$/,
    male: /^(?:for )?(?:m|male|man|mens?|masculine|him|homme|herren)$/,
    female: /^(?:for )?(?:f|w|female|woman|womens?|feminine|her|femme|damen)$/,
  },
  answer: {
    yes: /^(?:yes|y|true|x|1|ja|wahr|oui|vrai|si|favou?rite)$/,
    no: /^(?:no|n|false|0|nein|falsch|non|faux)$/,
  },
};
const CHECK_MARK_PATTERN = /[✓✔✅☑★⭐❤♥*]/u;
const VARIANT_PATTERN =
  /^(?:(?:ed[ptc](?: spray)?|toilette|(?:pure |le )?parfum|pure perfume|extrait|elixir|intense|cologne|oil|mist|candle|diffuser|(?:hair|body|room|solid) \w+|after ?shave|deodorant|lotion)\b ?)+$/;

/** The value of `field` that `cell` stands for, or null. */
export function findValue(field, cell) {
  if (!cell) {
    return null;
  }
  const phrase = tokenizeName(cell).join(' ');
  const entries = Object.entries(VOCABULARY[field]);
  return entries.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}

/** "yes", "no" or null. */
export function findAnswer(cell) {
  return CHECK_MARK_PATTERN.test(cell) ? 'yes' : findValue('answer', cell);
}

/** True for what a concentration column holds: "EDP", "Elixir", "Candle". */
export function isVariant(cell) {
  return VARIANT_PATTERN.test(tokenizeName(cell).join(' '));
}
