import {DIMENSIONS} from './dimensions.js';
import {findNoteAccord} from './notes.js';

/** The fixed accord list, with each accord's weight on the dimensions. */
const ACCORD_WEIGHTS = {
  aldehydic: {Fresh: 0.7, Floral: 0.3, Musky: 0.2},
  almond: {Gourmand: 0.8, Sweet: 0.5},
  amber: {Warm: 1, Sweet: 0.2, Musky: 0.1},
  animalic: {Musky: 1, Warm: 0.4},
  aquatic: {Fresh: 1},
  aromatic: {Fresh: 0.6, Green: 0.5, Spicy: 0.2},
  balsamic: {Warm: 0.9, Woody: 0.2, Sweet: 0.2},
  boozy: {Warm: 0.6, Gourmand: 0.5, Sweet: 0.4},
  caramel: {Gourmand: 1, Sweet: 0.7},
  cherry: {Sweet: 0.7, Gourmand: 0.5},
  chocolate: {Gourmand: 1, Warm: 0.3, Sweet: 0.3},
  cinnamon: {Spicy: 0.8, Warm: 0.5, Gourmand: 0.3},
  citrus: {Citrus: 1, Fresh: 0.4},
  coconut: {Gourmand: 0.6, Sweet: 0.6},
  coffee: {Gourmand: 1, Warm: 0.4},
  creamy: {Gourmand: 0.5, Sweet: 0.3, Musky: 0.2},
  earthy: {Woody: 0.6, Green: 0.4},
  floral: {Floral: 1},
  fresh: {Fresh: 1},
  'fresh spicy': {Spicy: 0.8, Fresh: 0.4},
  fruity: {Sweet: 0.7, Fresh: 0.2, Citrus: 0.2},
  green: {Green: 1, Fresh: 0.2},
  herbal: {Green: 0.9, Fresh: 0.2},
  honey: {Sweet: 0.8, Gourmand: 0.5, Warm: 0.3},
  incense: {Warm: 0.7, Woody: 0.4, Spicy: 0.3},
  iris: {Floral: 0.7, Musky: 0.4},
  lavender: {Fresh: 0.5, Floral: 0.4, Green: 0.3},
  leather: {Warm: 0.5, Musky: 0.5, Woody: 0.4},
  mineral: {Fresh: 0.6, Woody: 0.2, Musky: 0.2},
  mossy: {Green: 0.6, Woody: 0.6},
  musky: {Musky: 1},
  nutty: {Gourmand: 0.8, Woody: 0.2, Warm: 0.2},
  oud: {Woody: 0.9, Warm: 0.4, Musky: 0.3},
  ozonic: {Fresh: 1, Green: 0.1},
  patchouli: {Woody: 0.7, Warm: 0.3, Green: 0.2},
  powdery: {Musky: 0.6, Floral: 0.2, Sweet: 0.2},
  rose: {Floral: 1},
  salty: {Fresh: 0.7, Musky: 0.2},
  smoky: {Woody: 0.6, Warm: 0.6},
  soapy: {Fresh: 0.7, Musky: 0.5},
  sweet: {Sweet: 1, Gourmand: 0.2},
  tea: {Green: 0.7, Fresh: 0.4},
  tobacco: {Warm: 0.9, Sweet: 0.3, Woody: 0.3},
  tropical: {Sweet: 0.7, Fresh: 0.3, Citrus: 0.2},
  tuberose: {Floral: 1, Sweet: 0.2},
  vanilla: {Sweet: 0.7, Gourmand: 0.6, Warm: 0.4},
  violet: {Floral: 0.8, Green: 0.2, Musky: 0.2},
  'warm spicy': {Spicy: 1, Warm: 0.5},
  'white floral': {Floral: 1, Sweet: 0.1},
  woody: {Woody: 1},
};

export const ACCORDS = Object.keys(ACCORD_WEIGHTS);

const ACCORD_RANK_DECAY = 0.85;
const NOTE_STRENGTH = 0.15;

/**
 * Derives the ten `dims` of a fragrance. The first accord has strength 1, and
 * each later one 85% of the one before. Each recognised note adds 0.15 to the
 * accord that it stands for. A dimension is the sum of strength × weight over
 * these, scaled so that the strongest dimension is 1.
 */
export function deriveDimensions({accords, notes = []}) {
  const contributions = [
    ...accords.map((accord, rank) => [accord, ACCORD_RANK_DECAY ** rank]),
    ...notes
      .map(findNoteAccord)
      .filter(Boolean)
      .map(accord => [accord, NOTE_STRENGTH]),
  ];
  const sums = DIMENSIONS.map(dimension =>
    contributions.reduce(
      (sum, [accord, strength]) =>
        sum + strength * (ACCORD_WEIGHTS[accord][dimension] ?? 0),
      0,
    ),
  );
  const maximum = Math.max(...sums) || 1;
  return sums.map(sum => Math.round((100 * sum) / maximum) / 100);
}
