import assert from 'node:assert/strict';
import {test} from 'node:test';

import {MAX_SHEET_ROWS} from '@spritzfolk/rules/sheets';
import fc from 'fast-check';

import {previewTable} from '../../../server/features/vaultImport/preview.js';
import {
  decodeSheet,
  readTable,
} from '../../../server/features/vaultImport/sheet/table.js';
import {assertProperty} from '../../support/properties.js';
import {readShippedCatalog} from '../../support/shippedCatalog.js';

const catalog = await readShippedCatalog();

async function previewFile(contents) {
  return previewTable(readTable(decodeSheet(Buffer.from(contents))), catalog);
}

async function readColumn(header, cells, field) {
  const lines = cells.map(cell => `Creed\tAventus\t${cell}`);
  const {rows} = await previewFile(
    [`House\tName\t${header}`, ...lines].join('\n'),
  );
  return rows.map(row => row[field]);
}

const CLEAN_SHEET =
  'House,Name,Size,Price\nChloé,Nomade EDP,100,€89.50\nCreed,Aventus,7.5,€30\n';
const EQUIVALENT_SHEETS = {
  'UTF-8': CLEAN_SHEET,
  'UTF-8 with a byte order mark': `\uFEFF${CLEAN_SHEET}`,
  'UTF-16 with tabs': Buffer.from(
    `\uFEFF${CLEAN_SHEET.replaceAll(',', '\t')}`,
    'utf16le',
  ),
  'Windows-1252': Buffer.from(CLEAN_SHEET.replaceAll('€', '\x80'), 'latin1'),
  'mixed line breaks': CLEAN_SHEET.replace('\n', '\r\n'),
  'a title, semicolons, decimal commas and empty rows':
    'Perfumes\n\nBrand;Perfume;Size;Price\nChloé;Nomade EDP;3,4 oz;89,50 €\n;;;\nCreed;Aventus;7,5ml;30,00 €',
  'units in the headers':
    'id,Bottle volume (ml),Brand Name,perfume_name,Retail price,Price paid (EUR)\n1,100,Chloé,Nomade EDP,140,89.5\n2,7.5,Creed,Aventus,60,30',
  'no header':
    'Nomade\tChloé\tEDP\t100ml\t€89.50\nAventus\tCreed\tEDP\t7.5 ml\t€30',
  'one fragrance a line':
    '1. Chloé Nomade EDP (100ml) €89.50\n2. Aventus by Creed, 7.5 ml €30',
};

for (const [description, contents] of Object.entries(EQUIVALENT_SHEETS)) {
  test(`reads a sheet with ${description}`, async () => {
    const {rows} = await previewFile(contents);
    assert.deepEqual(
      rows.map(row => [
        row.fragrance?.id,
        row.sizeMl,
        row.purchasePrice,
        row.currency,
      ]),
      [
        ['chloe-nomade-edp', 100, 89.5, 'EUR'],
        ['creed-aventus-edp', 7.5, 30, 'EUR'],
      ],
    );
  });
}

const COLUMN_CASES = [
  ['Amount (oz)', ['1', '3.4'], 'sizeMl', [30, 100]],
  ['Size', ['1.7', '1', '200'], 'sizeMl', [50, 30, 200]],
  ['Size (ml)', ['1.7', 'n/a'], 'sizeMl', [1.7, null]],
  ['Size', ['10 ml decant', 'Sample'], 'format', ['decant', 'sample']],
  ['Size', ['60/100 ml', '25/50'], 'fillPct', [60, 50]],
  ['Fill', ['1', '0.25'], 'fillPct', [100, 25]],
  ['Fill (%)', ['1', '0'], 'fillPct', [1, 0]],
  ['Size\tml left', ['50\t20', '50\t0'], 'fillPct', [40, 0]],
  ['Status', ['Want', 'Sold', 'Have'], 'status', ['wishlist', 'sold', 'owned']],
  ['Own?', ['yes', 'no'], 'status', ['owned', 'wishlist']],
  ['Favorite', ['★', 'FALSE'], 'isFavorite', [true, false]],
  ['Price', ['€50', '120'], 'isCurrencyAssumed', [false, true]],
  ['Notes\tComments', ['Birch\tA gift'], 'notes', ['Birch\nA gift']],
  ['Price/ml', ['3.50'], 'purchasePrice', [null]],
  ['Price\tCurrency', ['$90\tCAD', '80\tgbp'], 'currency', ['CAD', 'GBP']],
];

for (const [header, cells, field, expected] of COLUMN_CASES) {
  test(`reads ${field} from ${JSON.stringify([header, ...cells])}`, async () => {
    assert.deepEqual(await readColumn(header, cells, field), expected);
  });
}

test('an ambiguous price is named in the problem', async () => {
  const [problem] = await readColumn('Price', ['1.250'], 'problem');
  assert.match(problem, /“1.250” could mean 1250 or 1.25/);
});

test('a concentration column can name the flanker', async () => {
  const {rows} = await previewFile('Brand,Name,Type\nDior,Sauvage,Elixir');
  assert.equal(rows[0].fragrance.name, 'Sauvage Elixir');
});

test('a first row with the concentration Parfum is not a header', async () => {
  const {rows} = await previewFile('Dior,Sauvage,Parfum\nCreed,Aventus,EDP');
  assert.equal(rows[0].fragrance.id, 'dior-sauvage-parfum');
});

test('a column of scent families is not the name column', async () => {
  const {ignoredColumns} = await previewFile(
    'Brand,Fragrance,Product\nCreed,Floral,Aventus\nDior,Floral,Dune\nDior,Floral,Poison',
  );
  assert.deepEqual(ignoredColumns, ['Fragrance']);
});

test('a sheet grouped by house applies the house to the rows under it', async () => {
  const {rows} = await previewFile(
    'Brand,Name\nBackyard Blends,Slate\n,Moss\n,Aventus',
  );
  assert.deepEqual(
    [rows[2].house, rows[2].fragrance],
    ['Backyard Blends', null],
  );
});

test('a heading in a list gives its house to the lines under it', async () => {
  const {rows} = await previewFile('Chanel:\nBoy\nSummer:\nCK One');
  assert.deepEqual(
    rows.map(row => row.fragrance.house),
    ['Chanel', 'Calvin Klein'],
  );
});

test('a title, a repeated header and a total are reported as skipped', async () => {
  const {skippedRowNumbers} = await previewFile(
    'My shelf,,\nBrand,Name,Price\nCreed,Aventus,9\nBrand,Name,Price\nTotal,,9',
  );
  assert.deepEqual(skippedRowNumbers, [1, 4, 5]);
});

test('a row with a house but no name stays, with a problem', async () => {
  const {rows} = await previewFile('Brand,Name\nCreed,Aventus\nDior,');
  assert.equal(rows[1].problem, 'This row has no fragrance name.');
});

test('a sheet with only a house column is refused', () =>
  assert.rejects(previewFile('House\nCreed\nDior'), {
    message: /no fragrance names/,
  }));

test('an unclosed quotation mark is refused with its row number', () =>
  assert.rejects(previewFile('Brand,Name\nCreed,"Aventus\nDior,Dune'), {
    message: /^Row 2 .* quotation mark/,
  }));

test('a workbook is refused with advice to save it as CSV', () =>
  assert.rejects(previewFile(`PK\x03\x04${'\0'.repeat(100)}`), {
    message: /export the sheet as CSV/,
  }));

test('one row past the limit is refused', () =>
  assert.rejects(previewFile('Creed,Aventus\n'.repeat(MAX_SHEET_ROWS + 1)), {
    message: /up to 5,000 rows/,
  }));

test('any text gives a preview or a 400 error', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'Brand,Name,Size,Fill,Price\n',
      'Dior',
      'Sauvage',
      '50ml',
      '$',
      ',',
      ',',
      ';',
      '\n',
      '"',
    ),
    fc.string({unit: 'binary', maxLength: 4}),
  );
  return assertProperty(
    fc.asyncProperty(
      fc.array(fragment, {maxLength: 30, size: 'max'}),
      async fragments => {
        await previewFile(fragments.join('')).catch(error =>
          assert.equal(error.statusCode, 400, error.stack),
        );
      },
    ),
    {numRuns: 300},
  );
});
