import {sql} from '../../core/database.js';
import {loadQueryPage} from '../../core/pagination.js';
import {fetchMembers} from './members.js';

export function listFollowers(scope, userId, cursor) {
  const source = sql`
    select follower_id as id, created_at from follows where followee_id = ${userId}
  `;
  return loadQueryPage(scope, {source, cursor, fetchItems: fetchMembers});
}

export function listFollowees(scope, userId, cursor) {
  const source = sql`
    select followee_id as id, created_at from follows where follower_id = ${userId}
  `;
  return loadQueryPage(scope, {source, cursor, fetchItems: fetchMembers});
}

function fetchBlockedMembers(scope, userIds) {
  return fetchMembers(scope, userIds, sql`u.status = 'active'`);
}

export function listBlockedMembers(scope, cursor) {
  const source = sql`
    select blocked_id as id, created_at from blocks where blocker_id = ${scope.viewer.id}
  `;
  return loadQueryPage(scope, {
    source,
    cursor,
    fetchItems: fetchBlockedMembers,
  });
}
