import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  computeCostPerWear,
  estimateValue,
  findReadOnlyIds,
  isLowJuice,
  validateNotes,
} from '@spritzfolk/rules/bottles';
import {sumMoney} from '@spritzfolk/rules/money';
import {
  computeCostPerWearHistory,
  countWearsPerMonth,
  validateWearDate,
} from '@spritzfolk/rules/wears';

function createWears(...dates) {
  return dates.map(date => ({date}));
}

test('the estimate is price per ml × size × fill', () => {
  const bottle = {sizeMl: 100, fillPct: 40};
  assert.equal(estimateValue(bottle, {retailPricePerMl: 0.5}), 20);
});

test('an estimate of exactly half a cent rounds up', () => {
  const bottle = {sizeMl: 50, fillPct: 15};
  assert.equal(estimateValue(bottle, {retailPricePerMl: 1.15}), 8.63);
});

test('a fragrance without a price has no estimate', () => {
  const bottle = {sizeMl: 50, fillPct: 15};
  assert.equal(estimateValue(bottle, {retailPricePerMl: null}), null);
});

test('a sum of amounts has no floating-point error', () => {
  assert.equal(sumMoney([0.1, 0.2, 1.15]), 1.45);
});

test('cost per wear divides by at least one wear', () => {
  assert.equal(computeCostPerWear(120, 0), 120);
  assert.equal(computeCostPerWear(120, 4), 30);
});

test('cost per wear tells a price of 0 from no price', () => {
  assert.equal(computeCostPerWear(0, 3), 0);
  assert.equal(computeCostPerWear(null, 3), null);
});

test('only an owned favourite at 15% or less is low', () => {
  const bottle = {status: 'owned', isFavorite: true, fillPct: 15};
  assert.equal(isLowJuice(bottle), true);
  assert.equal(isLowJuice({...bottle, fillPct: 16}), false);
  assert.equal(isLowJuice({...bottle, isFavorite: false}), false);
  assert.equal(isLowJuice({...bottle, status: 'finished'}), false);
});

test('the read-only bottles are the owned ones after the oldest ten', () => {
  const bottles = Array.from({length: 13}, (_, index) => ({
    id: `bottle-${index}`,
    status: index === 0 ? 'sold' : 'owned',
    createdAt: new Date(index).toISOString(),
  }));
  assert.deepEqual(
    findReadOnlyIds(bottles.reverse()),
    new Set(['bottle-11', 'bottle-12']),
  );
});

test('notes are limited in graphemes', () => {
  assert.equal(validateNotes(`${'a'.repeat(1999)}👩‍🔬`), null);
  assert.match(validateNotes('a'.repeat(2001)), /up to 2000/);
});

test('a wear date must be a calendar day', () => {
  assert.equal(validateWearDate('2028-02-29'), null);
  assert.notEqual(validateWearDate('2027-02-29'), null);
  assert.notEqual(validateWearDate('2026-08-10T21:00:00Z'), null);
});

test('wears per month covers the last twelve months, empty ones included', () => {
  const wears = createWears('2025-08-31', '2025-09-01', '2026-08-01');
  const months = countWearsPerMonth(wears, '2026-08-31');
  assert.equal(months[0].month, '2025-09');
  assert.deepEqual(
    months.map(month => month.wearCount),
    [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
  );
});

test('cost per wear over time has one point per day worn', () => {
  const wears = createWears('2026-03-01', '2026-01-01', '2026-03-01');
  assert.deepEqual(computeCostPerWearHistory(120, wears), [
    {date: '2026-01-01', costPerWear: 120},
    {date: '2026-03-01', costPerWear: 40},
  ]);
});
