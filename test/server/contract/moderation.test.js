import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  LogEntry,
  ModeratedMember,
  ReportGroup,
} from '../../../server/features/moderation/schemas.js';
import {describeContract} from '../../support/contract.js';
import {buildLibraryEntry} from '../../support/libraryEntries.js';
import {listIds} from '../../support/lists.js';
import {addPrivateFragrance} from '../../support/vault.js';

const listSortedKeys = value => Object.keys(value).sort();

describeContract('moderation', server => {
  let moderator, member, post;

  beforeEach(async () => {
    moderator = await server.createMember({isModerator: true});
    member = await server.createMember();
    post = await member.createPost('Two bottles for sale');
  });

  const listItems = async path =>
    (await moderator.get(`/moderation/${path}`)).items;

  test('a member is refused', () =>
    assert.rejects(member.get('/moderation/reports'), {code: 'forbidden'}));

  test('report groups, members and log entries have their schemas’ fields', async () => {
    await moderator.post('/reports', {postId: post.id, reason: 'spam'});
    const [group] = await listItems('reports');
    await moderator.put(`/moderation/reports/${group.id}/dismissed`);
    const [logEntry] = await listItems('log');

    assert.deepEqual(
      [group, group.member, logEntry].map(listSortedKeys),
      [ReportGroup, ModeratedMember, LogEntry].map(schema =>
        listSortedKeys(schema.properties),
      ),
    );
  });

  test('hiding moves a post from the queue to the hidden posts', async () => {
    await moderator.post('/reports', {postId: post.id, reason: 'spam'});
    await moderator.put(`/moderation/posts/${post.id}/hidden`, {
      reason: 'spam',
    });
    assert.deepEqual(await listItems('reports'), []);
    assert.deepEqual(await listIds(moderator, '/moderation/hidden-posts'), [
      post.id,
    ]);
  });

  test('search finds a suspended member who blocked the moderator', async () => {
    await member.put(`/users/${moderator.id}/block`);
    await moderator.put(`/moderation/members/${member.id}/suspended`, {
      reason: 'spam',
    });
    const [{id, isSuspended}] = await listItems(`members?q=${member.handle}`);
    assert.deepEqual([id, isSuspended], [member.id, true]);
  });

  test('an entry reads back with its originals', async () => {
    const {fragranceId} = await moderator.post(
      '/moderation/fragrances',
      buildLibraryEntry({alternativeTo: ['creed-aventus-edp']}),
    );
    const {originals} = await moderator.get(
      `/moderation/fragrances/${fragranceId}`,
    );
    assert.deepEqual(
      originals.map(original => original.name),
      ['Aventus'],
    );
  });

  test('a retired entry is listed', async () => {
    await moderator.patch('/moderation/fragrances/dior-sauvage-edt', {
      isRetired: true,
    });
    assert.deepEqual(
      await listIds(moderator, '/moderation/retired-fragrances'),
      ['dior-sauvage-edt'],
    );
  });

  test('a suggestion is listed until it is approved', async () => {
    const {id} = await addPrivateFragrance(member, {
      name: 'Moorland',
      isSuggested: true,
    });
    assert.deepEqual(await listIds(moderator, '/moderation/suggestions'), [id]);
    await moderator.post(
      `/moderation/suggestions/${id}/approve`,
      buildLibraryEntry({name: 'Moorland'}),
    );
    assert.deepEqual(await listItems('suggestions'), []);
  });
});
