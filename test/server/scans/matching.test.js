import assert from 'node:assert/strict';
import {test} from 'node:test';

import {MAX_SCAN_CANDIDATES} from '@spritzfolk/rules/scans';

import {buildLabelIndex} from '../../../server/features/scans/matching/labelIndex.js';
import {findLabelSize} from '../../../server/features/scans/matching/labelSize.js';
import {matchLabel} from '../../../server/features/scans/matching/matcher.js';
import {
  convertToSymbol,
  createStep,
  decodeSteps,
} from '../../../server/features/scans/ocr/decoding.js';
import {readShippedCatalog} from '../../support/shippedCatalog.js';

const catalog = await readShippedCatalog();
const index = buildLabelIndex(catalog.fragrances);

/** A line as the model gives it when it is certain of every character. */
function createLine(text) {
  const steps = [...text]
    .flatMap(character => ['', character, ''])
    .map(character =>
      createStep([
        {character, symbol: convertToSymbol(character), probability: 1},
      ]),
    );
  return {...decodeSteps(steps), box: {height: 30}, centerDistance: 0};
}

/** Slashes separate the lines of `text`. */
function matchText(text, strips = []) {
  const result = matchLabel(index, text.split(' / ').map(createLine), [
    strips.map(createLine),
  ]);
  return {...result, candidates: result.candidateIds.map(catalog.getFragrance)};
}

const NAME_CASES = [
  ['a pillar', 'SAUVAGE / Dior', 'Sauvage'],
  ['a flanker', 'SAUVAGE / ELIXIR / Dior', 'Sauvage Elixir'],
  ['a name without its house', 'KHAMRAH', 'Khamrah'],
  ['misread letters', 'CREFD / AVEMTUS', 'Aventus'],
  ['glued words', 'TOMFORD / OUDWOOD', 'Oud Wood'],
  ['spaced capitals', 'C R E E D / V I K I N G', 'Viking'],
  ['accents and an elision', "TERRE D'HERMES", "Terre d'Hermès"],
  ['an ampersand', 'JO MALONE / Myrrh & Tonka', 'Myrrh & Tonka'],
  ['a number', 'N°19 / CHANEL / PARIS / EAU DE PARFUM', 'N°19'],
  ['a leading zero', 'MOLECULE 02', 'Molecule 02'],
  ['a flanker’s clipped word', 'LACK / OPIUM', 'Black Opium'],
  ['a house’s alias', 'YSL / Y', 'Y'],
  ['a label keyword', 'diptyque / FIG TREE', 'Figuier'],
  ['a name that is the house’s', 'Chloé / EAU DE PARFUM', 'Chloé'],
  [
    'a name beside an address',
    'diptyque / 34 boulevard saint germain / TAM DAO',
    'Tam Dao',
  ],
];

for (const [description, text, expectedName] of NAME_CASES) {
  test(`matches ${description}`, () => {
    assert.equal(matchText(text).candidates[0]?.name, expectedName);
  });
}

test('the concentration on the label comes first among namesakes', () => {
  const firstIds = ['EAU DE TOILETTE', 'EAU DE PARFUM', 'PARFUM'].map(
    text => matchText(`SAUVAGE / ${text}`).candidateIds[0],
  );
  assert.deepEqual(firstIds, [
    'dior-sauvage-edt',
    'dior-sauvage-edp',
    'dior-sauvage-parfum',
  ]);
});

test('a flanker follows its pillar, because labels omit "Pour Homme"', () => {
  const names = matchText('SCANDAL').candidates.map(({name}) => name);
  assert.equal(names[0], 'Scandal');
  assert.ok(names.includes('Scandal Pour Homme'));
});

test('a keyword that respells the name does not outweigh the concentration', () => {
  assert.equal(
    matchText("J'adore / EAU DE TOILETTE").candidateIds[0],
    'dior-jadore-edt',
  );
});

test('a candle is told from the fragrance of the same name', () => {
  const text = 'JO MALONE / Pomegranate Noir';
  assert.equal(matchText(text).candidates[0].kind, 'fragrance');
  assert.equal(
    matchText(`${text} / Scented Candle`).candidates[0].kind,
    'candle',
  );
});

test('fragments in strips spell a scattered name', () => {
  const {candidates} = matchText('diptyque', ['OY', '', 'ED', '', 'DO']);
  assert.equal(candidates[0].name, 'Oyédo');
});

test('the bottle in the center beats one at the edge', () => {
  const edgeLine = {...createLine('AVENTUS'), centerDistance: 0.9};
  const lines = [edgeLine, createLine('CREED'), createLine('VIKING')];
  assert.equal(matchLabel(index, lines).candidateIds[0], 'creed-viking-edp');
});

test('a house alone gives its best-known fragrances, each name once', () => {
  const {candidates, isNameRead} = matchText('CHANEL / PARIS');
  assert.equal(isNameRead, false);
  assert.equal(
    new Set(candidates.map(({name}) => name)).size,
    MAX_SCAN_CANDIDATES,
  );
  assert.ok(
    candidates.every(
      ({house, popularity}) => house === 'Chanel' && popularity >= 3,
    ),
  );
});

for (const text of [
  'EAU DE PARFUM / NATURAL SPRAY / 100 ml / PARIS',
  'Heavy rain is expected over the weekend',
  'TOMATO KETCHUP / Shake well before use',
]) {
  test(`"${text}" gives no candidates`, () => {
    assert.deepEqual(matchText(text).candidateIds, []);
  });
}

const SIZE_CASES = [
  ['e100ML3.4FL.OZ', 100],
  ['SOML', 50],
  ['7,5 m1', 7.5],
  ['1,7 FL.0Z.', 50],
  ['3.4 FL.OZ. 100 ml', 100],
  ['Baccarat Rouge 540', null],
  ['1.7 FL.OZ. 2 ml', null],
  ['1 Million', null],
];

for (const [text, expectedSizeMl] of SIZE_CASES) {
  test(`the size in "${text}" is ${expectedSizeMl}`, () => {
    assert.equal(findLabelSize([createLine(text)]), expectedSizeMl);
  });
}
