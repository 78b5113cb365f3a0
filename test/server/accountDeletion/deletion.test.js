import assert from 'node:assert/strict';
import {after, before, beforeEach, mock, test} from 'node:test';

import {signIn} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {purgeAccount} from '../../../server/features/accountDeletion/purge.js';
import {authority, createReceipt} from '../../support/appStore.js';
import {createPhoto} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';
import {waitUntil} from '../../support/waitUntil.js';

let server, purgeJob, member, other;

before(async () => {
  server = await startTestServer({variables: authority.serverVariables});
  // Each test decides when the purge runs.
  purgeJob = mock.method(
    server.app.jobs.handlers,
    'purge_account',
    async () => {},
  );
});
after(() => server.close());
beforeEach(async () => {
  [member, other] = await server.createMembers(2);
});

async function deleteAndPurge() {
  await member.delete('/me');
  await purgeAccount(server.db, member.id);
}

test('every session ends at once', async () => {
  const secondPhone = await signIn(server, member.email);
  await member.delete('/me');
  await assert.rejects(secondPhone.get('/me'), {status: 401});
});

test('the profile, posts and media are hidden at once', async () => {
  const photo = await member.upload('/media', await createPhoto());
  const post = await member.createPost('Shelfie', {mediaIds: [photo.id]});
  await member.delete('/me');
  await assert.rejects(other.get(`/users/${member.id}`), {status: 404});
  await assert.rejects(other.get(`/posts/${post.id}`), {status: 404});
  assert.equal((await fetch(photo.url)).status, 404);
});

test('the e-mail address starts a new account at once', async () => {
  await member.delete('/me');
  const newMember = await signIn(server, member.email);
  assert.notEqual(newMember.id, member.id);
});

test('the purchase can be restored to another account at once, and survives the purge', async () => {
  const receipt = await createReceipt();
  await member.post('/me/receipts', receipt);
  await member.delete('/me');
  await other.post('/me/receipts', receipt);
  await purgeAccount(server.db, member.id);
  assert.equal((await other.get('/me')).pro.active, true);
});

test('the purge corrects other members’ follow counts', async () => {
  await member.put(`/users/${other.id}/follow`);
  await other.put(`/users/${member.id}/follow`);
  await deleteAndPurge();
  const {followerCount, followingCount} = await other.get('/me');
  assert.deepEqual([followerCount, followingCount], [0, 0]);
});

test('the purge corrects the counts of other members’ posts', async () => {
  const {id} = await other.createPost('Smoky today');
  await member.put(`/posts/${id}/like`);
  await member.put(`/posts/${id}/repost`);
  await member.createPost('Lovely', {replyToId: id});
  await deleteAndPurge();
  const {likeCount, repostCount, replyCount} = await other.get(`/posts/${id}`);
  assert.deepEqual([likeCount, repostCount, replyCount], [0, 0, 0]);
});

test('another member’s reply survives under a stub', async () => {
  const post = await member.createPost('Smoky today');
  const reply = await other.createPost('Lovely', {replyToId: post.id});
  await deleteAndPurge();
  assert.equal((await other.get(`/posts/${reply.id}`)).text, 'Lovely');
  const {items} = await other.get(`/posts/${reply.id}/parents`);
  assert.deepEqual(items, [{id: post.id, post: null}]);
});

test('a like group keeps its other members', async () => {
  const {id} = await other.createPost('Smoky today');
  const third = await server.createMember();
  await third.put(`/posts/${id}/like`);
  await member.put(`/posts/${id}/like`);
  await member.put(`/users/${other.id}/follow`);
  await deleteAndPurge();
  const {items} = await other.get('/notifications');
  assert.deepEqual(
    items.map(({actor}) => actor.id),
    [third.id],
  );
});

test(
  'an unfollow does not wait for the purge’s lock, which could deadlock',
  {timeout: 10_000},
  async () => {
    await other.put(`/users/${member.id}/follow`);
    await member.delete('/me');
    await server.db.runTransaction(async transaction => {
      await transaction.execute(
        sql`select from users where id = ${member.id} for update`,
      );
      await assert.rejects(other.delete(`/users/${member.id}/follow`), {
        status: 404,
      });
    });
  },
);

test('a write that the purge overtakes gets 404', async () => {
  const {id} = await other.createPost('Smoky today');
  let responsePromise;
  await server.db.runTransaction(async transaction => {
    await transaction.execute(sql`delete from users where id = ${member.id}`);
    responsePromise = member.request('PUT', `/posts/${id}/bookmark`);
    await waitUntil(() =>
      server.db.execute(sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `),
    );
  });
  assert.equal((await responsePromise).status, 404);
});

test('the purge leaves an account that was not deleted', async () => {
  await purgeAccount(server.db, member.id);
  assert.equal((await member.get('/me')).id, member.id);
});

test('the daily job queues a purge that did not happen', async () => {
  await member.delete('/me');
  await server.runJob('enqueue_pending_purges');
  await server.waitForJobs();
  const calls = purgeJob.mock.calls.filter(
    call => call.arguments[0].userId === member.id,
  );
  assert.equal(calls.length, 2);
});
