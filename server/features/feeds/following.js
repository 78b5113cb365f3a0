import {sql} from '../../core/database.js';
import {loadPage, selectKeyRange} from '../../core/pagination.js';
import {fetchPosts} from '../posts/posts.js';

// Scanning the newest posts beats one lookup per followee when the viewer
// follows many. Each depth costs less than the lookups that it may save.
const SCAN_DEPTHS = [
  {minFollowingCount: 200, depth: 2000},
  {minFollowingCount: 25, depth: 200},
];

function scanNewestPosts({db, viewer}, range, depth) {
  const newestPosts = selectKeyRange(
    sql`
      select id, created_at, author_id from posts
      where state = 'visible' and reply_to_id is null
    `,
    {...range, limit: depth},
  );
  // "is true" makes this a hashed filter, so the scan stops when the page is full.
  const followedPosts = sql`
    select id, created_at from (${newestPosts}) newest
    where (
      author_id in (select followee_id from follows where follower_id = ${viewer.id})
    ) is true
  `;
  return db.queryRows(selectKeyRange(followedPosts, range));
}

function selectAuthorPosts(authorId, range) {
  return selectKeyRange(
    sql`
      select id, created_at from posts
      where author_id = ${authorId} and state <> 'deleted' and reply_to_id is null
    `,
    range,
  );
}

/** The newest n posts come from the n followees who posted most recently. */
function mergeFolloweePosts({db, viewer}, range) {
  const latestPostPerFollowee = sql`
    select latest.id, latest.created_at, f.followee_id
    from follows f,
      lateral (${selectAuthorPosts(sql`f.followee_id`, {...range, limit: 1})}) latest
    where f.follower_id = ${viewer.id}
  `;
  const candidatePosts = sql`
    select candidate.id, candidate.created_at
    from (${selectKeyRange(latestPostPerFollowee, range)}) recent,
      lateral (${selectAuthorPosts(sql`recent.followee_id`, range)}) candidate
  `;
  return db.queryRows(selectKeyRange(candidatePosts, range));
}

async function findFollowingKeys(scope, range) {
  const scan = SCAN_DEPTHS.find(
    ({minFollowingCount}) => scope.viewer.followingCount >= minFollowingCount,
  );
  const keys = scan ? await scanNewestPosts(scope, range, scan.depth) : [];
  return keys.length === range.limit ? keys : mergeFolloweePosts(scope, range);
}

export function listFollowingFeed(scope, cursor) {
  return loadPage({
    cursor,
    findKeys: range => findFollowingKeys(scope, range),
    fetchItems: postIds => fetchPosts(scope, postIds),
  });
}
