// The recognition model reads a line in narrow steps from left to right. A step
// is `{character, costs}`: the likeliest character, and for each symbol the
// natural logarithm of how much less likely it is than the likeliest symbol.
import {foldText} from '@spritzfolk/rules/text';

/** The first symbol stands for the gap between letters, and for punctuation. */
const SYMBOLS = '_abcdefghijklmnopqrstuvwxyz0123456789';
export const BLANK_SYMBOL = 0;

// The model is sometimes certain and wrong, so no symbol is ruled out.
const MAX_COST = 6;

export function convertToSymbol(character) {
  return Math.max(SYMBOLS.indexOf(foldText(character)), BLANK_SYMBOL);
}

/** @param choices `{character, symbol, probability}` for each class of the model. */
export function createStep(choices) {
  const probabilities = new Float32Array(SYMBOLS.length);
  let likeliest = choices[0];
  for (const choice of choices) {
    probabilities[choice.symbol] += choice.probability;
    if (choice.probability > likeliest.probability) {
      likeliest = choice;
    }
  }
  const maxProbability = Math.max(...probabilities);
  return {
    character: likeliest.character,
    probability: probabilities[likeliest.symbol],
    costs: probabilities.map(probability =>
      Math.min(Math.log(maxProbability / probability), MAX_COST),
    ),
  };
}

/** Greedy CTC decoding: each step's character, less repeats and blanks. */
export function decodeSteps(steps) {
  const characterSteps = steps.filter(
    ({character}, index) =>
      character && character !== steps[index - 1]?.character,
  );
  const total = characterSteps.reduce((sum, step) => sum + step.probability, 0);
  return {
    steps,
    text: characterSteps.map(step => step.character).join(''),
    confidence: total / Math.max(characterSteps.length, 1),
  };
}
