export const TIERS = ['designer', 'niche', 'luxury', 'clone'];
export const KINDS = ['fragrance', 'home', 'candle'];
export const CONCENTRATIONS = [
  'EDC',
  'EDT',
  'EDP',
  'Parfum',
  'Extrait',
  'Oil',
  'Mist',
];

const KIND_LABELS = {home: 'Home scent', candle: 'Candle'};

/** Adds what tells namesakes apart: "Sauvage EDT", "Baies Candle". */
export function formatFragranceName({name, concentration, kind}) {
  const variant = concentration ?? KIND_LABELS[kind];
  return variant && !name.includes(variant) ? `${name} ${variant}` : name;
}
