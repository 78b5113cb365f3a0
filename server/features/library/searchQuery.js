import {joinAdjacentTokens, tokenizeName} from '@spritzfolk/rules/nameTokens';
import {distance} from 'fastest-levenshtein';

import {isOptionalToken, listSynonyms} from './searchVocabulary.js';

/** What each way of matching a token costs, in steps of popularity. */
export const COSTS = {
  exact: 0,
  completion: 1,
  synonym: 2.5,
  abbreviation: 4,
  missing: 5,
  typo: 20,
};

const MAX_QUERY_TOKENS = 12;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const BOTTLE_SIZE = /\b\d+(?:[.,]\d+)? ?(?:ml|(?:fl\.? ?)?oz)\b/gi;
// "2" would match every year, and "parfum" every house named "Parfums".
const NEVER_A_PREFIX = /^(\d+|parfum)$/;

function findTerms(index, terms, cost) {
  return terms
    .map(term => ({term, entries: index.get(term), cost}))
    .filter(({entries}) => entries);
}

function findCompletions(index, prefix, cost) {
  return Array.from(index.atPrefix(prefix), ([term, entries]) => ({
    term,
    entries,
    cost,
    isPartial: true,
  }));
}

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

function findTypoMatches(index, token) {
  if (token.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(token)) {
    return [];
  }
  const maxTypoCount = token.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const startsWithTypo = ({term}) =>
    [token.length, token.length + 1].some(
      length => distance(token, term.slice(0, length)) === 1,
    );
  return [
    ...Array.from(
      index.fuzzyGet(token, maxTypoCount),
      ([term, [entries, typoCount]]) => ({
        term,
        entries,
        cost: COSTS.typo * typoCount,
      }),
    ),
    ...findTerms(index, listTranspositions(token), COSTS.typo),
    ...findCompletions(index, token.slice(0, 3), 2 * COSTS.typo).filter(
      startsWithTypo,
    ),
  ];
}

/** The terms that one token may stand for: `{term, entries, cost, isPartial?}`. */
function findMatches(index, tokens, position) {
  const token = tokens[position];
  const neighbourhood = tokens.slice(Math.max(position - 1, 0), position + 2);
  // Joined to a neighbour, "spice bomb" finds Spicebomb.
  const spellings = [token, ...joinAdjacentTokens(neighbourhood)];
  const prefixCost =
    position === tokens.length - 1 ? COSTS.completion : COSTS.abbreviation;
  return [
    ...findTerms(index, spellings, COSTS.exact),
    ...findTerms(index, listSynonyms(token), COSTS.synonym),
    ...spellings
      .filter(spelling => !NEVER_A_PREFIX.test(spelling))
      .flatMap(prefix => findCompletions(index, prefix, prefixCost)),
    ...findTypoMatches(index, token),
  ];
}

/** The lowest cost at which each entry has one of the `matches`. */
function collectEntryCosts(matches) {
  const costsByEntry = new Map();
  for (const {entries, cost} of matches.toSorted((a, b) => b.cost - a.cost)) {
    for (const entry of entries) {
      costsByEntry.set(entry, cost);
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

/** Looks up each word of `text`: `{isRequired, costsByEntry, wholeTerms}`. */
export function lookUpWords(index, text) {
  const allTokens = tokenizeName(text.replace(BOTTLE_SIZE, ''));
  const tokens = allTokens.slice(0, MAX_QUERY_TOKENS);
  const isOptional = (token, position) =>
    isOptionalToken(token, position === tokens.length - 1);
  const isAllOptional = tokens.every(isOptional);
  return tokens.map((token, position) => {
    const matches = findMatches(index, tokens, position);
    return {
      isRequired: isAllOptional || !isOptional(token, position),
      costsByEntry: collectEntryCosts(matches),
      wholeTerms: listWholeTerms(index, token, matches),
    };
  });
}
