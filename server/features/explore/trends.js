import {inlineNumber, sql} from '../../core/database.js';
import {ANONYMOUS_VIEWER} from '../accounts/sessions.js';
import {isMemberVisible} from '../members/visibility.js';
import {isPostVisible} from '../posts/visibility.js';

export const RECOMPUTE_TRENDS_JOB = 'recompute_trends';

const TRENDS_PER_KIND = 20;
const WINDOW_START = sql`now() - interval '24 hours'`;

export function recomputeTrends(db) {
  return db.runTransaction(async transaction => {
    // Readers go on; a second recomputation waits.
    await transaction.execute(sql`lock table trends in exclusive mode`);
    await transaction.execute(sql`delete from trends`);
    await transaction.execute(sql`
      insert into trends (kind, topic, score)
      select kind, topic, score from (
        select kind, topic, count(distinct p.author_id) as score,
          row_number() over (
            partition by kind order by count(distinct p.author_id) desc, topic
          ) as rank
        from posts p, lateral (
          select 'tag' as kind, unnest(p.tags) as topic
          union all
          select 'fragrance', unnest(p.fragrance_ids)
        ) topics
        where p.created_at > ${WINDOW_START} and ${isPostVisible(ANONYMOUS_VIEWER)}
        group by kind, topic
      ) ranked
      where rank <= ${inlineNumber(TRENDS_PER_KIND)}
    `);
  });
}

/** Omits a trend whose posts were all hidden, deleted or blocked since the job ran. */
export async function listTrends({db, viewer, catalog}) {
  const trends = await db.queryRows(sql`
    select t.kind, t.topic, t.score, '24h' as "window"
    from trends t, lateral (
      select from post_topics pt
      where pt.kind = t.kind and pt.topic = t.topic and pt.created_at > ${WINDOW_START}
        and ${isMemberVisible(viewer, 'pt.author_id')}
      order by pt.created_at desc limit 1
    ) latest
    order by t.score desc, t.topic
  `);
  return {
    tags: trends
      .filter(trend => trend.kind === 'tag')
      .map(trend => ({...trend, tag: trend.topic})),
    fragrances: trends
      .filter(trend => trend.kind === 'fragrance')
      .map(trend => ({
        ...trend,
        fragranceId: trend.topic,
        fragrance: catalog.findFragrance(trend.topic),
      })),
  };
}
