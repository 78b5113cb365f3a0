import {weakMapMemoize} from '@reduxjs/toolkit';
import {FORMAT_LABELS, GONE_STATUSES} from '@spritzfolk/rules/bottles';
import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {formatFragranceName, TIERS} from '@spritzfolk/rules/fragrances';
import {foldText} from '@spritzfolk/rules/text';

import {capitalize} from '../../../format';

const STRONG_DIMENSION_VALUE = 0.7;

export const SHELVES = [
  {key: 'owned', label: 'Owned', statuses: ['owned']},
  {key: 'wishlist', label: 'Wishlist', statuses: ['wishlist']},
  {key: 'gone', label: 'Gone', statuses: GONE_STATUSES},
];

/** The chosen option labels, by the `key` of their group in `FILTER_GROUPS`. */
export const NO_FILTERS = {traits: [], formats: [], dimensions: [], tiers: []};

export const DEFAULT_VIEW = {
  ...NO_FILTERS,
  shelfKey: 'owned',
  sortKey: 'added',
  searchText: '',
};

/** Dropping punctuation lets "lhomme" find "L’Homme". */
function foldForSearch(text) {
  return foldText(text).replace(/['’.°-]/g, '');
}

const getNameKey = weakMapMemoize(fragrance =>
  foldText(formatFragranceName(fragrance)),
);
const getHouseKey = weakMapMemoize(
  fragrance => `${foldText(fragrance.house)}\n${getNameKey(fragrance)}`,
);
const getSearchKey = weakMapMemoize(({fragrance, notes}) =>
  foldForSearch(
    [
      fragrance.house,
      formatFragranceName(fragrance),
      ...fragrance.accords,
      ...fragrance.notes,
      notes,
    ].join(' '),
  ),
);

function getLastWearDate(bottle) {
  return bottle.wears[0]?.date ?? '';
}

export const SORTS = {
  added: {
    label: 'Recently added',
    getKey: bottle => bottle.createdAt,
    isDescending: true,
  },
  oldest: {label: 'First added', getKey: bottle => bottle.createdAt},
  name: {label: 'Name', getKey: bottle => getNameKey(bottle.fragrance)},
  house: {label: 'House', getKey: bottle => getHouseKey(bottle.fragrance)},
  leastRecent: {label: 'Least recently worn', getKey: getLastWearDate},
  mostRecent: {
    label: 'Recently worn',
    getKey: getLastWearDate,
    isDescending: true,
  },
  wearCount: {
    label: 'Most worn',
    getKey: bottle => bottle.wears.length,
    isDescending: true,
  },
  value: {
    label: 'Highest value',
    getKey: bottle => bottle.value ?? -1,
    isDescending: true,
  },
  fill: {label: 'Lowest fill', getKey: bottle => bottle.fillPct},
};

/** A bottle must match one chosen option of every group that has any. */
export const FILTER_GROUPS = [
  {
    key: 'traits',
    title: 'Show',
    options: [
      {label: 'Favourites', matches: bottle => bottle.isFavorite},
      {label: 'Running low', matches: bottle => bottle.isLow},
      {label: 'Never worn', matches: bottle => bottle.wears.length === 0},
      {label: 'No estimate', matches: bottle => bottle.value === null},
    ],
  },
  {
    key: 'formats',
    title: 'Type',
    options: Object.entries(FORMAT_LABELS).map(([format, label]) => ({
      label: `${label}s`,
      matches: bottle => bottle.format === format,
    })),
  },
  {
    key: 'dimensions',
    title: 'Character',
    options: DIMENSIONS.map((label, index) => ({
      label,
      matches: ({fragrance}) =>
        fragrance.dims?.[index] >= STRONG_DIMENSION_VALUE,
    })),
  },
  {
    key: 'tiers',
    title: 'Tier',
    options: TIERS.map(tier => ({
      label: capitalize(tier),
      matches: ({fragrance}) => fragrance.tier === tier,
    })),
  },
];

export function countFilters(view) {
  return FILTER_GROUPS.flatMap(({key}) => view[key]).length;
}

export function filterBottles(bottles, view) {
  const {shelfKey, searchText} = view;
  const {statuses} = SHELVES.find(shelf => shelf.key === shelfKey);
  const words = foldForSearch(searchText).split(/\s+/).filter(Boolean);
  const chosenGroups = FILTER_GROUPS.map(({key, options}) =>
    options.filter(option => view[key].includes(option.label)),
  ).filter(options => options.length > 0);
  return bottles.filter(
    bottle =>
      statuses.includes(bottle.status) &&
      chosenGroups.every(options =>
        options.some(({matches}) => matches(bottle)),
      ) &&
      words.every(word => getSearchKey(bottle).includes(word)),
  );
}

export function listShelfIds(bottles, view) {
  const {getKey, isDescending} = SORTS[view.sortKey];
  const direction = isDescending ? -1 : 1;
  return filterBottles(bottles, view)
    .map(bottle => ({id: bottle.id, key: getKey(bottle)}))
    .sort((a, b) => direction * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({id}) => id);
}
