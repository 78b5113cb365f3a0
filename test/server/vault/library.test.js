import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';

import {estimateValue} from '@spritzfolk/rules/bottles';
import {sumMoney} from '@spritzfolk/rules/money';

import {assignRoles} from '../../../dev/server/roles.js';
import {sql} from '../../../server/core/database.js';
import {
  clearSuggestion,
  moveBottles,
} from '../../../server/features/vault/bottles.js';
import {startTestServer} from '../../support/server.js';
import {
  addBottle,
  addBottles,
  addPrivateFragrance,
  pullVault,
  updateBottle,
} from '../../support/vault.js';
import {waitUntil} from '../../support/waitUntil.js';

const TARGET_ID = 'creed-aventus-edp';

let server, unusedFragranceIds;
before(async () => {
  server = await startTestServer();
  const {fragrances} = await server.app.catalogCache.getCatalog();
  unusedFragranceIds = fragrances.map(({id}) => id);
});
after(() => server.close());

async function mergeIntoTarget(db, fromFragranceId) {
  await db.execute(sql`
    update fragrances set merged_into_id = ${TARGET_ID} where id = ${fromFragranceId}
  `);
  await moveBottles(db, {fromFragranceId, toFragranceId: TARGET_ID});
}

function findBlockedQuery() {
  return server.db.queryRow(sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `);
}

describe('library changes', () => {
  test('phones pull the bottles of a merged fragrance, each at its own revision', async () => {
    const member = await server.createMember();
    const fragranceId = unusedFragranceIds.pop();
    await addBottles(member, [{fragranceId}, {fragranceId}]);
    await mergeIntoTarget(server.db, fragranceId);
    const {bottles} = await pullVault(member, 2);
    assert.deepEqual(
      bottles.map(bottle => [bottle.revision, bottle.fragranceId]).sort(),
      [
        [3, TARGET_ID],
        [4, TARGET_ID],
      ],
    );
  });

  test('a write that arrives during a merge follows it', async () => {
    const member = await server.createMember();
    const fragranceId = unusedFragranceIds.pop();
    let pendingBottle;
    await server.db.runTransaction(async transaction => {
      await mergeIntoTarget(transaction, fragranceId);
      pendingBottle = addBottle(member, {fragranceId});
      await waitUntil(findBlockedQuery);
    });
    assert.equal((await pendingBottle).fragranceId, TARGET_ID);
  });

  test('an approved private fragrance redirects queued writes', async () => {
    const member = await server.createMember();
    const {id} = await addPrivateFragrance(member, {isSuggested: true});
    await moveBottles(server.db, {
      fromFragranceId: id,
      toFragranceId: TARGET_ID,
    });
    const bottle = await addBottle(member, {fragranceId: id});
    assert.equal(bottle.fragranceId, TARGET_ID);
  });

  test('phones pull a declined suggestion', async () => {
    const member = await server.createMember();
    const fragrance = await addPrivateFragrance(member, {isSuggested: true});
    await clearSuggestion(server.db, fragrance.id);
    const {privateFragrances} = await pullVault(member, fragrance.revision);
    assert.equal(privateFragrances[0].isSuggested, false);
  });

  test('a price edit changes the library version and the Vault’s fragrances', async () => {
    const member = await server.createMember();
    const fragranceId = unusedFragranceIds.pop();
    await addBottle(member, {fragranceId});
    const {libraryVersion} = await member.get('/vault/changes');
    await server.db.execute(sql`
      update fragrances set retail_price_per_ml = 77 where id = ${fragranceId}
    `);
    const page = await member.get('/vault/changes?sinceRevision=1');
    const {items} = await member.get('/vault/fragrances');
    assert.notEqual(page.libraryVersion, libraryVersion);
    assert.deepEqual(
      items.map(item => item.retailPricePerMl),
      [77],
    );
  });
});

describe('value snapshots', () => {
  async function recordAndListTotals(member) {
    await server.runJob('record_value_snapshots');
    await assignRoles(server.db, member.id, {isPro: true});
    const {items} = await member.get('/vault/value-history');
    return items.map(item => item.totalValue);
  }

  test('sum a free member’s owned, priced bottles as the phone does', async () => {
    const member = await server.createMember();
    const priced = await addPrivateFragrance(member, {retailPricePerMl: 1.15});
    const unpriced = await addPrivateFragrance(member);
    const [libraryBottle] = await addBottles(member, [
      {sizeMl: 7.5, fillPct: 33},
      {fragranceId: priced.id, sizeMl: 50, fillPct: 15},
      {fragranceId: unpriced.id},
      {status: 'wishlist'},
      {status: 'finished'},
      {isDeleted: true},
    ]);
    const fragrance = await member.get(`/fragrances/${TARGET_ID}`);
    assert.deepEqual(await recordAndListTotals(member), [
      sumMoney([estimateValue(libraryBottle, fragrance), 8.63]),
    ]);
  });

  test('keep one total a day, the latest', async () => {
    const member = await server.createMember();
    const {id} = await addBottle(member);
    await recordAndListTotals(member);
    await updateBottle(member, id, {status: 'sold'});
    assert.deepEqual(await recordAndListTotals(member), [0]);
  });
});

test('For you boosts a post about an owned fragrance, not a wishlisted one', async () => {
  const [author, owner, wisher] = await server.createMembers(3);
  const fragranceId = unusedFragranceIds.pop();
  await addBottle(owner, {fragranceId});
  await addBottle(wisher, {fragranceId, status: 'wishlist'});
  await author.createPost('Older, tagged', {fragranceIds: [fragranceId]});
  await author.createPost('Newer');

  const ownerFeed = await owner.get('/feeds/for-you');
  const wisherFeed = await wisher.get('/feeds/for-you');
  assert.equal(ownerFeed.items[0].text, 'Older, tagged');
  assert.equal(wisherFeed.items[0].text, 'Newer');
});
