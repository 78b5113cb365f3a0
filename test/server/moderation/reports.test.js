import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';

import {sql} from '../../../server/core/database.js';
import {listPages} from '../../support/lists.js';
import {createPhoto} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';

let server, moderator, author, reporter, post;

before(async () => {
  server = await startTestServer();
  moderator = await server.createMember({isModerator: true});
});
after(() => server.close());
beforeEach(async () => {
  await server.db.execute(sql`delete from reports`);
  [author, reporter] = await server.createMembers(2);
  post = await author.createPost('Two bottles for sale');
});

function sendReport(member, target, reason = 'selling') {
  return member.post('/reports', {...target, reason});
}

async function listQueue() {
  return (await moderator.get('/moderation/reports')).items;
}

function dismissGroup(group) {
  return moderator.put(`/moderation/reports/${group.id}/dismissed`);
}

function suspendAuthor() {
  return moderator.put(`/moderation/members/${author.id}/suspended`, {
    reason: 'spam',
  });
}

test('reports on one post form one group, commonest reason first', async () => {
  const [second, third] = await server.createMembers(2);
  await sendReport(reporter, {postId: post.id}, 'other');
  await sendReport(second, {postId: post.id});
  await sendReport(third, {postId: post.id});

  const queue = await listQueue();
  assert.deepEqual(
    queue.map(group => group.reasons),
    [
      [
        {reason: 'selling', count: 2},
        {reason: 'other', count: 1},
      ],
    ],
  );
});

test('an account and its post are separate groups, oldest first', async () => {
  await sendReport(reporter, {userId: author.id});
  await sendReport(reporter, {postId: post.id});
  await sendReport(moderator, {userId: author.id});

  const queue = await listQueue();
  assert.deepEqual(
    queue.map(group => [group.member.id, group.post?.id]),
    [
      [author.id, undefined],
      [author.id, post.id],
    ],
  );
});

test('a report sent twice at once counts once', async () => {
  await Promise.all([
    sendReport(reporter, {postId: post.id}),
    sendReport(reporter, {postId: post.id}),
  ]);
  const [group] = await listQueue();
  assert.deepEqual(group.reasons, [{reason: 'selling', count: 1}]);
});

test('the queue pages without repeats', async () => {
  const postIds = [];
  for (let index = 0; index < 23; index++) {
    const {id} = await author.createPost(`Offer ${index}`);
    await sendReport(reporter, {postId: id});
    postIds.push(id);
  }
  const pages = await listPages(moderator, '/moderation/reports');
  assert.deepEqual(
    pages.map(groups => groups.map(group => group.post.id)),
    [postIds.slice(0, 20), postIds.slice(20)],
  );
});

test('a report needs exactly one target', async () => {
  const expectedError = {status: 400, message: /one post or one account/};
  await assert.rejects(sendReport(reporter, {}), expectedError);
  await assert.rejects(
    sendReport(reporter, {postId: post.id, userId: author.id}),
    expectedError,
  );
});

test('an unknown reason is refused', () =>
  assert.rejects(sendReport(reporter, {postId: post.id}, 'dull'), {
    status: 400,
  }));

test('members cannot report their own posts', () =>
  assert.rejects(sendReport(author, {postId: post.id}), {status: 400}));

test('the 61st report in an hour is refused', async () => {
  await Promise.all(
    Array.from({length: 60}, () => sendReport(reporter, {postId: post.id})),
  );
  await assert.rejects(sendReport(reporter, {postId: post.id}), {status: 429});
});

test('an author cannot escape a report by blocking the reporter and the moderator', async () => {
  await author.put(`/users/${reporter.id}/block`);
  await author.put(`/users/${moderator.id}/block`);
  await sendReport(reporter, {postId: post.id});
  const [group] = await listQueue();
  assert.equal(group.post.text, post.text);
});

test('a suspended author’s reported photo is served to the queue only', async () => {
  const photo = await author.upload('/media', await createPhoto());
  const {id} = await author.createPost('Look', {mediaIds: [photo.id]});
  await sendReport(reporter, {postId: id});
  await suspendAuthor();

  const [group] = await listQueue();
  assert.equal((await fetch(group.post.media[0].url)).status, 200);
  assert.equal((await fetch(photo.url)).status, 404);
});

test('dismissal empties the group and leaves the post visible', async () => {
  await sendReport(reporter, {postId: post.id});
  await sendReport(moderator, {postId: post.id});
  await dismissGroup((await listQueue())[0]);

  assert.deepEqual(await listQueue(), []);
  assert.equal((await reporter.get(`/posts/${post.id}`)).state, 'visible');
});

test('repeating a dismissal leaves newer reports open', async () => {
  await sendReport(reporter, {postId: post.id});
  const [group] = await listQueue();
  await dismissGroup(group);
  await sendReport(moderator, {postId: post.id});
  await dismissGroup(group);
  assert.equal((await listQueue()).length, 1);
});

test('hiding a post marks its reports as actioned', async () => {
  await sendReport(reporter, {postId: post.id});
  await moderator.put(`/moderation/posts/${post.id}/hidden`, {reason: 'spam'});
  assert.deepEqual(await server.db.queryRows(sql`select state from reports`), [
    {state: 'actioned'},
  ]);
});

test('suspension closes reports on the account, but not on its posts', async () => {
  await sendReport(reporter, {userId: author.id});
  await sendReport(reporter, {postId: post.id});
  await suspendAuthor();
  const queue = await listQueue();
  assert.deepEqual(
    queue.map(group => group.post?.id),
    [post.id],
  );
});

test('a post that its author deletes leaves the queue', async () => {
  await sendReport(reporter, {postId: post.id});
  await author.delete(`/posts/${post.id}`);
  assert.deepEqual(await listQueue(), []);
});

test('reports outlive their reporters’ accounts', async () => {
  const second = await server.createMember();
  await sendReport(reporter, {postId: post.id});
  await sendReport(second, {postId: post.id});
  await server.db.execute(sql`
    delete from users where id in (${reporter.id}, ${second.id})
  `);
  const [group] = await listQueue();
  assert.deepEqual(group.reasons, [{reason: 'selling', count: 2}]);
});
