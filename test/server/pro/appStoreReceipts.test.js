import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';

import {createReceiptAuthority} from '../../../dev/server/receiptAuthority.js';
import {createTransaction} from '../../../dev/server/storeEvents.js';
import {authority} from '../../support/appStore.js';
import {startTestServer} from '../../support/server.js';

let server, member, transaction;

before(async () => {
  server = await startTestServer({variables: authority.serverVariables});
});
after(() => server.close());
beforeEach(async () => {
  member = await server.createMember();
  transaction = {...createTransaction('monthly'), environment: 'Production'};
});

function signReceipt(changes) {
  return authority.signTransaction({...transaction, ...changes});
}

function submitReceipt(token, submitter = member) {
  return submitter.post('/me/receipts', {store: 'appStore', token});
}

async function assertRefused(token, code) {
  await assert.rejects(submitReceipt(token), {code});
  assert.equal((await member.get('/me')).pro.active, false);
}

test('a genuine receipt grants Pro until it expires', async () => {
  const {pro} = await submitReceipt(await signReceipt());
  assert.deepEqual(pro, {
    active: true,
    plan: 'monthly',
    expiresAt: new Date(transaction.expiresDate).toISOString(),
    inTrial: false,
  });
});

test('a free trial is marked as one', async () => {
  const {pro} = await submitReceipt(
    await signReceipt(createTransaction('yearly', 7)),
  );
  assert.equal(pro.inTrial, true);
});

test('App Review’s sandbox purchase is accepted', async () => {
  const {pro} = await submitReceipt(
    await signReceipt({environment: 'Sandbox'}),
  );
  assert.equal(pro.active, true);
});

const INVALID_FIELDS = {
  'another app': {bundleId: 'com.example.other'},
  'another product': {productId: 'com.spritzfolk.tip'},
  'the Xcode environment': {environment: 'Xcode'},
};
for (const [name, changes] of Object.entries(INVALID_FIELDS)) {
  test(`a receipt for ${name} is refused`, async () => {
    await assertRefused(await signReceipt(changes), 'invalid_receipt');
  });
}

test('a receipt from an untrusted authority, such as the local store’s, is refused', async () => {
  const otherAuthority = await createReceiptAuthority();
  await assertRefused(
    await otherAuthority.signTransaction(transaction),
    'invalid_receipt',
  );
});

test('an expired receipt is refused', async () => {
  await assertRefused(
    await signReceipt({expiresDate: Date.now() - 1000}),
    'subscription_ended',
  );
});

test('a refunded receipt is refused', async () => {
  await assertRefused(
    await signReceipt({revocationDate: Date.now() - 1000}),
    'subscription_ended',
  );
});

test('a receipt that an upgrade replaced is refused', async () => {
  await assertRefused(
    await signReceipt({isUpgraded: true, signedDate: Date.now() - 1000}),
    'subscription_ended',
  );
});

test('another member’s receipt is refused', async () => {
  const token = await signReceipt();
  await submitReceipt(token, await server.createMember());
  await assertRefused(token, 'purchase_in_use');
});

test('of several members who submit one receipt at once, one gets Pro', async () => {
  const token = await signReceipt();
  const members = await server.createMembers(4);
  await Promise.allSettled(members.map(other => submitReceipt(token, other)));
  const accounts = await Promise.all(members.map(other => other.get('/me')));
  assert.equal(accounts.filter(({pro}) => pro.active).length, 1);
});

test('a sandbox purchase cannot take a production purchase that has its id', async () => {
  await submitReceipt(
    await signReceipt({environment: 'Sandbox'}),
    await server.createMember(),
  );
  const {pro} = await submitReceipt(await signReceipt());
  assert.equal(pro.active, true);
});

test('submitting a receipt again changes nothing', async () => {
  const token = await signReceipt();
  assert.deepEqual(await submitReceipt(token), await submitReceipt(token));
});

test('with two subscriptions, Pro lasts as long as the later one', async () => {
  await submitReceipt(await signReceipt(createTransaction('yearly')));
  const {pro} = await submitReceipt(await signReceipt());
  assert.equal(pro.plan, 'yearly');
});

test('a store without settings answers that it is not set up', async () => {
  await assert.rejects(
    member.post('/me/receipts', {store: 'googlePlay', token: 'token'}),
    {
      status: 400,
      message: 'Google Play billing is not set up on this server.',
    },
  );
});

test('Apple sign-in without settings answers that it is not set up', async () => {
  const credential = {identityToken: 'a', authorizationCode: 'b', nonce: 'c'};
  await assert.rejects(server.guest.post('/auth/apple', credential), {
    status: 400,
    code: 'not_configured',
  });
});
