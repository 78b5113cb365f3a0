import assert from 'node:assert/strict';
import {test} from 'node:test';

import {compareFragrances} from '@spritzfolk/rules/comparison';
import {findDupes} from '@spritzfolk/rules/dupes';

function createDims(...values) {
  return Array.from({length: 10}, (_, index) => values[index] ?? 0);
}

function createFragrance(id, fields) {
  return {
    id,
    kind: 'fragrance',
    retailPricePerMl: 1,
    accords: ['amber', 'sweet', 'woody', 'musky'],
    notes: ['saffron', 'cedar'],
    dims: createDims(1),
    alternativeTo: [],
    ...fields,
  };
}

/** A candidate with all the original's accords and the given cosine to it. */
function createAtCosine(id, cosine) {
  return createFragrance(id, {
    dims: createDims(cosine, Math.sqrt(1 - cosine ** 2)),
  });
}

const original = createFragrance('original', {retailPricePerMl: 4.35});

function findDupeIds(candidates) {
  return findDupes(original, candidates).map(({fragrance}) => fragrance.id);
}

test('cosine 0.8 with three of four accords is a 70% match', () => {
  const candidate = createFragrance('candidate', {
    dims: createDims(0.8, 0.6),
    accords: ['woody', 'rose', 'sweet', 'oud', 'amber', 'citrus'],
  });
  assert.equal(findDupes(original, [candidate])[0].matchPct, 70);
});

test('shared accords keep the order of the original', () => {
  const candidate = createFragrance('candidate', {
    accords: ['woody', 'rose', 'amber'],
  });
  const [{sharedAccords}] = findDupes(original, [candidate]);
  assert.deepEqual(sharedAccords, ['amber', 'woody']);
});

test('savings on 100 ml have no floating-point error', () => {
  const candidate = createFragrance('candidate', {retailPricePerMl: 0.28});
  assert.equal(findDupes(original, [candidate])[0].savings, 407);
});

test('the 60% threshold applies after rounding', () => {
  const candidates = [
    createAtCosine('rounds-up', 0.596),
    createAtCosine('rounds-down', 0.594),
  ];
  assert.deepEqual(findDupeIds(candidates), ['rounds-up']);
});

test('the original, candles and home scents are not candidates', () => {
  const candidates = [
    original,
    createFragrance('candle', {kind: 'candle'}),
    createFragrance('diffuser', {kind: 'home'}),
  ];
  assert.deepEqual(findDupeIds(candidates), []);
});

test('a candidate at the same price is listed with savings of 0', () => {
  const candidate = createFragrance('candidate', {retailPricePerMl: 4.35});
  assert.equal(findDupes(original, [candidate])[0].savings, 0);
});

test('more expensive candidates are removed before the cap', () => {
  const expensive = Array.from({length: 20}, (_, index) =>
    createFragrance(`expensive-${index}`, {retailPricePerMl: 4.36}),
  );
  const candidates = [...expensive, createAtCosine('cheap', 0.7)];
  assert.deepEqual(findDupeIds(candidates), ['cheap']);
});

test('the cap keeps the best 20, in descending order', () => {
  const candidates = Array.from({length: 25}, (_, index) =>
    createAtCosine(`candidate-${index}`, 0.7 + index / 100),
  );
  const expectedIds = candidates
    .slice(5)
    .map(({id}) => id)
    .reverse();
  assert.deepEqual(findDupeIds(candidates), expectedIds);
});

test('ties order by known alternative, then shared notes, then price', () => {
  const candidates = [
    createFragrance('last', {notes: [], retailPricePerMl: 2}),
    createFragrance('cheaper', {notes: []}),
    createFragrance('same-notes', {retailPricePerMl: 3}),
    createFragrance('known', {
      notes: [],
      retailPricePerMl: 4,
      alternativeTo: ['original'],
    }),
  ];
  assert.deepEqual(findDupeIds(candidates), [
    'known',
    'same-notes',
    'cheaper',
    'last',
  ]);
});

test('a known alternative does not outrank a better match', () => {
  const candidates = [
    {...createAtCosine('known', 0.9), alternativeTo: ['original']},
    createAtCosine('closer', 0.91),
  ];
  assert.deepEqual(findDupeIds(candidates), ['closer', 'known']);
});

test('a comparison splits notes into shared and unshared', () => {
  const alternative = createFragrance('alternative', {notes: ['cedar', 'fig']});
  assert.deepEqual(compareFragrances(original, alternative).notes, {
    shared: ['cedar'],
    originalOnly: ['saffron'],
    alternativeOnly: ['fig'],
  });
});

test('a comparison lists noticeable dimension gaps, widest first', () => {
  const alternative = createFragrance('alternative', {
    dims: createDims(0.8, 0.5, 0.14),
  });
  assert.deepEqual(compareFragrances(original, alternative).gaps, [
    {dimension: 'Sweet', gapPct: 50},
    {dimension: 'Warm', gapPct: -20},
  ]);
});
