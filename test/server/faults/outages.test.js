import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {after, test} from 'node:test';

import {createApiClient, signUp} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {enqueueJob} from '../../../server/core/jobs.js';
import {startDatabaseProxy} from '../../support/databaseProxy.js';
import {createTestEnvironment} from '../../support/environment.js';
import {createPhoto} from '../../support/media.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {waitUntil} from '../../support/waitUntil.js';

const environment = await createTestEnvironment();
const {db, mailbox, variables} = environment;
const proxy = await startDatabaseProxy(variables.DATABASE_URL);
const server = await startServerProcess(environment, {
  variables: {DATABASE_URL: proxy.url},
});
const member = await signUp(server, {handle: 'outage_member'});

after(async () => {
  await server.stop();
  proxy.close();
  await environment.close();
});

test('cut database connections give 503, then recovery with no restart', async () => {
  const sendPost = () =>
    member.request('POST', '/posts', {
      clientId: randomUUID(),
      text: 'In flight',
    });
  const inFlightRequests = Array.from({length: 30}, sendPost);
  await Promise.race(inFlightRequests);
  proxy.cutConnections();

  const responses = await Promise.all(inFlightRequests);
  assert.deepEqual(
    responses.filter(({status}) => status !== 200 && status !== 503),
    [],
  );
  await assert.rejects(member.get('/feeds/for-you'), {
    status: 503,
    code: 'unavailable',
  });

  proxy.acceptConnections();
  assert.equal((await sendPost()).status, 200);
});

test('jobs run again after a database outage', async () => {
  await member.createPost('#Recovered');
  proxy.cutConnections();
  await enqueueJob(db, 'recompute_trends');
  // Long enough for the worker's poll to fail as well as its listener.
  await waitUntil(() => proxy.getRefusalCount() >= 10);
  proxy.acceptConnections();

  const trend = await waitUntil(
    async () => (await member.get('/trending')).tags[0],
  );
  assert.equal(trend.tag, 'recovered');
});

test('unwritable media storage gives 503 and leaves no record', async context => {
  // A file in the directory's place is unwritable even for root.
  await rm(variables.MEDIA_DIR, {recursive: true});
  await writeFile(variables.MEDIA_DIR, '');
  context.after(() =>
    rm(variables.MEDIA_DIR).then(() => mkdir(variables.MEDIA_DIR)),
  );

  await assert.rejects(member.upload('/media', await createPhoto()), {
    status: 503,
    code: 'storage_unavailable',
  });
  assert.deepEqual(await db.queryRows(sql`select id from media`), []);
});

test('an SMTP outage gives 503 and leaves no code', async () => {
  await mailbox.close();
  await assert.rejects(
    createApiClient(server.url).post('/auth/code', {email: member.email}),
    {status: 503, code: 'mail_unavailable'},
  );
  assert.deepEqual(await db.queryRows(sql`select id from sign_in_codes`), []);
});
