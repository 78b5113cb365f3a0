import {
  AGE_EXPONENT,
  AGE_OFFSET_HOURS,
  RANKING_WINDOW_HOURS,
  VAULT_BOOST,
} from '@spritzfolk/rules/ranking';

import {inlineNumber, sql} from '../../core/database.js';
import {ANONYMOUS_VIEWER} from '../accounts/sessions.js';
import {isMemberVisible} from '../members/visibility.js';

const WINDOW_START = sql`now() - ${inlineNumber(RANKING_WINDOW_HOURS)} * interval '1 hour'`;

function selectAgePenalty(time) {
  const ageHours = sql`greatest(date_part('epoch', now() - ${time}) / 3600, 0)`;
  return sql`power(${ageHours} + ${inlineNumber(AGE_OFFSET_HOURS)}, ${inlineNumber(AGE_EXPONENT)})`;
}

/**
 * For each hour of the window, derives the least engagement that could reach
 * `minScore`. The index skips all other posts, however many the window holds.
 */
function selectCandidates(minScore) {
  const minBoostableScore = minScore / VAULT_BOOST;
  return sql`
    select id::text, author_id::text as "authorId", score, fragrance_ids as "fragranceIds"
    from unnest(array(
      select generate_series(date_bin('1 hour', ${WINDOW_START}, 'epoch'), now(), '1 hour')
    )) hour_start,
    lateral (
      select id, author_id, fragrance_ids,
        engagement / ${selectAgePenalty(sql`created_at`)} as score
      from posts
      where state = 'visible' and reply_to_id is null and repost_of_id is null
        and created_hour = hour_start and created_at > ${WINDOW_START}
        and engagement >= ceil(
          ${minBoostableScore} * ${selectAgePenalty(sql`(hour_start + interval '1 hour')`)}
        )::integer
      offset 0 -- Keeps this one index range per hour instead of a flattened join.
    ) post
    where score >= case when fragrance_ids = '{}' then ${minScore}::float8 else ${minBoostableScore} end
      and ${isMemberVisible(ANONYMOUS_VIEWER, 'author_id')}
    order by score desc, post.id desc
  `;
}

/**
 * Finds every post that could score `minScore` for some viewer.
 * @returns `posts`, by unboosted score, and `ownedIdsByViewer`: the fragrances
 *   that those posts tag and each of `viewerIds` owns.
 */
export function findCandidates(db, viewerIds, minScore) {
  return db.queryRow(sql`
    with candidates as (${selectCandidates(minScore)})
    select (select coalesce(json_agg(candidates), '[]') from candidates) as posts,
      coalesce(json_object_agg(owner_id, fragrance_ids), '{}') as "ownedIdsByViewer"
    from (
      select owner_id, array_agg(fragrance_id) as fragrance_ids from owned_fragrances
      where owner_id = any(${viewerIds})
        and (fragrance_id in (select unnest("fragranceIds") from candidates)) is true
      group by owner_id
    ) owned
  `);
}
