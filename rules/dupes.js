import Big from 'big.js';

import {computeCosine} from './dimensions.js';
import {roundMoney} from './money.js';

export const MIN_MATCH_PCT = 60;
const MAX_DUPE_COUNT = 20;
export const FREE_DUPE_COUNT = 3;
export const SAVINGS_SIZE_ML = 100;

/** The values that both lists have, in the order of `valuesA`. */
export function listShared(valuesA, valuesB) {
  return valuesA.filter(value => valuesB.includes(value));
}

/** Not symmetric: shared accords count as a fraction of the original's. */
function computeMatchPct(original, candidate) {
  const sharedCount = listShared(original.accords, candidate.accords).length;
  const accordFactor =
    0.5 + (0.5 * sharedCount) / Math.max(original.accords.length, 1);
  return Math.round(
    100 * computeCosine(original.dims, candidate.dims) * accordFactor,
  );
}

function computeSavings(original, candidate) {
  return roundMoney(
    Big(original.retailPricePerMl)
      .minus(candidate.retailPricePerMl)
      .times(SAVINGS_SIZE_ML),
  );
}

function isCandidate(original, fragrance) {
  return (
    fragrance.kind === 'fragrance' &&
    fragrance.id !== original.id &&
    fragrance.retailPricePerMl <= original.retailPricePerMl
  );
}

function compareMatches(a, b) {
  return (
    b.matchPct - a.matchPct ||
    Number(b.isKnownAlternative) - Number(a.isKnownAlternative) ||
    b.sharedNoteCount - a.sharedNoteCount ||
    a.fragrance.retailPricePerMl - b.fragrance.retailPricePerMl ||
    (a.fragrance.id < b.fragrance.id ? -1 : 1)
  );
}

/** The closest of `fragrances` that cost no more than `original`, best first. */
export function findDupes(original, fragrances) {
  return fragrances
    .filter(fragrance => isCandidate(original, fragrance))
    .map(fragrance => ({
      fragrance,
      matchPct: computeMatchPct(original, fragrance),
    }))
    .filter(({matchPct}) => matchPct >= MIN_MATCH_PCT)
    .map(({fragrance, matchPct}) => ({
      fragrance,
      matchPct,
      isKnownAlternative: fragrance.alternativeTo.includes(original.id),
      sharedNoteCount: listShared(original.notes, fragrance.notes).length,
    }))
    .sort(compareMatches)
    .slice(0, MAX_DUPE_COUNT)
    .map(({fragrance, matchPct, isKnownAlternative}) => ({
      fragrance,
      sharedAccords: listShared(original.accords, fragrance.accords),
      isKnownAlternative,
      matchPct,
      savings: computeSavings(original, fragrance),
    }));
}

/** What a member may receive of `dupes`, and how many more Pro would show. */
export function limitDupesToPlan(dupes, isPro) {
  const items = isPro
    ? dupes
    : dupes
        .slice(0, FREE_DUPE_COUNT)
        .map(({fragrance, sharedAccords, isKnownAlternative}) => ({
          fragrance,
          sharedAccords,
          isKnownAlternative,
        }));
  return {items, lockedCount: dupes.length - items.length};
}

/** What `fragrance` is known to resemble and, for Pro, its known alternatives. */
export function findResemblances(fragrance, fragrances, isPro) {
  const alternatives = fragrances
    .filter(({alternativeTo}) => alternativeTo.includes(fragrance.id))
    .sort((a, b) => b.popularity - a.popularity);
  return {
    originals: fragrances.filter(({id}) =>
      fragrance.alternativeTo.includes(id),
    ),
    alternatives: isPro ? alternatives : [],
    lockedCount: isPro ? 0 : alternatives.length,
  };
}
