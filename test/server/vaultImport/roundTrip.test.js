import assert from 'node:assert/strict';
import {test} from 'node:test';

import {ACCORDS} from '@spritzfolk/rules/accords';
import {FORMAT_LABELS, STATUS_LABELS} from '@spritzfolk/rules/bottles';
import {CONCENTRATIONS, KINDS} from '@spritzfolk/rules/fragrances';
import {CURRENCY_NAMES} from '@spritzfolk/rules/money';
import {formatBottlesCsv} from '@spritzfolk/rules/vaultExport';
import fc from 'fast-check';

import {previewTable} from '../../../server/features/vaultImport/preview.js';
import {
  decodeSheet,
  readTable,
} from '../../../server/features/vaultImport/sheet/table.js';
import {assertProperty} from '../../support/properties.js';
import {readShippedCatalog} from '../../support/shippedCatalog.js';

const catalog = await readShippedCatalog();

const FRAGMENTS = [
  '=',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\n',
  '\t',
  ' ',
  'é',
  '🌹',
  'Total',
  'Unknown',
  'Aventus',
  'Name',
  'House',
  '50ml',
  'sample',
];
const text = fc
  .array(fc.constantFrom(...FRAGMENTS), {maxLength: 4})
  .map(fragments => fragments.join('').trim());
const hundredths = (min, max) =>
  fc.integer({min, max}).map(value => value / 100);

const privateFragrance = fc.record(
  {
    isPrivate: fc.constant(true),
    house: text,
    name: text.filter(Boolean),
    concentration: fc.constantFrom(null, ...CONCENTRATIONS),
    kind: fc.constantFrom(...KINDS),
    accords: fc.shuffledSubarray(ACCORDS, {maxLength: 8}),
    retailPricePerMl: fc.option(fc.double({min: 0, max: 9999, noNaN: true})),
  },
  {noNullPrototype: true},
);

const BOTTLE_FIELDS = {
  format: fc.constantFrom(...Object.keys(FORMAT_LABELS)),
  status: fc.constantFrom(...Object.keys(STATUS_LABELS)),
  sizeMl: hundredths(10, 1_000_000),
  fillPct: fc.integer({min: 0, max: 100}),
  purchasePrice: fc.option(hundredths(0, 99_999_999)),
  currency: fc.constantFrom(...CURRENCY_NAMES.keys()),
  isFavorite: fc.boolean(),
  notes: text,
  createdAt: fc
    .integer({min: 1e12, max: 1.7e12})
    .map(time => new Date(time).toISOString()),
};
const bottle = fc.record(
  {
    ...BOTTLE_FIELDS,
    fragrance: fc.oneof(
      fc.constantFrom(...catalog.fragrances),
      privateFragrance,
    ),
  },
  {noNullPrototype: true},
);

function convertToBottle(row) {
  return {
    ...Object.fromEntries(
      Object.keys(BOTTLE_FIELDS).map(field => [field, row[field]]),
    ),
    fragrance: row.fragrance ?? {isPrivate: true, ...row.privateFields},
  };
}

test('the import reads back every field of an export', () =>
  assertProperty(
    fc.asyncProperty(fc.array(bottle, {minLength: 1}), async bottles => {
      const csv = formatBottlesCsv(
        bottles.map(fields => ({...fields, value: null, wears: []})),
      );
      const {rows} = await previewTable(
        readTable(decodeSheet(Buffer.from(csv))),
        catalog,
      );
      assert.deepEqual(rows.map(convertToBottle), bottles);
    }),
    {numRuns: 100},
  ));
