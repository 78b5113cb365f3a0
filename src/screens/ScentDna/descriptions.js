import {DIMENSIONS} from '@spritzfolk/rules/dimensions';

import {formatList} from '../../format';

/** "warm, woody and sweet" */
export function describeDimensions(dimensionIndexes) {
  return formatList(
    dimensionIndexes.map(index => DIMENSIONS[index].toLowerCase()),
  );
}

function describeContribution(fragrance, partner, coveredDimensions) {
  const margins = fragrance.dims.map(
    (value, index) => value - partner.dims[index],
  );
  const ledDimensions = coveredDimensions.filter(index => margins[index] >= 0);
  if (ledDimensions.length > 0) {
    return `${fragrance.name} makes it ${describeDimensions(ledDimensions)}`;
  }
  const contrastIndex = margins.indexOf(Math.max(...margins));
  return `${fragrance.name} adds a ${describeDimensions([contrastIndex])} edge`;
}

/** Says why a result of `findLayeringIdeas` suits the member. */
export function describeIdea({fragrances, coveredDimensions, sharedAccords}) {
  const [first, second] = fragrances;
  const overlap =
    sharedAccords.length > 0
      ? `Shared: ${formatList(sharedAccords)}`
      : 'No accords in common';
  return `${describeContribution(first, second, coveredDimensions)}. ${describeContribution(second, first, coveredDimensions)}. ${overlap}.`;
}
