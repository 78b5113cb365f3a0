/** Text that labels of every house carry, and that names no fragrance. */
export const BOILERPLATE_PHRASES = [
  'eau de parfum',
  'eau de toilette',
  'eau de cologne',
  'extrait de parfum',
  'eau de',
  'parfum',
  'parfums',
  'perfume',
  'perfumes',
  'toilette',
  'cologne',
  'fragrance',
  'fragrances',
  'natural spray',
  'vaporisateur',
  'scented candle',
  'bougie parfumée',
  'room spray',
  'diffuser',
  'ingredients',
  'made in France',
  'ml',
  'fl oz',
  'Paris',
  'London',
  'New York',
  'Milano',
];

export const FUNCTION_WORDS =
  'a al and at by d de des di du for in l la le les of on pour the'.split(' ');

export const KIND_WORDS = {
  candle: ['candle', 'bougie'],
  home: ['diffuser', 'room'],
};

/** A house that names a fragrance after its address prints it on all labels. */
export function isStreetAddress(name) {
  return /^\d+,? (.+ )?(rue|boulevard|avenue|faubourg|place|via|street)\b/i.test(
    name,
  );
}
