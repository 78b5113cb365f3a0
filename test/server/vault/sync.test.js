import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';

import {assignRoles} from '../../../dev/server/roles.js';
import {CHANGE_PAGE_SIZE} from '../../../server/features/vault/changes.js';
import {startTestServer} from '../../support/server.js';
import {
  addBottle,
  addBottles,
  addPrivateFragrance,
  addWears,
  buildNewBottleWrite,
  buildWrite,
  fillVault,
  pullVault,
  sendWrites,
  updateBottle,
} from '../../support/vault.js';

const PRO_REQUIRED = {code: 'pro_required'};

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function createLapsedMember(bottleCount) {
  const member = await server.createMember({isPro: true});
  const bottles = await fillVault(member, bottleCount);
  await assignRoles(server.db, member.id, {isPro: false});
  return {member, bottles};
}

describe('the free cap', () => {
  test('holds under concurrent adds', async () => {
    const member = await server.createMember();
    await Promise.allSettled(Array.from({length: 16}, () => addBottle(member)));
    assert.equal((await pullVault(member)).bottles.length, 10);
  });

  test('ignores wishlist entries, gone bottles and deleted bottles', async () => {
    const member = await server.createMember();
    await addBottles(member, [
      {status: 'wishlist'},
      {status: 'sold'},
      {isDeleted: true},
    ]);
    assert.equal((await fillVault(member, 10)).length, 10);
  });

  test('applies when a wishlist entry becomes owned', async () => {
    const member = await server.createMember();
    await fillVault(member, 10);
    const {id} = await addBottle(member, {status: 'wishlist'});
    await assert.rejects(
      updateBottle(member, id, {status: 'owned'}),
      PRO_REQUIRED,
    );
  });

  test('applies when a wear would restore a deleted bottle', async () => {
    const member = await server.createMember();
    const {id} = await addBottle(member, {isDeleted: true});
    await fillVault(member, 10);
    await assert.rejects(addWears(member, id, ['2026-08-10']), PRO_REQUIRED);
  });
});

describe('after Pro lapses', () => {
  test('every bottle can still be read', async () => {
    const {member} = await createLapsedMember(12);
    assert.equal((await pullVault(member)).bottles.length, 12);
  });

  test('only the oldest ten take edits and wears', async () => {
    const {member, bottles} = await createLapsedMember(12);
    const {id} = bottles[10];
    await updateBottle(member, bottles[9].id, {fillPct: 5});
    await assert.rejects(updateBottle(member, id, {fillPct: 5}), PRO_REQUIRED);
    await assert.rejects(addWears(member, id, ['2026-08-10']), PRO_REQUIRED);
  });

  test('the rest can be marked gone or deleted', async () => {
    const {member, bottles} = await createLapsedMember(12);
    const [sold, deleted] = await sendWrites(member, [
      buildWrite('bottles', {id: bottles[10].id, status: 'sold'}),
      buildWrite('bottles', {id: bottles[11].id, isDeleted: true}),
    ]);
    assert.deepEqual([sold.status, deleted.isDeleted], ['sold', true]);
  });

  test('selling one of the first ten unlocks the eleventh', async () => {
    const {member, bottles} = await createLapsedMember(12);
    const [, unlocked] = await sendWrites(member, [
      buildWrite('bottles', {id: bottles[0].id, status: 'sold'}),
      buildWrite('bottles', {id: bottles[10].id, fillPct: 5}),
    ]);
    assert.equal(unlocked.fillPct, 5);
  });
});

describe('privacy', () => {
  test('a write with another member’s bottle id leaves their bottle alone', async () => {
    const [owner, other] = await server.createMembers(2);
    const bottle = await addBottle(owner, {notes: 'Mine'});
    await addBottle(other, {id: bottle.id, notes: 'Theirs'});
    assert.deepEqual((await pullVault(owner)).bottles, [bottle]);
  });

  test('another member’s private fragrance cannot be used', async () => {
    const [owner, other] = await server.createMembers(2);
    const {id} = await addPrivateFragrance(owner);
    await assert.rejects(addBottle(other, {fragranceId: id}), {
      code: 'not_found',
    });
  });

  test('a private fragrance cannot be tagged in a post', async () => {
    const member = await server.createMember();
    const {id} = await addPrivateFragrance(member);
    await assert.rejects(member.createPost('Today', {fragranceIds: [id]}), {
      status: 400,
    });
  });
});

test('one wear sent twice at once is stored once', async () => {
  const member = await server.createMember();
  const {id: bottleId} = await addBottle(member);
  const write = buildWrite('wears', {bottleId, date: '2026-08-10', note: ''});
  const [[wear]] = await Promise.all([
    sendWrites(member, [write]),
    sendWrites(member, [write]),
  ]);
  assert.deepEqual((await pullVault(member)).wears, [wear]);
});

test('an edit between two pages of a pull is not missed', async () => {
  const member = await server.createMember({isPro: true});
  const bottles = await fillVault(member, CHANGE_PAGE_SIZE + 1);
  const firstPage = await member.get('/vault/changes');
  await updateBottle(member, bottles[0].id, {fillPct: 5});
  const remainder = await pullVault(member, firstPage.revision);

  assert.equal(firstPage.bottles.length, CHANGE_PAGE_SIZE);
  assert.deepEqual(
    new Set(remainder.bottles.map(({id}) => id)),
    new Set([bottles[0].id, bottles.at(-1).id]),
  );
});

test('each malformed field is a rejection of its own write', async () => {
  const member = await server.createMember();
  const writes = [
    buildNewBottleWrite({notes: 'a\0b'}),
    buildNewBottleWrite({notes: '\ud800'}),
    buildNewBottleWrite({sizeMl: 1e300}),
    buildNewBottleWrite({sizeMl: '100'}),
    buildNewBottleWrite({purchasePrice: 0.001}),
    buildNewBottleWrite({currency: 'dollars'}),
    buildNewBottleWrite({createdAt: '0000-01-01T00:00:00.000Z'}),
    buildNewBottleWrite({fragranceId: {toString: 1}}),
    buildNewBottleWrite({revision: 99}),
    buildWrite('wears', {bottleId: 'none', date: '2026-08-10', note: ''}),
    buildWrite('privateFragrances', {accords: ['petrol']}),
  ];
  const {rejections} = await member.post('/vault/writes', {writes});
  assert.deepEqual(
    rejections.map(({code}) => code),
    writes.map(() => 'invalid_input'),
  );
});
