import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import {distance} from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';

import {memoizePerCatalog} from './catalog.js';
import {rankFragrances} from './popular.js';
import {listSynonyms, STOP_WORDS} from './searchVocabulary.js';

/** What each way of matching a token costs, in steps of popularity. */
export const COSTS = {
  exact: 0,
  synonym: 2.5,
  prefix: 1,
  missingOptional: 5,
  typo: 20,
  missingRequired: 60,
};

const KIND_TERMS = {candle: ['candle'], home: ['home', 'diffuser']};
// "2" would match every year, and "parfum" every house named "Parfums".
const NEVER_A_PREFIX = /^(\d+|parfum)$/;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** For each word that identifies the name, the terms that contain the word. */
function listNameSpellings(nameTokens, houseTokens) {
  const pairs = joinAdjacentTokens(nameTokens);
  const words = nameTokens.map((token, index) => ({
    isDistinctive: !STOP_WORDS.has(token) && !houseTokens.includes(token),
    spellings: [
      // One "noir" is not all of "Noir de Noir".
      ...(nameTokens.indexOf(token) === index ? [token] : []),
      ...pairs.slice(Math.max(index - 1, 0), index + 1),
      nameTokens.join(''),
    ],
  }));
  const distinctiveWords = words.filter(word => word.isDistinctive);
  return (distinctiveWords.length > 0 ? distinctiveWords : words).map(
    word => word.spellings,
  );
}

function listTerms(tokens) {
  return [...tokens, ...joinAdjacentTokens(tokens), tokens.join('')];
}

function analyzeHouse({house, houseAliases}) {
  const phrases = [house, ...houseAliases].map(tokenizeName);
  const terms = [...new Set(phrases.flatMap(listTerms))];
  return {
    tokens: phrases[0],
    terms,
    distinctiveTerms: terms.filter(term => !STOP_WORDS.has(term)),
  };
}

function listDetailTerms({labelKeywords, concentration, year, kind}) {
  return [
    ...labelKeywords.map(tokenizeName).flatMap(listTerms),
    concentration?.toLowerCase(),
    year?.toString(),
    ...(KIND_TERMS[kind] ?? []),
  ];
}

/** An inverted index, from each term to the entries that have it. */
export const getSearchIndex = memoizePerCatalog(catalog => {
  const index = new SearchableMap();
  const housesById = new Map();
  for (const [rank, fragrance] of rankFragrances(catalog).entries()) {
    const house = housesById.get(fragrance.houseId) ?? analyzeHouse(fragrance);
    housesById.set(fragrance.houseId, house);
    const nameTokens = tokenizeName(fragrance.name);
    const entry = {
      fragrance,
      rank,
      houseTerms: house.distinctiveTerms,
      nameSpellings: listNameSpellings(nameTokens, house.tokens),
    };
    const terms = [
      ...house.terms,
      ...listTerms(nameTokens),
      ...listDetailTerms(fragrance),
    ];
    for (const term of new Set(terms.filter(Boolean))) {
      index.fetch(term, () => []).push(entry);
    }
  }
  return index;
});

function listTranspositions(token) {
  return Array.from(
    {length: token.length - 1},
    (_, offset) =>
      token.slice(0, offset) +
      token[offset + 1] +
      token[offset] +
      token.slice(offset + 2),
  );
}

function isPrefixWithTypo(token, term) {
  return [token.length, token.length + 1].some(
    length => distance(token, term.slice(0, length)) === 1,
  );
}

function findTypoMatches(index, token) {
  if (token.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(token)) {
    return [];
  }
  const maxTypoCount = token.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  return [
    ...[...index.fuzzyGet(token, maxTypoCount)].map(
      ([term, [, typoCount]]) => ({term, cost: COSTS.typo * typoCount}),
    ),
    ...listTranspositions(token).map(term => ({term, cost: COSTS.typo})),
    ...[...index.atPrefix(token.slice(0, 3)).keys()]
      .filter(term => isPrefixWithTypo(token, term))
      .map(term => ({term, cost: 2 * COSTS.typo, isPartial: true})),
  ];
}

/**
 * The terms that a query token may stand for, as `{term, cost, isPartial?}`.
 * @param joinedTokens The token joined to each neighbour: "spice bomb".
 */
export function findTermMatches(index, token, joinedTokens) {
  const spellings = [token, ...joinedTokens];
  return [
    ...spellings.map(term => ({term, cost: COSTS.exact})),
    ...listSynonyms(token).map(term => ({term, cost: COSTS.synonym})),
    ...spellings
      .filter(spelling => !NEVER_A_PREFIX.test(spelling))
      .flatMap(prefix => [...index.atPrefix(prefix).keys()])
      .map(term => ({term, cost: COSTS.prefix, isPartial: true})),
    ...findTypoMatches(index, token),
  ].filter(({term}) => index.has(term));
}
