import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {signIn} from '../../../dev/server/apiClient.js';
import {generateHandle, startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());

function createNewcomer() {
  return signIn(server, `${generateHandle()}@example.com`);
}

test('Profile setup requires accepting the policy', async () => {
  const newcomer = await createNewcomer();
  await assert.rejects(
    newcomer.patch('/me', {handle: 'oud_fan', displayName: 'Oud Fan'}),
    /community policy/,
  );
});

test('posting requires a profile', async () => {
  const newcomer = await createNewcomer();
  await assert.rejects(newcomer.createPost('Hello'), {
    status: 403,
    code: 'profile_required',
  });
});

test('one of two members who claim a handle at once gets it', async () => {
  const members = await server.createMembers(2);
  const responses = await Promise.all(
    members.map(member =>
      member.request('PATCH', '/me', {handle: 'contested'}),
    ),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409]);
});

test('an edit to a handle that resembles an official one is refused', async () => {
  await server.createMember({handle: 'scent_of_the_week', isOfficial: true});
  const member = await server.createMember();
  await assert.rejects(
    member.patch('/me', {handle: 'Scent0fTheW33k'}),
    /official account/,
  );
});

test('a handle that poses as staff is refused', async () => {
  const member = await server.createMember();
  await assert.rejects(
    member.patch('/me', {handle: 'spritzfolk_help'}),
    /official account/,
  );
});

test('the bio limit counts a joined emoji as one character', async () => {
  const member = await server.createMember();
  const bio = `${'a'.repeat(159)}👨‍👩‍👧‍👦`;
  assert.equal((await member.patch('/me', {bio})).bio, bio);
  await assert.rejects(member.patch('/me', {bio: `a${bio}`}), /160 characters/);
});

test('a refused edit changes no field', async () => {
  const member = await server.createMember({bio: 'Before'});
  await assert.rejects(member.patch('/me', {bio: 'After', handle: 'x'}), {
    status: 400,
  });
  assert.equal((await member.get('/me')).bio, 'Before');
});

test('a member cannot set pro, isOfficial, isModerator or scansUsed', async () => {
  const member = await server.createMember();
  const expectedAccount = await member.get('/me');
  await member.patch('/me', {
    pro: {active: true, plan: 'yearly', expiresAt: '2100-01-01T00:00:00Z'},
    isOfficial: true,
    isModerator: true,
    scansUsed: -5,
  });
  assert.deepEqual(await member.get('/me'), expectedAccount);
});

test('a public profile has no private field', async () => {
  const [member, reader] = await server.createMembers(2);
  const profile = await reader.get(`/users/${member.id}`);
  assert.deepEqual(Object.keys(profile), [
    'id',
    'handle',
    'displayName',
    'avatarUrl',
    'bio',
    'isOfficial',
    'followerCount',
    'followingCount',
    'isFollowing',
  ]);
});
