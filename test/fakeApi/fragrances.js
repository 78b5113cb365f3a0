import {deriveDimensions} from '@spritzfolk/rules/accords';

function createFragrance(fields) {
  const fragrance = {
    kind: 'fragrance',
    concentration: 'EDP',
    year: null,
    labelKeywords: [],
    popularity: 5,
    alternativeTo: [],
    ...fields,
  };
  return {...fragrance, dims: deriveDimensions(fragrance)};
}

/** A few entries whose ids and names are also in the real library. */
export const FRAGRANCES = [
  {
    id: 'creed-aventus-edp',
    house: 'Creed',
    name: 'Aventus',
    tier: 'luxury',
    retailPricePerMl: 4.95,
    accords: ['fruity', 'smoky', 'woody', 'citrus', 'musky', 'leather'],
    notes: ['pineapple', 'birch', 'musk'],
  },
  {
    id: 'dior-sauvage-edt',
    house: 'Dior',
    name: 'Sauvage',
    concentration: 'EDT',
    tier: 'designer',
    retailPricePerMl: 1.25,
    accords: ['fresh spicy', 'amber', 'citrus', 'aromatic', 'musky', 'woody'],
    notes: ['bergamot', 'pepper', 'ambroxan'],
  },
  {
    id: 'lattafa-khamrah-edp',
    house: 'Lattafa',
    name: 'Khamrah',
    tier: 'clone',
    retailPricePerMl: 0.5,
    accords: ['sweet', 'warm spicy', 'vanilla', 'cinnamon', 'amber', 'woody'],
    notes: ['cinnamon', 'dates', 'praline'],
  },
  {
    id: 'armaf-club-de-nuit-intense-man-edt',
    house: 'Armaf',
    name: 'Club de Nuit Intense Man',
    concentration: 'EDT',
    tier: 'clone',
    retailPricePerMl: 0.38,
    accords: [
      'citrus',
      'fruity',
      'smoky',
      'woody',
      'leather',
      'musky',
      'fresh',
    ],
    notes: ['lemon', 'pineapple', 'birch'],
    alternativeTo: ['creed-aventus-edp'],
  },
  {
    id: 'montblanc-explorer-edp',
    house: 'Montblanc',
    name: 'Explorer',
    tier: 'designer',
    retailPricePerMl: 1.2,
    accords: ['woody', 'citrus', 'amber', 'musky', 'fruity', 'leather'],
    notes: ['bergamot', 'vetiver', 'ambroxan'],
    alternativeTo: ['creed-aventus-edp'],
  },
  {
    id: 'mancera-cedrat-boise-edp',
    house: 'Mancera',
    name: 'Cedrat Boise',
    tier: 'niche',
    retailPricePerMl: 1.5,
    accords: ['citrus', 'fruity', 'woody', 'leather', 'vanilla', 'mossy'],
    notes: ['lemon', 'blackcurrant', 'cedar'],
  },
  {
    id: 'zara-vibrant-leather-edp',
    house: 'Zara',
    name: 'Vibrant Leather',
    tier: 'clone',
    retailPricePerMl: 0.3,
    accords: ['citrus', 'woody', 'leather', 'fruity', 'fresh', 'green'],
    notes: ['bergamot', 'bamboo', 'leather'],
  },
].map(createFragrance);
