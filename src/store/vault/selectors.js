import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {
  compareByCreation,
  estimateValue,
  findReadOnlyIds,
  FREE_BOTTLE_LIMIT,
  isLowJuice,
  isOwned,
} from '@spritzfolk/rules/bottles';
import {expandPrivateFragrance} from '@spritzfolk/rules/privateFragrances';
import {shallowEqual} from 'react-redux';

import {selectIsPro} from '../session/slice';
import {groupBy} from './groupBy';
import {overlayWrites} from './overlay';

const NO_WEARS = {};
/** Selector options that keep the last array while its items are the same. */
const STABLE_ARRAY = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};

export const selectVault = state => state.vault;
export const selectCheckpoint = state => state.vault.checkpoint;
/** Pending and rejected writes alike. */
export const selectUnsyncedCount = state => state.vault.queue.length;

export const selectPendingWrites = createSelector(
  [state => state.vault.queue],
  queue => queue.filter(entry => !entry.rejection).map(entry => entry.write),
);

export const selectRejectedEntries = createSelector(
  [state => state.vault.queue],
  queue => queue.filter(entry => entry.rejection),
  STABLE_ARRAY,
);

function createWriteSelector(collection) {
  return createSelector(
    [selectPendingWrites],
    writes => writes.filter(write => write.collection === collection),
    STABLE_ARRAY,
  );
}

/** By id, with deleted ones and without derived fields. */
export const selectBottleRecords = createSelector(
  [state => state.vault.bottles, createWriteSelector('bottles')],
  overlayWrites,
);

const expandOnce = weakMapMemoize(expandPrivateFragrance);

const selectPrivateFragrancesById = createSelector(
  [
    state => state.vault.privateFragrances,
    createWriteSelector('privateFragrances'),
  ],
  (recordsById, writes) =>
    Object.fromEntries(
      Object.values(overlayWrites(recordsById, writes)).map(record => [
        record.id,
        expandOnce(record),
      ]),
    ),
);

/** Those that have not joined the library. */
export const selectPrivateFragrances = createSelector(
  [selectPrivateFragrancesById],
  fragrancesById =>
    Object.values(fragrancesById).filter(({mergedIntoId}) => !mergedIntoId),
);

export function selectVaultFragrance(state, fragranceId) {
  return (
    state.vault.fragrances[fragranceId] ??
    selectPrivateFragrancesById(state)[fragranceId]
  );
}

const selectWearWritesByBottleId = createSelector(
  [createWriteSelector('wears')],
  writes => groupBy(writes, write => write.fields.bottleId),
);

function compareWearsByRecency(a, b) {
  const key = a.date === b.date ? 'id' : 'date';
  return a[key] < b[key] ? 1 : -1;
}

const listWears = weakMapMemoize((wearsById, ...writes) =>
  Object.values(overlayWrites(wearsById, writes))
    .filter(wear => !wear.isDeleted)
    .sort(compareWearsByRecency),
);

const expandBottle = weakMapMemoize((record, fragrance, wears, isReadOnly) => ({
  ...record,
  fragrance,
  wears,
  isReadOnly,
  value: estimateValue(record, fragrance),
  isLow: isLowJuice(record),
}));

const selectUndeletedRecords = createSelector([selectBottleRecords], records =>
  Object.values(records)
    .filter(record => !record.isDeleted)
    .sort(compareByCreation),
);

const selectReadOnlyIds = createSelector(
  [selectUndeletedRecords, selectIsPro],
  (records, isPro) => findReadOnlyIds(isPro ? [] : records),
);

/**
 * Bottles of every status, oldest first, each with `fragrance`, `wears` (newest
 * first), `value`, `isLow` and `isReadOnly`. An unchanged one keeps its identity.
 */
export const selectBottles = createSelector(
  [
    selectUndeletedRecords,
    selectReadOnlyIds,
    state => state.vault.fragrances,
    selectPrivateFragrancesById,
    state => state.vault.wearsByBottleId,
    selectWearWritesByBottleId,
  ],
  (records, readOnlyIds, fragrances, privateFragrances, wears, wearWrites) =>
    records.flatMap(record => {
      const {id, fragranceId} = record;
      const fragrance =
        fragrances[fragranceId] ?? privateFragrances[fragranceId];
      // A private fragrance may come in a later page than its bottle.
      if (!fragrance) {
        return [];
      }
      return expandBottle(
        record,
        fragrance,
        listWears(wears[id] ?? NO_WEARS, ...(wearWrites.get(id) ?? [])),
        readOnlyIds.has(id),
      );
    }),
  STABLE_ARRAY,
);

export const selectOwnedBottles = createSelector(
  [selectBottles],
  bottles => bottles.filter(isOwned),
  STABLE_ARRAY,
);

const selectBottlesById = createSelector(
  [selectBottles],
  bottles => new Map(bottles.map(bottle => [bottle.id, bottle])),
);

export function selectBottle(state, bottleId) {
  return selectBottlesById(state).get(bottleId);
}

export const selectBottlesOfFragrance = createSelector(
  [selectBottles, (_, fragranceId) => fragranceId],
  (bottles, fragranceId) =>
    bottles.filter(bottle => bottle.fragranceId === fragranceId),
);

export function selectFreeSlotCount(state) {
  return selectIsPro(state)
    ? Infinity
    : Math.max(0, FREE_BOTTLE_LIMIT - selectOwnedBottles(state).length);
}
