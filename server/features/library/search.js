import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {COSTS, findTermMatches, getSearchIndex} from './searchIndex.js';
import {OPTIONAL_TOKENS} from './searchVocabulary.js';

const MAX_QUERY_TOKENS = 12;
const BOTTLE_SIZE = /\b\d+(?:[.,]\d+)? ?(?:ml|(?:fl\.? ?)?oz)\b/gi;
// Under one typo's cost, so that "yara" lists no Zara.
const MAX_COST_ABOVE_BEST = COSTS.typo / 2;
// Together the bonuses exceed the range of popularity, which is 1 to 5.
const FULL_NAME_BONUS = 2.5;
const HOUSE_BONUS = 2.5;
const UNTYPED_WORD_PENALTY = 0.2;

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

function parseQuery(index, text) {
  const tokens = tokenizeName(text.replace(BOTTLE_SIZE, '')).slice(
    0,
    MAX_QUERY_TOKENS,
  );
  const isAllOptional = tokens.every(token => OPTIONAL_TOKENS.has(token));
  const words = tokens.map((token, position) => {
    const neighbourhood = tokens.slice(Math.max(position - 1, 0), position + 2);
    const joinedTokens = joinAdjacentTokens(neighbourhood);
    const matches = findTermMatches(index, token, joinedTokens);
    return {
      isRequired: isAllOptional || !OPTIONAL_TOKENS.has(token),
      costsByEntry: collectEntryCosts(index, matches),
      wholeTerms: matches
        .filter(match => !match.isPartial)
        .map(({term}) => term),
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

/** Returns `{fragrance, cost, score}`, or null when `entry` is not a result. */
function scoreEntry(entry, {words, requiredWords, typedTerms}) {
  const {fragrance, nameSpellings, houseTerms} = entry;
  const isTyped = terms => terms.some(term => typedTerms.has(term));
  const untypedCount = nameSpellings.filter(terms => !isTyped(terms)).length;
  const isFullName = untypedCount === 0;

  const cost = words.reduce((sum, word) => sum + getWordCost(word, entry), 0);
  const missingCount = requiredWords.filter(
    word => !word.costsByEntry.has(entry),
  ).length;
  const hasTypo = cost - missingCount * COSTS.missingRequired >= COSTS.typo;
  // A correctly spelt full name may come with words that the library lacks.
  const maxMissingCount = isFullName && !hasTypo ? requiredWords.length / 2 : 0;
  if (missingCount > maxMissingCount) {
    return null;
  }

  const nameScore = isFullName
    ? FULL_NAME_BONUS + (isTyped(houseTerms) ? HOUSE_BONUS : 0)
    : -UNTYPED_WORD_PENALTY * untypedCount;
  return {fragrance, cost, score: fragrance.popularity + nameScore - cost};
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
    .sort((a, b) => b.score - a.score)
    .slice(0, PAGE_SIZE)
    .map(({fragrance}) => fragrance);
}
