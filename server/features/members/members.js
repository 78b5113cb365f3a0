import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';
import {sortByIds} from '../../core/pagination.js';
import {buildAvatarUrl} from '../media/urls.js';
import {isMemberVisible} from './visibility.js';

/** The columns that `serializeMember` reads, from `users u`. */
export function selectMemberColumns(viewer) {
  return sql`
    u.id::text as "userId", u.handle, u.display_name as "displayName", u.bio,
    u.avatar_id as "avatarId", u.is_official as "isOfficial",
    u.follower_count as "followerCount", u.following_count as "followingCount",
    (
      select true from follows where follower_id = ${viewer.id} and followee_id = u.id
    ) is true as "isFollowing"
  `;
}

export function serializeMember(settings, row) {
  return {
    id: row.userId,
    handle: row.handle,
    displayName: row.displayName,
    avatarUrl: buildAvatarUrl(settings, row.avatarId),
    bio: row.bio,
    isOfficial: row.isOfficial,
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    isFollowing: row.isFollowing,
  };
}

/**
 * Returns members in the order of `userIds`.
 * @param condition On `users u`. By default, the members the viewer may see.
 */
export async function fetchMembers(
  {db, settings, viewer},
  userIds,
  condition = isMemberVisible(viewer, 'u.id'),
) {
  const rows = await db.queryRows(sql`
    select ${selectMemberColumns(viewer)} from users u
    where u.id = any(${userIds}) and u.handle is not null and ${condition}
  `);
  const members = rows.map(row => serializeMember(settings, row));
  return sortByIds(members, userIds);
}

export async function fetchMember(scope, userId) {
  const [member] = await fetchMembers(scope, [userId]);
  if (!member) {
    throw new NotFoundError('profile');
  }
  return member;
}

export async function fetchMemberByHandle(scope, handle) {
  const user = await scope.db.queryRow(sql`
    select id from users where handle = ${handle}
  `);
  return fetchMember(scope, user?.id);
}
