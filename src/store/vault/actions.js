import {createAction} from '@reduxjs/toolkit';
import {BOTTLE_DEFAULTS} from '@spritzfolk/rules/bottles';
import {
  expandPrivateFragrance,
  PRIVATE_FRAGRANCE_DEFAULTS,
} from '@spritzfolk/rules/privateFragrances';
import {v4 as generateUuid} from 'uuid';

import {selectVaultFragrance} from './selectors';
import {writesQueued} from './slice';

export const syncRequested = createAction('vault/syncRequested');

/** Payload: `{bottleIds, date}`. Logs the wears and offers to undo them. */
export const wearsRequested = createAction('vault/wearsRequested');

function buildWrite(collection, recordId, fields) {
  return {
    id: generateUuid(),
    collection,
    recordId,
    fields,
    updatedAt: Date.now(),
  };
}

function queueWrite(collection, recordId, fields) {
  return writesQueued({writes: [buildWrite(collection, recordId, fields)]});
}

function pickFields(values, defaults) {
  return Object.fromEntries(
    Object.entries(defaults).map(([name, defaultValue]) => [
      name,
      values[name] ?? defaultValue,
    ]),
  );
}

/** Queues `writes`, after storing those `fragrances` that the Vault lacks. */
function queueWithFragrances(writes, fragrances) {
  return (dispatch, getState) => {
    const fragrancesById = new Map(fragrances.map(entry => [entry.id, entry]));
    const newFragrances = [...fragrancesById.values()].filter(
      ({id}) => !selectVaultFragrance(getState(), id),
    );
    const fragranceWrites = newFragrances
      .filter(fragrance => fragrance.isPrivate)
      .map(fragrance =>
        buildWrite(
          'privateFragrances',
          fragrance.id,
          pickFields(fragrance, PRIVATE_FRAGRANCE_DEFAULTS),
        ),
      );
    dispatch(
      writesQueued({
        writes: [...fragranceWrites, ...writes],
        fragrances: newFragrances.filter(fragrance => !fragrance.isPrivate),
      }),
    );
  };
}

/** Builds a private fragrance. It is saved with the first bottle that uses it. */
export function createPrivateFragrance({id = generateUuid(), ...fields}) {
  return expandPrivateFragrance({
    id,
    ...pickFields(fields, PRIVATE_FRAGRANCE_DEFAULTS),
  });
}

/** @param bottles `[{fragrance, id?, ...fields}]`, oldest first. */
export function addBottles(bottles) {
  const startTime = Date.now() - bottles.length + 1;
  const writes = bottles.map((bottle, index) =>
    buildWrite('bottles', bottle.id ?? generateUuid(), {
      ...pickFields(bottle, BOTTLE_DEFAULTS),
      fragranceId: bottle.fragrance.id,
      createdAt: bottle.createdAt ?? new Date(startTime + index).toISOString(),
    }),
  );
  return queueWithFragrances(
    writes,
    bottles.map(bottle => bottle.fragrance),
  );
}

/** @param changes The changed fields, with `fragrance` in place of its id. */
export function updateBottle(bottleId, {fragrance, ...fields}) {
  if (!fragrance) {
    return queueWrite('bottles', bottleId, fields);
  }
  const write = buildWrite('bottles', bottleId, {
    ...fields,
    fragranceId: fragrance.id,
  });
  return queueWithFragrances([write], [fragrance]);
}

export function deleteBottle(bottleId) {
  return updateBottle(bottleId, {isDeleted: true});
}

export function updatePrivateFragrance(fragranceId, fields) {
  return queueWrite('privateFragrances', fragranceId, fields);
}

/** @param wears `[{id, bottleId, ...changedFields}]`. A new wear needs `date` and `note`. */
export function saveWears(wears) {
  return writesQueued({
    writes: wears.map(({id, ...fields}) => buildWrite('wears', id, fields)),
  });
}

export function deleteWears(wears) {
  return saveWears(
    wears.map(({id, bottleId}) => ({id, bottleId, isDeleted: true})),
  );
}
