import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {signIn} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {generateHandle, startTestServer} from '../../support/server.js';

const server = await startTestServer();
const {db, guest, mailbox} = server;
after(() => server.close());

let email;
beforeEach(() => {
  email = `${generateHandle()}@example.com`;
});

async function requestCode() {
  await guest.post('/auth/code', {email});
  return mailbox.findLatestCode(email);
}

function submitCode(code) {
  return guest.request('POST', '/auth/session', {email, code});
}

async function submitWrongCodes(count) {
  for (let attempt = 0; attempt < count; attempt++) {
    assert.equal((await submitCode('wrong')).body.code, 'invalid_code');
  }
}

test('the mailed code creates an account that has no profile yet', async () => {
  const {body} = await submitCode(await requestCode());
  assert.equal(body.user.email, email);
  assert.equal(body.user.handle, null);
});

test('case and spaces in the address and the code reach the same account', async () => {
  const {id} = await signIn(server, email);
  const code = await requestCode();
  const {user} = await guest.post('/auth/session', {
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  assert.equal(user.id, id);
});

test('a code works once, also when submitted twice at the same time', async () => {
  const code = await requestCode();
  const responses = await Promise.all([submitCode(code), submitCode(code)]);
  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 400]);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  await db.execute(
    sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
  );
  assert.equal((await submitCode(code)).body.code, 'invalid_code');
});

test('a code works on the fifth try', async () => {
  const code = await requestCode();
  await submitWrongCodes(4);
  assert.equal((await submitCode(code)).status, 200);
});

test('a code fails on the sixth try', async () => {
  const code = await requestCode();
  await submitWrongCodes(5);
  assert.equal((await submitCode(code)).body.code, 'invalid_code');
});

test('new codes do not reset the hourly limit on guesses', async () => {
  for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
    await requestCode();
    await submitWrongCodes(5);
  }
  assert.equal((await submitCode(await requestCode())).status, 429);
});

test('an address receives at most 15 codes an hour', async () => {
  const requests = Array.from({length: 18}, () =>
    guest.request('POST', '/auth/code', {email}),
  );
  await Promise.all(requests);
  assert.equal(mailbox.messages.filter(({to}) => to === email).length, 15);
});

test('a wrong code gets the same answer with and without an account', async () => {
  const withoutAccount = await submitCode('wrong');
  await signIn(server, email);
  assert.deepEqual(await submitCode('wrong'), withoutAccount);
});

test('codes and tokens are stored hashed', async () => {
  const {token} = await signIn(server, email);
  const code = await requestCode();
  const rows = await db.queryRows(sql`
    select code_hash as secret from sign_in_codes union all select token_hash from sessions
  `);
  const storedBytes = Buffer.concat(rows.map(row => row.secret));
  assert.equal(storedBytes.includes(code), false);
  assert.equal(storedBytes.includes(token), false);
});

test('sign-out ends only that session', async () => {
  const firstPhone = await signIn(server, email);
  const secondPhone = await signIn(server, email);
  await firstPhone.delete('/auth/session');
  await assert.rejects(firstPhone.get('/me'), {status: 401});
  assert.equal((await secondPhone.get('/me')).email, email);
});
