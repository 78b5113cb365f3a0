import {normalizeHandle} from '@spritzfolk/rules/handles';
import {foldText} from '@spritzfolk/rules/text';

import {inlineNumber, sql} from '../../core/database.js';
import {fetchMembers} from '../members/members.js';
import {isMemberVisible} from '../members/visibility.js';

const MAX_RESULTS = 40;

function buildContainsPattern(word) {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Finds members whose handle or name contains every word of `query`. */
export async function searchPeople(scope, query) {
  const {db, viewer} = scope;
  const text = foldText(normalizeHandle(query));
  const words = text.split(/\s+/).sort((a, b) => b.length - a.length);
  const patterns = words.map(buildContainsPattern);
  // The trigram index serves "like" on the longest word, but not "like all".
  const users = await db.queryRows(sql`
    select u.id from users u
    where u.search_text like ${patterns[0]} and u.search_text like all(${patterns})
      and ${isMemberVisible(viewer, 'u.id')}
    order by u.handle = ${text} desc,
      strpos(' ' || u.search_text, ${` ${text}`}) > 0 desc,
      u.follower_count desc, u.id
    limit ${inlineNumber(MAX_RESULTS)}
  `);
  return fetchMembers(
    scope,
    users.map(user => user.id),
  );
}
