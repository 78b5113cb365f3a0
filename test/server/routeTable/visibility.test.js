import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {listRoutes} from '../../../dev/server/routeTable.js';
import {createPhoto} from '../../support/media.js';
import {callRoute, describeRoute} from '../../support/routeRequests.js';
import {startTestServer} from '../../support/server.js';

const FRAGRANCE_ID = 'creed-aventus-edp';

const server = await startTestServer();
const moderator = await server.createMember({isModerator: true});
const readRoutes = (await listRoutes()).filter(
  ({method, access}) => method === 'GET' && access !== 'moderator',
);
after(() => server.close());

/** Puts a post and a reply that contain `marker` into every list the viewer has. */
async function createScenario() {
  const [viewer, author, friend] = await server.createMembers(3);
  const marker = `marker${author.id}x`;
  const media = await author.upload('/media', await createPhoto());
  const ownPost = await viewer.createPost('My own post');
  const post = await author.createPost(`#${marker} #SOTD`, {
    mediaIds: [media.id],
    fragranceIds: [FRAGRANCE_ID],
  });
  const reply = await author.createPost(marker, {replyToId: ownPost.id});
  const quote = await friend.createPost('A quote', {quoteOfId: post.id});
  const friendReply = await friend.createPost('A reply', {replyToId: post.id});
  for (const [member, path] of [
    [viewer, `/users/${author.id}/follow`],
    [viewer, `/users/${friend.id}/follow`],
    [viewer, `/posts/${post.id}/bookmark`],
    [author, `/users/${viewer.id}/follow`],
    [author, `/users/${friend.id}/follow`],
    [author, `/posts/${ownPost.id}/like`],
    [friend, `/users/${author.id}/follow`],
    [friend, `/posts/${post.id}/repost`],
    [friend, `/posts/${quote.id}/repost`],
  ]) {
    await member.put(path);
  }
  await server.runJob('recompute_trends');

  const ids = [
    viewer,
    author,
    friend,
    ownPost,
    post,
    reply,
    quote,
    friendReply,
  ].map(({id}) => id);
  return {
    viewer,
    author,
    marker,
    media,
    quote,
    posts: [post, reply],
    paramValues: [...ids, author.handle, 'sotd', marker, FRAGRANCE_ID],
  };
}

function listRequests(route, {author, paramValues}) {
  if (route.url === '/v1/search') {
    return [
      {query: {type: 'tags', q: 'marker'}},
      {query: {type: 'people', q: author.handle}},
    ];
  }
  const paramName = route.url.match(/:(\w+)/)?.[1];
  return paramName
    ? paramValues.map(value => ({params: {[paramName]: value}}))
    : [{}];
}

async function listRoutesShowing(needle, scenario) {
  const matchingRoutes = [];
  for (const route of readRoutes) {
    const responses = await Promise.all(
      listRequests(route, scenario).map(request =>
        callRoute(server, route, {...request, member: scenario.viewer}),
      ),
    );
    if (responses.some(({text}) => text.includes(needle))) {
      matchingRoutes.push(describeRoute(route));
    }
  }
  return matchingRoutes.sort();
}

test('a visible post appears in every list of the scenario', async () => {
  const scenario = await createScenario();
  assert.deepEqual(await listRoutesShowing(scenario.marker, scenario), [
    'GET /posts/:postId',
    'GET /v1/feeds/following',
    'GET /v1/feeds/for-you',
    'GET /v1/fragrances/:id/posts',
    'GET /v1/me/bookmarks',
    'GET /v1/notifications',
    'GET /v1/posts/:id',
    'GET /v1/posts/:id/parents',
    'GET /v1/posts/:id/replies',
    'GET /v1/search',
    'GET /v1/tags/:tag/posts',
    'GET /v1/trending',
    'GET /v1/users/:id/posts',
    'GET /v1/users/:id/reposts',
  ]);
});

const REMOVALS = {
  'a deleted post': (post, author) => author.delete(`/posts/${post.id}`),
  'a hidden post': post =>
    moderator.put(`/moderation/posts/${post.id}/hidden`, {reason: 'spam'}),
  'a suspended member’s post': post =>
    moderator.put(`/moderation/members/${post.authorId}/suspended`, {
      reason: 'spam',
    }),
};

for (const [subject, removePost] of Object.entries(REMOVALS)) {
  test(`no route or media URL shows ${subject}`, async () => {
    const scenario = await createScenario();
    for (const post of scenario.posts) {
      await removePost(post, scenario.author);
    }
    assert.deepEqual(await listRoutesShowing(scenario.marker, scenario), []);
    assert.equal((await fetch(scenario.media.url)).status, 404);
  });
}

// Share pages are public, so they are the same for everyone.
const SHARE_PAGES = ['GET /members/:handle', 'GET /posts/:postId'];

test('a member whom the viewer blocked appears only in their list of blocks', async () => {
  const scenario = await createScenario();
  await scenario.viewer.put(`/users/${scenario.author.id}/block`);
  assert.deepEqual(await listRoutesShowing(scenario.author.handle, scenario), [
    ...SHARE_PAGES,
    'GET /v1/me/blocks',
  ]);
  assert.deepEqual(await listRoutesShowing(scenario.marker, scenario), [
    'GET /posts/:postId',
  ]);
});

test('a member who blocked the viewer appears in no API route', async () => {
  const scenario = await createScenario();
  await scenario.author.put(`/users/${scenario.viewer.id}/block`);
  assert.deepEqual(
    await listRoutesShowing(scenario.author.handle, scenario),
    SHARE_PAGES,
  );
});

test('a quote of a blocked member keeps its own words', async () => {
  const {viewer, author, quote} = await createScenario();
  await viewer.put(`/users/${author.id}/block`);
  const {text, quoteOf} = await viewer.get(`/posts/${quote.id}`);
  assert.deepEqual({text, quoteOf}, {text: 'A quote', quoteOf: null});
});

test('a block refuses every interaction', async () => {
  const {
    viewer,
    author,
    posts: [post],
  } = await createScenario();
  await author.put(`/users/${viewer.id}/block`);
  for (const name of ['like', 'repost', 'bookmark']) {
    await assert.rejects(viewer.put(`/posts/${post.id}/${name}`), {
      status: 404,
    });
  }
  await assert.rejects(viewer.createPost('Reply', {replyToId: post.id}), {
    status: 404,
  });
  await assert.rejects(viewer.createPost('Quote', {quoteOfId: post.id}), {
    status: 404,
  });
  await assert.rejects(viewer.put(`/users/${author.id}/follow`), {status: 404});
});
