import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import {distance} from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';

import {memoizePerCatalog} from './catalog.js';
import {rankFragrances} from './popular.js';
import {listSynonyms, STOP_WORDS} from './searchVocabulary.js';

/** What each way of matching a token costs, in steps of popularity. */
export const COSTS = {
  exact: 0,
  synonym: 2.2,
  prefix: 2.2,
  missingOptional: 5,
  typo: 20,
  missingRequired: 60,
};

const KIND_TERMS = {candle: ['candle'], home: ['home', 'diffuser']};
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

function listTerms(phrase) {
  const tokens = tokenizeName(phrase);
  return [...tokens, ...joinAdjacentTokens(tokens), tokens.join('')];
}

function createEntry(fragrance, rank) {
  const {name, house, houseAliases, concentration, year, kind} = fragrance;
  const houseTerms = [house, ...houseAliases].flatMap(listTerms);
  return {
    fragrance,
    rank,
    houseTerms: houseTerms.filter(term => !STOP_WORDS.has(term)),
    nameSpellings: listNameSpellings(tokenizeName(name), tokenizeName(house)),
    terms: new Set([
      ...houseTerms,
      ...[name, ...fragrance.labelKeywords].flatMap(listTerms),
      ...tokenizeName([concentration, year].join(' ')),
      ...(KIND_TERMS[kind] ?? []),
    ]),
  };
}

/** An inverted index, from each term to the entries that have it. */
export const getSearchIndex = memoizePerCatalog(catalog => {
  const index = new SearchableMap();
  for (const [rank, fragrance] of rankFragrances(catalog).entries()) {
    const {terms, ...entry} = createEntry(fragrance, rank);
    terms.delete('');
    for (const term of terms) {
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
      // "2" would be the start of every year.
      .filter(spelling => /\D/.test(spelling))
      .flatMap(prefix => [...index.atPrefix(prefix).keys()])
      .map(term => ({term, cost: COSTS.prefix, isPartial: true})),
    ...findTypoMatches(index, token),
  ].filter(({term}) => index.has(term));
}
