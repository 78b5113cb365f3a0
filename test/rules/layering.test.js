import assert from 'node:assert/strict';
import {test} from 'node:test';

import {findLayeringIdeas} from '@spritzfolk/rules/layering';
import fc from 'fast-check';

import {assertProperty} from '../support/properties.js';

const PROFILE = [0.9, 0.8, 0.7, 0.6, 0, 0, 0, 0, 0, 0];

/** @param levels The first four dimensions, in hundredths. */
function createFragrance(id, levels, fields) {
  const dims = PROFILE.map((value, index) => (levels[index] ?? 0) / 100);
  return {id, levels, dims, kind: 'fragrance', accords: [], ...fields};
}

/** The rule as the product states it, applied to every pair. */
function listQualifyingPairs(fragrances) {
  const wearables = fragrances.filter(({kind}) => kind === 'fragrance');
  return wearables
    .flatMap((a, index) => wearables.slice(index + 1).map(b => [a, b]))
    .filter(
      ([a, b]) =>
        a.accords.filter(name => b.accords.includes(name)).length <= 2,
    )
    .map(([a, b]) => ({
      key: [a.id, b.id].sort().join(),
      coveredCount: a.levels.filter(
        (level, index) => level + b.levels[index] >= 60,
      ).length,
    }))
    .filter(({coveredCount}) => coveredCount >= 3)
    .sort((a, b) => b.coveredCount - a.coveredCount);
}

const collection = fc
  .array(
    fc.record({
      levels: fc.array(fc.integer({min: 0, max: 65}), {
        minLength: 4,
        maxLength: 4,
      }),
      accords: fc.subarray(['amber', 'citrus', 'musky', 'rose', 'woody']),
      kind: fc.constantFrom('fragrance', 'fragrance', 'fragrance', 'candle'),
    }),
    {maxLength: 20, size: 'max'},
  )
  .map(entries =>
    entries.map((entry, id) => createFragrance(id, entry.levels, entry)),
  );

test('each idea is a different qualifying pair', () =>
  assertProperty(
    fc.property(collection, fragrances => {
      const keys = new Set(listQualifyingPairs(fragrances).map(({key}) => key));
      return findLayeringIdeas(fragrances, PROFILE).every(idea =>
        keys.delete(
          idea.fragrances
            .map(({id}) => id)
            .sort()
            .join(),
        ),
      );
    }),
    {numRuns: 500},
  ));

test('the ideas have the coverage of the best ten pairs, in order', () =>
  assertProperty(
    fc.property(collection, fragrances => {
      assert.deepEqual(
        findLayeringIdeas(fragrances, PROFILE).map(
          idea => idea.coveredDimensions.length,
        ),
        listQualifyingPairs(fragrances)
          .slice(0, 10)
          .map(pair => pair.coveredCount),
      );
    }),
    {numRuns: 500},
  ));

test('a sum of exactly 0.6 covers a dimension', () => {
  const pair = [
    createFragrance('a', [2, 30, 59, 30]),
    createFragrance('b', [58, 30, 1, 29]),
  ];
  assert.deepEqual(
    findLayeringIdeas(pair, PROFILE)[0].coveredDimensions,
    [0, 1, 2],
  );
});

test('no fragrance repeats while equally good pairs remain', () => {
  const fragrances = Array.from({length: 20}, (value, id) =>
    createFragrance(id, [50, 50, 50, 50]),
  );
  const ideas = findLayeringIdeas(fragrances, PROFILE);
  assert.equal(new Set(ideas.flatMap(idea => idea.fragrances)).size, 20);
});
