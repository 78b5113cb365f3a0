import {normalizeHandle} from '@spritzfolk/rules/handles';
import {foldText} from '@spritzfolk/rules/text';

import {inlineNumber, sql} from '../../core/database.js';
import {fetchMembers} from '../members/members.js';
import {isMemberVisible} from '../members/visibility.js';

const TRIGRAM_LENGTH = 3;
const MAX_CANDIDATES = 500;
const MAX_RESULTS = 40;

function buildContainsPattern(word) {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * Finds users whose handle or name contains every word of `query`.
 * @param condition On `users u`.
 */
export async function findPeopleIds(db, query, condition) {
  const text = foldText(normalizeHandle(query));
  const words = text.split(/\s+/).sort((a, b) => b.length - a.length);
  const patterns = words.map(buildContainsPattern);
  // The trigram index serves "like" on a word of 3 or more letters, not "like all".
  const indexCondition =
    words[0].length >= TRIGRAM_LENGTH
      ? sql`u.search_text like ${patterns[0]}`
      : sql`true`;
  const users = await db.queryRows(sql`
    select u.id from (
      (
        select * from users u
        where ${indexCondition} and u.search_text like all(${patterns}) and ${condition}
        order by u.follower_count desc, u.id limit ${inlineNumber(MAX_CANDIDATES)}
      )
      union
      select * from users u where u.handle = ${text} and ${condition}
    ) u
    order by u.handle = ${text} desc,
      strpos(' ' || u.search_text, ${` ${text}`}) > 0 desc,
      u.follower_count desc, u.id
    limit ${inlineNumber(MAX_RESULTS)}
  `);
  return users.map(user => user.id);
}

export async function searchPeople(scope, query) {
  const condition = isMemberVisible(scope.viewer, 'u.id');
  return fetchMembers(scope, await findPeopleIds(scope.db, query, condition));
}
