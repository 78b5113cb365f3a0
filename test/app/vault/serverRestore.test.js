import {randomUUID} from 'node:crypto';

import {FRAGRANCES} from '../../fakeApi/fragrances';
import {applyWrites} from '../../fakeApi/vault';
import {buildNewBottleWrite, buildWrite} from '../../support/vault';
import {app, goOnline, phone, server} from '../support/startPhone';

const [AVENTUS] = FRAGRANCES;
const BOTTLE_ID = randomUUID();

let backup;

async function runStep(action) {
  await phone.dispatch(action);
  await jest.advanceTimersByTimeAsync(1000);
}

function restoreBackup() {
  Object.assign(server.vault, backup);
}

function writeFromOtherPhone(...writes) {
  applyWrites(server.vault, writes, server.options);
}

beforeEach(async () => {
  server.options.pageSize = 1;
  await runStep(app.addBottles([{id: BOTTLE_ID, fragrance: AVENTUS}]));
  backup = structuredClone(server.vault);
});

describe('after the server is restored from a backup, the phone', () => {
  test('uploads the records that the server lost', async () => {
    const id = randomUUID();
    const fragrance = app.createPrivateFragrance({name: 'Market Stall Oud'});
    await runStep(app.addBottles([{id, fragrance}]));
    await runStep(
      app.saveWears([
        {id: randomUUID(), bottleId: id, date: '2026-08-10', note: ''},
      ]),
    );
    restoreBackup();
    await runStep(app.syncRequested());
    expect(phone.getQueue()).toEqual([]);
    expect(server.vault.bottles.get(id).fragranceId).toBe(fragrance.id);
    expect(server.vault.wears.size).toBe(1);
  });

  test('repeats a deletion that the server lost', async () => {
    await runStep(app.updateBottle(BOTTLE_ID, {fillPct: 5}));
    await runStep(app.deleteBottle(BOTTLE_ID));
    restoreBackup();
    await runStep(app.syncRequested());
    expect(server.vault.bottles.get(BOTTLE_ID).isDeleted).toBe(true);
  });

  test('applies a queued edit to a bottle that the server lost', async () => {
    const id = randomUUID();
    await runStep(app.addBottles([{id, fragrance: AVENTUS}]));
    restoreBackup();
    await runStep(app.updateBottle(id, {fillPct: 40}));
    expect(server.vault.bottles.get(id).fillPct).toBe(40);
  });

  test('pulls changes that reuse revision numbers it has seen', async () => {
    await runStep(app.updateBottle(BOTTLE_ID, {fillPct: 50}));
    restoreBackup();
    const fields = {fragranceId: AVENTUS.id};
    writeFromOtherPhone(
      buildNewBottleWrite(fields),
      buildNewBottleWrite(fields),
    );
    await runStep(app.syncRequested());
    expect(phone.listBottles()).toHaveLength(3);
  });

  test('merges each lost field by its original timestamp', async () => {
    await runStep(app.updateBottle(BOTTLE_ID, {fillPct: 50}));
    const updatedAt = Date.now() - 1;
    await runStep(app.updateBottle(BOTTLE_ID, {notes: 'Later'}));
    restoreBackup();
    writeFromOtherPhone(
      buildWrite('bottles', {
        id: BOTTLE_ID,
        fillPct: 30,
        notes: 'Earlier',
        updatedAt,
      }),
    );
    await runStep(app.syncRequested());
    expect(phone.listBottles()).toMatchObject([{fillPct: 30, notes: 'Later'}]);
  });

  test('resumes the upload after a restart', async () => {
    await runStep(app.updateBottle(BOTTLE_ID, {fillPct: 50}));
    restoreBackup();
    phone.handleRequest = config =>
      config.url === '/vault/writes'
        ? {status: 500}
        : server.handleRequest(config);
    await runStep(app.syncRequested());
    goOnline();
    await phone.restart();
    expect(server.vault.bottles.get(BOTTLE_ID).fillPct).toBe(50);
  });
});
