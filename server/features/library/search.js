import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {getSearchIndex} from './searchIndex.js';
import {COSTS, lookUpWords} from './searchQuery.js';

// Under one typo's cost, so that "yara" lists no Zara.
const MAX_COST_ABOVE_BEST = COSTS.typo / 2;
// The first two together exceed the range of popularity, which is 1 to 5.
const FULL_NAME_BONUS = 2.5;
const HOUSE_BONUS = 2.5;
const PARTIAL_NAME_BONUS = 0.9;

/** Rewards the share of the entry's name that was typed, and then its house. */
function computeNameBonus({nameSpellings, houseTerms}, typedTerms) {
  const isTyped = terms => terms.some(term => typedTerms.has(term));
  const typedCount = nameSpellings.filter(isTyped).length;
  if (typedCount < nameSpellings.length) {
    return (PARTIAL_NAME_BONUS * typedCount) / nameSpellings.length;
  }
  return FULL_NAME_BONUS + (isTyped(houseTerms) ? HOUSE_BONUS : 0);
}

/**
 * The entries that have every required word. Failing that, those whose house
 * and full name were typed among words that the library lacks.
 */
function findCandidates(words, typedTerms) {
  const entryMaps = words
    .filter(word => word.isRequired)
    .map(word => word.costsByEntry)
    .sort((a, b) => a.size - b.size);
  const completeMatches = [...entryMaps[0].keys()].filter(entry =>
    entryMaps.every(entryMap => entryMap.has(entry)),
  );
  if (completeMatches.length > 0) {
    return completeMatches;
  }
  const partialMatches = new Set(
    entryMaps.flatMap(entryMap => [...entryMap.keys()]),
  );
  return [...partialMatches].filter(
    entry => computeNameBonus(entry, typedTerms) > FULL_NAME_BONUS,
  );
}

function scoreEntry(entry, words, typedTerms) {
  const {fragrance, rank} = entry;
  const cost = words.reduce(
    (sum, word) => sum + (word.costsByEntry.get(entry) ?? COSTS.missing),
    0,
  );
  const score =
    fragrance.popularity + computeNameBonus(entry, typedTerms) - cost;
  return {fragrance, rank, cost, score};
}

/**
 * Finds fragrances by house, name, alias or nickname, in any word order and
 * with typos or unfinished words. Of equal matches, the best-known is first.
 */
export function searchFragrances(catalog, text) {
  const words = lookUpWords(getSearchIndex(catalog), text);
  if (words.length === 0) {
    return [];
  }
  const typedTerms = new Set(words.flatMap(word => word.wholeTerms));
  const results = findCandidates(words, typedTerms).map(entry =>
    scoreEntry(entry, words, typedTerms),
  );
  const bestCost = results.reduce(
    (minimum, {cost}) => Math.min(minimum, cost),
    Infinity,
  );
  return results
    .filter(({cost}) => cost <= bestCost + MAX_COST_ABOVE_BEST)
    .sort((a, b) => b.score - a.score || a.rank - b.rank)
    .slice(0, PAGE_SIZE)
    .map(({fragrance}) => fragrance);
}
