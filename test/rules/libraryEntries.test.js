import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  isSameRelease,
  normalizeLibraryEntry,
  validateLibraryEntry,
} from '@spritzfolk/rules/libraryEntries';

import {buildLibraryEntry} from '../support/libraryEntries.js';

const buildNormalizedEntry = fields =>
  normalizeLibraryEntry(buildLibraryEntry(fields));

test('notes are trimmed, lower case and unique', () => {
  const {notes} = buildNormalizedEntry({
    notes: [' Pink  Pepper', '', 'pink pepper', 'Oud'],
  });
  assert.deepEqual(notes, ['pink pepper', 'oud']);
});

test('a candle has no concentration', () => {
  assert.equal(buildNormalizedEntry({kind: 'candle'}).concentration, null);
});

test('an entry needs no year', () => {
  assert.equal(validateLibraryEntry(buildNormalizedEntry({year: null})), null);
});

for (const [fields, expectedMessage] of [
  [{name: ' '}, /name/],
  [{house: '…'}, /house/],
  [{tier: null}, /tier/],
  [{year: 20}, /year/],
  [{year: 2020.5}, /year/],
  [{retailPricePerMl: 0}, /price/],
  [{retailPricePerMl: null}, /price/],
  [{accords: ['woody']}, /accords/],
  [{notes: ['x'.repeat(61)]}, /notes/],
]) {
  test(`${JSON.stringify(fields)} is refused`, () => {
    assert.match(
      validateLibraryEntry(buildNormalizedEntry(fields)),
      expectedMessage,
    );
  });
}

for (const [fields, isExpectedSame] of [
  [{name: 'HARBOUR-FÓG'}, true],
  [{year: null}, true],
  [{year: 2005}, false],
  [{concentration: 'EDT'}, false],
  [{name: 'Harbour Fog Intense'}, false],
]) {
  test(`${JSON.stringify(fields)} makes ${isExpectedSame ? 'the same' : 'another'} release`, () => {
    assert.equal(
      isSameRelease(buildLibraryEntry(), buildLibraryEntry(fields)),
      isExpectedSame,
    );
  });
}
