import assert from 'node:assert/strict';
import {test} from 'node:test';

import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {
  computeScentProfile,
  rankHomeScents,
  weighFragrances,
} from '@spritzfolk/rules/scentProfile';

const NOW = new Date(2026, 7, 10, 21);
const createDims = levels => DIMENSIONS.map(name => levels[name] ?? 0);
const WARM = {id: 'warm', dims: createDims({Warm: 1})};
const SWEET = {id: 'sweet', dims: createDims({Sweet: 1})};

function createBottle(fragrance, wearDates = []) {
  return {fragrance, wears: wearDates.map(date => ({date}))};
}

function computeProfile(...bottles) {
  return computeScentProfile(weighFragrances(bottles, NOW));
}

test('a bottle weighs 1 plus its recent wears', () => {
  assert.deepEqual(
    computeProfile(
      createBottle(WARM, ['2026-08-10', '2026-08-01']),
      createBottle(SWEET),
    ),
    createDims({Warm: 0.75, Sweet: 0.25}),
  );
});

test('the last 90 days are today and the 89 before it', () => {
  const bottle = createBottle(WARM, ['2026-05-13', '2026-05-12']);
  assert.equal(weighFragrances([bottle], NOW)[0].weight, 2);
});

test('each bottle of one fragrance counts', () => {
  const bottles = [WARM, WARM, WARM, SWEET].map(entry => createBottle(entry));
  assert.deepEqual(
    computeProfile(...bottles),
    createDims({Warm: 0.75, Sweet: 0.25}),
  );
});

test('a fragrance without dimensions is left out', () => {
  const privateBottle = createBottle({id: 'private', dims: null});
  assert.deepEqual(
    computeProfile(createBottle(WARM), privateBottle),
    WARM.dims,
  );
});

test('home scents are ranked by cosine, down to 60%', () => {
  const candles = [
    {Warm: 0.6, Green: 0.8},
    {Warm: 0.5, Green: 0.8},
    {Warm: 1},
  ].map(levels => ({kind: 'candle', dims: createDims(levels)}));
  assert.deepEqual(
    rankHomeScents(candles, WARM.dims).map(({matchPct}) => matchPct),
    [100, 60],
  );
});

test('a wearable fragrance is not a home scent', () => {
  assert.deepEqual(
    rankHomeScents([{...WARM, kind: 'fragrance'}], WARM.dims),
    [],
  );
});

test('home scents are capped at 20', () => {
  const diffusers = Array(21).fill({...WARM, kind: 'home'});
  assert.equal(rankHomeScents(diffusers, WARM.dims).length, 20);
});
