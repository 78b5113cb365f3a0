import {BLANK_SYMBOL, convertToSymbol} from '../ocr/decoding.js';

/** About the logarithm of the odds against a letter matching by chance. */
export const EVIDENCE_PER_LETTER = 3;

// The model often drops spaces, so a term may begin or end inside a word.
const SPLIT_WORD_COST = 3;

/** A CTC state for each letter of `spelling`, with a blank between letters. */
export function buildStates(spelling) {
  return [...spelling]
    .flatMap(letter => [BLANK_SYMBOL, convertToSymbol(letter)])
    .slice(1);
}

/** The cost of a term's edge before each step, and after the last. */
function computeEdgeCosts(steps) {
  const characters = steps.map(step => step.character);
  return Array.from({length: steps.length + 1}, (_, index) => {
    const before = characters.slice(0, index).findLast(Boolean) ?? '';
    const after = characters.slice(index).find(Boolean) ?? '';
    const splitsWord = /\p{Lu}\p{L}|\p{Ll}{2}|\d{2}/u.test(before + after);
    return splitsWord ? SPLIT_WORD_COST : 0;
  });
}

/**
 * Returns a function that finds the cheapest path through `states` anywhere in
 * `steps` (the Viterbi algorithm), as `{cost, start, end}`. Unlike an edit
 * distance, it charges little for a letter that the model nearly chose.
 */
export function createAligner(steps) {
  const edgeCosts = computeEdgeCosts(steps);

  return states => {
    const lastState = states.length - 1;
    const costs = states.map(() => Infinity);
    const starts = states.map(() => 0);
    let best = {cost: Infinity};

    steps.forEach((step, stepIndex) => {
      for (let state = lastState; state >= 0; state--) {
        let source = state;
        if (state > 0 && costs[state - 1] < costs[source]) {
          source = state - 1;
        }
        const canSkipBlank = state > 1 && states[state] !== states[state - 2];
        if (canSkipBlank && costs[state - 2] < costs[source]) {
          source = state - 2;
        }
        if (state === 0 && edgeCosts[stepIndex] < costs[0]) {
          costs[0] = edgeCosts[stepIndex];
          starts[0] = stepIndex;
        }
        costs[state] = costs[source] + step.costs[states[state]];
        starts[state] = starts[source];
      }
      const end = stepIndex + 1;
      const cost = costs[lastState] + edgeCosts[end];
      if (cost < best.cost) {
        best = {cost, start: starts[lastState], end};
      }
    });
    return best;
  };
}
