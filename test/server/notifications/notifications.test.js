import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {signIn} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());

let author, firstFan, secondFan, post;
beforeEach(async () => {
  [author, firstFan, secondFan] = await server.createMembers(3);
  await author.put('/me/push-token', {token: author.handle});
  post = await author.createPost('Smoky today');
});

async function listEntries() {
  const {items} = await author.get('/notifications');
  return items.map(({type, actorCount}) => `${type} × ${actorCount}`);
}

async function listPushMessages() {
  await server.waitForJobs();
  return server.pushes
    .filter(({token}) => token === author.handle)
    .map(({message}) => message);
}

function listPushJobs({db}) {
  return db.queryRows(sql`
    select id from graphile_worker.jobs where task_identifier = 'push_notification'
  `);
}

async function countUnread() {
  return (await author.get('/notifications/unread-count')).count;
}

test('a reply sends a push that opens it', async () => {
  const reply = await firstFan.createPost('Which one?', {replyToId: post.id});
  assert.deepEqual(await listPushMessages(), [
    {
      type: 'reply',
      title: `${firstFan.displayName} replied to your post`,
      body: 'Which one?',
      url: `spritzfolk://posts/${reply.id}`,
    },
  ]);
});

test('concurrent likes form one group and send one push', async () => {
  await Promise.all(
    [firstFan, secondFan].map(fan => fan.put(`/posts/${post.id}/like`)),
  );
  assert.deepEqual(await listEntries(), ['like × 2']);
  assert.equal((await listPushMessages()).length, 1);
});

test('a like an hour after the group’s first starts a new group', async () => {
  await firstFan.put(`/posts/${post.id}/like`);
  await server.db.execute(
    sql`update notifications set created_at = created_at - interval '61 minutes'`,
  );
  await secondFan.put(`/posts/${post.id}/like`);
  assert.deepEqual(await listEntries(), ['like × 1', 'like × 1']);
});

test('toggling a like or a follow again does not notify again', async () => {
  for (const method of ['put', 'delete', 'put']) {
    await firstFan[method](`/posts/${post.id}/like`);
    await firstFan[method](`/users/${author.id}/follow`);
  }
  assert.deepEqual(await listEntries(), ['follow × 1', 'like × 1']);
});

test('liking or replying to one’s own post does not notify', async () => {
  await author.put(`/posts/${post.id}/like`);
  await author.createPost('And another thing', {replyToId: post.id});
  assert.deepEqual(await listEntries(), []);
});

test('a toggle silences the push and leaves the list whole', async () => {
  await author.patch('/me', {notifPrefs: {likes: false}});
  await firstFan.put(`/posts/${post.id}/like`);
  await firstFan.put(`/users/${author.id}/follow`);
  assert.deepEqual(
    (await listPushMessages()).map(({type}) => type),
    ['follow'],
  );
  assert.equal((await listEntries()).length, 2);
});

test('sign-out stops pushes to that device', async () => {
  await author.delete('/auth/session');
  await firstFan.put(`/posts/${post.id}/like`);
  assert.deepEqual(await listPushMessages(), []);
});

test('a device that another member registers stops getting the first one’s pushes', async () => {
  await secondFan.put('/me/push-token', {token: author.handle});
  await firstFan.put(`/posts/${post.id}/like`);
  assert.deepEqual(await listPushMessages(), []);
});

test('sessions that register one device at the same time all succeed', async () => {
  const responses = await Promise.all(
    [author, firstFan, secondFan].map(member =>
      member.request('PUT', '/me/push-token', {token: 'shared-device'}),
    ),
  );
  assert.deepEqual(
    responses.map(({status}) => status),
    [204, 204, 204],
  );
});

test('one unreachable device does not repeat the push on the others', async context => {
  const oldPhone = await signIn(server, author.email);
  await oldPhone.put('/me/push-token', {token: 'unregistered'});
  const {send} = server.app.pushSender;
  context.mock.method(server.app.pushSender, 'send', push =>
    push.token === 'unregistered'
      ? Promise.reject(new Error('Unknown token'))
      : send(push),
  );

  await firstFan.put(`/posts/${post.id}/like`);
  assert.equal((await listPushMessages()).length, 1);
  assert.deepEqual(await listPushJobs(server), []);
});

test('a like that arrives after the list was loaded stays unread', async () => {
  await firstFan.put(`/posts/${post.id}/like`);
  const {items} = await author.get('/notifications');
  await secondFan.put(`/posts/${post.id}/like`);
  await author.post('/notifications/read', {through: items[0].updatedAt});
  assert.equal(await countUnread(), 1);
});

test('a blocked member leaves a like group and its unread count', async () => {
  await firstFan.put(`/posts/${post.id}/like`);
  const {items} = await author.get('/notifications');
  await author.post('/notifications/read', {through: items[0].updatedAt});
  await secondFan.put(`/posts/${post.id}/like`);
  await author.put(`/users/${secondFan.id}/block`);
  assert.deepEqual(await listEntries(), ['like × 1']);
  assert.equal(await countUnread(), 0);
});

test('a server without a push sender queues no push', async context => {
  const plainServer = await startTestServer({pushSender: null});
  context.after(() => plainServer.close());
  const [followee, follower] = await plainServer.createMembers(2);
  await follower.put(`/users/${followee.id}/follow`);

  assert.deepEqual(await listPushJobs(plainServer), []);
  assert.deepEqual(await followee.get('/notifications/unread-count'), {
    count: 1,
  });
});
