import {randomUUID} from 'node:crypto';

import {getWrittenFields} from '@spritzfolk/rules/vaultWrites';
import fc from 'fast-check';

import {FRAGRANCES} from '../../fakeApi/fragrances';
import {VirtualPhone} from '../support/VirtualPhone';
import {createUser, createVirtualServer} from '../support/virtualServer';

const USER = createUser('1');
const PAGE_SIZE = 3;
const HOUR_MS = 3_600_000;
const SLOW_RESPONSE_MS = 5000;
const LONGER_THAN_ANY_BACKOFF_MS = 120_000;

const STEP_ARBITRARY = fc.record({
  phoneIndex: fc.nat(1),
  network: fc.constantFrom('online', 'dropsRequests', 'dropsResponses', 'slow'),
  clockSkewMs: fc.constantFrom(0, 0, -HOUR_MS, HOUR_MS, -2000, 2000),
  edit: fc.constantFrom(
    'addBottle',
    'addPrivateBottle',
    'setFill',
    'setFill',
    'setNotes',
    'deleteBottle',
    'logWear',
    'logWear',
    'deleteWear',
  ),
  value: fc.nat(100),
  elapsedMs: fc.constantFrom(0, 1, 700, 6000),
  restarts: fc.constantFrom(false, false, false, true),
});

jest.useFakeTimers();
const phones = [new VirtualPhone(), new VirtualPhone()];

function buildEdit(phone, {edit, value}) {
  const {app} = phone;
  const bottles = phone.listBottles();
  const bottle = bottles[value % bottles.length];
  if (edit === 'addPrivateBottle') {
    const fragrance = app.createPrivateFragrance({name: `Blend ${value}`});
    return app.addBottles([{fragrance}]);
  }
  if (edit === 'addBottle' || !bottle) {
    return app.addBottles([{fragrance: FRAGRANCES[value % 3]}]);
  }
  const wear = {id: randomUUID(), bottleId: bottle.id, date: '2026-08-10'};
  return {
    setFill: () => app.updateBottle(bottle.id, {fillPct: value}),
    setNotes: () => app.updateBottle(bottle.id, {notes: `Batch ${value}`}),
    deleteBottle: () => app.deleteBottle(bottle.id),
    logWear: () => app.saveWears([{...wear, note: ''}]),
    deleteWear: () => app.deleteWears(bottle.wears.slice(0, 1)),
  }[edit]();
}

/** Records in `arrivals` each write as it first reaches the server, clamped. */
function connectPhone(phone, server, arrivals) {
  phone.network = 'online';
  phone.handleRequest = async config => {
    // The request leaves after the edit's skewed clock has been set back.
    await Promise.resolve();
    const {network} = phone;
    if (network === 'dropsRequests') {
      throw new Error('Request dropped');
    }
    for (const write of JSON.parse(config.data ?? '{}').writes ?? []) {
      const updatedAt = Math.min(write.updatedAt, Date.now());
      arrivals.set(write.id, arrivals.get(write.id) ?? {...write, updatedAt});
    }
    const response = server.handleRequest(config);
    if (network === 'dropsResponses') {
      throw new Error('Response dropped');
    }
    if (network === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return response;
  };
}

/** Resolves to the ids in the phone's queue straight after the edit. */
async function runStep(step) {
  const phone = phones[step.phoneIndex];
  phone.network = step.network;
  const trueTime = Date.now();
  jest.setSystemTime(trueTime + step.clockSkewMs);
  phone.store.dispatch(buildEdit(phone, step));
  jest.setSystemTime(trueTime);
  const writeIds = phone.getQueue().map(({write}) => write.id);

  await jest.advanceTimersByTimeAsync(step.elapsedMs);
  if (step.restarts) {
    await phone.restart();
  }
  return writeIds;
}

async function syncUntilQuiet() {
  phones.forEach(phone => (phone.network = 'online'));
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
  for (const phone of phones) {
    await phone.dispatch(phone.app.syncRequested());
  }
}

/** The reference model: every write applied once, in timestamp order. */
function computeExpectedBottles(arrivals) {
  const model = {bottles: {}, wears: {}, privateFragrances: {}};
  const writes = [...arrivals.values()].sort(
    (a, b) => a.updatedAt - b.updatedAt,
  );
  for (const write of writes) {
    const {collection, recordId: id, fields} = write;
    model[collection][id] = {
      ...model[collection][id],
      id,
      ...getWrittenFields(write),
    };
    if (collection === 'wears' && !fields.isDeleted) {
      model.bottles[fields.bottleId].isDeleted = false;
    }
  }
  const listUndeleted = records =>
    Object.values(records).filter(record => !record.isDeleted);
  return listUndeleted(model.bottles).map(bottle => ({
    ...bottle,
    wears: listUndeleted(model.wears).filter(
      wear => wear.bottleId === bottle.id,
    ),
  }));
}

function summarizeBottles(bottles) {
  return Object.fromEntries(
    bottles.map(({id, fragranceId, fillPct, notes, wears}) => [
      id,
      {fragranceId, fillPct, notes, wearIds: wears.map(wear => wear.id).sort()},
    ]),
  );
}

async function checkConvergence(steps) {
  const server = createVirtualServer(USER, PAGE_SIZE);
  const arrivals = new Map();
  const queuedIds = [];
  for (const phone of phones) {
    connectPhone(phone, server, arrivals);
    await phone.start(USER);
  }
  for (const step of steps) {
    queuedIds.push(...(await runStep(step)));
  }
  await syncUntilQuiet();

  expect(server.vault.appliedWriteIds).toEqual(new Set(queuedIds));
  const expected = summarizeBottles(computeExpectedBottles(arrivals));
  for (const phone of phones) {
    expect(phone.getQueue()).toEqual([]);
    expect(summarizeBottles(phone.listBottles())).toEqual(expected);
  }
}

test('two phones agree with the server and lose no write, through faults, restarts and skewed clocks', async () => {
  await fc.assert(
    fc
      .asyncProperty(
        fc.array(STEP_ARBITRARY, {maxLength: 40, size: 'max'}),
        checkConvergence,
      )
      .afterEach(() => Promise.all(phones.map(phone => phone.reset()))),
    {seed: 20260810, numRuns: 40},
  );
});
