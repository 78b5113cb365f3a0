import assert from 'node:assert/strict';
import {test} from 'node:test';

import {ACCORDS, deriveDimensions} from '@spritzfolk/rules/accords';
import {computeCosine, DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {findNoteAccord} from '@spritzfolk/rules/notes';
import fc from 'fast-check';

import {assertProperty} from '../support/properties.js';

const ZEROS = DIMENSIONS.map(() => 0);

function deriveDimension(name, fragrance) {
  return deriveDimensions(fragrance)[DIMENSIONS.indexOf(name)];
}

test('any accords give ten values from 0 to 1 whose maximum is 1', () => {
  assertProperty(
    fc.property(fc.shuffledSubarray(ACCORDS, {minLength: 1}), accords => {
      const dims = deriveDimensions({accords});
      assert.equal(dims.length, 10);
      assert.equal(Math.max(...dims), 1);
      assert.ok(Math.min(...dims) >= 0);
    }),
  );
});

test('the second accord has 85% of the strength of the first', () => {
  assert.equal(deriveDimension('Floral', {accords: ['woody', 'rose']}), 0.85);
});

test('a note adds 0.15 of its accord', () => {
  const fragrance = {accords: ['woody'], notes: ['bergamot']};
  assert.equal(deriveDimension('Citrus', fragrance), 0.15);
});

test('an unknown note changes nothing', () => {
  assert.deepEqual(
    deriveDimensions({accords: ['woody'], notes: ['tennis ball']}),
    deriveDimensions({accords: ['woody']}),
  );
});

test('an unlisted note is read from its last word back', () => {
  assert.deepEqual(
    ['Fig Leaf', 'candied lemon', 'cherry jam'].map(findNoteAccord),
    ['green', 'citrus', 'cherry'],
  );
});

test('the cosine of (3, 4) and (4, 3) is 0.96', () => {
  const padding = ZEROS.slice(2);
  assert.equal(computeCosine([3, 4, ...padding], [4, 3, ...padding]), 0.96);
});

test('the cosine with an all-zero vector is 0', () => {
  assert.equal(computeCosine(ZEROS, ZEROS.with(0, 1)), 0);
});
