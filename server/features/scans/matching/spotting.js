import {foldText} from '@spritzfolk/rules/text';

import {memoizeByIdentity} from '../../../core/memoize.js';
import {createAligner, EVIDENCE_PER_LETTER} from './alignment.js';
import {listBigrams} from './labelIndex.js';

const MIN_SHARED_BIGRAM_RATIO = 0.45;
const MIN_SIMILARITY = 0.4;
const MIN_WEAK_MATCH_SIMILARITY = 0.7;
// Fewer than four clear letters can match by chance.
const CONCLUSIVE_EVIDENCE = 4 * EVIDENCE_PER_LETTER;
const CHANCE_EVIDENCE = 1.5 * EVIDENCE_PER_LETTER;
const RIVAL_EVIDENCE_SCALE = 2 * EVIDENCE_PER_LETTER;

function findSimilarTerms(index, spelling) {
  const sharedCounts = new Map();
  for (const bigram of listBigrams(spelling)) {
    for (const term of index.termsByBigram.get(bigram) ?? []) {
      sharedCounts.set(term, (sharedCounts.get(term) ?? 0) + 1);
    }
  }
  return [...sharedCounts.keys()].filter(
    term =>
      sharedCounts.get(term) / (term.spelling.length + 1) >=
      MIN_SHARED_BIGRAM_RATIO,
  );
}

function isSimilarEnough({evidence, similarity}) {
  const isWeak = evidence <= CHANCE_EVIDENCE;
  return similarity >= (isWeak ? MIN_WEAK_MATCH_SIMILARITY : MIN_SIMILARITY);
}

function alignTerms(line, terms) {
  const alignStates = createAligner(line.steps);
  return terms
    .map(term => {
      const {cost, start, end} = alignStates(term.states);
      const maxEvidence = term.spelling.length * EVIDENCE_PER_LETTER;
      const evidence = maxEvidence - cost;
      return {
        term,
        cost,
        start,
        end,
        evidence,
        similarity: evidence / maxEvidence,
      };
    })
    .filter(isSimilarEnough);
}

/** By how much a clearly read rival explains the same letters better. */
function computeRivalLead(match, matches) {
  const middle = (match.start + match.end) / 2;
  return Math.max(
    ...matches
      .filter(rival => rival.start <= middle && middle <= rival.end)
      .map(rival => (rival.evidence - match.evidence) * rival.similarity ** 2),
  );
}

/** From 0 to 1: lower for a term that is misread, short, or behind a rival. */
function computeCertainty(match, matches, line) {
  // Among hundreds of terms, a few nearly match any illegible line.
  const illegibility = 1 - line.confidence ** 4;
  const chanceEvidence = illegibility * Math.min(match.cost, CHANCE_EVIDENCE);
  const evidence = Math.max(match.evidence - chanceEvidence, 0);
  const evidenceShare = Math.min(
    (evidence * line.confidence) / CONCLUSIVE_EVIDENCE,
    1,
  );
  return (
    match.similarity *
    Math.sqrt(evidenceShare) *
    Math.exp(-computeRivalLead(match, matches) / RIVAL_EVIDENCE_SCALE)
  );
}

/** In a misread term, the wrong letter may be the whole of a word such as "2". */
function listReadWords({term, cost}) {
  const isMisread = term.words.length > 1 && cost > EVIDENCE_PER_LETTER;
  return isMisread ? term.words.filter(word => word.length > 2) : term.words;
}

function findOccurrences(index, line, house) {
  const spelling = foldText(line.text).replace(/[^a-z\d]/g, '');
  const terms = new Set([
    ...findSimilarTerms(index, spelling),
    ...(index.termsByHouse.get(house) ?? []),
  ]);
  const matches = alignTerms(line, [...terms]);
  return matches.flatMap(match => {
    const certainty = computeCertainty(match, matches, line);
    const lineShare = Math.min(match.term.spelling.length / spelling.length, 1);
    return listReadWords(match).map(word => ({
      word,
      line,
      certainty,
      lineShare,
    }));
  });
}

// Every pass over a photo matches the lines of the passes before it again.
const getOccurrencesByHouse = memoizeByIdentity(() => new Map());

/**
 * Finds the library's words in `line`, each as `{word, line, certainty, lineShare}`.
 * @param house If known, all of its terms are tried, however little they resemble `line.text`.
 */
export function spotWords(index, line, house) {
  const occurrencesByHouse = getOccurrencesByHouse(line);
  if (!occurrencesByHouse.has(house)) {
    occurrencesByHouse.set(house, findOccurrences(index, line, house));
  }
  return occurrencesByHouse.get(house);
}
