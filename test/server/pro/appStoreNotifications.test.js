import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';

import {createReceiptAuthority} from '../../../dev/server/receiptAuthority.js';
import {createTransaction} from '../../../dev/server/storeEvents.js';
import {authority, createReceipt} from '../../support/appStore.js';
import {startTestServer} from '../../support/server.js';

const DAY_MS = 86_400_000;
const START_TIME = Date.now();
const getDayTimestamp = dayOffset => START_TIME + dayOffset * DAY_MS;

const NEXT_PERIOD = {
  purchaseDate: getDayTimestamp(0),
  expiresDate: getDayTimestamp(31),
};
const REFUND = {revocationDate: getDayTimestamp(-1)};
const EXPIRY = {expiresDate: getDayTimestamp(-1)};
const GRACE_PERIOD = {gracePeriodExpiresDate: getDayTimestamp(15)};

let server, member, transaction, receipt;

before(async () => {
  server = await startTestServer({variables: authority.serverVariables});
});
after(() => server.close());
beforeEach(async () => {
  member = await server.createMember();
  transaction = {
    ...createTransaction('monthly'),
    purchaseDate: getDayTimestamp(-29),
    expiresDate: getDayTimestamp(1),
  };
  receipt = await signReceipt();
  await member.post('/me/receipts', receipt);
});

function signReceipt(changes) {
  return createReceipt({...transaction, ...changes});
}

function signNotification(type, changes, renewalInfo) {
  return authority.signNotification(
    type,
    {...transaction, ...changes},
    renewalInfo,
  );
}

function deliverNotification(body) {
  return server.guest.post('/store-notifications/app-store', body);
}

async function notifyServer(type, changes, renewalInfo) {
  await deliverNotification(await signNotification(type, changes, renewalInfo));
}

async function fetchPro() {
  return (await member.get('/me')).pro;
}

async function assertProUntil(timestamp) {
  const {active, expiresAt} = await fetchPro();
  assert.deepEqual([active, Date.parse(expiresAt)], [true, timestamp]);
}

test('a renewal extends Pro', async () => {
  await notifyServer('DID_RENEW', NEXT_PERIOD);
  await assertProUntil(NEXT_PERIOD.expiresDate);
});

test('an upgrade changes the plan', async () => {
  await notifyServer('DID_CHANGE_RENEWAL_PREF', {
    ...NEXT_PERIOD,
    plan: 'yearly',
  });
  assert.equal((await fetchPro()).plan, 'yearly');
});

test('cancelling keeps Pro to the end of the period', async () => {
  await notifyServer('DID_CHANGE_RENEWAL_STATUS', {}, {autoRenewStatus: 0});
  await assertProUntil(transaction.expiresDate);
  assert.equal((await member.get('/me/subscription')).willRenew, false);
});

test('after expiry a Pro route refuses the member', async () => {
  await member.get('/vault/value-history');
  await notifyServer('EXPIRED', EXPIRY);
  await assert.rejects(member.get('/vault/value-history'), {
    status: 403,
    code: 'pro_required',
  });
});

test('Pro lasts through a billing grace period', async () => {
  await notifyServer('DID_FAIL_TO_RENEW', EXPIRY, GRACE_PERIOD);
  await assertProUntil(GRACE_PERIOD.gracePeriodExpiresDate);
  assert.equal((await member.get('/me/subscription')).isInGracePeriod, true);
});

test('the phone’s expired receipt does not end a grace period', async () => {
  await notifyServer('DID_FAIL_TO_RENEW', EXPIRY, GRACE_PERIOD);
  await member.post('/me/receipts', await signReceipt(EXPIRY));
  await assertProUntil(GRACE_PERIOD.gracePeriodExpiresDate);
});

test('a refund ends Pro', async () => {
  await notifyServer('REFUND', REFUND);
  assert.equal((await fetchPro()).active, false);
});

test('replaying the receipt from before a refund is refused', async () => {
  await notifyServer('REFUND', REFUND);
  await assert.rejects(member.post('/me/receipts', receipt), {
    code: 'subscription_ended',
  });
});

test('a refunded receipt stays refused after its account is purged', async () => {
  await notifyServer('REFUND', REFUND);
  await member.delete('/me');
  await server.waitForJobs();
  const newMember = await server.createMember();
  await assert.rejects(newMember.post('/me/receipts', receipt), {
    code: 'subscription_ended',
  });
});

test('a refund that arrives before its receipt is remembered', async () => {
  transaction = createTransaction('yearly');
  const unusedReceipt = await signReceipt();
  await notifyServer('REFUND', REFUND);
  await assert.rejects(member.post('/me/receipts', unusedReceipt), {
    code: 'subscription_ended',
  });
});

test('a reversed refund gives Pro back', async () => {
  await notifyServer('REFUND', REFUND);
  await notifyServer('REFUND_REVERSED');
  await assertProUntil(transaction.expiresDate);
});

test('a refund of an earlier period leaves the current one', async () => {
  await notifyServer('DID_RENEW', NEXT_PERIOD);
  await notifyServer('REFUND', REFUND);
  await assertProUntil(NEXT_PERIOD.expiresDate);
});

for (const order of [
  [2, 1, 0],
  [1, 2, 0],
  [2, 0, 1],
  [0, 1, 2, 1, 0, 2],
]) {
  test(`notifications delivered in the order ${order} give the latest state`, async () => {
    const notifications = [
      await signNotification('DID_FAIL_TO_RENEW', EXPIRY, GRACE_PERIOD),
      await signNotification('DID_RENEW', NEXT_PERIOD),
      await signNotification('DID_CHANGE_RENEWAL_STATUS', NEXT_PERIOD, {
        autoRenewStatus: 0,
      }),
    ];
    for (const index of order) {
      await deliverNotification(notifications[index]);
    }
    await assertProUntil(NEXT_PERIOD.expiresDate);
    assert.deepEqual(await member.get('/me/subscription'), {
      store: 'appStore',
      willRenew: false,
      isInGracePeriod: false,
    });
  });
}

test('a change sends one silent push, however often it is delivered', async () => {
  await server.waitForJobs();
  await member.put('/me/push-token', {token: 'phone'});
  const notification = await signNotification('EXPIRED', EXPIRY);
  await deliverNotification(notification);
  await deliverNotification(notification);
  await server.waitForJobs();
  assert.deepEqual(server.pushes, [
    {token: 'phone', message: {type: 'entitlement'}},
  ]);
});

test('a forged notification is refused', async () => {
  const otherAuthority = await createReceiptAuthority();
  const notification = await otherAuthority.signNotification('REFUND', {
    ...transaction,
    ...REFUND,
  });
  await assert.rejects(deliverNotification(notification), {status: 403});
  await assertProUntil(transaction.expiresDate);
});

test('a notification with no transaction is acknowledged', async () => {
  const signedPayload = await authority.signPayload({notificationType: 'TEST'});
  await assert.doesNotReject(deliverNotification({signedPayload}));
});
