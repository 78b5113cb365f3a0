import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {createApiClient, signUp} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {enqueueJob} from '../../../server/core/jobs.js';
import {createTestEnvironment} from '../../support/environment.js';
import {listIds} from '../../support/lists.js';
import {createPhoto} from '../../support/media.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {waitUntil} from '../../support/waitUntil.js';

const environment = await createTestEnvironment();
// Both start at once on an empty database, so they race to migrate it.
const servers = await Promise.all([
  startServerProcess(environment),
  startServerProcess(environment),
]);
const onFirst = await signUp(servers[0], {handle: 'roaming_member'});
const onSecond = createApiClient(servers[1].url, onFirst.token);

after(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await environment.close();
});

test('a session from one process works on the other', async () => {
  assert.equal((await onSecond.get('/me')).id, onFirst.id);
});

test('a cursor from one process continues on the other', async () => {
  const oldestPost = await onFirst.createPost('Oldest');
  await Promise.all(
    Array.from({length: 20}, () => onFirst.createPost('Newer')),
  );
  const {nextCursor} = await onFirst.get('/feeds/for-you');
  assert.deepEqual(
    await listIds(onSecond, `/feeds/for-you?cursor=${nextCursor}`),
    [oldestPost.id],
  );
});

test('an upload to one process is served by the other', async () => {
  const {url} = await onFirst.upload('/media', await createPhoto());
  assert.equal(
    (await fetch(url.replace(servers[0].url, servers[1].url))).status,
    200,
  );
});

test('the processes share the limit on sign-in guesses', async () => {
  const guess = {email: 'guessed@example.com', code: '000000'};
  const clients = Array(12).fill([onFirst, onSecond]).flat();
  const responses = await Promise.all(
    clients.map(client => client.request('POST', '/auth/session', guess)),
  );
  assert.equal(responses.filter(({status}) => status !== 429).length, 20);
});

test('a library edit reaches both processes at once', async () => {
  await environment.db.execute(
    sql`update fragrances set year = 1999 where id = 'creed-aventus-edp'`,
  );
  for (const client of [onFirst, onSecond]) {
    assert.equal(
      (await client.get('/fragrances/creed-aventus-edp')).year,
      1999,
    );
  }
});

test('jobs still run after one process stops', async () => {
  await onFirst.createPost('#Failover');
  await servers[0].stop();
  await enqueueJob(environment.db, 'recompute_trends');
  const trend = await waitUntil(
    async () => (await onSecond.get('/trending')).tags[0],
  );
  assert.equal(trend.tag, 'failover');
});
