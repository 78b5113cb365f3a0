import {
  DEFAULT_VIEW,
  listShelfIds,
} from '../../../src/screens/Vault/shelf/shelfView';
import {FRAGRANCES} from '../../fakeApi/fragrances';

function createBottle(id, fields) {
  return {
    id,
    fragrance: FRAGRANCES[0],
    status: 'owned',
    format: 'bottle',
    notes: '',
    wears: [],
    ...fields,
  };
}

function listIds(bottles, view) {
  return listShelfIds(bottles, {...DEFAULT_VIEW, ...view});
}

test('least recently worn starts with the bottles never worn', () => {
  const bottles = [
    createBottle('recent', {
      wears: [{date: '2026-08-10'}, {date: '2020-01-01'}],
    }),
    createBottle('never'),
    createBottle('old', {wears: [{date: '2025-01-01'}]}),
  ];
  expect(listIds(bottles, {sortKey: 'leastRecent'})).toEqual([
    'never',
    'old',
    'recent',
  ]);
});

test('filters widen within a group and narrow across groups', () => {
  const bottles = [
    createBottle('decant', {format: 'decant', isFavorite: true}),
    createBottle('sample', {format: 'sample', isFavorite: true}),
    createBottle('other-sample', {format: 'sample'}),
    createBottle('bottle', {isFavorite: true}),
  ];
  const filters = {formats: ['Decants', 'Samples'], traits: ['Favourites']};
  expect(listIds(bottles, filters)).toEqual(['decant', 'sample']);
});

test('search ignores punctuation and word order', () => {
  const fragrance = {...FRAGRANCES[0], house: 'Prada', name: 'L’Homme'};
  const bottles = [createBottle('prada', {fragrance}), createBottle('creed')];
  expect(listIds(bottles, {searchText: "l'homme prada"})).toEqual(['prada']);
});
