import {MAX_SCAN_CANDIDATES} from '@spritzfolk/rules/scans';

import {summarizeLabel} from './labelSummary.js';
import {rankLabelMatches} from './ranking.js';
import {spotWords} from './spotting.js';

const MIN_READ_NAME_SCORE = 0.12;
const MIN_CLEAR_NAME_SCORE = 0.4;
const MAX_SCORE_GAP = 1.2;

function isSameName(a, b) {
  return (
    a.fragrance.house === b.fragrance.house &&
    a.fragrance.name === b.fragrance.name
  );
}

function isFlanker(match, pillar) {
  return (
    match.fragrance.house === pillar.fragrance.house &&
    match.name.words.length > pillar.name.words.length &&
    pillar.name.words.every(word => match.name.words.includes(word))
  );
}

function isPlausible(match, best) {
  if (best.name.score < MIN_CLEAR_NAME_SCORE) {
    return match.score >= best.score - MAX_SCORE_GAP;
  }
  const isSameHouse = match.fragrance.house === best.fragrance.house;
  return (
    match.name.score >=
    (isSameHouse ? MIN_READ_NAME_SCORE : best.name.score / 2)
  );
}

/** Offers each concentration of the name that was read, and one of other names. */
function selectCandidates(matches, isNameRead) {
  const [best] = matches;
  return matches
    .filter(match => isPlausible(match, best))
    .filter(
      match =>
        (isNameRead && isSameName(match, best)) ||
        match === matches.find(other => isSameName(other, match)),
    )
    .slice(0, MAX_SCAN_CANDIDATES);
}

/**
 * Matches the `lines` read from a photo to the library.
 * @param stripSeries For each strip height tried, the lines read from `listStrips`.
 */
export function matchLabel(index, lines, stripSeries = []) {
  function rankLines(house, houseStripSeries) {
    const occurrences = lines.flatMap(line => spotWords(index, line, house));
    const label = summarizeLabel(index, occurrences, houseStripSeries);
    return {label, matches: rankLabelMatches(index, label)};
  }

  const likeliestHouse = rankLines(undefined, []).matches[0]?.fragrance.house;
  const {label, matches} = rankLines(likeliestHouse, stripSeries);
  const [best] = matches;
  const isNameRead = best?.name.score >= MIN_READ_NAME_SCORE;
  const isNameClear = best?.name.score >= MIN_CLEAR_NAME_SCORE;
  const candidates = selectCandidates(matches, isNameRead);
  return {
    candidateIds: candidates.map(match => match.fragrance.id),
    isNameRead,
    isNameClear,
    hasFlankers: matches.some(match => isFlanker(match, best)),
    houseLine: best?.house.words.map(label.findLine).find(Boolean),
  };
}
