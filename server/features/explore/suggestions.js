import {inlineNumber, sql} from '../../core/database.js';
import {fetchMembers} from '../members/members.js';
import {isMemberVisible} from '../members/visibility.js';

const SUGGESTION_COUNT = 12;

/** The most followed members whom the viewer does not follow yet. */
export async function listSuggestedMembers(scope) {
  const {db, viewer} = scope;
  const users = await db.queryRows(sql`
    select u.id from users u
    where u.handle is not null and u.id <> ${viewer.id}
      and ${isMemberVisible(viewer, 'u.id')}
      and u.id not in (select followee_id from follows where follower_id = ${viewer.id})
    order by u.follower_count desc, u.id
    limit ${inlineNumber(SUGGESTION_COUNT)}
  `);
  return fetchMembers(
    scope,
    users.map(user => user.id),
  );
}
