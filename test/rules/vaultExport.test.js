import assert from 'node:assert/strict';
import {test} from 'node:test';

import {BOTTLE_DEFAULTS} from '@spritzfolk/rules/bottles';
import {formatBottlesCsv, formatWearsCsv} from '@spritzfolk/rules/vaultExport';
import Papa from 'papaparse';

const BOTTLE = {
  ...BOTTLE_DEFAULTS,
  fragrance: {
    house: 'Creed',
    name: 'Aventus',
    concentration: 'EDP',
    accords: [],
  },
  wears: [],
};

function parseCsv(text) {
  return Papa.parse(text, {header: true}).data;
}

for (const notes of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1']) {
  test(`the note ${JSON.stringify(notes)} is exported as text`, () => {
    const [row] = parseCsv(formatBottlesCsv([{...BOTTLE, notes}]));
    assert.equal(row.Notes, `'${notes}`);
  });
}

test('a price of 0 differs from no price', () => {
  const rows = parseCsv(
    formatBottlesCsv([{...BOTTLE, purchasePrice: 0}, BOTTLE]),
  );
  assert.deepEqual(
    rows.map(row => row['Purchase price']),
    ['0', ''],
  );
});

test('an export starts with a byte order mark', () => {
  assert.ok(formatBottlesCsv([]).startsWith('\uFEFFHouse,Name,'));
});

test('the wears of all bottles are listed oldest first', () => {
  const bottles = [['2026-08-10', '2026-08-01'], ['2026-08-05']].map(dates => ({
    ...BOTTLE,
    wears: dates.map(date => ({date, note: ''})),
  }));
  assert.deepEqual(
    parseCsv(formatWearsCsv(bottles)).map(row => row['Worn on']),
    ['2026-08-01', '2026-08-05', '2026-08-10'],
  );
});
