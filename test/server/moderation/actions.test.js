import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, test} from 'node:test';

import {signIn} from '../../../dev/server/apiClient.js';
import {sql} from '../../../server/core/database.js';
import {listIds} from '../../support/lists.js';
import {createPhoto} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';

let server, moderator, reader, author, post;

before(async () => {
  server = await startTestServer();
  moderator = await server.createMember({isModerator: true});
  reader = await server.createMember();
});
after(() => server.close());
beforeEach(async () => {
  author = await server.createMember();
  post = await author.createPost('Two bottles for sale');
});

const hidePost = ({id}, reason = 'selling') =>
  moderator.put(`/moderation/posts/${id}/hidden`, {reason});
const restorePost = ({id}) =>
  moderator.delete(`/moderation/posts/${id}/hidden`);
const suspendMember = ({id}) =>
  moderator.put(`/moderation/members/${id}/suspended`, {reason: 'spam'});
const reinstateMember = ({id}) =>
  moderator.delete(`/moderation/members/${id}/suspended`);
const setOfficialFlag = ({id}, isOfficial) =>
  moderator.patch(`/moderation/members/${id}`, {isOfficial});

describe('hiding', () => {
  test('a hidden post is unavailable to other members', async () => {
    await hidePost(post);
    await assert.rejects(reader.get(`/posts/${post.id}`), {status: 404});
  });

  test('the author sees that the post is hidden, and why', async () => {
    await hidePost(post, 'other');
    const {items} = await author.get(`/users/${author.id}/posts`);
    assert.deepEqual(
      items.map(({state, hiddenReason}) => ({state, hiddenReason})),
      [{state: 'hidden', hiddenReason: 'Breaking the community policy'}],
    );
  });

  test('a restored post is as it was', async () => {
    await hidePost(post);
    await restorePost(post);
    assert.deepEqual(await reader.get(`/posts/${post.id}`), post);
  });

  test('hidden posts are listed by the time they were hidden', async () => {
    const newerPost = await author.createPost('Another offer');
    await hidePost(newerPost);
    await hidePost(post);
    const postIds = await listIds(moderator, '/moderation/hidden-posts');
    assert.deepEqual(postIds.slice(0, 2), [post.id, newerPost.id]);
  });

  test('a hidden photo is served with its newest key only', async () => {
    const photo = await author.upload('/media', await createPhoto());
    const photoPost = await author.createPost('', {mediaIds: [photo.id]});
    const [firstMedia] = (await hidePost(photoPost)).media;
    await restorePost(photoPost);
    const [secondMedia] = (await hidePost(photoPost)).media;

    assert.equal((await fetch(photo.url)).status, 404);
    assert.equal((await fetch(firstMedia.url)).status, 404);
    assert.equal((await fetch(secondMedia.url)).status, 200);
  });

  test('a reply that is hidden, deleted and then restored stays deleted', async () => {
    const getReplyCount = async () =>
      (await author.get(`/posts/${post.id}`)).replyCount;
    const reply = await reader.createPost('I’ll buy', {replyToId: post.id});

    await hidePost(reply);
    assert.equal(await getReplyCount(), 0);
    await reader.delete(`/posts/${reply.id}`);
    assert.equal(await getReplyCount(), 0);
    await assert.rejects(restorePost(reply), {status: 404});
    assert.equal(await getReplyCount(), 0);
    await assert.rejects(moderator.get(`/posts/${reply.id}`), {status: 404});
  });
});

describe('suspension', () => {
  test('it ends the member’s sessions, also after reinstatement', async () => {
    await suspendMember(author);
    await assert.rejects(author.get('/me'), {status: 401});
    await reinstateMember(author);
    await assert.rejects(author.get('/me'), {status: 401});
  });

  test('a suspended member cannot sign in', async () => {
    await suspendMember(author);
    await assert.rejects(signIn(server, author.email), {code: 'suspended'});
  });

  test('it hides the profile and its posts', async () => {
    await suspendMember(author);
    await assert.rejects(reader.get(`/users/${author.id}`), {status: 404});
    await assert.rejects(reader.get(`/posts/${post.id}`), {status: 404});
  });

  test('a reinstated member signs in and has their posts', async () => {
    await suspendMember(author);
    await reinstateMember(author);
    const member = await signIn(server, author.email);
    assert.deepEqual(await listIds(member, `/users/${author.id}/posts`), [
      post.id,
    ]);
  });

  test('suspended members are listed', async () => {
    await suspendMember(author);
    const userIds = await listIds(
      moderator,
      '/moderation/member-groups/suspended',
    );
    assert.equal(userIds[0], author.id);
  });

  test('a moderator cannot be suspended', () =>
    assert.rejects(suspendMember(moderator), {status: 403}));

  test('reinstatement does not bring back a deleted account', async () => {
    await server.db.execute(sql`
      update users set status = 'deleted' where id = ${author.id}
    `);
    await assert.rejects(reinstateMember(author), {status: 404});
    await assert.rejects(reader.get(`/users/${author.id}`), {status: 404});
  });
});

describe('the official flag', () => {
  const isPostOfficial = async () =>
    (await reader.get(`/posts/${post.id}`)).author.isOfficial;

  test('a moderator sets and clears it', async () => {
    await setOfficialFlag(author, true);
    assert.equal(await isPostOfficial(), true);
    await setOfficialFlag(author, false);
    assert.equal(await isPostOfficial(), false);
  });

  test('a member cannot set it', () =>
    assert.rejects(
      author.patch(`/moderation/members/${author.id}`, {isOfficial: true}),
      {status: 403},
    ));

  test('the staff list has official accounts and moderators', async () => {
    await setOfficialFlag(author, true);
    assert.deepEqual(
      await listIds(moderator, '/moderation/member-groups/staff'),
      [author.id, moderator.id],
    );
  });
});

describe('the log', () => {
  async function listAuthorActions() {
    const {items} = await moderator.get(`/moderation/members/${author.id}/log`);
    return items.map(entry => entry.action);
  }

  async function getNewestEntry() {
    const {items} = await moderator.get('/moderation/log');
    const {moderatorHandle, action, userHandle, detail} = items[0];
    return {moderatorHandle, action, userHandle, detail};
  }

  test('an entry says who did what to whom, and why', async () => {
    await hidePost(post);
    assert.deepEqual(await getNewestEntry(), {
      moderatorHandle: moderator.handle,
      action: 'hide_post',
      userHandle: author.handle,
      detail: 'Selling or swapping',
    });
  });

  test('a member’s history is newest first', async () => {
    await hidePost(post);
    await restorePost(post);
    await suspendMember(author);
    await reinstateMember(author);
    assert.deepEqual(await listAuthorActions(), [
      'reinstate_member',
      'suspend_member',
      'restore_post',
      'hide_post',
    ]);
  });

  test('an action sent twice at once is logged once', async () => {
    await Promise.all([hidePost(post), hidePost(post)]);
    assert.deepEqual(await listAuthorActions(), ['hide_post']);
  });

  test('an entry is anonymous once its member is purged', async () => {
    await suspendMember(author);
    await server.db.execute(sql`delete from users where id = ${author.id}`);
    const {action, userHandle} = await getNewestEntry();
    assert.deepEqual([action, userHandle], ['suspend_member', null]);
  });
});
