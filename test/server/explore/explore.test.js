import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {sql} from '../../../server/core/database.js';
import {listIds} from '../../support/lists.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const [first, second] = await server.createMembers(2);
after(() => server.close());
beforeEach(() => server.db.execute(sql`delete from posts`));

async function recomputeTrends() {
  await server.runJob('recompute_trends');
  return first.get('/trending');
}

function searchPeople(query) {
  return listIds(first, `/search?type=people&q=${encodeURIComponent(query)}`);
}

async function searchTags(query) {
  return (await first.get(`/search?type=tags&q=${encodeURIComponent(query)}`))
    .items;
}

test('a trend counts each author once', async () => {
  for (const member of [first, first, first, second]) {
    await member.createPost('#Oud', {fragranceIds: ['creed-aventus-edp']});
  }
  const {tags, fragrances} = await recomputeTrends();
  assert.deepEqual(tags, [{tag: 'oud', score: 2, window: '24h'}]);
  assert.deepEqual(
    fragrances.map(({fragrance, score}) => [fragrance.name, score]),
    [['Aventus', 2]],
  );
});

test('a post older than 24 hours does not trend', async () => {
  await first.createPost('#Oud');
  await server.db.execute(
    sql`update posts set created_at = now() - interval '25 hours'`,
  );
  assert.deepEqual((await recomputeTrends()).tags, []);
});

test('people search ignores case, accents and word order', async () => {
  const {id} = await server.createMember({displayName: 'Vétiver Collector'});
  assert.deepEqual(await searchPeople('collector VETIVER'), [id]);
});

test('people search puts the exact handle above a more followed match', async () => {
  const popular = await server.createMember({handle: 'iris_lover'});
  const exact = await server.createMember({handle: 'iris'});
  await second.put(`/users/${popular.id}/follow`);
  assert.deepEqual(await searchPeople('@iris'), [exact.id, popular.id]);
});

test('people search treats SQL wildcards as text', async () => {
  assert.deepEqual(await searchPeople('%'), []);
});

test('tag search matches a prefix, most used first', async () => {
  await first.createPost('#Rose #RoseOud #Iris');
  await second.createPost('#RoseOud');
  assert.deepEqual(await searchTags('#RO'), [
    {tag: 'roseoud', postCount: 2},
    {tag: 'rose', postCount: 1},
  ]);
});

test('the featured tags are found on a server with no posts', async () => {
  assert.deepEqual(
    (await searchTags('#')).map(({tag}) => tag),
    ['blindbuy', 'dupealert', 'shelfie', 'sotd'],
  );
});

test('suggestions leave out the viewer and members they follow', async () => {
  assert.ok(
    (await listIds(first, '/me/suggested-members')).includes(second.id),
  );
  await first.put(`/users/${second.id}/follow`);
  const suggestedIds = await listIds(first, '/me/suggested-members');
  assert.deepEqual(
    suggestedIds.filter(id => id === first.id || id === second.id),
    [],
  );
});
