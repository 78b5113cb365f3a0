import {distance} from 'fastest-levenshtein';

import {splitPhrase} from './tokens.js';

const MIN_SIMILARITY = 0.6;
const MIN_SPELLING_SIMILARITY = 0.75;
const MIN_LINE_NAME_LENGTH = 6;
// Keeps the concentrations of one name from crowding out an equally close name.
const VERSION_PENALTY = 0.05;

/** From 0 to 1. A name that contains the other scores above `MIN_SIMILARITY`. */
function computeSimilarity(phraseA, phraseB) {
  const tokensA = splitPhrase(phraseA);
  const tokensB = splitPhrase(phraseB);
  const sharedCount = tokensB.filter(token => tokensA.includes(token)).length;
  const overlap = sharedCount / Math.min(tokensA.length, tokensB.length);
  const dice = (2 * sharedCount) / (tokensA.length + tokensB.length);
  const spellingSimilarity =
    1 - distance(phraseA, phraseB) / Math.max(phraseA.length, phraseB.length);
  const isSameLine =
    tokensA[0] === tokensB[0] && tokensA[0].length >= MIN_LINE_NAME_LENGTH;
  return Math.max(
    isSameLine ? MIN_SIMILARITY : 0,
    (overlap + dice) / 2,
    spellingSimilarity >= MIN_SPELLING_SIMILARITY ? spellingSimilarity : 0,
  );
}

/** The fragrances of `house` whose names resemble `phrase`, closest first. */
export function findSimilarFragrances(house, phrase) {
  const shortPhrase = house.removeHouse(phrase) || house.phrases[0];
  return house.products
    .map(product => ({
      product,
      similarity:
        product.baseName === shortPhrase
          ? 1
          : computeSimilarity(
              shortPhrase,
              product.shortPhrase || product.phrase,
            ),
    }))
    .filter(({similarity}) => similarity >= MIN_SIMILARITY)
    .flatMap(({product, similarity}) =>
      product.versions.map((fragrance, rank) => ({
        fragrance,
        score: similarity - rank * VERSION_PENALTY,
      })),
    )
    .sort((a, b) => b.score - a.score)
    .map(({fragrance}) => fragrance);
}
