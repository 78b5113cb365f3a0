import {findConcentration} from '@spritzfolk/rules/nameTokens';

import {KIND_WORDS} from './boilerplate.js';
import {createScatteredNameMatcher} from './scatteredNames.js';

const MIN_CLEAR_CERTAINTY = 0.6;
const EXPECTED_WORD_FACTOR = 0.15;
const SIZE_EXPONENT = 0.25;
const EDGE_PENALTY = 0.3;

/** A name is printed large, on a line of its own, on the bottle in the center. */
function computeProminence({line, lineShare}, maxHeight) {
  const relativeSize = Math.min(line.box.height / maxHeight, 1);
  return (
    relativeSize ** SIZE_EXPONENT *
    Math.sqrt(lineShare) *
    (1 - EDGE_PENALTY * line.centerDistance ** 2)
  );
}

function keepBestOccurrences(occurrences) {
  const maxHeight = occurrences
    .filter(
      ({certainty, word}) =>
        certainty >= MIN_CLEAR_CERTAINTY && word.length > 2,
    )
    .reduce((max, {line}) => Math.max(max, line.box.height), 0);
  const bestByWord = new Map();
  for (const occurrence of occurrences) {
    const strength =
      occurrence.certainty * computeProminence(occurrence, maxHeight);
    if (strength > (bestByWord.get(occurrence.word)?.strength ?? 0)) {
      bestByWord.set(occurrence.word, {...occurrence, strength});
    }
  }
  return bestByWord;
}

/** Sums up the results of `spotWords` for all the lines of a photo. */
export function summarizeLabel(index, occurrences, stripSeries) {
  const scatteredNameMatchers = stripSeries.map(createScatteredNameMatcher);
  const bestByWord = keepBestOccurrences(occurrences);
  const clearWords = [...bestByWord.values()]
    .filter(({certainty}) => certainty >= MIN_CLEAR_CERTAINTY)
    .map(({word}) => word);
  const kind = Object.keys(KIND_WORDS).find(name =>
    KIND_WORDS[name].some(word => clearWords.includes(word)),
  );

  /**
   * `coverage` is the share of `words` that was read. `score` grows with each
   * word read and shrinks with each word missing, so a flanker beats its pillar
   * when its extra words are on the label.
   * @param expectedWords Words that count for little, such as the house's name.
   */
  function measurePhrase(words, expectedWords = []) {
    let [totalWeight, readWeight, support] = [0, 0, 0];
    for (const word of new Set(words)) {
      const weight =
        (index.wordWeights.get(word) ?? 0) *
        (expectedWords.includes(word) ? EXPECTED_WORD_FACTOR : 1);
      const {certainty = 0, strength = 0} = bestByWord.get(word) ?? {};
      totalWeight += weight;
      readWeight += weight * certainty;
      support += weight * strength;
    }
    const coverage = readWeight && readWeight / totalWeight;
    return {coverage, score: support * coverage};
  }

  return {
    concentration: findConcentration(clearWords),
    kind: kind ?? 'fragrance',
    findLine: word => bestByWord.get(word)?.line,
    measurePhrase,
    measureScatteredName: spelling =>
      Math.max(0, ...scatteredNameMatchers.map(measure => measure(spelling))),
  };
}
