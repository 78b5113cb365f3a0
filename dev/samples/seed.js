import {sql} from '../../server/core/database.js';
import {recomputeTrends} from '../../server/features/explore/trends.js';
import {signUp} from '../server/apiClient.js';
import {assignRoles} from '../server/roles.js';
import {SAMPLE_MEMBERS} from './members.js';
import {drawStillLife} from './pictures.js';
import {seedModeration} from './seedModeration.js';
import {seedPosts} from './seedPosts.js';
import {seedVaults} from './seedVaults.js';

async function seedMember(server, sample, index) {
  const member = await signUp(server, sample);
  await assignRoles(server.db, member.id, sample);
  const avatar = await member.upload(
    '/media',
    await drawStillLife(100 + index, 1),
  );
  await member.patch('/me', {avatarId: avatar.id});
  return member;
}

/** Each member follows the next few, which leaves others to discover. */
async function seedFollows(members) {
  for (const [index, member] of members.entries()) {
    for (const offset of [1, 2, 3, 6]) {
      await member.put(
        `/users/${members[(index + offset) % members.length].id}/follow`,
      );
    }
  }
}

/** Fills an empty database through the real API. Takes `{url, db, mailbox}`. */
export async function seedSampleCommunity(server) {
  const {db, mailbox} = server;
  if (await db.queryRow(sql`select from users limit 1`)) {
    return;
  }
  const memberList = await Promise.all(
    SAMPLE_MEMBERS.map((sample, index) => seedMember(server, sample, index)),
  );
  const members = Object.fromEntries(
    memberList.map(member => [member.handle, member]),
  );
  await seedFollows(memberList);
  await seedPosts(db, members);
  await seedVaults(db, members);
  await seedModeration(members);
  await recomputeTrends(db);
  mailbox.messages.length = 0;
}
