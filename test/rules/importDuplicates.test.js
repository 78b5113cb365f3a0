import assert from 'node:assert/strict';
import {test} from 'node:test';

import {BOTTLE_DEFAULTS} from '@spritzfolk/rules/bottles';
import {findDuplicateRows} from '@spritzfolk/rules/importDuplicates';

const EDT = {id: 'dior-sauvage-edt'};
const EDP = {id: 'dior-sauvage-edp'};
const PRIVATE_FIELDS = {
  house: 'Dior',
  name: 'Sauvage',
  concentration: null,
  kind: 'fragrance',
};
const BOTTLE = {
  ...BOTTLE_DEFAULTS,
  id: 'existing',
  fragrance: EDT,
  createdAt: '2026-08-10T12:00:00.000Z',
};
const ROW = {
  ...BOTTLE_DEFAULTS,
  bottleId: 'new',
  fragrance: EDT,
  candidates: [],
  privateFields: PRIVATE_FIELDS,
  createdAt: null,
};

function isDuplicate(rowFields, bottleFields) {
  return (
    findDuplicateRows([{...ROW, ...rowFields}], [{...BOTTLE, ...bottleFields}])
      .size === 1
  );
}

test('a row with the fragrance and size of a bottle is a duplicate', () => {
  assert.equal(isDuplicate({}), true);
});

test('another size is another bottle', () => {
  assert.equal(isDuplicate({sizeMl: 60}), false);
});

test('a wishlist entry does not account for an owned row', () => {
  assert.equal(isDuplicate({}, {status: 'wishlist'}), false);
});

test('a row with no size or concentration accepts any', () => {
  assert.equal(
    isDuplicate({sizeMl: null, candidates: [EDT, EDP]}, {fragrance: EDP}),
    true,
  );
});

test('an imported bottle is recognised after its match was corrected', () => {
  assert.equal(isDuplicate({bottleId: BOTTLE.id, fragrance: null}), true);
});

test('an exported bottle is recognised after it was sold', () => {
  assert.equal(
    isDuplicate({createdAt: BOTTLE.createdAt}, {status: 'sold'}),
    true,
  );
});

test('a private fragrance is recognised by its name in any case', () => {
  const fragrance = {...PRIVATE_FIELDS, name: 'SAUVAGE', isPrivate: true};
  assert.equal(isDuplicate({fragrance: null}, {fragrance}), true);
});

test('one bottle accounts for one row only', () => {
  assert.equal(findDuplicateRows([{...ROW}, {...ROW}], [BOTTLE]).size, 1);
});

test('a row inserted above an imported row is the new one', () => {
  const insertedRow = {...ROW, bottleId: BOTTLE.id, sizeMl: 60};
  assert.deepEqual([...findDuplicateRows([insertedRow, ROW], [BOTTLE])], [ROW]);
});
