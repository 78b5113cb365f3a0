import {deriveDimensions} from '@spritzfolk/rules/accords';

function createFragrance(fields) {
  const fragrance = {
    kind: 'fragrance',
    concentration: 'EDP',
    year: null,
    labelKeywords: [],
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
].map(createFragrance);
