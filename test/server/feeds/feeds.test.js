import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {scorePost} from '@spritzfolk/rules/ranking';
import fc from 'fast-check';

import {sql} from '../../../server/core/database.js';
import {listIds, listPages} from '../../support/lists.js';
import {generateSamples} from '../../support/properties.js';
import {startTestServer} from '../../support/server.js';

const FEED_PATHS = ['/feeds/for-you', '/feeds/following'];

const server = await startTestServer();
const {db} = server;
after(() => server.close());

let author, reader;
beforeEach(async () => {
  await db.execute(sql`delete from posts`);
  [author, reader] = await server.createMembers(2);
  await reader.put(`/users/${author.id}/follow`);
});

/** Inserts posts with given ages and counts, which the API cannot set. */
async function insertPosts(posts) {
  const defaults = {
    authorId: author.id,
    ageHours: 0,
    likeCount: 0,
    replyCount: 0,
    repostCount: 0,
  };
  const records = posts.map(post => ({...defaults, ...post}));
  const rows = await db.queryRows(sql`
    insert into posts (author_id, text, like_count, reply_count, repost_count, created_at)
    select "authorId", 'Post', "likeCount", "replyCount", "repostCount", now() - "ageHours" * interval '1 hour'
    from json_to_recordset(${JSON.stringify(records)}) as post(
      "authorId" bigint, "ageHours" float8, "likeCount" int, "replyCount" int, "repostCount" int
    )
    returning id
  `);
  return records.map((record, index) => ({...record, id: rows[index].id}));
}

async function followNewUsers(count) {
  const follows = await db.queryRows(sql`
    with followees as (
      insert into users (handle, display_name)
      select gen_random_uuid(), 'Followee' from generate_series(1, ${count}) returning id
    )
    insert into follows (follower_id, followee_id) select ${reader.id}, id from followees
    returning followee_id as id
  `);
  return getIds(follows);
}

function getIds(posts) {
  return posts.map(post => post.id);
}

for (const path of FEED_PATHS) {
  test(`${path} pages 45 posts of equal score and time as 20, 20 and 5`, async () => {
    await insertPosts(Array(45).fill({}));
    const pages = await listPages(reader, path);
    assert.deepEqual(
      pages.map(page => page.length),
      [20, 20, 5],
    );
    assert.equal(new Set(getIds(pages.flat())).size, 45);
  });

  test(`${path} refills a later page after its posts are deleted`, async () => {
    const postIds = getIds(await insertPosts(Array(45).fill({}))).reverse();
    const {nextCursor} = await reader.get(path);
    await author.delete(`/posts/${postIds[20]}`);
    assert.deepEqual(
      await listIds(reader, `${path}?cursor=${nextCursor}`),
      postIds.slice(21, 41),
    );
  });

  test(`${path} refuses a malformed cursor`, async () => {
    await assert.rejects(reader.get(`${path}?cursor=nonsense`), {
      status: 400,
      message: '“cursor” isn’t valid.',
    });
  });
}

test('For you is the formula’s top 200, with and without a cutoff from an earlier request', async () => {
  const count = fc.noBias(fc.nat(30));
  const samples = generateSamples(
    fc.record({
      ageHours: fc.noBias(fc.nat(71)),
      likeCount: count,
      replyCount: count,
      repostCount: count,
    }),
    900,
  );
  const posts = await insertPosts(samples);
  const scoresById = new Map(
    posts.map(post => [post.id, scorePost(post, post)]),
  );
  const expectedScores = [...scoresById.values()]
    .sort((a, b) => b - a)
    .slice(0, 200);

  for (let requestIndex = 0; requestIndex < 2; requestIndex++) {
    const scores = (await listPages(reader, '/feeds/for-you'))
      .flat()
      .map(({id}) => scoresById.get(id));
    // The tolerance covers the seconds that pass between the insert and the request.
    const misplacedScores = expectedScores.filter(
      (expected, rank) => !(Math.abs(scores[rank] / expected - 1) < 0.005),
    );
    assert.deepEqual(misplacedScores, []);
  }
});

test('For you finds low-scoring posts after the high-scoring ones are gone', async () => {
  const [quietPost] = await insertPosts([
    {ageHours: 70},
    ...Array(200).fill({likeCount: 500}),
  ]);
  await reader.get('/feeds/for-you');
  await db.execute(sql`delete from posts where like_count > 0`);
  assert.deepEqual(await listIds(reader, '/feeds/for-you'), [quietPost.id]);
});

test('For you keeps page 1’s order while likes arrive', async () => {
  const postIds = getIds(await insertPosts(Array(45).fill({}))).reverse();
  const {nextCursor} = await reader.get('/feeds/for-you');
  await reader.put(`/posts/${postIds.at(-1)}/like`);
  const laterPages = await listPages(reader, '/feeds/for-you', nextCursor);
  assert.deepEqual(getIds(laterPages.flat()), postIds.slice(20));
});

test('For you covers the last 72 hours', async () => {
  const [recentPost] = await insertPosts([
    {ageHours: 71.9},
    {ageHours: 72.1, likeCount: 1000},
  ]);
  assert.deepEqual(await listIds(reader, '/feeds/for-you'), [recentPost.id]);
});

test('For you ranks originals and quotes, not replies or reposts', async () => {
  const original = await author.createPost('Original');
  const quote = await reader.createPost('Quote', {quoteOfId: original.id});
  await reader.createPost('Reply', {replyToId: original.id});
  await reader.put(`/posts/${original.id}/repost`);
  assert.deepEqual(await listIds(reader, '/feeds/for-you'), [
    original.id,
    quote.id,
  ]);
});

test('Following has a followee’s repost, and no own or stranger’s post', async () => {
  const stranger = await server.createMember();
  const original = await stranger.createPost('By a stranger');
  await reader.createPost('My own');
  await author.put(`/posts/${original.id}/repost`);
  const {items} = await reader.get('/feeds/following');
  assert.deepEqual(
    items.map(item => [item.authorId, item.repostOf?.id]),
    [[author.id, original.id]],
  );
});

// The counts select each of the feed's query plans.
for (const followeeCount of [3, 40, 250]) {
  test(`Following is complete and newest first with ${followeeCount} followees`, async () => {
    const stranger = await server.createMember();
    const authorId = fc.constantFrom(...(await followNewUsers(followeeCount)));
    const posts = await insertPosts(
      generateSamples(fc.record({authorId, ageHours: fc.nat(100)}), 130),
    );
    await insertPosts(Array(250).fill({authorId: stranger.id, ageHours: 50}));

    const expectedPosts = posts.sort(
      (a, b) => a.ageHours - b.ageHours || b.id - a.id,
    );
    const pages = await listPages(reader, '/feeds/following');
    assert.deepEqual(getIds(pages.flat()), getIds(expectedPosts));
  });
}
