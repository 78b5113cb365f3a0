import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {MAX_SHEET_BYTES, MAX_SHEET_ROWS} from '@spritzfolk/rules/sheets';

import {startTestServer} from '../../support/server.js';
import {addPrivateFragrance, pullVault} from '../../support/vault.js';

const PREVIEW_PATH = '/vault/import/preview';
const server = await startTestServer();
const member = await server.createMember();
after(() => server.close());

test('a preview needs a session', () =>
  assert.rejects(server.guest.upload(PREVIEW_PATH, 'Creed,Aventus'), {
    status: 401,
  }));

test('a preview saves nothing', async () => {
  await member.upload(PREVIEW_PATH, 'Creed,Aventus');
  assert.deepEqual((await pullVault(member)).bottles, []);
});

test('a sheet at the row limit returns every row', async () => {
  const {rows} = await member.upload(
    PREVIEW_PATH,
    'Creed,Aventus\n'.repeat(MAX_SHEET_ROWS),
  );
  assert.equal(rows.length, MAX_SHEET_ROWS);
});

test('a file over the byte limit is refused', () =>
  assert.rejects(member.upload(PREVIEW_PATH, 'a'.repeat(MAX_SHEET_BYTES + 1)), {
    status: 413,
  }));

test("another member's private fragrance is never offered", async () => {
  const {house, name} = await addPrivateFragrance(await server.createMember());
  const {rows} = await member.upload(
    PREVIEW_PATH,
    `House,Name\n${house},${name}`,
  );
  assert.deepEqual([rows[0].fragrance, rows[0].candidates], [null, []]);
});

test('a file that exhausts the reader is refused, and the next one is read', async () => {
  const strayQuotes = `"${'a"b\n'.repeat(MAX_SHEET_BYTES / 5)}`;
  await assert.rejects(member.upload(PREVIEW_PATH, strayQuotes), {
    status: 400,
    message: /stray quotation marks/,
  });
  const {rows} = await member.upload(PREVIEW_PATH, 'Creed,Aventus');
  assert.equal(rows.length, 1);
});
