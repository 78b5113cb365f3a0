import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';

import {listIds, listPages} from '../../support/lists.js';
import {createPhoto, createVideo} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());

let author, reader, post;
beforeEach(async () => {
  [author, reader] = await server.createMembers(2);
  post = await author.createPost('Smoky today');
});

async function uploadMediaId(contents) {
  return (await author.upload('/media', await contents)).id;
}

test('tags are stored lowercase and the text stays as typed', async () => {
  const {text, tags, isSotd} = await author.createPost('#SotD and #BlindBuy');
  assert.deepEqual(
    {text, tags, isSotd},
    {text: '#SotD and #BlindBuy', tags: ['sotd', 'blindbuy'], isSotd: true},
  );
});

test('a tag page is reachable in any script', async () => {
  const {id} = await author.createPost('#น้ำหอม #इत्र');
  assert.deepEqual(await listIds(reader, '/tags/น้ำหอม/posts'), [id]);
});

test('a post holds 500 joined emoji but not 501', async () => {
  const text = '👨‍👩‍👧‍👦'.repeat(500);
  assert.equal((await author.createPost(text)).text, text);
  await assert.rejects(author.createPost(`${text}!`), /500 characters/);
});

test('a post with no text and no attachment is refused', async () => {
  await assert.rejects(author.createPost(' \n'), /Write something/);
});

test('photos keep their order and alt text', async () => {
  const mediaIds = [
    await uploadMediaId(createPhoto()),
    await uploadMediaId(createPhoto()),
  ];
  const {media} = await author.createPost('', {
    mediaIds,
    altTexts: ['', 'A green bottle'],
  });
  assert.deepEqual(
    media.map(({id, altText}) => [id, altText]),
    [
      [mediaIds[0], ''],
      [mediaIds[1], 'A green bottle'],
    ],
  );
});

test('a photo and a video cannot share a post', async () => {
  const mediaIds = [
    await uploadMediaId(createPhoto()),
    await uploadMediaId(createVideo({durationS: 1})),
  ];
  await assert.rejects(
    author.createPost('Both', {mediaIds}),
    /4 photos or one video/,
  );
});

test('a tagged fragrance lists the post', async () => {
  const {id} = await author.createPost('Pineapple', {
    fragranceIds: ['creed-aventus-edp'],
  });
  assert.deepEqual(
    await listIds(reader, '/fragrances/creed-aventus-edp/posts'),
    [id],
  );
});

test('a fragrance outside the library cannot be tagged', async () => {
  await assert.rejects(
    author.createPost('Mine', {fragranceIds: [randomUUID()]}),
    /Only library fragrances/,
  );
});

test('a reply sent twice at once, then again, is stored and notified once', async () => {
  const fields = {clientId: randomUUID(), replyToId: post.id};
  const sendReply = () => reader.createPost('Which one?', fields);
  const replies = [
    ...(await Promise.all([sendReply(), sendReply()])),
    await sendReply(),
  ];

  assert.equal(new Set(replies.map(reply => reply.id)).size, 1);
  assert.equal((await author.get(`/posts/${post.id}`)).replyCount, 1);
  assert.equal((await listIds(author, '/notifications')).length, 1);
});

test('replies are paged oldest first', async () => {
  const expectedIds = [];
  for (let index = 0; index < 21; index++) {
    expectedIds.push(
      (await reader.createPost(`Reply ${index}`, {replyToId: post.id})).id,
    );
  }
  const pages = await listPages(author, `/posts/${post.id}/replies`);
  assert.deepEqual(
    pages.map(page => page.map(reply => reply.id)),
    [expectedIds.slice(0, 20), expectedIds.slice(20)],
  );
});

test('a reply survives its parent’s deletion, under a stub', async () => {
  const reply = await reader.createPost('Still here', {replyToId: post.id});
  await author.delete(`/posts/${post.id}`);
  assert.deepEqual((await reader.get(`/posts/${reply.id}/parents`)).items, [
    {id: post.id, post: null},
  ]);
});

test('only the author can delete a post', async () => {
  await assert.rejects(reader.delete(`/posts/${post.id}`), {status: 403});
});

test('repeating a like or a repost counts it once', async () => {
  for (const name of ['like', 'like', 'repost', 'repost']) {
    await reader.put(`/posts/${post.id}/${name}`);
  }
  const {likeCount, repostCount} = await reader.get(`/posts/${post.id}`);
  assert.deepEqual([likeCount, repostCount], [1, 1]);
});

test('a like on a repost applies to the original', async () => {
  await reader.put(`/posts/${post.id}/repost`);
  const [repostId] = await listIds(reader, `/users/${reader.id}/reposts`);
  await reader.put(`/posts/${repostId}/like`);
  assert.equal((await reader.get(`/posts/${post.id}`)).likeCount, 1);
});

test('a bookmark shows only to its owner', async () => {
  await reader.put(`/posts/${post.id}/bookmark`);
  assert.deepEqual(await listIds(reader, '/me/bookmarks'), [post.id]);
  assert.deepEqual(await listIds(author, '/me/bookmarks'), []);
});

test('a member cannot follow themselves', async () => {
  await assert.rejects(author.put(`/users/${author.id}/follow`), {status: 400});
});

test('the share page has preview tags and a link into the app', async () => {
  const html = await (await fetch(`${server.url}/posts/${post.id}`)).text();
  assert.match(html, /<meta property="og:description" content="Smoky today">/);
  assert.ok(html.includes(`href="spritzfolk://posts/${post.id}"`));
});

test('the share page shows markup in a post as text', async () => {
  const {id} = await author.createPost('"><b>bold</b>');
  const html = await (await fetch(`${server.url}/posts/${id}`)).text();
  assert.ok(html.includes('&quot;&gt;&lt;b&gt;bold'));
  assert.equal(html.includes('<b>'), false);
});

test('an empty cursor asks for the first page', async () => {
  await reader.put(`/users/${author.id}/follow`);
  for (const path of ['/feeds/following', '/feeds/for-you']) {
    assert.deepEqual(
      await reader.get(`${path}?cursor=`),
      await reader.get(path),
    );
  }
});

test('a like without a body may name a form as its content type', async () => {
  const response = await fetch(`${server.url}/v1/posts/${post.id}/like`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${reader.token}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
  });
  assert.equal(response.status, 204);
});

test('a damaged share link gets the unavailable page', async () => {
  const response = await fetch(`${server.url}/posts/${post.id}).`);
  assert.equal(response.status, 404);
  assert.match(await response.text(), /the link may be incomplete/);
});
