import assert from 'node:assert/strict';
import {test} from 'node:test';

import {computeYearlySavingsPct} from '@spritzfolk/rules/pro';

test('the yearly saving is rounded down', () => {
  assert.equal(computeYearlySavingsPct(10, 100), 16);
});

test('a yearly plan that costs more than twelve months saves nothing', () => {
  assert.equal(computeYearlySavingsPct(10, 130), 0);
});
