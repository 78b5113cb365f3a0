import assert from 'node:assert/strict';
import {describe, test} from 'node:test';

import {
  parseCurrency,
  parseFill,
  parsePrice,
  parseSize,
} from '@spritzfolk/rules/bottleInput';
import fc from 'fast-check';

function testAccepted(parse, cases) {
  for (const [text, value] of cases) {
    test(`reads "${text}"`, () => assert.deepEqual(parse(text), {value}));
  }
}

function testRejected(parse, cases) {
  for (const [text, pattern] of cases) {
    test(`rejects "${text}"`, () => assert.match(parse(text).error, pattern));
  }
}

describe('parseSize', () => {
  testAccepted(parseSize, [
    ['100', 100],
    [' 100ML ', 100],
    ['１００ｍｌ', 100],
    ['7.5', 7.5],
    ['7,5 ml', 7.5],
    ['1,000 ml', 1000],
    ['10 cl', 100],
    ['190 g', 190],
    ['3x10ml', 30],
    ['1 oz', 30],
    ['1.7oz', 50],
    ['3.3 fl oz', 100],
    ['3,4 FL. OZ.', 100],
    ['1/2 oz', 15],
    ['2½ oz', 75],
    ['7 oz', 207],
    ['3.3 oz / 98 ml', 98],
  ]);
  testRejected(parseSize, [
    ['', /such as 100 ml/],
    ['large', /such as 100 ml/],
    ['-5', /such as 100 ml/],
    ['50 100', /from 0.1/],
    ['50/100 ml', /such as 100 ml/],
    ['2 gallons', /such as 100 ml/],
    ['0', /from 0.1/],
    ['1.000 ml', /could mean 1000 or 1.00/],
  ]);
});

describe('parseFill', () => {
  testAccepted(parseFill, [
    ['80', 80],
    ['~80 % full', 80],
    ['0', 0],
    ['1', 1],
    ['0.8', 80],
    ['1.0', 100],
    ['0.8%', 1],
    ['3/4', 75],
    ['Half', 50],
    ['full', 100],
  ]);
  testRejected(parseFill, [
    ['', /such as 80%/],
    ['101', /from 0 to 100/],
    ['40 ml', /such as 80%/],
  ]);
});

describe('parsePrice', () => {
  testAccepted(
    parsePrice,
    [
      ['', null, 'USD'],
      ['0', 0, 'USD'],
      ['Gift', 0, 'USD'],
      ['89,9', 89.9, 'USD'],
      ['$1,250', 1250, 'USD'],
      ['1,250.505', 1250.51, 'USD'],
      ['1.234,50 €', 1234.5, 'EUR'],
      ['1\u00a0234,50 zł', 1234.5, 'PLN'],
      ['120,- EUR', 120, 'EUR'],
      ['£ 75', 75, 'GBP'],
      ['$120 cad', 120, 'CAD'],
      ['CHF 1’200', 1200, 'CHF'],
      ['₹1,25,000', 125_000, 'INR'],
      ['Rp 1.500.000', 1_500_000, 'IDR'],
    ].map(([text, amount, currency]) => [text, {amount, currency}]),
  );
  testRejected(parsePrice, [
    ['-5', /such as 120/],
    ['100-120', /such as 120/],
    ['1e9', /such as 120/],
    ['1,2,3', /such as 120/],
    ['1.250', /could mean 1250 or 1.25/],
    ['€120 USD', /one currency/],
    ['120 kr', /currency code/],
    ['9999999999', /from 0 to/],
  ]);

  test('keeps the default currency for a bare amount', () => {
    assert.equal(parsePrice('120', 'EUR').value.currency, 'EUR');
  });
});

describe('parseCurrency', () => {
  testAccepted(parseCurrency, [
    [' eur ', 'EUR'],
    ['$', 'USD'],
  ]);
  testRejected(parseCurrency, [['ZZZ', /currency code/]]);

  test('reads a shared symbol as the default currency', () => {
    assert.equal(parseCurrency('$', 'CAD').value, 'CAD');
    assert.equal(parseCurrency('kr.', 'DKK').value, 'DKK');
  });
});

test('every parser returns either a value or an error for any text', () => {
  const unit = fc.constantFrom(...'0123456789.,/ -x%$€', 'ml', 'oz', '½');
  const texts = fc.oneof(fc.string({unit}), fc.string({unit: 'binary'}));
  fc.assert(
    fc.property(texts, text =>
      [parseSize, parseFill, parsePrice, parseCurrency]
        .map(parse => parse(text))
        .every(result => 'value' in result !== 'error' in result),
    ),
    {seed: 5, numRuns: 5000},
  );
});
