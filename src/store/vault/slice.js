import {createSlice, original} from '@reduxjs/toolkit';

import {vaultApi} from '../../queries/vault';

/**
 * The records are the server's. The member's unconfirmed changes are in `queue`
 * and the selectors overlay them, so a pull can never overwrite one.
 */
function createInitialState() {
  return {
    storageStatus: 'restoring',
    bottles: {},
    wearsByBottleId: {},
    privateFragrances: {},
    fragrances: {},
    // Each entry is `{write, sequence, rejection?}`.
    queue: [],
    checkpoint: {
      revision: 0,
      commitId: null,
      libraryVersion: null,
      serverTime: 0,
      hasPulledAll: false,
    },
    valueSnapshots: [],
    syncErrorMessage: null,
    isRefreshing: false,
  };
}

// Keeping an unchanged record's identity keeps its card from re-rendering.
function storeRecord(recordsById, record) {
  if (recordsById[record.id]?.revision !== record.revision) {
    recordsById[record.id] = record;
  }
}

function storeFragrances(state, fragrances) {
  for (const fragrance of fragrances) {
    const stored = state.fragrances[fragrance.id];
    if (!stored || JSON.stringify(stored) !== JSON.stringify(fragrance)) {
      state.fragrances[fragrance.id] = fragrance;
    }
  }
}

function storeRecords(state, {bottles, wears, privateFragrances, fragrances}) {
  storeFragrances(state, fragrances);
  for (const fragrance of privateFragrances) {
    storeRecord(state.privateFragrances, fragrance);
  }
  for (const bottle of bottles) {
    storeRecord(state.bottles, bottle);
  }
  for (const wear of wears) {
    state.wearsByBottleId[wear.bottleId] ??= {};
    storeRecord(state.wearsByBottleId[wear.bottleId], wear);
  }
}

function storePage(state, page) {
  storeRecords(state, page);
  state.checkpoint.revision = page.revision;
  state.checkpoint.commitId = page.commitId;
  state.checkpoint.serverTime = page.serverTime;
  state.checkpoint.libraryVersion ??= page.libraryVersion;
  state.checkpoint.hasPulledAll ||= !page.hasMore;
}

function concatQueues(firstEntries, secondEntries) {
  const entriesById = new Map(
    [...firstEntries, ...secondEntries].map(entry => [entry.write.id, entry]),
  );
  return [...entriesById.values()].map((entry, index) => ({
    ...entry,
    sequence: index + 1,
  }));
}

// `original` avoids an Immer proxy for each entry of a long queue.
function updateQueue(state, updateEntry) {
  state.queue = original(state).queue.flatMap(updateEntry);
}

function rejectEntry({write, sequence}, {code, message}, serverTime) {
  // A retry must not outweigh edits made meanwhile, even from a fast clock.
  const updatedAt = Math.min(write.updatedAt, serverTime - 1);
  return {write: {...write, updatedAt}, sequence, rejection: {code, message}};
}

const vaultSlice = createSlice({
  name: 'vault',
  initialState: createInitialState,
  reducers: {
    restoreRequested(state) {
      state.storageStatus = 'restoring';
    },
    restoreFailed(state) {
      state.storageStatus = 'failed';
    },
    /** Payload: the result of the Vault storage's `load`. */
    vaultRestored(previousState, {payload: {queue, metadata, ...records}}) {
      // A write may have been queued while the storage was being read.
      const {queue: unsavedQueue, fragrances} = original(previousState);
      const state = {
        ...createInitialState(),
        ...metadata,
        fragrances: {...fragrances},
        queue: concatQueues(queue, unsavedQueue),
      };
      storeRecords(state, records);
      return {...state, storageStatus: 'restored'};
    },
    /** Payload: `{writes, fragrances?}`. See actions.js. */
    writesQueued(state, {payload: {writes, fragrances = []}}) {
      const {queue, checkpoint} = original(state);
      let previous = queue.at(-1);
      const entries = writes.map(write => {
        // On a slow clock, an edit must still outweigh what this phone has seen.
        const updatedAt = Math.max(
          write.updatedAt,
          checkpoint.serverTime + 1,
          (previous?.write.updatedAt ?? 0) + 1,
        );
        const sequence = (previous?.sequence ?? 0) + 1;
        previous = {write: {...write, updatedAt}, sequence};
        return previous;
      });
      state.queue = [...queue, ...entries];
      storeFragrances(state, fragrances);
    },
    /** Payload: the server's response, and the `writes` that it answers. */
    writesSettled(state, {payload}) {
      const {writes, rejections, serverTime} = payload;
      const sentIds = new Set(writes.map(write => write.id));
      updateQueue(state, entry => {
        if (!sentIds.has(entry.write.id)) {
          return entry;
        }
        const rejection = rejections.find(
          ({writeId}) => writeId === entry.write.id,
        );
        return rejection ? rejectEntry(entry, rejection, serverTime) : [];
      });
      storeRecords(state, payload);
      state.checkpoint.commitId = payload.commitId;
      state.checkpoint.serverTime = serverTime;
    },
    writeRejected(state, {payload: {writeId, rejection}}) {
      updateQueue(state, entry =>
        entry.write.id === writeId ? {...entry, rejection} : entry,
      );
    },
    rejectedWritesRetried(state) {
      updateQueue(state, ({write, sequence}) => ({write, sequence}));
    },
    writesDiscarded(state, {payload: writeIds}) {
      updateQueue(state, entry =>
        writeIds.includes(entry.write.id) ? [] : entry,
      );
    },
    changesPulled(state, {payload: page}) {
      storePage(state, page);
    },
    /** Replaces the records with those in `pages`, and queues `lostWrites` first. */
    vaultRebased(state, {payload: {pages, lostWrites}}) {
      state.queue = concatQueues(
        lostWrites.map(write => ({write})),
        original(state).queue,
      );
      state.bottles = {};
      state.wearsByBottleId = {};
      state.privateFragrances = {};
      pages.forEach(page => storePage(state, page));
    },
    fragrancesPulled(state, {payload: {fragrances, libraryVersion}}) {
      storeFragrances(state, fragrances);
      state.checkpoint.libraryVersion = libraryVersion;
    },
    refreshRequested(state) {
      state.isRefreshing = true;
    },
    syncFinished(state, {payload: errorMessage}) {
      state.syncErrorMessage = errorMessage;
      state.isRefreshing = false;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      vaultApi.endpoints.getValueHistory.matchFulfilled,
      (state, {payload}) => {
        state.valueSnapshots = payload.items;
      },
    ),
});

export const {
  changesPulled,
  fragrancesPulled,
  refreshRequested,
  rejectedWritesRetried,
  restoreFailed,
  restoreRequested,
  syncFinished,
  vaultRebased,
  vaultRestored,
  writeRejected,
  writesDiscarded,
  writesQueued,
  writesSettled,
} = vaultSlice.actions;

export default vaultSlice.reducer;
