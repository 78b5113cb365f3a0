import {sql} from '../../core/database.js';
import {InvalidInputError} from '../../core/errors.js';
import {consumeRateLimit} from '../../core/rateLimits.js';
import {ANONYMOUS_VIEWER} from '../accounts/sessions.js';
import {fetchMember} from '../members/members.js';
import {findTargetPost} from '../posts/interactions.js';

// A target is `{userId, postId}`. For an account, `postId` is null.

const REPORTS_PER_MEMBER = {
  name: 'reports',
  maxHits: 60,
  windowSeconds: 3600,
  message: 'You’ve sent a lot of reports. Try again in an hour.',
};

async function findTarget(scope, {postId, userId}) {
  if (Boolean(postId) === Boolean(userId)) {
    throw new InvalidInputError('Report either one post or one account.');
  }
  // Blocks are ignored, so that blocking a member cannot stop their report.
  const publicScope = {...scope, viewer: ANONYMOUS_VIEWER};
  if (userId) {
    const member = await fetchMember(publicScope, userId);
    return {userId: member.id, postId: null};
  }
  const post = await findTargetPost(publicScope, postId);
  return {userId: post.authorId, postId: post.id};
}

/** A member has one open report per target. A second one replaces its reason. */
export async function createReport(scope, report) {
  const {db, viewer} = scope;
  const {userId, postId} = await findTarget(scope, report);
  if (userId === viewer.id) {
    throw new InvalidInputError('You can’t report yourself or your own post.');
  }
  await consumeRateLimit(db, REPORTS_PER_MEMBER, viewer.id);
  await db.execute(sql`
    insert into reports (reporter_id, user_id, post_id, reason)
    values (${viewer.id}, ${userId}, ${postId}, ${report.reason})
    on conflict (user_id, coalesce(post_id, 0), reporter_id) where state = 'open'
    do update set reason = excluded.reason
  `);
}

/**
 * Closes a target's open reports, and resolves to their number.
 * @param state "actioned" or "dismissed".
 */
export function closeReports(db, {userId, postId}, state) {
  return db.execute(sql`
    update reports set state = ${state}
    where state = 'open' and user_id = ${userId} and post_id is not distinct from ${postId}
  `);
}
