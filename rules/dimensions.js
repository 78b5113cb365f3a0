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
