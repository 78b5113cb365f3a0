import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  findConcentration,
  joinAdjacentTokens,
  tokenizeName,
} from '@spritzfolk/rules/nameTokens';

const SPELLINGS_BY_TOKENS = {
  'no 5': ['N°5', 'Nº 5', '№5', 'No. 5', 'no.05', 'NO5', '#5', 'Number 5'],
  'terre d hermes': ['Terre d’Hermès', "TERRE D'HERMES", 'Terre d´Hermes'],
  'badee al oud': ["Bade'e Al Oud", 'badee al-oud'],
  'dolce and gabbana': ['Dolce&Gabbana', 'Dolce + Gabbana'],
  'vitriol d oeillet': ["Vitriol d'Œillet"],
  '9 pm': ['9pm', '9 PM™'],
  'y edp': ['Y Eau de Parfum', 'Y (EdP)', 'y eau-de-parfum'],
  'ani extrait': ['Ani Extrait de Parfum'],
  خمرة: ['خمرة'],
};

for (const [expected, spellings] of Object.entries(SPELLINGS_BY_TOKENS)) {
  test(`every spelling of "${expected}" gives the same tokens`, () => {
    for (const spelling of spellings) {
      assert.equal(tokenizeName(spelling).join(' '), expected, spelling);
    }
  });
}

test('text without letters or digits has no tokens', () => {
  assert.deepEqual(tokenizeName(' … 🌸 '), []);
});

test('a concentration phrase outranks "Parfum" in the name', () => {
  const tokens = tokenizeName('Le Male Le Parfum Eau de Parfum');
  assert.equal(findConcentration(tokens), 'EDP');
});

test('"Eau de" in a name is not a concentration', () => {
  assert.equal(findConcentration(tokenizeName('Eau de Cartier')), null);
});

test('adjacent tokens join in pairs', () => {
  assert.deepEqual(joinAdjacentTokens(['l', 'homme', 'ideal']), [
    'lhomme',
    'hommeideal',
  ]);
});
