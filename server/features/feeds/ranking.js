import {
  AGE_EXPONENT,
  AGE_OFFSET_HOURS,
  RANKING_WINDOW_HOURS,
  VAULT_BOOST,
} from '@spritzfolk/rules/ranking';

import {inlineNumber, sql} from '../../core/database.js';
import {isMemberVisible} from '../members/visibility.js';

export const RANKING_DEPTH = 200;

// Leaves room for scores to decay between one request and the next.
const CUTOFF_MARGIN = 0.98;

function selectAgePenalty(time) {
  const ageHours = sql`greatest(date_part('epoch', now() - ${time}) / 3600, 0)`;
  return sql`power(${ageHours} + ${inlineNumber(AGE_OFFSET_HOURS)}, ${inlineNumber(AGE_EXPONENT)})`;
}

/**
 * Ranks the posts that score at least `minScore`. For each hour of the window
 * it derives the least engagement that could reach that score, so the index
 * skips all other posts and the cost does not grow with the window's size.
 */
function queryRanking({db, viewer}, minScore) {
  const windowStart = sql`now() - ${inlineNumber(RANKING_WINDOW_HOURS)} * interval '1 hour'`;
  const boost = inlineNumber(VAULT_BOOST);
  return db.queryRow(sql`
    select coalesce(json_agg(id::text order by score desc, id desc), '[]') as "postIds",
      min(base_score) as "minBaseScore"
    from (
      select id, base_score, base_score * boost as score
      from unnest(array(
        select generate_series(date_bin('1 hour', ${windowStart}, 'epoch'), now(), '1 hour')
      )) hour_start,
      lateral (
        select id, author_id,
          engagement / ${selectAgePenalty(sql`created_at`)} as base_score,
          case when fragrance_ids <> '{}' and exists (
            select from unnest(fragrance_ids) tagged_id
            where (tagged_id in (
              select fragrance_id from owned_fragrances where owner_id = ${viewer.id}
            )) is true
          ) then ${boost} else 1 end::float8 as boost
        from posts
        where state = 'visible' and reply_to_id is null and repost_of_id is null
          and created_hour = hour_start and created_at > ${windowStart}
          and engagement >= ceil(
            ${minScore}::float8 / ${boost}
              * ${selectAgePenalty(sql`(hour_start + interval '1 hour')`)}
          )::integer
        offset 0 -- Keeps this one index range per hour instead of a flattened join.
      ) candidate
      where base_score * boost >= ${minScore} and ${isMemberVisible(viewer, 'author_id')}
      order by score desc, id desc
      limit ${inlineNumber(RANKING_DEPTH)}
    ) ranked
  `);
}

export function createRanker() {
  // A hint from the previous request. It changes the cost, never the result.
  let cutoffScore = 0;

  async function rankPostIds(scope) {
    let ranking;
    for (const minScore of new Set([cutoffScore, cutoffScore / 2, 0])) {
      ranking = await queryRanking(scope, minScore);
      if (ranking.postIds.length === RANKING_DEPTH) {
        cutoffScore = ranking.minBaseScore * CUTOFF_MARGIN;
        return ranking.postIds;
      }
    }
    cutoffScore = 0;
    return ranking.postIds;
  }

  return {rankPostIds};
}
