import assert from 'node:assert/strict';
import {text as readText} from 'node:stream/consumers';
import {after, test} from 'node:test';

import {signUp} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {readSettings} from '../../../server/settings.js';
import {createTestEnvironment} from '../../support/environment.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {waitUntil} from '../../support/waitUntil.js';

const environment = await createTestEnvironment();
const {db} = environment;
after(() => environment.close());

function findBlockedQuery() {
  return db.queryRow(sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `);
}

test('readSettings names each missing or malformed variable', () => {
  assert.throws(
    () =>
      readSettings({...environment.variables, SMTP_URL: 'mail.example.com'}),
    /PUBLIC_URL.*SMTP_URL/,
  );
});

test('the log is JSON lines without codes, tokens, addresses or search text', async () => {
  const server = await startServerProcess(environment, {stdout: 'pipe'});
  const logText = readText(server.child.stdout);
  const member = await signUp(server, {handle: 'logged_member'});
  await member.get('/search?type=people&q=confidential');
  await server.stop();

  const entries = (await logText)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const loggedStrings = entries
    .flatMap(Object.values)
    .filter(value => typeof value !== 'number')
    .map(value => JSON.stringify(value));
  const secrets = [
    member.token,
    member.email,
    server.mailbox.findLatestCode(member.email),
    'confidential',
  ];
  assert.ok(
    entries.some(entry => entry.route === '/v1/search' && entry.status === 200),
  );
  assert.deepEqual(
    secrets.filter(secret => loggedStrings.join().includes(secret)),
    [],
  );
});

test('SIGTERM lets a running request finish, then exits with 0', async () => {
  const server = await startServerProcess(environment);
  const member = await signUp(server, {handle: 'patient_member'});
  let pendingPost, pendingExitCode;
  await db.runTransaction(async transaction => {
    await transaction.execute(sql`lock table posts`);
    pendingPost = member.createPost('Just in time');
    await waitUntil(findBlockedQuery);
    pendingExitCode = server.stop();
    await waitUntil(() =>
      member.get('/health').then(
        () => false,
        () => true,
      ),
    );
  });

  assert.equal((await pendingPost).text, 'Just in time');
  assert.equal(await pendingExitCode, 0);
});
