import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';

import {
  normalizeLibraryEntry,
  validateLibraryEntry,
} from '@spritzfolk/rules/libraryEntries';

import {sql} from '../../../server/core/database.js';
import {recomputeTrends} from '../../../server/features/explore/trends.js';
import {loadLibraryFiles} from '../../../server/features/library/loader.js';
import {buildLibraryEntry} from '../../support/libraryEntries.js';
import {listIds} from '../../support/lists.js';
import {startTestServer} from '../../support/server.js';
import {
  addBottle,
  addPrivateFragrance,
  pullVault,
} from '../../support/vault.js';

let server, moderator, member;

before(async () => {
  server = await startTestServer();
  moderator = await server.createMember({isModerator: true});
  member = await server.createMember({isPro: true});
});
after(() => server.close());

async function addEntry(fields) {
  const {fragranceId} = await moderator.post(
    '/moderation/fragrances',
    buildLibraryEntry(fields),
  );
  return fragranceId;
}

const editEntry = (id, fields) =>
  moderator.put(`/moderation/fragrances/${id}`, buildLibraryEntry(fields));
const setRetired = (id, isRetired) =>
  moderator.patch(`/moderation/fragrances/${id}`, {isRetired});
const mergeEntry = (id, fragranceId) =>
  moderator.post(`/moderation/fragrances/${id}/merge`, {fragranceId});
const getFragrance = id => member.get(`/fragrances/${id}`);
const searchIds = text => listIds(member, `/search?type=fragrances&q=${text}`);

async function getBottleFragranceId({id}) {
  const {bottles} = await pullVault(member);
  return bottles.find(bottle => bottle.id === id).fragranceId;
}

async function reloadLibraryFiles() {
  await server.db.execute(sql`update library_version set files_hash = null`);
  await loadLibraryFiles(server.db);
}

describe('entries', () => {
  test('every entry of the data files passes the editor’s rules', async () => {
    const {fragrances} = await server.app.catalogCache.getCatalog();
    const invalidEntries = fragrances.filter(entry =>
      validateLibraryEntry(normalizeLibraryEntry(entry)),
    );
    assert.deepEqual(invalidEntries, []);
  });

  test('members find a new entry at once', async () => {
    const id = await addEntry({name: 'Quayside'});
    assert.deepEqual(await searchIds('quayside'), [id]);
  });

  test('another spelling of a house joins that house', async () => {
    const id = await addEntry({house: ' HERMES ', name: 'Écurie Nº 2'});
    assert.equal(id, 'hermes-ecurie-no-2-edp');
    assert.equal((await getFragrance(id)).house, 'Hermès');
  });

  test('an edit corrects the spelling of a house that a moderator added', async () => {
    const id = await addEntry({house: 'maison etoile'});
    await editEntry(id, {house: 'Maison Étoile'});
    assert.equal((await getFragrance(id)).house, 'Maison Étoile');
  });

  test('an edit does not respell a house of the data files', async () => {
    const id = await addEntry({house: 'Chanel'});
    await editEntry(id, {house: 'CHANEL'});
    assert.equal((await getFragrance(id)).house, 'Chanel');
  });

  test('names in another script get distinct ids', async () => {
    const ids = [await addEntry({name: 'عود'}), await addEntry({name: 'مسك'})];
    assert.deepEqual(ids, ['test-house-entry-edp', 'test-house-entry-edp-2']);
  });

  test('an entry that the library already has is refused', () =>
    assert.rejects(addEntry({house: 'creed', name: 'aventus', year: null}), {
      status: 409,
      message: 'Aventus EDP by Creed is already in the library.',
    }));

  test('an invalid field is refused with its message', () =>
    assert.rejects(addEntry({accords: []}), {status: 400, message: /accords/}));

  test('an edit derives the dimensions again', async () => {
    const id = await addEntry({name: 'Orchard'});
    await editEntry(id, {
      name: 'Orchard',
      accords: ['rose', 'floral', 'musky'],
      notes: [],
    });
    assert.deepEqual(
      (await getFragrance(id)).dims,
      [0, 0, 0, 0, 0.39, 0, 0, 1, 0, 0],
    );
  });

  test('an edit survives a reload of the data files', async () => {
    await editEntry('lattafa-khamrah-edp', {
      house: 'Lattafa',
      name: 'Khamrah',
      retailPricePerMl: 0.77,
    });
    await reloadLibraryFiles();
    assert.equal(
      (await getFragrance('lattafa-khamrah-edp')).retailPricePerMl,
      0.77,
    );
  });

  test('a retired entry leaves search but keeps its page', async () => {
    const id = await addEntry({name: 'Lamplighter'});
    await setRetired(id, true);
    assert.deepEqual(await searchIds('lamplighter'), []);
    assert.equal((await getFragrance(id)).name, 'Lamplighter');
  });

  test('a retired entry can return', async () => {
    const id = await addEntry({name: 'Boomerang'});
    await setRetired(id, true);
    await setRetired(id, false);
    assert.deepEqual(await searchIds('boomerang'), [id]);
  });
});

describe('merging', () => {
  const addEntryPair = async name => [
    await addEntry({name: `${name} Copy`}),
    await addEntry({name}),
  ];

  test('bottles follow', async () => {
    const [duplicateId, targetId] = await addEntryPair('Bottled');
    const bottle = await addBottle(member, {fragranceId: duplicateId});
    await mergeEntry(duplicateId, targetId);
    assert.equal(await getBottleFragranceId(bottle), targetId);
  });

  test('posts follow, also one that was hidden during the merge', async () => {
    const [duplicateId, targetId] = await addEntryPair('Tagged');
    const post = await member.createPost('Both', {
      fragranceIds: [duplicateId, targetId],
    });
    const hiddenPost = await member.createPost('One', {
      fragranceIds: [duplicateId],
    });
    const hiddenPath = `/moderation/posts/${hiddenPost.id}/hidden`;
    await moderator.put(hiddenPath, {reason: 'spam'});
    await mergeEntry(duplicateId, targetId);
    await moderator.delete(hiddenPath);

    assert.deepEqual(await listIds(member, `/fragrances/${targetId}/posts`), [
      hiddenPost.id,
      post.id,
    ]);
  });

  test('two trends become one, with each author counted once', async () => {
    const [duplicateId, targetId] = await addEntryPair('Trending');
    await member.createPost('A', {fragranceIds: [duplicateId, targetId]});
    await moderator.createPost('B', {fragranceIds: [duplicateId]});
    await recomputeTrends(server.db);
    await mergeEntry(duplicateId, targetId);
    await server.waitForJobs();

    const {fragrances: trends} = await member.get('/trending');
    const scores = trends
      .filter(trend => trend.fragrance.id === targetId)
      .map(trend => trend.score);
    assert.deepEqual(scores, [2]);
  });

  test('a merged id redirects after a reload, also for a queued write', async () => {
    await mergeEntry('dior-sauvage-edp', 'dior-sauvage-edt');
    await reloadLibraryFiles();
    const bottle = await addBottle(member, {fragranceId: 'dior-sauvage-edp'});

    assert.equal(
      (await getFragrance('dior-sauvage-edp')).id,
      'dior-sauvage-edt',
    );
    assert.equal(await getBottleFragranceId(bottle), 'dior-sauvage-edt');
  });

  test('a redirect follows a second merge', async () => {
    const [firstId, secondId] = await addEntryPair('Chained');
    await mergeEntry(firstId, secondId);
    await mergeEntry(secondId, 'creed-aventus-edp');
    assert.equal((await getFragrance(firstId)).id, 'creed-aventus-edp');
  });

  test('of two opposite merges at once, one is refused', async () => {
    const [firstId, secondId] = await addEntryPair('Mutual');
    const results = await Promise.allSettled([
      mergeEntry(firstId, secondId),
      mergeEntry(secondId, firstId),
    ]);
    assert.deepEqual(results.map(result => result.status).sort(), [
      'fulfilled',
      'rejected',
    ]);
  });

  test('an edit of a merged entry is refused', async () => {
    const [duplicateId, targetId] = await addEntryPair('Stale');
    await mergeEntry(duplicateId, targetId);
    await assert.rejects(editEntry(duplicateId), {code: 'already_merged'});
  });

  test('a candle cannot be merged into a wearable fragrance', async () => {
    const candleId = await addEntry({kind: 'candle'});
    await assert.rejects(mergeEntry(candleId, 'creed-aventus-edp'), {
      message: /same kind/,
    });
  });
});

describe('suggestions', () => {
  async function suggestFragrance(name) {
    const {id} = await addPrivateFragrance(member, {name, isSuggested: true});
    const bottle = await addBottle(member, {fragranceId: id});
    return {id, bottle, path: `/moderation/suggestions/${id}`};
  }

  const listSuggestionIds = () => listIds(moderator, '/moderation/suggestions');

  test('a private fragrance that is not suggested is out of reach', async () => {
    const {id} = await addPrivateFragrance(member, {name: 'Secret Blend'});
    assert.ok(!(await listSuggestionIds()).includes(id));
    await assert.rejects(
      moderator.post(
        `/moderation/suggestions/${id}/approve`,
        buildLibraryEntry(),
      ),
      {
        code: 'suggestion_closed',
      },
    );
  });

  test('approval moves the member’s bottle to the new entry', async () => {
    const {bottle, path} = await suggestFragrance('moorland');
    const {fragranceId} = await moderator.post(
      `${path}/approve`,
      buildLibraryEntry({name: 'Moorland'}),
    );
    assert.equal(await getBottleFragranceId(bottle), fragranceId);
  });

  test('two moderators who approve at once make one entry', async () => {
    const colleague = await server.createMember({isModerator: true});
    const {path} = await suggestFragrance('Zephyrine');
    await Promise.allSettled([
      moderator.post(`${path}/approve`, buildLibraryEntry({name: 'Zephyrine'})),
      colleague.post(
        `${path}/approve`,
        buildLibraryEntry({name: 'Zephyrine Bleu'}),
      ),
    ]);
    assert.equal((await searchIds('zephyrine')).length, 1);
  });

  test('a refused approval leaves the suggestion open', async () => {
    const {id, path} = await suggestFragrance('Unfinished');
    await assert.rejects(
      moderator.post(`${path}/approve`, buildLibraryEntry({name: ''})),
      {status: 400},
    );
    assert.ok((await listSuggestionIds()).includes(id));
  });

  test('a match moves the bottle to an existing entry', async () => {
    const {bottle, path} = await suggestFragrance('Aventis');
    await moderator.post(`${path}/match`, {fragranceId: 'creed-aventus-edp'});
    assert.equal(await getBottleFragranceId(bottle), 'creed-aventus-edp');
  });

  test('a declined suggestion leaves the list and keeps its bottle', async () => {
    const {id, bottle, path} = await suggestFragrance('Home Mix');
    await moderator.delete(path);
    assert.ok(!(await listSuggestionIds()).includes(id));
    assert.equal(await getBottleFragranceId(bottle), id);
  });
});
