import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {listRoutes} from '../../../dev/server/routeTable.js';
import {createPhoto} from '../../support/media.js';
import {generateSamples} from '../../support/properties.js';
import {
  callRoute,
  createRequestArbitrary,
  describeRoute,
} from '../../support/routeRequests.js';
import {startTestServer} from '../../support/server.js';
import {
  addBottle,
  addPrivateFragrance,
  addWears,
  pullVault,
} from '../../support/vault.js';

// Written out, so that opening a route to the public is a deliberate change here.
const PUBLIC_ROUTES = [
  'GET /contact',
  'GET /deletion',
  'GET /fragrances/:fragranceId',
  'GET /health',
  'GET /media/:id/:fileName',
  'GET /members/:handle',
  'GET /policy',
  'GET /posts/:postId',
  'GET /privacy',
  'GET /terms',
  'GET /v1/documents/:slug',
  'GET /v1/health',
  'POST /v1/auth/apple',
  'POST /v1/auth/code',
  'POST /v1/auth/session',
  'POST /v1/store-notifications/app-store',
  'POST /v1/store-notifications/google-play',
];

const server = await startTestServer();
const routes = await listRoutes();
after(() => server.close());

async function listRoutesNotAnswering(status, candidateRoutes, member) {
  const responses = await Promise.all(
    candidateRoutes.map(route => callRoute(server, route, {member})),
  );
  return candidateRoutes
    .filter((route, index) => responses[index].status !== status)
    .map(describeRoute)
    .sort();
}

test('signed out, every route but the public ones answers 401', async () => {
  assert.deepEqual(await listRoutesNotAnswering(401, routes), PUBLIC_ROUTES);
});

test('every moderation route answers 403 to a non-moderator', async () => {
  const member = await server.createMember({isPro: true, isOfficial: true});
  const moderationRoutes = routes.filter(route =>
    route.url.startsWith('/v1/moderation/'),
  );
  assert.notEqual(moderationRoutes.length, 0);
  assert.deepEqual(
    await listRoutesNotAnswering(403, moderationRoutes, member),
    [],
  );
});

test('every Pro route answers pro_required to a free member', async () => {
  const member = await server.createMember();
  for (const route of routes.filter(({access}) => access === 'pro')) {
    const {status, text} = await callRoute(server, route, {member});
    assert.deepEqual(
      [status, JSON.parse(text).code],
      [403, 'pro_required'],
      describeRoute(route),
    );
  }
});

test('no route lets another member read or change private data by its ids', async () => {
  const owner = await server.createMember();
  const media = await owner.upload('/media', await createPhoto());
  const post = await owner.createPost('Public words', {mediaIds: [media.id]});
  const fragrance = await addPrivateFragrance(owner, {
    name: 'Confidential blend',
  });
  const bottle = await addBottle(owner, {
    fragranceId: fragrance.id,
    notes: 'Confidential note',
  });
  const [wear] = await addWears(owner, bottle.id, ['2026-08-10'], {
    note: 'Confidential evening',
  });
  const readOwnerData = async () => ({
    vault: await pullVault(owner),
    email: (await owner.get('/me')).email,
    postText: (await owner.get(`/posts/${post.id}`)).text,
    mediaStatus: (await fetch(media.url)).status,
  });
  const expectedData = await readOwnerData();
  const values = [
    owner.id,
    owner.handle,
    post.id,
    media.id,
    fragrance.id,
    bottle.id,
    wear.id,
    'blend',
    '0',
    new Date().toISOString(),
    50,
    true,
  ];

  for (const route of routes) {
    // A new member per route, because some routes end the caller's session.
    const member = await server.createMember({isPro: true});
    for (const request of generateSamples(
      createRequestArbitrary(route, values),
      12,
    )) {
      const {text} = await callRoute(server, route, {...request, member});
      assert.equal(
        text.includes('Confidential') || text.includes(owner.email),
        false,
        describeRoute(route),
      );
    }
  }
  assert.deepEqual(await readOwnerData(), expectedData);
});
