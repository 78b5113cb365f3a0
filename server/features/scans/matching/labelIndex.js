import {tokenizeName} from '@spritzfolk/rules/nameTokens';

import {groupByKeys} from '../../../core/grouping.js';
import {buildStates} from './alignment.js';
import {
  BOILERPLATE_PHRASES,
  FUNCTION_WORDS,
  isStreetAddress,
} from './boilerplate.js';

const BOILERPLATE_WEIGHT = 0.04;
const FUNCTION_WORD_WEIGHT = 0.25;
// Keeps common words, such as "intense", heavy enough to mark a flanker.
const WEIGHT_SMOOTHING = 4;
const MAX_TERM_WORDS = 4;

/** How labels print the words that `tokenizeName` rewrites. */
const PRINTED_FORMS = new Map([
  ['edp', ['eaudeparfum', 'deparfum']],
  ['edt', ['eaudetoilette', 'detoilette']],
  ['edc', ['eaudecologne']],
  ['extrait', ['extrait', 'extraitdeparfum']],
  ['and', ['and', '']],
  ['no', ['no', 'n']],
]);

function listPrintedForms(word) {
  const isDigit = /^\d$/.test(word);
  return PRINTED_FORMS.get(word) ?? (isDigit ? [word, `0${word}`] : [word]);
}

function listSpellings(words) {
  return words
    .reduce(
      (prefixes, word) =>
        prefixes.flatMap(prefix =>
          listPrintedForms(word).map(form => prefix + form),
        ),
      [''],
    )
    .filter(spelling => /^[a-z\d]+$/.test(spelling));
}

/** Every run of adjacent words, because a name can wrap after any word. */
function listWordRuns(words) {
  return words
    .flatMap((_, start) => {
      const longestRun = words.slice(start, start + MAX_TERM_WORDS);
      return longestRun.map((__, index) => longestRun.slice(0, index + 1));
    })
    .filter(run => run[0] !== 'and' && run.at(-1) !== 'and');
}

export function listBigrams(spelling) {
  const padded = ` ${spelling} `;
  return [
    ...new Set(
      Array.from(padded.slice(1), (_, index) => padded.slice(index, index + 2)),
    ),
  ];
}

/** A term is a run of words as a line of a label spells it, without spaces. */
function buildTerms(entries) {
  const terms = new Map();
  function addPhrase(phrase, house) {
    for (const words of listWordRuns(phrase)) {
      for (const spelling of listSpellings(words)) {
        const key = `${spelling}:${words}`;
        if (!terms.has(key)) {
          terms.set(key, {
            words,
            spelling,
            states: buildStates(spelling),
            houses: new Set(),
          });
        }
        terms.get(key).houses.add(house);
      }
    }
  }
  BOILERPLATE_PHRASES.forEach(phrase => addPhrase(tokenizeName(phrase), null));
  for (const {fragrance, nameWords, keywords, houseNames} of entries) {
    [nameWords, ...keywords, ...houseNames].forEach(phrase =>
      addPhrase(phrase, fragrance.house),
    );
  }
  return [...terms.values()];
}

/** 1 for a word that one house uses, and less for each further house. */
function computeWordWeights(terms, houseCount) {
  const weights = new Map();
  for (const {words, houses} of terms.filter(term => term.words.length === 1)) {
    weights.set(
      words[0],
      1 - Math.log(houses.size) / Math.log(houseCount * WEIGHT_SMOOTHING),
    );
  }
  for (const word of FUNCTION_WORDS) {
    weights.set(word, FUNCTION_WORD_WEIGHT);
  }
  for (const word of BOILERPLATE_PHRASES.flatMap(tokenizeName)) {
    weights.set(word, BOILERPLATE_WEIGHT);
  }
  return weights;
}

function createEntry(fragrance) {
  const nameWords = tokenizeName(fragrance.name);
  const isNameRespelled = words => words.join('') === nameWords.join('');
  return {
    fragrance,
    nameWords,
    keywords: fragrance.labelKeywords
      .map(tokenizeName)
      .filter(words => !isNameRespelled(words)),
    houseNames: [fragrance.house, ...fragrance.houseAliases].map(tokenizeName),
    houseWords: tokenizeName(fragrance.house),
    isAddress: isStreetAddress(fragrance.name),
  };
}

export function buildLabelIndex(fragrances) {
  const entries = fragrances.map(createEntry);
  const terms = buildTerms(entries);
  const entriesByHouse = groupByKeys(entries, entry => [entry.fragrance.house]);
  return {
    entriesByHouse,
    termsByHouse: groupByKeys(terms, term => [...term.houses]),
    termsByBigram: groupByKeys(terms, term => listBigrams(term.spelling)),
    wordWeights: computeWordWeights(terms, entriesByHouse.size),
  };
}
