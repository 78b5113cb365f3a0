import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';

import {createApiClient, signUp} from '../../../dev/server/apiClient.js';
import {createTestEnvironment} from '../../support/environment.js';
import {listPages} from '../../support/lists.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {
  addBottle,
  buildWrite,
  pullVault,
  sendWrites,
} from '../../support/vault.js';

const WRITES_PER_KIND = 40;
const ACKNOWLEDGEMENTS_BEFORE_KILL = 20;
// Low enough that the server cannot finish every write before the kill.
const WRITER_COUNT = 30;

const environment = await createTestEnvironment();
let server = await startServerProcess(environment);
const member = await signUp(server, {handle: 'crash_member'});
const bottle = await addBottle(member);

after(async () => {
  await server.stop();
  await environment.close();
});

/** Each is `{label, send(client)}`, and sending it again replays the same write. */
const writes = Array.from({length: WRITES_PER_KIND}).flatMap((_, index) => {
  const post = {clientId: randomUUID(), text: `post ${index}`};
  const note = `wear ${index}`;
  const wear = buildWrite('wears', {
    bottleId: bottle.id,
    date: '2026-08-10',
    note,
  });
  return [
    {label: post.text, send: client => client.post('/posts', post)},
    {label: note, send: client => sendWrites(client, [wear])},
  ];
});

const unsentWrites = [...writes];
const acknowledgedLabels = [];

async function runWriter() {
  while (unsentWrites.length > 0) {
    const {label, send} = unsentWrites.shift();
    await send(member);
    acknowledgedLabels.push(label);
    if (acknowledgedLabels.length === ACKNOWLEDGEMENTS_BEFORE_KILL) {
      await server.stop('SIGKILL');
    }
  }
}

await Promise.allSettled(Array.from({length: WRITER_COUNT}, runWriter));
server = await startServerProcess(environment);
const restartedClient = createApiClient(server.url, member.token);

async function listStoredLabels() {
  const posts = (
    await listPages(restartedClient, `/users/${member.id}/posts`)
  ).flat();
  const {wears} = await pullVault(restartedClient);
  return [
    ...posts.map(post => post.text),
    ...wears.map(wear => wear.note),
  ].sort();
}

test('every post and wear acknowledged before SIGKILL is stored', async () => {
  assert.ok(
    acknowledgedLabels.length < writes.length,
    'the kill interrupted some writes',
  );
  const storedLabels = await listStoredLabels();
  assert.deepEqual(
    acknowledgedLabels.filter(label => !storedLabels.includes(label)),
    [],
  );
});

test('replaying every write after SIGKILL stores each exactly once', async () => {
  await Promise.all(writes.map(({send}) => send(restartedClient)));
  assert.deepEqual(
    await listStoredLabels(),
    writes.map(({label}) => label).sort(),
  );
});
