import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';

import {decodeJwt} from 'jose';

import {createApiClient, signIn} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {APPLE_ISSUER, startFakeApple} from '../../support/fakeApple.js';
import {createIdTokenIssuer} from '../../support/idTokens.js';
import {startTestServer} from '../../support/server.js';

let apple, server;

before(async () => {
  apple = await startFakeApple();
  server = await startTestServer({variables: apple.variables});
});
after(async () => {
  await server.close();
  await apple.close();
});

async function submitCredential(credential) {
  const {token, user} = await server.guest.post('/auth/apple', credential);
  return {...user, ...createApiClient(server.url, token)};
}

async function signInWithApple(claims, fullName = null) {
  return submitCredential({
    ...(await apple.createCredential(claims)),
    fullName,
  });
}

function assertRefused(credential) {
  return assert.rejects(submitCredential(credential), {
    status: 400,
    code: 'invalid_credential',
  });
}

test('a first sign-in makes an account that has Apple’s name and needs a handle', async () => {
  const member = await signInWithApple({}, ' Amber  Collector ');
  const {handle, displayName} = await member.get('/me');
  assert.deepEqual([handle, displayName], [null, 'Amber Collector']);
});

test('the same identity returns to its account after its address changes', async () => {
  const claims = {sub: randomUUID(), email_verified: true};
  const first = await signInWithApple({...claims, email: 'old@example.com'});
  const second = await signInWithApple({...claims, email: 'new@example.com'});
  assert.equal(second.id, first.id);
});

test('two first sign-ins at once make one account', async () => {
  const claims = {sub: randomUUID()};
  const [first, second] = await Promise.all([
    signInWithApple(claims),
    signInWithApple(claims),
  ]);
  assert.equal(second.id, first.id);
});

test('two identities with no address get separate accounts', async () => {
  assert.notEqual((await signInWithApple()).id, (await signInWithApple()).id);
});

for (const claim of [true, 'true']) {
  test(`an address with email_verified ${JSON.stringify(claim)} joins the existing account`, async () => {
    const {id, email, displayName} = await server.createMember();
    const member = await signInWithApple(
      {email: email.toUpperCase(), email_verified: claim},
      'Other Name',
    );
    assert.deepEqual([member.id, member.displayName], [id, displayName]);
  });
}

for (const claim of [false, 'false', undefined]) {
  test(`an address with email_verified ${JSON.stringify(claim)} is ignored`, async () => {
    const {id, email} = await server.createMember();
    const member = await signInWithApple({email, email_verified: claim});
    assert.notEqual(member.id, id);
    assert.equal(member.email, null);
  });
}

test('a code sent to a relay address opens the Apple account', async () => {
  const email = 'x7k2@privaterelay.example.com';
  const member = await signInWithApple({
    email,
    email_verified: 'true',
    is_private_email: 'true',
  });
  assert.equal((await signIn(server, email)).id, member.id);
});

const INVALID_CLAIMS = {
  'another issuer': {iss: 'other-issuer'},
  'another audience': {aud: 'com.example.other'},
  'a past expiry': {exp: 1},
  'no expiry': {exp: undefined},
  'another nonce': {nonce: 'other'},
  'no nonce': {nonce: undefined},
};
for (const [name, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`a token with ${name} is refused`, async () => {
    await assertRefused(await apple.createCredential(claims));
  });
}

test('a token signed with another key is refused', async () => {
  const credential = await apple.createCredential();
  const identityToken = await createIdTokenIssuer(APPLE_ISSUER).signIdToken(
    decodeJwt(credential.identityToken),
  );
  await assertRefused({...credential, identityToken});
});

test('text that is not a token is refused', async () => {
  await assertRefused({
    ...(await apple.createCredential()),
    identityToken: 'a.b.c',
  });
});

test('a credential works once', async () => {
  const credential = await apple.createCredential();
  await submitCredential(credential);
  await assertRefused(credential);
});

test('a token with another identity’s authorization code is refused', async () => {
  const {authorizationCode} = await apple.createCredential();
  await assertRefused({...(await apple.createCredential()), authorizationCode});
});

test('a suspended member cannot sign in with Apple', async () => {
  const claims = {sub: randomUUID()};
  const {id} = await signInWithApple(claims);
  await server.db.execute(
    sql`update users set status = 'suspended' where id = ${id}`,
  );
  await assert.rejects(signInWithApple(claims), {code: 'suspended'});
});

test('an outage at Apple answers 503', async t => {
  apple.state.isDown = true;
  t.after(() => {
    apple.state.isDown = false;
  });
  await assert.rejects(signInWithApple(), {
    status: 503,
    code: 'provider_unavailable',
  });
});

test('deleting the account revokes its Apple token', async () => {
  const credential = await apple.createCredential();
  const member = await submitCredential(credential);
  await member.delete('/me');
  await server.waitForJobs();
  assert.ok(
    apple.state.revokedTokens.includes(
      `refresh-${credential.authorizationCode}`,
    ),
  );
});

test('after deletion the same identity gets a new account', async () => {
  const claims = {sub: randomUUID()};
  const member = await signInWithApple(claims);
  await member.delete('/me');
  assert.notEqual((await signInWithApple(claims)).id, member.id);
});
