/** The order of every `dims` array. */
export const DIMENSIONS = [
  'Warm',
  'Sweet',
  'Gourmand',
  'Woody',
  'Musky',
  'Spicy',
  'Fresh',
  'Floral',
  'Citrus',
  'Green',
];

/** The cosine of two `dims` arrays, or 0 when either is all zeros. */
export function computeCosine(dimsA, dimsB) {
  let dotProduct = 0;
  let squaredNormA = 0;
  let squaredNormB = 0;
  for (let index = 0; index < DIMENSIONS.length; index++) {
    dotProduct += dimsA[index] * dimsB[index];
    squaredNormA += dimsA[index] * dimsA[index];
    squaredNormB += dimsB[index] * dimsB[index];
  }
  return dotProduct === 0
    ? 0
    : dotProduct / Math.sqrt(squaredNormA * squaredNormB);
}
