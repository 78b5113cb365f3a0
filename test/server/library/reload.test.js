import assert from 'node:assert/strict';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';

import {sql} from '../../../server/core/database.js';
import {loadLibraryFiles} from '../../../server/features/library/loader.js';
import {listIds} from '../../support/lists.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const member = await server.createMember();
const directory = await mkdtemp(path.join(tmpdir(), 'spritzfolk-library-'));
await mkdir(path.join(directory, 'fragrances'));
await writeFile(
  path.join(directory, 'houses.csv'),
  'id,name,aliases\ncreed,Creed,',
);

after(async () => {
  await server.close();
  await rm(directory, {recursive: true});
});

/** Loads a newer library whose only entry is `id`, with the given `name`. */
async function loadEntry(id, name) {
  await writeFile(
    path.join(directory, 'fragrances/creed.csv'),
    'id,name,concentration,kind,tier,retailPricePerMl,popularity,accords,notes\n' +
      `${id},${name},EDP,fragrance,luxury,5,2,woody;citrus,cedar`,
  );
  await loadLibraryFiles(server.db, directory);
}

function getFragrance(id) {
  return member.get(`/fragrances/${id}`);
}

function mergeFragrance(id, targetId) {
  return server.db.execute(sql`
    update fragrances set merged_into_id = ${targetId} where id = ${id}
  `);
}

test('a reload updates an entry and keeps its id', async () => {
  await loadEntry('creed-erolfa-edp', 'Erolfa Revised');
  assert.equal((await getFragrance('creed-erolfa-edp')).name, 'Erolfa Revised');
});

test('search finds a newly loaded entry without a restart', async () => {
  await listIds(member, '/search?type=fragrances&q=quillwort');
  await loadEntry('creed-quillwort-edp', 'Quillwort');
  assert.deepEqual(
    await listIds(member, '/search?type=fragrances&q=quillwort'),
    ['creed-quillwort-edp'],
  );
});

test('an entry that the files no longer list stays available', async () => {
  await loadEntry('creed-erolfa-edp', 'Erolfa');
  assert.equal((await getFragrance('dior-sauvage-edt')).name, 'Sauvage');
});

test('loading unchanged files keeps the library version', async () => {
  const readVersion = () =>
    server.db.queryRow(sql`select version from library_version`);
  await loadEntry('creed-erolfa-edp', 'Erolfa');
  const version = await readVersion();
  await loadEntry('creed-erolfa-edp', 'Erolfa');
  assert.deepEqual(await readVersion(), version);
});

test('a reload keeps a moderator’s edit', async () => {
  await server.db.execute(sql`
    update fragrances set name = 'Viking Edited', edited_at = now()
    where id = 'creed-viking-edp'
  `);
  await loadEntry('creed-viking-edp', 'Viking Revised');
  assert.equal((await getFragrance('creed-viking-edp')).name, 'Viking Edited');
});

test('a merged id still redirects after a reload', async () => {
  await mergeFragrance('creed-himalaya-edp', 'creed-aventus-edp');
  await loadEntry('creed-himalaya-edp', 'Himalaya');
  assert.equal(
    (await getFragrance('creed-himalaya-edp')).id,
    'creed-aventus-edp',
  );
});

test('known alternatives follow their original through a merge', async () => {
  await mergeFragrance('creed-green-irish-tweed-edp', 'creed-royal-oud-edp');
  const {originals} = await member.get(
    '/fragrances/davidoff-cool-water-edt/resemblances',
  );
  assert.deepEqual(
    originals.map(({id}) => id),
    ['creed-royal-oud-edp'],
  );
});

test('a reload keeps the identity of unchanged entries', async () => {
  const {catalogCache} = server.app;
  const expected = (await catalogCache.getCatalog()).getFragrance(
    'dior-sauvage-edt',
  );
  await loadEntry('creed-erolfa-edp', 'Erolfa Reloaded');
  const catalog = await catalogCache.getCatalog();
  assert.equal(catalog.getFragrance('dior-sauvage-edt'), expected);
});

test('a row with too many cells stops the load, and the error names its file', async () => {
  await assert.rejects(
    loadEntry('creed-erolfa-edp', 'Erolfa, Revised'),
    /creed\.csv, entry 1: Too many fields/,
  );
});
