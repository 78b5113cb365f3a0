import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {NotFoundError} from '../../core/errors.js';
import {loadQueryPage, sortByIds} from '../../core/pagination.js';
import {recordAction} from './log.js';
import {fetchModeratedMembers} from './members.js';
import {fetchModeratedPosts} from './posts.js';
import {closeReports} from './reports.js';

/** SQL condition: `reports other` is open and has the target of `reports r`. */
const IS_IN_SAME_GROUP = sql`(
  other.state = 'open' and other.user_id = r.user_id
  and coalesce(other.post_id, 0) = coalesce(r.post_id, 0)
)`;

async function fetchReportGroups(scope, firstReportIds) {
  const rows = await scope.db.queryRows(sql`
    select r.id, r.user_id as "userId", r.post_id as "postId",
      r.created_at as "createdAt",
      (
        select json_agg(counts order by count desc, reason) from (
          select reason, count(*) from reports other
          where ${IS_IN_SAME_GROUP} group by reason
        ) counts
      ) as reasons
    from reports r where r.id = any(${firstReportIds}) and r.state = 'open'
  `);
  const userIds = rows.map(row => row.userId);
  const postIds = rows.flatMap(row => row.postId ?? []);
  const members = await fetchModeratedMembers(scope, userIds);
  const posts = await fetchModeratedPosts(scope, postIds);

  return sortByIds(rows, firstReportIds)
    .map(row => ({
      ...row,
      member: members.find(member => member.id === row.userId),
      post: posts.find(post => post.id === row.postId) ?? null,
    }))
    .filter(group => group.member && (group.post || !group.postId));
}

/** Lists the open reports by target, in the order of each target's first report. */
export function listReportGroups(scope, cursor) {
  const source = sql`
    select id, created_at from reports r
    where state = 'open' and not exists (
      select from reports other where ${IS_IN_SAME_GROUP} and other.id < r.id
    )
  `;
  return loadQueryPage(scope, {
    source,
    order: 'asc',
    cursor,
    fetchItems: fetchReportGroups,
  });
}

export async function dismissReportGroup(scope, reportId) {
  const report = await scope.db.queryRow(sql`
    select user_id as "userId", post_id as "postId", state
    from reports where id = ${reportId}
  `);
  if (!report) {
    throw new NotFoundError('report');
  }
  // Reports that arrived after this group was closed are a new, unseen group.
  if (report.state !== 'open') {
    return;
  }
  await runScopedTransaction(scope, async transactionScope => {
    if (await closeReports(transactionScope.db, report, 'dismissed')) {
      await recordAction(transactionScope, 'dismiss_reports', report);
    }
  });
}
