// A rare word of the name counts 1. The last three weights only break ties.
const WEIGHTS = {
  house: 1.5,
  keyword: 0.5,
  scatteredName: 0.6,
  longWordsAlone: 0.85,
  addressName: 0.015,
  kind: 0.1,
  concentration: 0.07,
  popularity: 0.015,
};
const MIN_HOUSE_SCORE = 0.3;
const MIN_LONE_NAME_SCORE = 0.65;
const MIN_PARTIAL_SCORE = 0.12;

/** The house's best-read name or alias, as `{words, score}` with a score up to 1. */
function measureHouse(label, houseNames) {
  return houseNames
    .map(words => {
      const {coverage, score} = label.measurePhrase(words);
      // An ornament is easily read as two initials.
      const factor = words.join('').length > 2 ? 1 : 0.5;
      return {words, score: factor * Math.min(score, coverage ** 2)};
    })
    .reduce((best, house) => (house.score > best.score ? house : best));
}

function scoreScatteredName(label, {nameWords, houseWords}) {
  const ownWords = nameWords.filter(word => !houseWords.includes(word));
  // Short words are often set apart, in smaller type.
  const longWords = ownWords.filter(word => word.length > 3);
  const coverage = Math.max(
    label.measureScatteredName(ownWords.join('')),
    label.measureScatteredName(longWords.join('')) * WEIGHTS.longWordsAlone,
  );
  // Unrelated letters can be pieced into about half of any short name.
  return WEIGHTS.scatteredName * Math.max(2 * coverage - 1, 0) ** 2;
}

function scoreName(label, entry, house) {
  const words = entry.nameWords;
  const {coverage, score} = label.measurePhrase(words, entry.houseWords);
  if (entry.isAddress) {
    return {words, coverage, score: WEIGHTS.addressName * score};
  }
  const scatteredScore =
    house.score >= MIN_HOUSE_SCORE ? scoreScatteredName(label, entry) : 0;
  return {words, coverage, score: Math.max(score, scatteredScore)};
}

function scoreKeywords(label, {keywords, nameWords, houseWords}) {
  const countedWords = [...nameWords, ...houseWords];
  const scores = keywords
    .map(words => label.measurePhrase(words, countedWords))
    .map(({coverage, score}) => score * coverage ** 2);
  return Math.min(Math.max(0, ...scores), 1);
}

function scoreEntry(label, entry, house) {
  const {fragrance} = entry;
  const name = scoreName(label, entry, house);
  const hasConcentration =
    label.concentration !== null &&
    label.concentration === fragrance.concentration;
  const score =
    name.score +
    WEIGHTS.house * house.score +
    WEIGHTS.keyword * scoreKeywords(label, entry) +
    WEIGHTS.kind * Number(label.kind === fragrance.kind) +
    WEIGHTS.concentration * Number(hasConcentration) +
    WEIGHTS.popularity * fragrance.popularity;
  return {fragrance, score, name, house};
}

function hasEnoughEvidence(label, {name, house}) {
  // A concentration shows that the picture is of a fragrance.
  const minNameScore = label.concentration
    ? MIN_LONE_NAME_SCORE / 2
    : MIN_LONE_NAME_SCORE;
  return (
    house.score >= MIN_HOUSE_SCORE ||
    name.score * name.coverage >= minNameScore ||
    (house.score >= MIN_PARTIAL_SCORE && name.score >= MIN_PARTIAL_SCORE)
  );
}

/**
 * The fragrances of each house that `label` points to, best first, as
 * `{fragrance, score, name, house}`.
 */
export function rankLabelMatches(index, label) {
  return [...index.entriesByHouse.values()]
    .flatMap(entries => {
      const house = measureHouse(label, entries[0].houseNames);
      const matches = entries.map(entry => scoreEntry(label, entry, house));
      return matches.some(match => hasEnoughEvidence(label, match))
        ? matches
        : [];
    })
    .sort((a, b) => b.score - a.score);
}
