import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';

import {ACCORDS} from '@spritzfolk/rules/accords';
import {CONCENTRATIONS, KINDS, TIERS} from '@spritzfolk/rules/fragrances';
import {tokenizeName} from '@spritzfolk/rules/nameTokens';
import {findNoteAccord} from '@spritzfolk/rules/notes';

import {
  LIBRARY_DIRECTORY,
  readLibraryFiles,
} from '../../../server/features/library/files.js';
import {FragranceId} from '../../../server/features/library/schemas.js';

const {houses, fragrances} = await readLibraryFiles();
const fragrancesById = new Map(fragrances.map(entry => [entry.id, entry]));
const wearables = fragrances.filter(({kind}) => kind === 'fragrance');

function listDuplicates(values) {
  return values
    .toSorted()
    .filter((value, index, sorted) => value === sorted[index - 1]);
}

function isUniqueList(values, minLength, maxLength) {
  return (
    values.length >= minLength &&
    values.length <= maxLength &&
    listDuplicates(values).length === 0
  );
}

// Clone houses often publish their original's notes, so equal notes alone pass.
function isCopy(entry, original) {
  const hasSameSet = field =>
    isDeepStrictEqual(new Set(entry[field]), new Set(original[field]));
  return (
    isDeepStrictEqual(entry.accords, original.accords) ||
    (hasSameSet('accords') && hasSameSet('notes'))
  );
}

const ENTRY_RULES = {
  'has a well-formed id that starts with its house': ({id, houseId}) =>
    new RegExp(FragranceId.pattern).test(id) && id.startsWith(`${houseId}-`),
  'has a trimmed, searchable name': ({name}) =>
    name === name.trim() && tokenizeName(name).length > 0,
  'has a known kind and tier': ({kind, tier}) =>
    KINDS.includes(kind) && TIERS.includes(tier),
  'has a concentration exactly when it is wearable': ({kind, concentration}) =>
    kind === 'fragrance'
      ? CONCENTRATIONS.includes(concentration)
      : concentration === null,
  'has a plausible year or none': ({year}) =>
    year === null || (year >= 1500 && year <= new Date().getFullYear()),
  'has a plausible price': ({retailPricePerMl}) =>
    retailPricePerMl >= 0.02 && retailPricePerMl <= 30,
  'has a popularity from 1 to 5': ({popularity}) =>
    [1, 2, 3, 4, 5].includes(popularity),
  'has 6 to 10 different accords from the fixed list': ({accords}) =>
    isUniqueList(accords, 6, 10) &&
    accords.every(accord => ACCORDS.includes(accord)),
  'has 1 to 10 different lower-case notes': ({notes}) =>
    isUniqueList(notes, 1, 10) &&
    notes.every(note => note === note.trim().toLowerCase()),
  'is an alternative only to other entries': ({id, alternativeTo}) =>
    alternativeTo.every(
      originalId => originalId !== id && fragrancesById.has(originalId),
    ),
  'differs from the row of its original': entry =>
    entry.alternativeTo.every(id => !isCopy(entry, fragrancesById.get(id))),
};

for (const [description, isValid] of Object.entries(ENTRY_RULES)) {
  test(`every entry ${description}`, () => {
    const invalidEntries = fragrances.filter(entry => !isValid(entry));
    assert.deepEqual(
      invalidEntries.map(({id}) => id),
      [],
    );
  });
}

test('ids are unique', () => {
  assert.deepEqual(listDuplicates(fragrances.map(({id}) => id)), []);
});

test('no fragrance is listed twice under different spellings', () => {
  const keys = fragrances.map(({houseId, name, concentration, kind}) =>
    [houseId, tokenizeName(name).join(''), concentration ?? kind].join(),
  );
  assert.deepEqual(listDuplicates(keys), []);
});

test('houses.csv lists exactly the files under fragrances/', async () => {
  const fileNames = await readdir(path.join(LIBRARY_DIRECTORY, 'fragrances'));
  assert.deepEqual(houses.map(({id}) => `${id}.csv`).sort(), fileNames.sort());
});

test('the library meets its minimum sizes', () => {
  assert.ok(houses.length >= 200);
  assert.ok(wearables.length >= 2500);
  assert.ok(wearables.filter(({tier}) => tier === 'clone').length >= 400);
  assert.ok(fragrances.length - wearables.length >= 120);
});

test('at least 97% of the listed notes count towards the dimensions', () => {
  const notes = fragrances.flatMap(entry => entry.notes);
  assert.ok(notes.filter(findNoteAccord).length / notes.length >= 0.97);
});
