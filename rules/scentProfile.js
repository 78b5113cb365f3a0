import {subDays} from 'date-fns/subDays';

import {computeCosine, DIMENSIONS} from './dimensions.js';
import {formatLocalDate} from './wears.js';

export const RECENT_WEAR_DAYS = 90;
const TOP_DIMENSION_COUNT = 4;
const MIN_HOME_MATCH_PCT = 60;
const MAX_HOME_MATCHES = 20;

/**
 * Weighs each fragrance by 1 + its wears of the last 90 days, summed over its
 * bottles. A fragrance without `dims` is left out.
 * @param bottles Owned bottles, each with its `fragrance` and `wears`.
 * @returns `[{fragrance, weight}]`, heaviest first.
 */
export function weighFragrances(bottles, now = new Date()) {
  const firstDate = formatLocalDate(subDays(now, RECENT_WEAR_DAYS - 1));
  const entriesById = new Map();
  for (const {fragrance, wears} of bottles) {
    if (fragrance.dims) {
      const entry = entriesById.get(fragrance.id) ?? {fragrance, weight: 0};
      entry.weight += 1 + wears.filter(({date}) => date >= firstDate).length;
      entriesById.set(fragrance.id, entry);
    }
  }
  return [...entriesById.values()].sort((a, b) => b.weight - a.weight);
}

/** The weighted average of one or more results of `weighFragrances`. */
export function computeScentProfile(weightedFragrances) {
  const sumOver = getValue =>
    weightedFragrances.reduce(
      (sum, {fragrance, weight}) => sum + weight * getValue(fragrance),
      0,
    );
  const totalWeight = sumOver(() => 1);
  return DIMENSIONS.map(
    (name, index) => sumOver(({dims}) => dims[index]) / totalWeight,
  );
}

/** The indexes of the four strongest dimensions of `profile`, strongest first. */
export function findTopDimensions(profile) {
  return [...profile.keys()]
    .sort((a, b) => profile[b] - profile[a] || a - b)
    .slice(0, TOP_DIMENSION_COUNT);
}

/** @returns `[{fragrance, matchPct}]` for the home scents and candles, best first. */
export function rankHomeScents(fragrances, profile) {
  return fragrances
    .filter(({kind}) => kind !== 'fragrance')
    .map(fragrance => ({
      fragrance,
      cosine: computeCosine(fragrance.dims, profile),
    }))
    .sort((a, b) => b.cosine - a.cosine)
    .map(({fragrance, cosine}) => ({
      fragrance,
      matchPct: Math.round(100 * cosine),
    }))
    .filter(({matchPct}) => matchPct >= MIN_HOME_MATCH_PCT)
    .slice(0, MAX_HOME_MATCHES);
}
