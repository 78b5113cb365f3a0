import {weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {getMemberKey, readJson, storage} from '../storage';
import {groupBy} from './groupBy';

// Android cannot read a value over 2 MB. The largest record is about 12 kB.
const RECORDS_PER_CHUNK = 64;
// SQLite on older Android versions takes 999 parameters in a statement.
const KEYS_PER_CALL = 500;

/** `getIndex` must be unique within `records`, which bounds a chunk's size. */
function splitIntoChunks(records, getIndex) {
  return groupBy(records, (record, index) =>
    Math.floor(getIndex(record, index) / RECORDS_PER_CHUNK),
  );
}

// A change then rewrites only the chunk that a record leaves and the last one.
function splitByRevision(records) {
  const chunks = splitIntoChunks(records, record => record.revision);
  chunks.forEach(chunk => chunk.sort((a, b) => a.revision - b.revision));
  return chunks;
}

const splitRecords = weakMapMemoize(recordsById =>
  splitByRevision(Object.values(recordsById)),
);
const splitWears = weakMapMemoize(wearsByBottleId =>
  splitByRevision(Object.values(wearsByBottleId).flatMap(Object.values)),
);
const splitFragrances = weakMapMemoize(fragrancesById =>
  splitIntoChunks(Object.values(fragrancesById), (_, index) => index),
);
const splitQueue = weakMapMemoize(queue =>
  splitIntoChunks(queue, entry => entry.sequence),
);

const CHUNK_SPLITTERS = {
  bottles: state => splitRecords(state.bottles),
  wears: state => splitWears(state.wearsByBottleId),
  privateFragrances: state => splitRecords(state.privateFragrances),
  fragrances: state => splitFragrances(state.fragrances),
  queue: state => splitQueue(state.queue),
};

function callInBatches(keys, callback) {
  const batches = groupBy(keys, (_, index) =>
    Math.floor(index / KEYS_PER_CALL),
  );
  return Promise.all([...batches.values()].map(callback));
}

/** Stores a member's Vault state as small chunks, and a manifest that lists them. */
export function createVaultStorage(userId) {
  const getKey = name => getMemberKey(userId, `vault/${name}`);
  const manifestKey = getKey('manifest');
  let storedChunks = new Map();
  let latestState = null;
  let lastSave = Promise.resolve();

  async function load() {
    const {chunkKeys = [], metadata} = (await readJson(manifestKey)) ?? {};
    const batches = await callInBatches(chunkKeys, keys =>
      storage.getMany(keys),
    );
    const textsByKey = Object.assign({}, ...batches);
    const foundKeys = chunkKeys.filter(key => textsByKey[key]);
    storedChunks = new Map(
      foundKeys.map(key => [key, JSON.parse(textsByKey[key])]),
    );
    const collections = Object.keys(CHUNK_SPLITTERS).map(name => [
      name,
      foundKeys
        .filter(key => key.startsWith(getKey(`${name}/`)))
        .flatMap(key => storedChunks.get(key)),
    ]);
    // Without its checkpoint, an incomplete Vault is pulled again from the start.
    const isComplete = foundKeys.length === chunkKeys.length;
    return {
      ...Object.fromEntries(collections),
      metadata: isComplete ? metadata : null,
    };
  }

  function buildChunks(state) {
    return new Map(
      Object.entries(CHUNK_SPLITTERS).flatMap(([name, split]) =>
        [...split(state)].map(([index, chunk]) => [
          getKey(`${name}/${index}`),
          chunk,
        ]),
      ),
    );
  }

  async function writeLatestState() {
    const {checkpoint, valueSnapshots} = latestState;
    const chunks = buildChunks(latestState);
    const manifest = {
      chunkKeys: [...chunks.keys()],
      metadata: {checkpoint, valueSnapshots},
    };
    const changedEntries = [...chunks]
      .filter(([key, chunk]) => !shallowEqual(chunk, storedChunks.get(key)))
      .concat([[manifestKey, manifest]])
      .map(([key, value]) => [key, JSON.stringify(value)]);
    const staleKeys = [...storedChunks.keys()].filter(key => !chunks.has(key));

    // One transaction, so the queue, the records and the checkpoint always agree.
    await storage.setMany(Object.fromEntries(changedEntries));
    storedChunks = chunks;
    await callInBatches(staleKeys, keys => storage.removeMany(keys));
  }

  /** Saves run one at a time, and finish even if the session ends meanwhile. */
  function save(state) {
    latestState = state;
    lastSave = lastSave.then(writeLatestState, writeLatestState);
    return lastSave;
  }

  return {load, save};
}
