import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {memoizeByIdentity} from '../../core/memoize.js';

// In steps of popularity, for each entry of the same house that ranks higher.
const REPEATED_HOUSE_PENALTY = 0.75;

/** How many recorded alternative pairs each fragrance id is part of. */
function countPairs(fragrances) {
  const pairCounts = new Map();
  const pairedIds = fragrances.flatMap(({id, alternativeTo}) =>
    alternativeTo.flatMap(originalId => [id, originalId]),
  );
  for (const id of pairedIds) {
    pairCounts.set(id, (pairCounts.get(id) ?? 0) + 1);
  }
  return pairCounts;
}

/** Best-known first: by popularity, then by how many recorded pairs name the entry. */
export const rankFragrances = memoizeByIdentity(({fragrances}) => {
  const pairCounts = countPairs(fragrances);
  const getPairCount = ({id}) => pairCounts.get(id) ?? 0;
  return fragrances.toSorted(
    (a, b) => b.popularity - a.popularity || getPairCount(b) - getPairCount(a),
  );
});

/** The best-known fragrances, of `tier` if given, spread over many houses. */
export function listPopularFragrances(catalog, tier) {
  const countsByHouse = new Map();
  return rankFragrances(catalog)
    .filter(({kind}) => kind === 'fragrance')
    .filter(fragrance => !tier || fragrance.tier === tier)
    .map(fragrance => {
      const repeatCount = countsByHouse.get(fragrance.houseId) ?? 0;
      countsByHouse.set(fragrance.houseId, repeatCount + 1);
      const score = fragrance.popularity - REPEATED_HOUSE_PENALTY * repeatCount;
      return {fragrance, score};
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, PAGE_SIZE)
    .map(({fragrance}) => fragrance);
}
