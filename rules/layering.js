/* eslint-disable no-bitwise -- The pair search works on bit sets. */
import {findTopDimensions} from './scentProfile.js';

const MAX_IDEAS = 10;
const MAX_SHARED_ACCORDS = 2;
const COVERED_COUNTS = [4, 3];
// The tolerance absorbs floating-point error in a sum of exactly 0.6.
const MIN_COVERING_SUM = 0.6 - 1e-9;

// 1,400 fragrances make a million pairs. So the partners of one fragrance are
// found all at once, as a BigInt bit set in which bit `i` is `fragrances[i]`.
const createBit = index => 1n << BigInt(index);
const findLowestIndex = bitSet => (bitSet & -bitSet).toString(2).length - 1;

/** The bits that are set in at least `minCount` of `bitSets`. */
function intersectAtLeast(minCount, bitSets) {
  const bitsByCount = [~0n, ...Array(minCount).fill(0n)];
  for (const bitSet of bitSets) {
    for (let count = minCount; count > 0; count--) {
      bitsByCount[count] |= bitsByCount[count - 1] & bitSet;
    }
  }
  return bitsByCount[minCount];
}

/** For each of `values`, the bit set of those that cover the dimension with it. */
function findCoveringPartners(values) {
  const ascendingIndexes = [...values.keys()].sort(
    (a, b) => values[a] - values[b],
  );
  const remainingIndexes = [...ascendingIndexes];
  const partnerSets = Array(values.length);
  let partners = 0n;
  for (const index of ascendingIndexes) {
    while (
      values[index] + values[remainingIndexes.at(-1)] >=
      MIN_COVERING_SUM
    ) {
      partners |= createBit(remainingIndexes.pop());
    }
    partnerSets[index] = partners;
  }
  return partnerSets;
}

/** For each fragrance, the bit set of itself and those that share too many accords. */
function findExcludedPartners(fragrances) {
  const bitSetsByAccord = new Map();
  fragrances.forEach(({accords}, index) => {
    const bit = createBit(index);
    for (const accord of accords) {
      bitSetsByAccord.set(accord, (bitSetsByAccord.get(accord) ?? 0n) | bit);
    }
  });
  return fragrances.map(({accords}, index) => {
    const bitSets = accords.map(accord => bitSetsByAccord.get(accord));
    return createBit(index) | intersectAtLeast(MAX_SHARED_ACCORDS + 1, bitSets);
  });
}

/** Removes pairs from `partnerSets` in rounds that use each fragrance once, for variety. */
function takeIndexPairs(partnerSets, maxCount) {
  const indexPairs = [];
  while (indexPairs.length < maxCount && partnerSets.some(Boolean)) {
    let unused = ~0n;
    for (const index of partnerSets.keys()) {
      const partners = partnerSets[index] & unused;
      if (
        indexPairs.length < maxCount &&
        partners &&
        unused & createBit(index)
      ) {
        const partnerIndex = findLowestIndex(partners);
        const otherBits = ~(createBit(index) | createBit(partnerIndex));
        partnerSets[index] &= otherBits;
        partnerSets[partnerIndex] &= otherBits;
        unused &= otherBits;
        indexPairs.push([index, partnerIndex]);
      }
    }
  }
  return indexPairs;
}

function createIdea([first, second], topDimensions) {
  return {
    fragrances: [first, second],
    coveredDimensions: topDimensions.filter(
      index => first.dims[index] + second.dims[index] >= MIN_COVERING_SUM,
    ),
    sharedAccords: first.accords.filter(name => second.accords.includes(name)),
  };
}

/**
 * Up to 10 pairs that cover at least 3 of the profile's top 4 dimensions and
 * share at most 2 accords, best coverage first.
 * @param ownedFragrances Distinct, with `dims`. Earlier ones are preferred.
 * @returns `[{fragrances, coveredDimensions, sharedAccords}]`
 */
export function findLayeringIdeas(ownedFragrances, profile) {
  const fragrances = ownedFragrances.filter(({kind}) => kind === 'fragrance');
  const topDimensions = findTopDimensions(profile);
  const excludedSets = findExcludedPartners(fragrances);
  const setsByDimension = topDimensions.map(dimension =>
    findCoveringPartners(fragrances.map(({dims}) => dims[dimension])),
  );

  function findPartners(index, coveredCount) {
    const bitSets = setsByDimension.map(partnerSets => partnerSets[index]);
    return (
      intersectAtLeast(coveredCount, bitSets) &
      ~intersectAtLeast(coveredCount + 1, bitSets) &
      ~excludedSets[index]
    );
  }

  const indexPairs = [];
  for (const coveredCount of COVERED_COUNTS) {
    const missingCount = MAX_IDEAS - indexPairs.length;
    if (missingCount > 0) {
      const partnerSets = [...fragrances.keys()].map(index =>
        findPartners(index, coveredCount),
      );
      indexPairs.push(...takeIndexPairs(partnerSets, missingCount));
    }
  }
  return indexPairs.map(([first, second]) =>
    createIdea([fragrances[first], fragrances[second]], topDimensions),
  );
}
