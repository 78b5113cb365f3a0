import {COUNT_CAP, PAGE_SIZE} from '@spritzfolk/rules/posts';
import {FEATURED_TAGS, normalizeTag} from '@spritzfolk/rules/tags';

import {inlineNumber, sql} from '../../core/database.js';
import {isMemberVisible} from '../members/visibility.js';

const MAX_ALPHABETICAL_CANDIDATES = 60;
const FEATURED_TAG_NAMES = FEATURED_TAGS.map(featured => featured.tag);

/** Finds tags by prefix, among featured, trending and alphabetically next ones. */
export function searchTags({db, viewer}, query) {
  const prefix = normalizeTag(query);
  return db.queryRows(sql`
    with recursive alphabetical as (
      select min(topic) as tag, 1 as depth from post_topics
      where kind = 'tag' and topic >= ${prefix}
      union all
      select (select min(topic) from post_topics where kind = 'tag' and topic > tag),
        depth + 1
      from alphabetical
      where starts_with(tag, ${prefix}) and depth < ${MAX_ALPHABETICAL_CANDIDATES}
    ), candidates as (
      select tag from alphabetical
      union select topic from trends where kind = 'tag'
      union select unnest(${FEATURED_TAG_NAMES}::text[])
    )
    select tag, visible.count as "postCount"
    from candidates, lateral (
      select count(*)::integer from (
        select from post_topics pt
        where pt.kind = 'tag' and pt.topic = tag
          and ${isMemberVisible(viewer, 'pt.author_id')}
        order by pt.created_at desc limit ${inlineNumber(COUNT_CAP)}
      ) posts
    ) visible
    where starts_with(tag, ${prefix})
      and (visible.count > 0 or tag = any(${FEATURED_TAG_NAMES}))
    order by tag = ${prefix} desc, visible.count desc, tag
    limit ${inlineNumber(PAGE_SIZE)}
  `);
}
