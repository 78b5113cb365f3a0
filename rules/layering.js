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
  // `seenMoreThan[count]` has the bits of more than `count` sets so far.
  const seenMoreThan = Array(minCount).fill(0n);
  for (const bitSet of bitSets) {
    for (let count = minCount - 1; count > 0; count--) {
      if (seenMoreThan[count - 1]) {
        seenMoreThan[count] |= seenMoreThan[count - 1] & bitSet;
      }
    }
    seenMoreThan[0] |= bitSet;
  }
  return seenMoreThan[minCount - 1];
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

function indexAccords(fragrances) {
  const bitSetsByAccord = new Map();
  fragrances.forEach(({accords}, index) => {
    const bit = createBit(index);
    for (const accord of accords) {
      bitSetsByAccord.set(accord, (bitSetsByAccord.get(accord) ?? 0n) | bit);
    }
  });
  return bitSetsByAccord;
}

/** Returns `findPartners(index, coveredCount)`, for exactly that coverage. */
function createPartnerFinder(fragrances, topDimensions) {
  const bitSetsByAccord = indexAccords(fragrances);
  const setsByDimension = topDimensions.map(dimension =>
    findCoveringPartners(fragrances.map(({dims}) => dims[dimension])),
  );
  const excludedSets = [];

  function findExcludedPartners(index) {
    const accordSets = fragrances[index].accords.map(accord =>
      bitSetsByAccord.get(accord),
    );
    return (
      createBit(index) | intersectAtLeast(MAX_SHARED_ACCORDS + 1, accordSets)
    );
  }

  return (index, coveredCount) => {
    excludedSets[index] ??= findExcludedPartners(index);
    const coveringSets = setsByDimension.map(
      partnerSets => partnerSets[index] & ~excludedSets[index],
    );
    return (
      intersectAtLeast(coveredCount, coveringSets) &
      ~intersectAtLeast(coveredCount + 1, coveringSets)
    );
  };
}

/** Yields each pair once, in rounds that use no fragrance twice, for variety. */
function* generatePairs(fragrances, findPartners) {
  const partnerSets = [];
  const pairedSets = fragrances.map(() => 0n);
  let usedInRound;
  do {
    usedInRound = 0n;
    for (const index of fragrances.keys()) {
      partnerSets[index] ??= findPartners(index);
      const partners = partnerSets[index] & ~(pairedSets[index] | usedInRound);
      if (partners && !(usedInRound & createBit(index))) {
        const partnerIndex = findLowestIndex(partners);
        const pair = createBit(index) | createBit(partnerIndex);
        pairedSets[index] |= pair;
        pairedSets[partnerIndex] |= pair;
        usedInRound |= pair;
        yield [fragrances[index], fragrances[partnerIndex]];
      }
    }
  } while (usedInRound);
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
  const findPartners = createPartnerFinder(fragrances, topDimensions);
  const ideas = [];
  for (const coveredCount of COVERED_COUNTS) {
    const pairs = generatePairs(fragrances, index =>
      findPartners(index, coveredCount),
    );
    for (const pair of pairs) {
      ideas.push(createIdea(pair, topDimensions));
      if (ideas.length === MAX_IDEAS) {
        return ideas;
      }
    }
  }
  return ideas;
}
