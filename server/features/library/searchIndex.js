import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import SearchableMap from 'minisearch/SearchableMap';

import {groupByKeys} from '../../core/grouping.js';
import {memoizeByIdentity} from '../../core/memoize.js';
import {rankFragrances} from './popular.js';
import {STOP_WORDS} from './searchVocabulary.js';

const KIND_TERMS = {candle: ['candle'], home: ['home', 'diffuser']};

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

// Memoized, so that a library edit analyzes only the entries that it changed.
const analyzeFragrance = memoizeByIdentity(fragrance => {
  const house = analyzeHouse(fragrance);
  const nameTokens = tokenizeName(fragrance.name);
  const terms = [
    ...house.terms,
    ...listTerms(nameTokens),
    ...listDetailTerms(fragrance),
  ];
  return {
    terms: [...new Set(terms.filter(Boolean))],
    houseTerms: house.distinctiveTerms,
    nameSpellings: listNameSpellings(nameTokens, house.tokens),
  };
});

/** An inverted index, from each term to the entries that have it. */
export const getSearchIndex = memoizeByIdentity(catalog => {
  const entries = rankFragrances(catalog).map((fragrance, rank) => ({
    fragrance,
    rank,
    ...analyzeFragrance(fragrance),
  }));
  return SearchableMap.from(groupByKeys(entries, entry => entry.terms));
});
