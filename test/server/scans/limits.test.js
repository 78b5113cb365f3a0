import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {FREE_BOTTLE_LIMIT, VAULT_FULL_MESSAGE} from '@spritzfolk/rules/bottles';
import {FREE_SCAN_LIMIT} from '@spritzfolk/rules/scans';

import {sql} from '../../../server/core/database.js';
import {consumeRateLimit} from '../../../server/core/rateLimits.js';
import {SCANS_PER_MEMBER} from '../../../server/features/scans/routes.js';
import {recordScan} from '../../../server/features/scans/scans.js';
import {
  AVENTUS_ID,
  confirmFirstCandidate,
  setScansUsed,
} from '../../support/labels.js';
import {createPhoto} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';
import {fillVault} from '../../support/vault.js';

const server = await startTestServer();
const {db} = server;
const photo = await createPhoto();
let member;

beforeEach(async () => {
  member = await server.createMember();
});
after(() => server.close());

async function insertScan() {
  const id = await recordScan({db, viewer: member}, [AVENTUS_ID]);
  return {id, candidates: [{id: AVENTUS_ID}]};
}

async function fetchScansUsed() {
  return (await member.get('/me')).scansUsed;
}

test('concurrent confirmations stop at the free limit', async () => {
  const scans = await Promise.all(
    Array.from({length: FREE_SCAN_LIMIT + 3}, insertScan),
  );
  const results = await Promise.allSettled(
    scans.map(scan => confirmFirstCandidate(member, scan)),
  );
  assert.deepEqual(
    results.flatMap(result => result.reason?.code ?? []),
    ['pro_required', 'pro_required', 'pro_required'],
  );
  assert.equal(await fetchScansUsed(), FREE_SCAN_LIMIT);
});

test('the last free confirmation can be retried', async () => {
  await setScansUsed(db, member, FREE_SCAN_LIMIT - 1);
  const scan = await insertScan();
  await confirmFirstCandidate(member, scan);
  const account = await confirmFirstCandidate(member, scan);
  assert.equal(account.scansUsed, FREE_SCAN_LIMIT);
});

test('a Pro member confirms scans beyond the free limit', async () => {
  member = await server.createMember({isPro: true});
  await setScansUsed(db, member, FREE_SCAN_LIMIT);
  const account = await confirmFirstCandidate(member, await insertScan());
  assert.equal(account.scansUsed, FREE_SCAN_LIMIT);
});

test('a full free Vault is refused before a scan is spent', async () => {
  const scan = await insertScan();
  await fillVault(member, FREE_BOTTLE_LIMIT);
  const expected = {code: 'pro_required', message: VAULT_FULL_MESSAGE};
  await assert.rejects(member.upload('/scans', photo), expected);
  await assert.rejects(confirmFirstCandidate(member, scan), expected);
  assert.equal(await fetchScansUsed(), 0);
});

test('a fragrance that was not a candidate cannot be confirmed', async () => {
  const {id} = await insertScan();
  await assert.rejects(
    member.post(`/scans/${id}/confirm`, {fragranceId: 'dior-sauvage-edt'}),
    {status: 400},
  );
  assert.equal(await fetchScansUsed(), 0);
});

test('another member’s scan cannot be confirmed', async () => {
  const otherMember = await server.createMember();
  await assert.rejects(confirmFirstCandidate(otherMember, await insertScan()), {
    status: 404,
  });
});

test('scans past the rate limit give 429', async () => {
  for (let count = 0; count < SCANS_PER_MEMBER.maxHits; count++) {
    await consumeRateLimit(db, SCANS_PER_MEMBER, member.id);
  }
  await assert.rejects(member.upload('/scans', photo), {status: 429});
});

test('the sweep deletes only expired scans', async () => {
  const [expired, recent] = [await insertScan(), await insertScan()];
  await db.execute(sql`
    update scans set created_at = now() - interval '8 days' where id = ${expired.id}
  `);
  await server.runJob('sweep_scans');
  assert.deepEqual(
    await db.queryRows(sql`select id from scans where user_id = ${member.id}`),
    [{id: recent.id}],
  );
});
