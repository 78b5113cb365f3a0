const SYNONYM_GROUPS = [
  ['men', 'mens', 'man', 'homme', 'him', 'uomo'],
  ['women', 'womens', 'woman', 'femme', 'her', 'donna'],
  ['for', 'pour'],
  ['edc', 'cologne'],
  ['1', 'one'],
  ['2', 'two', 'ii'],
  ['3', 'three', 'iii'],
  ['5', 'five', 'fifth'],
  ['9', 'nine'],
  ['mr', 'mister'],
  ['st', 'saint'],
  ['oud', 'oudh', 'aoud'],
  ['aqua', 'acqua', 'aqva'],
  ['blue', 'bleu', 'blu'],
];

/** A name counts as typed in full without these tokens. */
export const STOP_WORDS = new Set(
  'al and by d de di du for l la le no of pour the'.split(' '),
);

/** Query tokens that a result need not have: "Aventus for men spray". */
const OPTIONAL_TOKENS = [
  ...STOP_WORDS,
  ...listSynonyms('men'),
  ...listSynonyms('women'),
  ...'eau edc edt edp parfum toilette extrait cologne perfume spray'.split(' '),
];

/** @param isUnfinished True for the last token, which is still being typed. */
export function isOptionalToken(token, isUnfinished) {
  return OPTIONAL_TOKENS.some(optionalToken =>
    isUnfinished ? optionalToken.startsWith(token) : optionalToken === token,
  );
}

/** The tokens that mean the same as `token`, which is among them if there are any. */
export function listSynonyms(token) {
  return SYNONYM_GROUPS.find(group => group.includes(token)) ?? [];
}
