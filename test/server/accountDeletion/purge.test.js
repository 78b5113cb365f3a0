import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {after, before, test} from 'node:test';

import {raw, sql} from '../../../server/core/database.js';
import {authority, createReceipt} from '../../support/appStore.js';
import {startFakeApple} from '../../support/fakeApple.js';
import {createPhoto} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';
import {addBottle, addPrivateFragrance, addWears} from '../../support/vault.js';

// The member's id, and a word in all that they write. Neither occurs by chance.
const USER_ID = '987654321012345';
const MARKER = 'zqxmarker';
const CLIENT_ID = randomUUID();

let apple, server, tablesBeforePurge;

async function createAccountData(member) {
  const avatar = await member.upload('/media', await createPhoto());
  await member.patch('/me', {bio: MARKER, avatarId: avatar.id});
  await member.put('/me/push-token', {token: MARKER});
  await server.guest.post('/auth/code', {email: member.email});
  const claims = {sub: MARKER, email: member.email, email_verified: true};
  await server.guest.post('/auth/apple', await apple.createCredential(claims));
  const receipt = await createReceipt();
  await member.post('/me/receipts', receipt);
}

async function createSocialData(member) {
  const [friend, blockedMember] = await server.createMembers(2);
  const photo = await member.upload('/media', await createPhoto());
  const post = await member.createPost(`#${MARKER}`, {
    clientId: CLIENT_ID,
    mediaIds: [photo.id],
  });
  await friend.put(`/posts/${post.id}/like`);
  await friend.createPost('Lovely', {replyToId: post.id});
  await friend.createPost('Look', {quoteOfId: post.id});
  await friend.put(`/users/${member.id}/follow`);

  const friendPost = await friend.createPost('Smoky today');
  for (const action of ['like', 'bookmark', 'repost']) {
    await member.put(`/posts/${friendPost.id}/${action}`);
  }
  await member.createPost(MARKER, {replyToId: friendPost.id});
  await member.put(`/users/${friend.id}/follow`);
  await member.put(`/users/${blockedMember.id}/block`);
  await member.upload('/media', await createPhoto());
  await server.runJob('recompute_trends');
}

async function createVaultData(member) {
  const fragrance = await addPrivateFragrance(member, {
    name: MARKER,
    isSuggested: true,
  });
  const bottle = await addBottle(member, {
    fragranceId: fragrance.id,
    notes: MARKER,
  });
  await addBottle(member);
  await addWears(member, bottle.id, ['2026-08-10']);
  await server.runJob('record_value_snapshots');
  // The scan route would load the text recognition models.
  await server.db.execute(sql`
    insert into scans (user_id, candidate_ids) values (${member.id}, '{}')
  `);
}

async function createModerationData(member) {
  const moderator = await server.createMember({isModerator: true});
  for (const [author, reporter] of [
    [member, moderator],
    [moderator, member],
  ]) {
    const post = await author.createPost('For sale');
    await reporter.post('/reports', {postId: post.id, reason: 'selling'});
    await reporter.post('/reports', {userId: author.id, reason: 'spam'});
    await reporter.put(`/moderation/posts/${post.id}/hidden`, {
      reason: 'selling',
    });
  }
}

/** The tables, the job queue included, that have a row with the member's data. */
async function findTablesWithMemberData() {
  const tables = await server.db.queryRows(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name
    from pg_tables where schemaname in ('public', 'graphile_worker')
  `);
  const pattern = [USER_ID, MARKER, CLIENT_ID].join('|');
  const tableNames = [];
  for (const {name} of tables) {
    const rowCount = await server.db.execute(
      sql`select from ${raw(name)} t where t::text ~* ${pattern}`,
    );
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

async function listMediaFiles() {
  const entries = await readdir(server.app.settings.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile());
}

before(async () => {
  apple = await startFakeApple();
  server = await startTestServer({
    variables: {
      ...apple.variables,
      ...authority.serverVariables,
    },
  });
  await server.db.execute(
    sql`select setval('users_id_seq', ${USER_ID}, false)`,
  );
  const member = await server.createMember({handle: MARKER, isModerator: true});
  await createAccountData(member);
  await createSocialData(member);
  await createVaultData(member);
  await createModerationData(member);
  tablesBeforePurge = await findTablesWithMemberData();
  assert.notDeepEqual(await listMediaFiles(), []);

  await member.delete('/me');
  await server.waitForJobs();
});
after(async () => {
  await server.close();
  await apple.close();
});

test('the member had data in every table that references users', async () => {
  const tables = await server.db.queryRows(sql`
    select distinct conrelid::regclass::text as name
    from pg_constraint where confrelid = 'users'::regclass
  `);
  assert.deepEqual(
    tables.filter(({name}) => !tablesBeforePurge.includes(name)),
    [],
  );
});

test('after the purge no table has the member’s data', async () => {
  assert.deepEqual(await findTablesWithMemberData(), []);
});

test('after the purge none of the member’s files remains', async () => {
  assert.deepEqual(await listMediaFiles(), []);
});

test('moderation log entries remain, without the member', async () => {
  const entries = await server.db.queryRows(sql`
    select moderator_id is not null as "hasModerator", user_id is not null as "hasSubject"
    from moderation_log order by id
  `);
  assert.deepEqual(entries, [
    {hasModerator: true, hasSubject: false},
    {hasModerator: false, hasSubject: true},
  ]);
});
