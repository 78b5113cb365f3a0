import {expandReading, listReadings} from './readings.js';
import {findSimilarFragrances} from './similarity.js';
import {createPhrase, splitPhrase} from './tokens.js';
import {selectVersions} from './versions.js';

const MAX_CANDIDATES = 3;
const MIN_FAMOUS_POPULARITY = 4;
const MIN_DISTINCTIVE_TOKEN_COUNT = 3;
const REMARK_PATTERN = /\([^()]*\b(?:gift|batch|bought)\b[^()]*\)/gi;
// Only a remark beside a clone house's name. Creed's "Aventus (clone)" is not Aventus.
const CLONE_REMARK_PATTERN = /\([^()]*\b(?:clone|dupe|inspired)\b[^()]*\)/gi;
// "Lattafa / لطافة"
const SECOND_SCRIPT_PATTERN = /\/[^\p{Script=Latin}\d]+/gu;

function createDoubtfulMatch(fragrances, problem) {
  const candidates = [...new Set(fragrances)].slice(0, MAX_CANDIDATES);
  return {
    fragrance: null,
    candidates,
    problem: candidates.length > 0 ? problem : 'Not in the library.',
  };
}

function createMatch({versions, isConfident}) {
  if (!isConfident) {
    return createDoubtfulMatch(versions, 'Several fragrances go by this name.');
  }
  const [fragrance] = versions;
  if (versions.length === 1) {
    return {fragrance, candidates: [], problem: null};
  }
  return {
    fragrance,
    candidates: versions,
    problem: 'No concentration given, so this is the best-known one.',
  };
}

function findSelection(library, house, readings, gender) {
  for (const reading of readings) {
    const products = [
      ...house.findProducts(reading.phrase),
      ...house.findProducts(library.correctPhrase(reading.phrase, house)),
      ...house
        .findGenderedProducts(reading.phrase)
        .filter(product => product.gender === gender),
    ];
    const selection = products
      .map(product => selectVersions(house, product, reading, gender))
      .find(({versions}) => versions.length > 0);
    if (selection) {
      return selection;
    }
  }
  return null;
}

function matchInHouse(library, house, readings, gender) {
  const selection = findSelection(library, house, readings, gender);
  if (selection) {
    return createMatch(selection);
  }
  const otherVersions = readings
    .flatMap(({phrase}) => house.findProducts(phrase))
    .flatMap(({versions}) => versions);
  return createDoubtfulMatch(
    [...otherVersions, ...findSimilarFragrances(house, readings.at(-1).phrase)],
    otherVersions.length > 0
      ? 'The library has this name, but not this version.'
      : 'No exact match in the library.',
  );
}

/** False for a name that a house outside the library may well use too. */
function isDistinctiveName(house, fragrance) {
  const {phrase, shortPhrase, versions} = house.products.find(product =>
    product.versions.includes(fragrance),
  );
  const isFamous =
    versions[0].popularity >= MIN_FAMOUS_POPULARITY &&
    !fragrance.notes.includes(phrase);
  return (
    isFamous ||
    shortPhrase !== phrase ||
    splitPhrase(phrase).length >= MIN_DISTINCTIVE_TOKEN_COUNT
  );
}

function matchByNameAlone(library, readings, gender) {
  const houses = new Set(
    readings.flatMap(({phrase}) => library.findHousesWithProduct(phrase)),
  );
  return [...houses].map(house => {
    const match = matchInHouse(library, house, readings, gender);
    const {fragrance, candidates} = match;
    return !fragrance ||
      (houses.size === 1 && isDistinctiveName(house, fragrance))
      ? match
      : createDoubtfulMatch([fragrance, ...candidates], 'No house given.');
  });
}

/** For "Dior Sauvage", "Sauvage by Dior" or "Sauvage" in one cell. */
function matchWithoutHouse(library, readings, gender) {
  const splits = readings.flatMap(reading =>
    library.splitHouses(reading.phrase).map(split => ({...split, reading})),
  );
  // The longest rest goes first: "Reserve Rain" by Clean, then "Rain" by Clean Reserve.
  const listRestReadings = house =>
    splits
      .filter(split => split.house === house)
      .sort((a, b) => b.rest.length - a.rest.length)
      .flatMap(({reading, rest}) => expandReading({...reading, phrase: rest}));
  const houses = new Set(splits.map(({house}) => house));
  const matches = [
    ...[...houses].map(house =>
      matchInHouse(
        library,
        house,
        [...listRestReadings(house), ...readings],
        gender,
      ),
    ),
    ...matchByNameAlone(library, readings, gender),
  ];
  return (
    matches.find(({fragrance}) => fragrance) ??
    createDoubtfulMatch(
      matches.flatMap(({candidates}) => candidates),
      matches.find(({candidates}) => candidates.length > 0)?.problem,
    )
  );
}

function removeRemarks(name, house) {
  const text = house?.makesClones
    ? name.replace(CLONE_REMARK_PATTERN, ' ')
    : name;
  return text.replace(REMARK_PATTERN, ' ').replace(SECOND_SCRIPT_PATTERN, ' ');
}

/** Returns `{house, prefixes}`: the cell's other words may start the name. */
function resolveHouse(library, phrase) {
  const house = library.findHouse(phrase);
  if (!house) {
    // "Tom Ford Private Blend", or "Creed clone".
    const [split] = library.splitHouses(phrase);
    return {house: split?.house, prefixes: [split?.rest]};
  }
  // "Blue" by "Polo Ralph Lauren" is Polo Blue.
  const nameOffset = phrase.indexOf(house.phrases[0]);
  return {
    house,
    prefixes: nameOffset > 0 ? [phrase.slice(0, nameOffset), ''] : [''],
  };
}

/**
 * Matches a row to the library. `fragrance` is set only when the house agrees
 * and every word of the name is accounted for, so a flanker that the library
 * lacks never becomes its pillar.
 * @param library The result of `createLibraryIndex`.
 * @returns `{fragrance, candidates, problem}`
 */
export function matchFragrance(library, {house: houseText, name, gender}) {
  const housePhrase = createPhrase(removeRemarks(houseText));
  if (!housePhrase) {
    return matchWithoutHouse(
      library,
      listReadings(removeRemarks(name)),
      gender,
    );
  }
  const {house, prefixes} = resolveHouse(library, housePhrase);
  if (!house) {
    return createDoubtfulMatch([]);
  }
  const readings = prefixes.flatMap(prefix =>
    listReadings(`${prefix} ${removeRemarks(name, house)}`),
  );
  return matchInHouse(library, house, readings, gender);
}
