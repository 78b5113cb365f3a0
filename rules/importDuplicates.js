import {foldText} from './text.js';

/** Equal for two private fragrances, or rows, that are written the same way. */
export function createWrittenKey({house, name, concentration, kind}) {
  return foldText(JSON.stringify([house, name, concentration, kind]));
}

function groupByFragrance(bottles) {
  const groups = new Map();
  for (const bottle of bottles) {
    const {fragrance} = bottle;
    const key = fragrance.isPrivate
      ? createWrittenKey(fragrance)
      : fragrance.id;
    groups.set(key, [...(groups.get(key) ?? []), bottle]);
  }
  return groups;
}

function listFragranceKeys({fragrance, candidates, privateFields}) {
  // The candidates of a matched row are its other concentrations.
  const versions = fragrance ? [fragrance, ...candidates] : [];
  return [...versions.map(({id}) => id), createWrittenKey(privateFields)];
}

/** In order of certainty, so that a vague row cannot claim another row's bottle. */
const COMPARISONS = [
  (row, bottle) => row.createdAt === bottle.createdAt,
  (row, bottle) => row.sizeMl === bottle.sizeMl && row.status === bottle.status,
  (row, bottle) => row.bottleId === bottle.id,
  (row, bottle) =>
    row.sizeMl === null &&
    row.format === bottle.format &&
    row.status === bottle.status,
];

/**
 * The set of `rows` that the Vault already has. One bottle accounts for one
 * row, so a sheet that gains a backup bottle adds exactly that one.
 * @param rows Preview rows, each with the `bottleId` that importing it assigns.
 */
export function findDuplicateRows(rows, bottles) {
  const bottlesById = new Map(bottles.map(bottle => [bottle.id, bottle]));
  const groups = groupByFragrance(bottles);
  const comparableRows = rows
    .filter(row => row.privateFields)
    .map(row => ({
      row,
      relatedBottles: [
        bottlesById.get(row.bottleId),
        ...listFragranceKeys(row).flatMap(key => groups.get(key) ?? []),
      ],
    }));
  const unclaimedBottles = new Set(bottles);
  const duplicateRows = new Set();
  for (const isSame of COMPARISONS) {
    for (const {row, relatedBottles} of comparableRows) {
      const bottle = relatedBottles.find(
        related => unclaimedBottles.has(related) && isSame(row, related),
      );
      if (bottle && !duplicateRows.has(row)) {
        unclaimedBottles.delete(bottle);
        duplicateRows.add(row);
      }
    }
  }
  return duplicateRows;
}
