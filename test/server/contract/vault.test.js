import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';

import {
  ChangePage,
  WriteResult,
} from '../../../server/features/vault/schemas.js';
import {describeContract} from '../../support/contract.js';
import {
  addBottle,
  addPrivateFragrance,
  addWears,
  buildNewBottleWrite,
  buildWrite,
  fillVault,
  pullVault,
  sendWrites,
  updateBottle,
} from '../../support/vault.js';

const HOUR_MS = 3_600_000;

function listKeys(object) {
  return Object.keys(object).sort();
}

describeContract('vault', server => {
  let member, bottle;

  beforeEach(async () => {
    member = await server.createMember();
    bottle = await addBottle(member, {updatedAt: 1000});
  });

  test('responses have their schemas’ fields', async () => {
    await addWears(member, bottle.id, ['2026-08-10']);
    await addPrivateFragrance(member);
    const page = await member.get('/vault/changes');
    const result = await member.post('/vault/writes', {writes: []});

    assert.deepEqual(listKeys(result), listKeys(WriteResult.properties));
    assert.deepEqual(listKeys(page), listKeys(ChangePage.properties));
    for (const collection of ['bottles', 'wears', 'privateFragrances']) {
      assert.deepEqual(
        listKeys(page[collection][0]),
        listKeys(ChangePage.properties[collection].items.properties),
      );
    }
  });

  test('a pull returns only later changes, with their fragrances', async () => {
    const fragranceId = 'dior-sauvage-edt';
    const newBottle = await addBottle(member, {fragranceId});
    const {bottles, fragrances} = await pullVault(member, bottle.revision);
    assert.deepEqual(bottles, [newBottle]);
    assert.deepEqual(
      fragrances.map(({id}) => id),
      [fragranceId],
    );
  });

  test('the later updatedAt wins for each field, whichever arrives first', async () => {
    await updateBottle(member, bottle.id, {fillPct: 30, updatedAt: 3000});
    const {fillPct, notes} = await updateBottle(member, bottle.id, {
      fillPct: 20,
      notes: 'Batch 19',
      updatedAt: 2000,
    });
    assert.deepEqual({fillPct, notes}, {fillPct: 30, notes: 'Batch 19'});
  });

  test('a write from a fast clock does not block later edits, even if replayed', async () => {
    const futureWrite = buildWrite('bottles', {
      id: bottle.id,
      fillPct: 90,
      updatedAt: Date.now() + HOUR_MS,
    });
    await sendWrites(member, [futureWrite]);
    const {serverTime} = await member.get('/vault/changes');
    await updateBottle(member, bottle.id, {fillPct: 50, updatedAt: serverTime});
    const [{fillPct}] = await sendWrites(member, [futureWrite]);
    assert.equal(fillPct, 50);
  });

  test('a later edit restores a deleted bottle with its wears', async () => {
    await addWears(member, bottle.id, ['2026-08-10'], {updatedAt: 2000});
    await updateBottle(member, bottle.id, {isDeleted: true, updatedAt: 3000});
    await updateBottle(member, bottle.id, {fillPct: 10, updatedAt: 4000});
    const {bottles, wears} = await pullVault(member);
    assert.equal(bottles[0].isDeleted, false);
    assert.equal(wears[0].isDeleted, false);
  });

  test('an earlier edit leaves a deleted bottle deleted', async () => {
    await updateBottle(member, bottle.id, {isDeleted: true, updatedAt: 3000});
    const edit = {fillPct: 10, updatedAt: 2000};
    assert.equal((await updateBottle(member, bottle.id, edit)).isDeleted, true);
  });

  test('a later wear outweighs a deletion that arrives after it', async () => {
    await addWears(member, bottle.id, ['2026-08-10'], {updatedAt: 3000});
    const deletion = {isDeleted: true, updatedAt: 2000};
    const {isDeleted} = await updateBottle(member, bottle.id, deletion);
    assert.equal(isDeleted, false);
  });

  test('a rejected write gives its reason while the rest go on', async () => {
    await fillVault(member, 9);
    const writes = [
      buildNewBottleWrite(),
      buildWrite('bottles', {id: bottle.id, fillPct: 101}),
      buildWrite('bottles', {id: bottle.id, fillPct: 55}),
    ];
    const {rejections, bottles} = await member.post('/vault/writes', {writes});
    assert.deepEqual(
      rejections.map(({writeId, code}) => [writeId, code]),
      [
        [writes[0].id, 'pro_required'],
        [writes[1].id, 'invalid_input'],
      ],
    );
    assert.equal(bottles[0].fillPct, 55);
  });

  test('a record carries the timestamp of each field', async () => {
    await updateBottle(member, bottle.id, {fillPct: 30, updatedAt: 3000});
    const [{fieldTimestamps}] = (await pullVault(member)).bottles;
    assert.equal(fieldTimestamps.fillPct, 3000);
    assert.equal(fieldTimestamps.notes, 1000);
  });

  test('a pull from an earlier commit returns the latest commit', async () => {
    const {commitId} = await member.get('/vault/changes');
    const writes = [buildNewBottleWrite()];
    const result = await member.post('/vault/writes', {writes, commitId});
    const page = await member.get(`/vault/changes?commitId=${commitId}`);
    assert.notEqual(page.commitId, commitId);
    assert.equal(page.commitId, result.commitId);
  });

  test('a phone whose last commit is unknown can neither pull nor write', async () => {
    const commitId = randomUUID();
    const expectedError = {status: 409, code: 'unknown_commit'};
    await assert.rejects(
      member.get(`/vault/changes?commitId=${commitId}`),
      expectedError,
    );
    await assert.rejects(
      member.post('/vault/writes', {writes: [], commitId}),
      expectedError,
    );
  });

  test('the value history needs Pro', async () => {
    await assert.rejects(member.get('/vault/value-history'), {
      status: 403,
      code: 'pro_required',
    });
  });
});
