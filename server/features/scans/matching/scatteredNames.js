import {buildStates, createAligner, EVIDENCE_PER_LETTER} from './alignment.js';

const MAX_NAME_LETTERS = 16;
const MIN_FRAGMENT_LETTERS = 2;
const MAX_FRAGMENT_LETTERS = 7;
// Strips overlap, so adjacent strips hold the same row of letters.
const MIN_STRIP_DISTANCE = 2;

/**
 * Returns a function that measures, from 0 to 1, how much of a spelling is
 * printed as fragments in `strips`, from top to bottom.
 */
export function createScatteredNameMatcher(strips) {
  const aligners = strips.map(strip => createAligner(strip.steps));

  return spelling => {
    if (
      strips.length === 0 ||
      spelling.length > MAX_NAME_LETTERS ||
      !/^[a-z\d]+$/.test(spelling)
    ) {
      return 0;
    }
    // totals[letterCount][stripCount] is the best evidence for that many
    // leading letters within that many leading strips.
    const totals = [new Array(strips.length + 1).fill(0)];
    for (let end = 1; end <= spelling.length; end++) {
      const row = [...totals[end - 1]];
      const firstStart = Math.max(end - MAX_FRAGMENT_LETTERS, 0);
      for (
        let start = firstStart;
        start <= end - MIN_FRAGMENT_LETTERS;
        start++
      ) {
        const states = buildStates(spelling.slice(start, end));
        aligners.forEach((alignStates, stripIndex) => {
          const evidence =
            (end - start) * EVIDENCE_PER_LETTER - alignStates(states).cost;
          const stripsAbove = Math.max(stripIndex + 1 - MIN_STRIP_DISTANCE, 0);
          row[stripIndex + 1] = Math.max(
            row[stripIndex + 1],
            row[stripIndex],
            totals[start][stripsAbove] + evidence,
          );
        });
      }
      totals.push(row);
    }
    return totals.at(-1).at(-1) / (spelling.length * EVIDENCE_PER_LETTER);
  };
}
