import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';
import {loadQueryPage, sortByIds} from '../../core/pagination.js';
import {selectMemberColumns, serializeMember} from '../members/members.js';
import {findPeopleIds} from '../search/people.js';
import {recordAction} from './log.js';

const IS_NOT_DELETED = sql`u.status <> 'deleted'`;

export const MEMBER_GROUPS = {
  staff: sql`is_official or is_moderator`,
  suspended: sql`status = 'suspended'`,
};

function serializeModeratedMember(settings, row) {
  const {isModerator, isSuspended, createdAt} = row;
  // A suspended member's avatar is not served.
  const avatarId = isSuspended ? null : row.avatarId;
  return {
    ...serializeMember(settings, {...row, avatarId}),
    isModerator,
    isSuspended,
    createdAt,
  };
}

/** Returns members in the order of `userIds`. Blocks and suspensions do not apply. */
export async function fetchModeratedMembers({db, settings, viewer}, userIds) {
  const rows = await db.queryRows(sql`
    select ${selectMemberColumns(viewer)}, u.is_moderator as "isModerator",
      u.status = 'suspended' as "isSuspended", u.created_at as "createdAt"
    from users u
    where u.id = any(${userIds}) and u.handle is not null and ${IS_NOT_DELETED}
  `);
  const members = rows.map(row => serializeModeratedMember(settings, row));
  return sortByIds(members, userIds);
}

export async function fetchModeratedMember(scope, userId) {
  const [member] = await fetchModeratedMembers(scope, [userId]);
  if (!member) {
    throw new NotFoundError('profile');
  }
  return member;
}

export async function searchModeratedMembers(scope, query) {
  const userIds = await findPeopleIds(scope.db, query, IS_NOT_DELETED);
  return fetchModeratedMembers(scope, userIds);
}

/** @param group A key of `MEMBER_GROUPS`. */
export function listMemberGroup(scope, group, cursor) {
  return loadQueryPage(scope, {
    source: sql`select id, created_at from users where ${MEMBER_GROUPS[group]}`,
    cursor,
    fetchItems: fetchModeratedMembers,
  });
}

/** Idempotent. Returns the member. */
export function setOfficialFlag(scope, userId, isOfficial) {
  return runScopedTransaction(scope, async transactionScope => {
    const hasChanged = await transactionScope.db.execute(sql`
      update users set is_official = ${isOfficial}
      where id = ${userId} and is_official <> ${isOfficial}
    `);
    if (hasChanged) {
      const action = isOfficial ? 'set_official' : 'unset_official';
      await recordAction(transactionScope, action, {userId});
    }
    return fetchModeratedMember(transactionScope, userId);
  });
}
