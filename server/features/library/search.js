import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {COSTS, findTermMatches, getSearchIndex} from './searchIndex.js';
import {isOptionalToken} from './searchVocabulary.js';

const MAX_QUERY_TOKENS = 12;
const BOTTLE_SIZE = /\b\d+(?:[.,]\d+)? ?(?:ml|(?:fl\.? ?)?oz)\b/gi;
// Under one typo's cost, so that "yara" lists no Zara.
const MAX_COST_ABOVE_BEST = COSTS.typo / 2;
// Together the bonuses exceed the range of popularity, which is 1 to 5.
const FULL_NAME_BONUS = 2.5;
const HOUSE_BONUS = 2.5;
const PARTIAL_NAME_BONUS = 0.9;

/** The lowest cost at which each entry has one of the `matches`. */
function collectEntryCosts(index, matches) {
  const costsByEntry = new Map();
  for (const {term, cost} of matches) {
    for (const entry of index.get(term)) {
      costsByEntry.set(entry, Math.min(cost, costsByEntry.get(entry) ?? cost));
    }
  }
  return costsByEntry;
}

/** The terms typed to their end. A token that is itself a term is no typo. */
function listWholeTerms(index, token, matches) {
  const maxCost = index.has(token) ? COSTS.synonym : Infinity;
  return matches
    .filter(({cost, isPartial}) => !isPartial && cost <= maxCost)
    .map(({term}) => term);
}

function parseQuery(index, text) {
  const allTokens = tokenizeName(text.replace(BOTTLE_SIZE, ''));
  const tokens = allTokens.slice(0, MAX_QUERY_TOKENS);
  const isOptional = (token, position) =>
    isOptionalToken(token, position === tokens.length - 1);
  const isAllOptional = tokens.every(isOptional);
  const words = tokens.map((token, position) => {
    const neighbourhood = tokens.slice(Math.max(position - 1, 0), position + 2);
    const joinedTokens = joinAdjacentTokens(neighbourhood);
    const matches = findTermMatches(index, token, joinedTokens);
    return {
      isRequired: isAllOptional || !isOptional(token, position),
      costsByEntry: collectEntryCosts(index, matches),
      wholeTerms: listWholeTerms(index, token, matches),
    };
  });
  return {
    words,
    requiredWords: words.filter(word => word.isRequired),
    typedTerms: new Set(words.flatMap(word => word.wholeTerms)),
  };
}

function getWordCost({costsByEntry, isRequired}, entry) {
  return (
    costsByEntry.get(entry) ??
    (isRequired ? COSTS.missingRequired : COSTS.missingOptional)
  );
}

/** Returns `{fragrance, rank, cost, score}`, or null when `entry` is not a result. */
function scoreEntry(entry, {words, requiredWords, typedTerms}) {
  const {fragrance, rank, nameSpellings, houseTerms} = entry;
  const isTyped = terms => terms.some(term => typedTerms.has(term));
  const typedShare =
    nameSpellings.filter(isTyped).length / (nameSpellings.length || 1);
  const hasFullName = typedShare === 1;
  const hasHouse = isTyped(houseTerms);
  const hasEveryWord = requiredWords.every(word =>
    word.costsByEntry.has(entry),
  );
  // A house and a full name may come with words that the library lacks.
  if (!hasEveryWord && !(hasFullName && hasHouse)) {
    return null;
  }

  const cost = words.reduce((sum, word) => sum + getWordCost(word, entry), 0);
  const nameScore = hasFullName
    ? FULL_NAME_BONUS + (hasHouse ? HOUSE_BONUS : 0)
    : PARTIAL_NAME_BONUS * typedShare;
  return {
    fragrance,
    rank,
    cost,
    score: fragrance.popularity + nameScore - cost,
  };
}

/**
 * Finds fragrances by house, name, alias or nickname, in any word order and
 * with typos or unfinished words. Of equal matches, the best-known is first.
 */
export function searchFragrances(catalog, text) {
  const query = parseQuery(getSearchIndex(catalog), text);
  const entries = new Set(
    query.requiredWords.flatMap(word => [...word.costsByEntry.keys()]),
  );
  const results = [...entries]
    .map(entry => scoreEntry(entry, query))
    .filter(Boolean);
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
