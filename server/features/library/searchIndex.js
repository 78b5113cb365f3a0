import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import {distance} from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';

import {memoizePerCatalog} from './catalog.js';
import {listSynonyms, STOP_WORDS} from './searchVocabulary.js';

/** What each way of matching a token costs, in steps of popularity. */
export const COSTS = {
  exact: 0,
  synonym: 1,
  prefix: 1,
  missingOptional: 4,
  typo: 20,
  missingRequired: 60,
};

const KIND_TERMS = {candle: ['candle'], home: ['home', 'diffuser']};
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** For each word that identifies the name, the terms that contain the word. */
function listNameSpellings(nameTokens, houseTokens) {
  const pairs = joinAdjacentTokens(nameTokens);
  const spellings = nameTokens.map((token, index) => [
    token,
    ...pairs.slice(Math.max(index - 1, 0), index + 1),
    nameTokens.join(''),
  ]);
  const distinctive = spellings.filter(
    ([token]) => !STOP_WORDS.has(token) && !houseTokens.includes(token),
  );
  return distinctive.length > 0 ? distinctive : spellings;
}

function listTerms(phrase) {
  const tokens = tokenizeName(phrase);
  return [...tokens, ...joinAdjacentTokens(tokens), tokens.join('')];
}

function createEntry(fragrance) {
  const {name, house, houseAliases, concentration, year, kind} = fragrance;
  const houseTerms = [house, ...houseAliases].flatMap(listTerms);
  return {
    fragrance,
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
  for (const fragrance of catalog.fragrances) {
    const {terms, ...entry} = createEntry(fragrance);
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
    (_, at) =>
      token.slice(0, at) + token[at + 1] + token[at] + token.slice(at + 2),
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
      .flatMap(prefix => [...index.atPrefix(prefix).keys()])
      .map(term => ({term, cost: COSTS.prefix, isPartial: true})),
    ...findTypoMatches(index, token),
  ].filter(({term}) => index.has(term));
}
