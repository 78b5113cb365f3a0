import {randomUUID} from 'node:crypto';

import {FRAGRANCES} from '../../fakeApi/fragrances';
import {buildWrite} from '../../support/vault';
import {
  app,
  goOffline,
  goOnline,
  phone,
  server,
  USER,
} from '../support/startPhone';
import {createUser} from '../support/virtualServer';

const [AVENTUS] = FRAGRANCES;

async function addBottle(fields) {
  const id = randomUUID();
  await phone.dispatch(app.addBottles([{id, fragrance: AVENTUS, ...fields}]));
  return id;
}

function buildWear(bottleId, note = '') {
  return {id: randomUUID(), bottleId, date: '2026-08-10', note};
}

describe('the queue', () => {
  test('survives a restart', async () => {
    goOffline();
    const bottleId = await addBottle();
    goOnline();
    await phone.restart();
    expect(server.vault.bottles.has(bottleId)).toBe(true);
  });

  test('survives a 401', async () => {
    phone.handleRequest = () => ({status: 401});
    const bottleId = await addBottle();
    expect(app.selectAccount(phone.store.getState())).toBeNull();
    goOnline();
    await phone.signIn(USER);
    expect(server.vault.bottles.has(bottleId)).toBe(true);
  });

  test('waits through a sign-out for its own member', async () => {
    goOffline();
    await addBottle();
    await phone.dispatch(app.signOut());
    await phone.signIn(createUser('2'));
    expect(phone.getQueue()).toHaveLength(0);
    await phone.dispatch(app.signOut());
    await phone.signIn(USER);
    expect(phone.getQueue()).toHaveLength(1);
  });

  test('is retried with exponential backoff', async () => {
    const attemptTimes = [];
    phone.handleRequest = () => {
      attemptTimes.push(Date.now());
      return {status: 500};
    };
    await addBottle();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(attemptTimes.map(time => time - attemptTimes[0])).toEqual([
      0, 1000, 3000, 7000,
    ]);
  });

  test('isolates the write that makes a whole request fail', async () => {
    phone.handleRequest = config =>
      config.data?.includes('Refused')
        ? {status: 400, data: {message: 'No.'}}
        : server.handleRequest(config);
    const notesList = ['First', 'Refused', 'Third'];
    await phone.dispatch(
      app.addBottles(notesList.map(notes => ({fragrance: AVENTUS, notes}))),
    );
    expect(server.vault.bottles.size).toBe(2);
    expect(phone.getQueue()).toMatchObject([{rejection: {message: 'No.'}}]);
  });
});

describe('storage', () => {
  test('reloads 140 bottles and 5,000 long wears from values under 1 MB', async () => {
    const notes = '香'.repeat(2000);
    await phone.dispatch(
      app.addBottles(Array(140).fill({fragrance: AVENTUS, notes})),
    );
    const [{id}] = phone.listBottles();
    const buildWears = () =>
      Array.from({length: 2500}, () => buildWear(id, '香'.repeat(1000)));
    const setMany = jest.spyOn(app.storage, 'setMany');
    await phone.dispatch(app.saveWears(buildWears()));
    goOffline();
    await phone.dispatch(app.saveWears(buildWears()));
    await phone.restart();

    expect(phone.listBottles()).toHaveLength(140);
    expect(phone.listBottles()[0].wears).toHaveLength(5000);
    const byteCounts = setMany.mock.calls
      .flatMap(([entries]) => Object.values(entries))
      .map(value => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('is left alone after a failed read, so a retry finds the queue', async () => {
    goOffline();
    await addBottle();
    jest.spyOn(app.storage, 'getMany').mockRejectedValueOnce(new Error('Busy'));
    await phone.restart();
    expect(phone.store.getState().vault.storageStatus).toBe('failed');
    await phone.dispatch(app.restoreRequested());
    expect(phone.getQueue()).toHaveLength(1);
  });

  test('joins its queue with a write made before it could be read', async () => {
    goOffline();
    await addBottle();
    jest.spyOn(app.storage, 'getMany').mockRejectedValueOnce(new Error('Busy'));
    await phone.restart();
    await addBottle();
    await phone.dispatch(app.restoreRequested());
    await phone.restart();
    expect(phone.listBottles()).toHaveLength(2);
  });

  test('is pulled again when a chunk is missing', async () => {
    await addBottle();
    await app.storage.removeItem(app.getMemberKey(USER.id, 'vault/bottles/0'));
    await phone.restart();
    expect(phone.listBottles()).toHaveLength(1);
  });

  test('is emptied by a sign-out once everything has synced', async () => {
    await addBottle();
    await phone.dispatch(app.signOut());
    expect(await app.storage.getAllKeys()).toEqual([]);
  });
});

describe('the low-juice reminder', () => {
  const {schedule} = phone.device.push;

  test('fires once per crossing, and re-arms after a refill', async () => {
    const bottleId = await addBottle({isFavorite: true, fillPct: 20});
    const reminderCounts = [];
    for (const fillPct of [15, 14, 100, 10]) {
      await phone.dispatch(app.updateBottle(bottleId, {fillPct}));
      reminderCounts.push(schedule.mock.calls.length);
    }
    expect(reminderCounts).toEqual([1, 1, 1, 2]);
  });

  test('fires when a low bottle becomes a favourite', async () => {
    const bottleId = await addBottle({fillPct: 10});
    await phone.dispatch(app.updateBottle(bottleId, {isFavorite: true}));
    expect(schedule.mock.calls).toMatchObject([
      [{url: `spritzfolk://bottles/${bottleId}`}],
    ]);
  });

  test('does not fire for another phone’s edit', async () => {
    const id = await addBottle({isFavorite: true});
    const writes = [buildWrite('bottles', {id, fillPct: 5})];
    server.handleRequest({
      url: '/vault/writes',
      data: JSON.stringify({writes}),
    });
    await phone.dispatch(app.syncRequested());
    await phone.dispatch(app.updateBottle(id, {notes: 'Reorder'}));
    expect(phone.listBottles()[0].isLow).toBe(true);
    expect(schedule).not.toHaveBeenCalled();
  });

  test('fires once for many bottles added together', async () => {
    const bottle = {fragrance: AVENTUS, isFavorite: true, fillPct: 5};
    await phone.dispatch(app.addBottles([bottle, bottle, bottle]));
    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

test('an edit on a slow clock outweighs the changes already synced', async () => {
  const bottleId = await addBottle({fillPct: 80});
  const trueTime = Date.now();
  jest.setSystemTime(trueTime - 3_600_000);
  const edit = app.updateBottle(bottleId, {fillPct: 30});
  jest.setSystemTime(trueTime);
  await phone.dispatch(edit);
  expect(server.vault.bottles.get(bottleId).fillPct).toBe(30);
});

test('a bottle refused at the cap is saved once Pro is active', async () => {
  server.options.isPro = false;
  await phone.dispatch(app.addBottles(Array(11).fill({fragrance: AVENTUS})));
  expect(phone.listBottles()).toHaveLength(10);
  server.options.isPro = true;
  await phone.dispatch(app.accountReceived(USER));
  expect(server.vault.bottles.size).toBe(11);
});

test('a synced wear changes the identity of its own bottle only', async () => {
  const wornId = await addBottle();
  const otherId = await addBottle();
  const selectOther = () => app.selectBottle(phone.store.getState(), otherId);
  const otherBottle = selectOther();
  await phone.dispatch(app.saveWears([buildWear(wornId)]));
  expect(phone.getQueue()).toEqual([]);
  expect(selectOther()).toBe(otherBottle);
});
