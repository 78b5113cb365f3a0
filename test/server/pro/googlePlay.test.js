import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';

import {PRODUCT_IDS} from '@spritzfolk/rules/pro';

import {createGooglePlay} from '../../../server/features/pro/googlePlay.js';
import {startFakeGooglePlay} from '../../support/fakeGooglePlay.js';
import {startTestServer} from '../../support/server.js';

const PAST_TIME = '2020-01-01T00:00:00.000Z';
const EXPIRY_TIME = '2100-01-01T00:00:00.000Z';
const LATER_EXPIRY_TIME = '2101-01-01T00:00:00.000Z';

let googlePlay, server, member, purchase;

before(async () => {
  googlePlay = await startFakeGooglePlay();
  server = await startTestServer({variables: googlePlay.variables});
});
after(async () => {
  await server.close();
  await googlePlay.close();
});
beforeEach(async () => {
  googlePlay.state.isDown = false;
  member = await server.createMember();
  purchase = createPurchase('monthly');
});

function createPurchase(plan, fields) {
  const token = randomUUID();
  const newPurchase = {
    token,
    startTime: PAST_TIME,
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [
      {
        productId: PRODUCT_IDS[plan],
        expiryTime: EXPIRY_TIME,
        autoRenewingPlan: {autoRenewEnabled: true},
      },
    ],
    ...fields,
  };
  googlePlay.state.purchases.set(token, newPurchase);
  return newPurchase;
}

function submitReceipt({token}, submitter = member) {
  return submitter.post('/me/receipts', {store: 'googlePlay', token});
}

function notifyServer({token}, claims) {
  return googlePlay.pushNotification(
    server,
    {subscriptionNotification: {purchaseToken: token}},
    claims,
  );
}

async function fetchPro() {
  return (await member.get('/me')).pro;
}

test('a purchase token that Google confirms grants Pro', async () => {
  const {pro} = await submitReceipt(purchase);
  assert.deepEqual(pro, {
    active: true,
    plan: 'monthly',
    expiresAt: EXPIRY_TIME,
    inTrial: false,
  });
});

test('a free trial is marked as one', async () => {
  purchase.lineItems[0].offerPhase = {freeTrial: {}};
  assert.equal((await submitReceipt(purchase)).pro.inTrial, true);
});

test('a granted purchase is acknowledged', async () => {
  await submitReceipt(purchase);
  await server.waitForJobs();
  assert.equal(
    purchase.acknowledgementState,
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

test('a purchase that no member has claimed is not acknowledged', async () => {
  await notifyServer(purchase);
  await server.waitForJobs();
  assert.equal(purchase.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
});

test('a token that Google does not know is refused', async () => {
  await assert.rejects(submitReceipt({token: 'unknown'}), {
    code: 'invalid_receipt',
  });
});

test('URL syntax cannot make a second token out of one', async () => {
  await assert.rejects(submitReceipt({token: `${purchase.token}?copy`}), {
    code: 'invalid_receipt',
  });
});

test('a purchase that is not yet paid for is refused', async () => {
  const pendingPurchase = createPurchase('monthly', {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    startTime: undefined,
  });
  await assert.rejects(submitReceipt(pendingPurchase), {
    code: 'invalid_receipt',
  });
});

test('a purchase of another product is refused', async () => {
  purchase.lineItems[0].productId = 'com.spritzfolk.tip';
  await assert.rejects(submitReceipt(purchase), {code: 'invalid_receipt'});
});

test('a licence tester’s purchase is refused when sandbox purchases are off', async () => {
  purchase.testPurchase = {};
  const store = createGooglePlay({
    ...server.app.settings,
    acceptsSandboxPurchases: false,
  });
  assert.equal(await store.verifyReceipt(purchase.token), null);
});

test('another member’s token is refused', async () => {
  await submitReceipt(purchase, await server.createMember());
  await assert.rejects(submitReceipt(purchase), {code: 'purchase_in_use'});
});

const IS_PRO_BY_STATE = {
  CANCELED: true,
  IN_GRACE_PERIOD: true,
  ON_HOLD: false,
  PAUSED: false,
  EXPIRED: false,
};
for (const [state, isPro] of Object.entries(IS_PRO_BY_STATE)) {
  test(`the ${state} state ${isPro ? 'keeps' : 'ends'} Pro`, async () => {
    await submitReceipt(purchase);
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    await notifyServer(purchase);
    assert.equal((await fetchPro()).active, isPro);
  });
}

test('a renewal extends Pro', async () => {
  await submitReceipt(purchase);
  purchase.lineItems[0].expiryTime = LATER_EXPIRY_TIME;
  await notifyServer(purchase);
  assert.equal((await fetchPro()).expiresAt, LATER_EXPIRY_TIME);
});

test('recovery from an account hold gives Pro back', async () => {
  await submitReceipt(purchase);
  for (const state of ['ON_HOLD', 'ACTIVE']) {
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    await notifyServer(purchase);
  }
  assert.equal((await fetchPro()).active, true);
});

test('a voided purchase ends Pro', async () => {
  await submitReceipt(purchase);
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await googlePlay.pushNotification(server, {
    voidedPurchaseNotification: {purchaseToken: purchase.token},
  });
  assert.equal((await fetchPro()).active, false);
});

test('the new token of a plan change stays with the same member', async () => {
  await submitReceipt(purchase);
  await notifyServer(
    createPurchase('yearly', {linkedPurchaseToken: purchase.token}),
  );
  assert.equal((await fetchPro()).plan, 'yearly');
});

test('the token that a plan change replaced is refused', async () => {
  await submitReceipt(
    createPurchase('yearly', {linkedPurchaseToken: purchase.token}),
  );
  await assert.rejects(submitReceipt(purchase, await server.createMember()), {
    code: 'subscription_ended',
  });
});

const INVALID_PUSH_CLAIMS = {
  'another service account': {email: 'other@example.com'},
  'an unverified address': {email_verified: false},
  'another audience': {aud: 'other-audience'},
  'another issuer': {iss: 'other-issuer'},
  'a past expiry': {exp: 1},
};
for (const [name, claims] of Object.entries(INVALID_PUSH_CLAIMS)) {
  test(`a notification whose token has ${name} is refused`, async () => {
    assert.equal(await notifyServer(purchase, claims), 403);
  });
}

test('a notification with no token is refused', async () => {
  await assert.rejects(
    server.guest.post('/store-notifications/google-play', {
      message: {data: ''},
    }),
    {status: 403},
  );
});

test('Play Console’s test notification is acknowledged', async () => {
  const status = await googlePlay.pushNotification(server, {
    testNotification: {version: '1.0'},
  });
  assert.equal(status, 204);
});

test('while Google is down a notification answers 503, so it is sent again', async () => {
  await server.waitForJobs();
  googlePlay.state.isDown = true;
  assert.equal(await notifyServer(purchase), 503);
});
