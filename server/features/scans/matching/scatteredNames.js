import {buildStates, createAligner, EVIDENCE_PER_LETTER} from './alignment.js';

const SPELLING_PATTERN = /^[a-z\d]{2,16}$/;
const MIN_FRAGMENT_LETTERS = 2;
const MAX_FRAGMENT_LETTERS = 7;
// Strips overlap, so adjacent strips hold the same row of letters.
const MIN_STRIP_DISTANCE = 2;

/** Returns a function that gives a fragment's evidence in each of `strips`. */
function createFragmentScorer(strips) {
  const aligners = strips.map(({text, steps}) =>
    createAligner(text ? steps : []),
  );
  const cache = new Map();
  return fragment => {
    if (!cache.has(fragment)) {
      const states = buildStates(fragment);
      const maxEvidence = fragment.length * EVIDENCE_PER_LETTER;
      cache.set(
        fragment,
        aligners.map(alignStates => maxEvidence - alignStates(states).cost),
      );
    }
    return cache.get(fragment);
  };
}

/**
 * Returns a function that measures, from 0 to 1, how much of a spelling is
 * printed as fragments in `strips`, from top to bottom.
 */
export function createScatteredNameMatcher(strips) {
  const scoreFragment = createFragmentScorer(strips);

  return spelling => {
    if (!SPELLING_PATTERN.test(spelling)) {
      return 0;
    }
    // totals[letterCount][stripCount] is the best evidence for that many
    // leading letters within that many leading strips.
    const totals = [new Array(strips.length + 1).fill(0)];
    for (let end = 1; end <= spelling.length; end++) {
      const row = [...totals[end - 1]];
      const maxLength = Math.min(end, MAX_FRAGMENT_LETTERS);
      for (let length = MIN_FRAGMENT_LETTERS; length <= maxLength; length++) {
        const start = end - length;
        scoreFragment(spelling.slice(start, end)).forEach((evidence, index) => {
          const stripsAbove = Math.max(index + 1 - MIN_STRIP_DISTANCE, 0);
          const total = totals[start][stripsAbove] + evidence;
          row[index + 1] = Math.max(row[index + 1], row[index], total);
        });
      }
      totals.push(row);
    }
    return totals.at(-1).at(-1) / (spelling.length * EVIDENCE_PER_LETTER);
  };
}
