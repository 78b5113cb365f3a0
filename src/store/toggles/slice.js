import {createSlice} from '@reduxjs/toolkit';

import {computeToggleCount, TOGGLES} from './definitions';

export function getToggleKey({name, targetId}) {
  return `${name}/${targetId}`;
}

/**
 * The values that the member has asked for and the server has not confirmed.
 * They overlay the entities, so a rollback only removes the entry.
 * Every payload is `{name, targetId, isOn}`.
 */
const togglesSlice = createSlice({
  name: 'toggles',
  initialState: {},
  reducers: {
    toggleRequested(state, {payload}) {
      state[getToggleKey(payload)] = payload.isOn;
    },
    toggleConfirmed(state, {payload}) {
      if (state[getToggleKey(payload)] === payload.isOn) {
        delete state[getToggleKey(payload)];
      }
    },
    toggleFailed(state, {payload}) {
      delete state[getToggleKey(payload)];
    },
  },
});

export const {toggleConfirmed, toggleFailed, toggleRequested} =
  togglesSlice.actions;

export function selectPendingValue(state, target) {
  return state.toggles[getToggleKey(target)];
}

export function selectToggleState(state, target) {
  const {entityType, flagField} = TOGGLES[target.name];
  const entity = state.entities[entityType][target.targetId] ?? {};
  const isOn = selectPendingValue(state, target) ?? Boolean(entity[flagField]);
  return {isOn, count: computeToggleCount(entity, target.name, isOn)};
}

export default togglesSlice.reducer;
