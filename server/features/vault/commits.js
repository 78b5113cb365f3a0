import {sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';

// A phone that has not synced for longer only pulls its whole Vault again.
const COMMIT_RETENTION_DAYS = 180;

/** Throws 409 if `commitId`, the last that a phone saw, is not in the Vault's history. */
export async function assertKnownCommit(
  {db, viewer},
  commitId,
  latestCommitId,
) {
  if (!commitId || commitId === latestCommitId) {
    return;
  }
  const commit = await db.queryRow(sql`
    select from vault_commits where owner_id = ${viewer.id} and id = ${commitId}
  `);
  if (!commit) {
    throw new ApiError(409, 'unknown_commit', 'Your Vault needs a full sync.');
  }
}

export function deleteExpiredCommits(db) {
  return db.execute(sql`
    delete from vault_commits
    where created_at < now() - make_interval(days => ${COMMIT_RETENTION_DAYS})
  `);
}
