export const TIERS = ['designer', 'niche', 'luxury', 'clone'];
export const KINDS = ['fragrance', 'home', 'candle'];

const CONCENTRATION_LABELS = {
  EDC: 'Eau de Cologne',
  EDT: 'Eau de Toilette',
  EDP: 'Eau de Parfum',
  Parfum: 'Parfum',
  Extrait: 'Extrait de Parfum',
  Oil: 'Perfume oil',
  Mist: 'Fragrance mist',
};
export const CONCENTRATIONS = Object.keys(CONCENTRATION_LABELS);

const KIND_LABELS = {home: 'Home scent', candle: 'Candle'};

/** Adds what tells namesakes apart: "Sauvage EDT", "Baies Candle". */
export function formatFragranceName({name, concentration, kind}) {
  const variant = concentration ?? KIND_LABELS[kind];
  return variant && !name.includes(variant) ? `${name} ${variant}` : name;
}

/** The concentration or kind in full: "Eau de Parfum", "Candle". Null if unknown. */
export function describeVariant({concentration, kind}) {
  return CONCENTRATION_LABELS[concentration] ?? KIND_LABELS[kind] ?? null;
}
