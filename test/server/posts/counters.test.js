import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';

import fc from 'fast-check';

import {sql} from '../../../server/core/database.js';
import {listIds} from '../../support/lists.js';
import {generateSamples} from '../../support/properties.js';
import {startTestServer} from '../../support/server.js';

const CONCURRENT_REQUESTS = 24;

const server = await startTestServer();
after(() => server.close());

async function replyAndDelete({member, post}) {
  const reply = await sendReply({member, post});
  return reply.status === 200
    ? member.request('DELETE', `/posts/${reply.body.id}`)
    : reply;
}

function sendReply({member, post}) {
  return member.request('POST', '/posts', {
    clientId: randomUUID(),
    text: 'Reply',
    replyToId: post.id,
  });
}

const OPERATIONS = [
  ({member, method, post}) => member.request(method, `/posts/${post.id}/like`),
  ({member, method, post}) =>
    member.request(method, `/posts/${post.id}/repost`),
  ({member, method, post}) =>
    member.request(method, `/users/${post.authorId}/follow`),
  sendReply,
  replyAndDelete,
];

function findWrongCounters() {
  return server.db.queryRows(sql`
    select 'post' as type, id from posts p
    where like_count <> (select count(*) from likes where post_id = p.id)
      or repost_count <> (select count(*) from posts where repost_of_id = p.id)
      or reply_count <> (select count(*) from posts where reply_to_id = p.id and state = 'visible')
    union all
    select 'user', id from users u
    where follower_count <> (select count(*) from follows where followee_id = u.id)
      or following_count <> (select count(*) from follows where follower_id = u.id)
  `);
}

test('counters equal their rows after concurrent toggles, replies and deletes', async () => {
  const members = await server.createMembers(5);
  const posts = await Promise.all(
    members.slice(0, 3).map(member => member.createPost('Target')),
  );
  const steps = generateSamples(
    fc.record({
      runOperation: fc.constantFrom(...OPERATIONS),
      member: fc.constantFrom(...members),
      post: fc.constantFrom(...posts),
      method: fc.constantFrom('PUT', 'DELETE'),
    }),
    600,
  );

  while (steps.length > 0) {
    const responses = await Promise.all(
      steps.splice(0, CONCURRENT_REQUESTS).map(step => step.runOperation(step)),
    );
    assert.deepEqual(
      responses.filter(({status}) => status >= 500),
      [],
    );
  }
  assert.deepEqual(await findWrongCounters(), []);
});

test('two members can follow each other at the same time', async () => {
  const [first, second] = await server.createMembers(2);
  for (let round = 0; round <= 20; round++) {
    const method = round % 2 === 0 ? 'put' : 'delete';
    await Promise.all([
      first[method](`/users/${second.id}/follow`),
      second[method](`/users/${first.id}/follow`),
    ]);
  }
  const {followerCount, followingCount} = await first.get('/me');
  assert.deepEqual([followerCount, followingCount], [1, 1]);
});

test('a follow that races a block does not survive it', async () => {
  const [blocker, follower] = await server.createMembers(2);
  for (let round = 0; round < 15; round++) {
    await Promise.all([
      blocker.put(`/users/${follower.id}/block`),
      follower.request('PUT', `/users/${blocker.id}/follow`),
    ]);
    await blocker.delete(`/users/${follower.id}/block`);
    assert.deepEqual(
      await listIds(blocker, `/users/${blocker.id}/followers`),
      [],
    );
  }
});
