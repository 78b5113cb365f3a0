import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';

import {Account} from '../../../server/features/accounts/schemas.js';
import {Media} from '../../../server/features/media/schemas.js';
import {Member} from '../../../server/features/members/schemas.js';
import {Post} from '../../../server/features/posts/schemas.js';
import {describeContract} from '../../support/contract.js';
import {listIds} from '../../support/lists.js';
import {createPhoto} from '../../support/media.js';

function assertHasSchemaKeys(value, schema) {
  assert.deepEqual(
    Object.keys(value).sort(),
    Object.keys(schema.properties).sort(),
  );
}

describeContract('social', server => {
  let author, reader, post;

  beforeEach(async () => {
    author = await server.createMember();
    reader = await server.createMember();
    post = await author.createPost('Smoky today', {isSotd: true});
  });

  test('accounts, members, posts and media have their schemas’ fields', async () => {
    assertHasSchemaKeys(await reader.get('/me'), Account);
    assertHasSchemaKeys(await reader.get(`/handles/${author.handle}`), Member);
    assertHasSchemaKeys(post, Post);
    assertHasSchemaKeys(
      await reader.upload('/media', await createPhoto()),
      Media,
    );
  });

  test('a request after sign-out answers 401', async () => {
    await reader.delete('/auth/session');
    await assert.rejects(reader.get('/me'), {
      status: 401,
      code: 'unauthorized',
    });
  });

  test('a wrong code answers invalid_code', async () => {
    const credentials = {email: reader.email, code: 'wrong'};
    await assert.rejects(server.guest.post('/auth/session', credentials), {
      status: 400,
      code: 'invalid_code',
    });
  });

  test('a taken handle is reported as unavailable', async () => {
    assert.deepEqual(
      await reader.get(`/me/handle-availability?handle=${author.handle}`),
      {
        isAvailable: false,
        reason: 'That handle is taken.',
      },
    );
  });

  test('isSotd appends the tag and lists the post under it', async () => {
    assert.equal(post.text, 'Smoky today #SOTD');
    assert.equal((await listIds(reader, '/tags/sotd/posts'))[0], post.id);
  });

  test('a repeated clientId returns the first post', async () => {
    const fields = {clientId: randomUUID()};
    const first = await author.createPost('Once', fields);
    assert.equal((await author.createPost('Once', fields)).id, first.id);
  });

  test('following fills the Following feed', async () => {
    await reader.put(`/users/${author.id}/follow`);
    assert.deepEqual(await listIds(reader, '/feeds/following'), [post.id]);
  });

  for (const [name, flagField] of Object.entries({
    like: 'isLiked',
    repost: 'isReposted',
    bookmark: 'isBookmarked',
  })) {
    test(`PUT and DELETE ${name} set and clear ${flagField}`, async () => {
      await reader.put(`/posts/${post.id}/${name}`);
      assert.equal((await reader.get(`/posts/${post.id}`))[flagField], true);
      await reader.delete(`/posts/${post.id}/${name}`);
      assert.equal((await reader.get(`/posts/${post.id}`))[flagField], false);
    });
  }

  test('a reply is linked to its parent both ways', async () => {
    const reply = await reader.createPost('Which one?', {replyToId: post.id});
    assert.deepEqual(await listIds(author, `/posts/${post.id}/replies`), [
      reply.id,
    ]);
    assert.deepEqual(await listIds(author, `/posts/${reply.id}/parents`), [
      post.id,
    ]);
  });

  test('a notification is unread until it is marked read', async () => {
    await reader.put(`/posts/${post.id}/like`);
    assert.deepEqual(await author.get('/notifications/unread-count'), {
      count: 1,
    });
    const {items} = await author.get('/notifications');
    await author.post('/notifications/read', {through: items[0].updatedAt});
    assert.deepEqual(await author.get('/notifications/unread-count'), {
      count: 0,
    });
  });

  test('a blocked author’s post answers 404', async () => {
    await reader.put(`/users/${author.id}/block`);
    await assert.rejects(reader.get(`/posts/${post.id}`), {
      status: 404,
      message: 'This post isn’t available.',
    });
  });

  test('people search finds an exact handle first', async () => {
    const [firstId] = await listIds(
      reader,
      `/search?type=people&q=${author.handle}`,
    );
    assert.equal(firstId, author.id);
  });
});
