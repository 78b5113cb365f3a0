import assert from 'node:assert/strict';
import {test} from 'node:test';

import {formatFragranceName} from '@spritzfolk/rules/fragrances';

import {createLibraryIndex} from '../../../server/features/vaultImport/matching/libraryIndex.js';
import {matchFragrance} from '../../../server/features/vaultImport/matching/matcher.js';

function createHouse(house, houseAliases, entries) {
  return entries.map(([name, concentration, fields]) => ({
    houseId: house,
    house,
    houseAliases,
    name,
    concentration,
    kind: 'fragrance',
    popularity: 3,
    year: null,
    notes: [],
    labelKeywords: [],
    ...fields,
  }));
}

const library = await createLibraryIndex([
  ...createHouse(
    'Dior',
    ['Christian Dior'],
    [
      ['Sauvage', 'EDP'],
      ['Sauvage', 'EDT', {popularity: 5, year: 2015}],
      ['Eau Sauvage', 'EDT'],
      ['Dior Homme Intense', 'EDP', {labelKeywords: ['dhi']}],
    ],
  ),
  ...createHouse(
    'Creed',
    [],
    [
      ['Aventus', 'EDP', {popularity: 5}],
      ['Aventus for Her', 'EDP'],
    ],
  ),
  ...createHouse(
    'Dolce & Gabbana',
    ['D&G'],
    [
      ['The One', 'EDP'],
      ['The One for Men', 'EDP'],
      ['Intenso', 'EDP'],
    ],
  ),
  ...createHouse(
    'Tom Ford',
    [],
    [['Tobacco Vanille', 'EDP', {labelKeywords: ['private blend']}]],
  ),
  ...createHouse(
    'Ralph Lauren',
    ['Polo Ralph Lauren'],
    [
      ['Polo Blue', 'EDT'],
      ['Ralph Lauren Blue', 'EDT'],
    ],
  ),
  ...createHouse(
    'Jo Malone',
    [],
    [
      ['Grapefruit', 'EDC', {popularity: 5, notes: ['grapefruit']}],
      ['Grapefruit', null, {kind: 'candle'}],
    ],
  ),
  ...createHouse('Escentric Molecules', [], [['Molecule 01', 'EDT']]),
]);

const MATCHED_ROWS = [
  [
    'a concentration in the name',
    'Dior',
    'Sauvage Eau de Parfum',
    'Sauvage EDP',
  ],
  ['an alias of the house', 'Christian Dior', 'eau sauvage', 'Eau Sauvage EDT'],
  ['a misspelled house', 'Dolce and Gabanna', 'Intenso', 'Intenso EDP'],
  ['a trade word after the house', 'Creed Perfumes', 'Aventus', 'Aventus EDP'],
  ['a misspelled name', 'Creed', 'Aventis', 'Aventus EDP'],
  ['an English spelling', 'Tom Ford', 'Tobacco Vanilla', 'Tobacco Vanille EDP'],
  [
    'the house left out of the name',
    'Dior',
    'Homme Intense',
    'Dior Homme Intense EDP',
  ],
  ['the house repeated in the name', 'Creed', 'Creed Aventus', 'Aventus EDP'],
  ['a glued concentration', 'Dior', 'SauvageEDP', 'Sauvage EDP'],
  [
    'a misspelled concentration',
    'Dior',
    'Sauvage eau de toillete',
    'Sauvage EDT',
  ],
  ['a nickname', 'Dior', 'DHI', 'Dior Homme Intense EDP'],
  [
    'a line after the house',
    'Tom Ford Private Blend',
    'Tobacco Vanille',
    'Tobacco Vanille EDP',
  ],
  ['a line before the house', 'Polo Ralph Lauren', 'Blue', 'Polo Blue EDT'],
  [
    'another wording of the gender',
    'D&G',
    'The One Pour Homme',
    'The One for Men EDP',
  ],
  ['an implied gender', 'Creed', 'Aventus for Men', 'Aventus EDP'],
  ['packaging words', 'Creed', 'Aventus tester', 'Aventus EDP'],
  ['the release year', 'Dior', 'Sauvage (2015)', 'Sauvage EDT'],
  ['a remark in parentheses', 'Creed', 'Aventus (gift)', 'Aventus EDP'],
  ['no kind', 'Jo Malone', 'Grapefruit', 'Grapefruit EDC'],
  ['the word candle', 'Jo Malone', 'Grapefruit Candle', 'Grapefruit Candle'],
  ['the house first in one cell', '', 'Dior - Sauvage EDP', 'Sauvage EDP'],
  [
    'the house last in one cell',
    '',
    'Grapefruit Cologne by Jo Malone',
    'Grapefruit EDC',
  ],
  ['only a famous name', '', 'Aventus', 'Aventus EDP'],
];

for (const [description, house, name, expectedName] of MATCHED_ROWS) {
  test(`a row with ${description} matches`, () => {
    const {fragrance, problem} = matchFragrance(library, {house, name});
    assert.equal(problem, null);
    assert.equal(formatFragranceName(fragrance), expectedName);
  });
}

const DOUBTFUL_ROWS = [
  ['a missing flanker', 'Dior', 'Sauvage Elixir', 'Sauvage'],
  ['a missing flanker named Cologne', 'Creed', 'Aventus Cologne', 'Aventus'],
  ['a missing pillar', 'Dior', 'Dior Homme', 'Dior Homme Intense'],
  ['a missing concentration', 'Dior', 'Sauvage Parfum', 'Sauvage'],
  ['another number', 'Escentric Molecules', 'Molecule 02', 'Molecule 01'],
  ['another year', 'Dior', 'Sauvage 2024', 'Sauvage'],
  [
    'a real word one letter away',
    'Dior',
    'Homme Intenso',
    'Dior Homme Intense',
  ],
  [
    'a gender that the library does not state',
    'Dior',
    'Eau Sauvage for Women',
    'Eau Sauvage',
  ],
  ['a name that both genders use', 'D&G', 'The One', 'The One'],
  ['a name marked as a clone', 'Creed', 'Aventus (clone)', 'Aventus'],
  ['a house marked as a clone', 'Creed clone', 'Aventus', 'Aventus'],
  ['a note with no house', '', 'Grapefruit', 'Grapefruit'],
];

for (const [description, house, name, candidateName] of DOUBTFUL_ROWS) {
  test(`${description} is doubtful`, () => {
    const {fragrance, candidates, problem} = matchFragrance(library, {
      house,
      name,
    });
    assert.equal(fragrance, null);
    assert.equal(candidates[0].name, candidateName);
    assert.ok(problem);
  });
}

for (const query of [
  {house: 'Dior', name: 'Aventus'},
  {house: 'Backyard Blends', name: 'Aventus'},
  {house: '', name: 'Backyard Blends Aventus'},
]) {
  test(`a namesake of another house does not match: ${JSON.stringify(query)}`, () => {
    assert.deepEqual(matchFragrance(library, query), {
      fragrance: null,
      candidates: [],
      problem: 'Not in the library.',
    });
  });
}

test('an assumed concentration is reported with its alternatives', () => {
  const match = matchFragrance(library, {house: 'Dior', name: 'Sauvage'});
  assert.equal(match.fragrance.concentration, 'EDT');
  assert.deepEqual(match.candidates.map(formatFragranceName), [
    'Sauvage EDT',
    'Sauvage EDP',
  ]);
  assert.match(match.problem, /No concentration given/);
});

test('a stated gender selects between namesakes', () => {
  const query = {house: 'D&G', name: 'The One', gender: 'male'};
  assert.equal(
    matchFragrance(library, query).fragrance.name,
    'The One for Men',
  );
});
