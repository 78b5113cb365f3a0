import {DIMENSIONS} from './dimensions.js';
import {listShared} from './dupes.js';

const MIN_NOTICEABLE_GAP_PCT = 15;
const MAX_GAP_COUNT = 3;

function partitionValues(originalValues, alternativeValues) {
  const shared = listShared(originalValues, alternativeValues);
  const isUnshared = value => !shared.includes(value);
  return {
    shared,
    originalOnly: originalValues.filter(isUnshared),
    alternativeOnly: alternativeValues.filter(isUnshared),
  };
}

/**
 * What two fragrances share and where they differ. `gaps` are the dimensions
 * that differ most, with a positive `gapPct` where `alternative` is stronger.
 */
export function compareFragrances(original, alternative) {
  const gaps = DIMENSIONS.map((dimension, index) => ({
    dimension,
    gapPct: Math.round(100 * (alternative.dims[index] - original.dims[index])),
  }));
  return {
    accords: partitionValues(original.accords, alternative.accords),
    notes: partitionValues(original.notes, alternative.notes),
    gaps: gaps
      .filter(({gapPct}) => Math.abs(gapPct) >= MIN_NOTICEABLE_GAP_PCT)
      .sort((a, b) => Math.abs(b.gapPct) - Math.abs(a.gapPct))
      .slice(0, MAX_GAP_COUNT),
  };
}
