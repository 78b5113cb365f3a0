import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {listPopularFragrances} from '../../../server/features/library/popular.js';
import {searchFragrances} from '../../../server/features/library/search.js';
import {assertProperty} from '../../support/properties.js';
import {readShippedCatalog} from '../../support/shippedCatalog.js';

const catalog = await readShippedCatalog();

const AVENTUS = 'creed-aventus-edp';
const BACCARAT_ROUGE = 'maison-francis-kurkdjian-baccarat-rouge-540-edp';
const FIRST_RESULTS = [
  ['no accents', 'hermes terre', 'hermes-terre-dhermes-edt'],
  ['any case and word order', 'AVENTUS creed', AVENTUS],
  ['a house alias', 'ysl y edp', 'yves-saint-laurent-y-edp'],
  ['a nickname', 'br540', BACCARAT_ROUGE],
  ['a number sign', 'no 5', 'chanel-no-5-edp'],
  ['a wrong letter', 'aventis', AVENTUS],
  ['swapped letters', 'cered', AVENTUS],
  ['a wrong first letter', 'zerjoff naxos', 'xerjoff-naxos-edp'],
  ['a typo in an unfinished word', 'bacara', BACCARAT_ROUGE],
  ['no apostrophe', 'prada lhomme', 'prada-lhomme-edt'],
  ['joined words', 'tomford oudwood', 'tom-ford-oud-wood-edp'],
  ['a split word', 'flower bomb', 'viktor-and-rolf-flowerbomb-edp'],
  ['a number as a word', 'one million', 'rabanne-1-million-edt'],
  ['a concentration in full', 'sauvage eau de parfum', 'dior-sauvage-edp'],
  ['a translated gender', 'eros for women', 'versace-eros-pour-femme-edp'],
  ['a shop listing', 'Aventus by Creed for Men 3.3 fl oz spray', AVENTUS],
  ['an unknown word', 'creed aventus tester', AVENTUS],
  ['a full name that is less known', 'eau sauvage', 'dior-eau-sauvage-edt'],
  ['a house alone', 'mfk', BACCARAT_ROUGE],
  [
    'a kind',
    'fireplace candle margiela',
    'maison-margiela-by-the-fireplace-candle',
  ],
];

function searchIds(text) {
  return searchFragrances(catalog, text).map(({id}) => id);
}

for (const [description, text, expectedId] of FIRST_RESULTS) {
  test(`search accepts ${description}: "${text}"`, () => {
    assert.equal(searchIds(text)[0], expectedId);
  });
}

test('each of the best-known entries is first for its own name', () => {
  const missedEntries = catalog.fragrances
    .filter(({popularity}) => popularity === 5)
    .filter(
      ({id, house, name, concentration, kind}) =>
        searchIds(`${house} ${name} ${concentration ?? kind}`)[0] !== id,
    );
  assert.deepEqual(missedEntries, []);
});

test('a fragrance stays in the first five results while it is typed', () => {
  const text = 'aventus eau de parfum';
  for (let length = 2; length <= text.length; length++) {
    const typedText = text.slice(0, length);
    assert.ok(searchIds(typedText).slice(0, 5).includes(AVENTUS), typedText);
  }
});

test('a correctly spelt word lists no near-misses', () => {
  const houses = searchFragrances(catalog, 'yara').map(({house}) => house);
  assert.deepEqual(new Set(houses), new Set(['Lattafa']));
});

test('a name that the library lacks finds nothing', () => {
  assert.deepEqual(searchIds('creed qwertyuiop'), []);
});

test('text without words finds nothing', () => {
  assert.deepEqual(searchIds('?! 🌸'), []);
});

test('any text gives at most one page', () => {
  assertProperty(
    fc.property(
      fc.oneof(fc.string(), fc.string({unit: 'binary'})),
      text => searchIds(text).length <= 20,
    ),
  );
});

test('popular fragrances of a tier are wearable and of that tier', () => {
  const popular = listPopularFragrances(catalog, 'niche');
  assert.deepEqual(
    new Set(popular.map(({tier, kind}) => `${tier} ${kind}`)),
    new Set(['niche fragrance']),
  );
});

test('the first ten popular fragrances are from ten houses', () => {
  const houses = listPopularFragrances(catalog).map(({house}) => house);
  assert.equal(new Set(houses.slice(0, 10)).size, 10);
});
