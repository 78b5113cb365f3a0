import {sql} from '../../core/database.js';
import {SERVER_TIME} from './records.js';

/**
 * Serializes changes to the viewer's Vault until the transaction ends.
 * Resolves to `{revision, commitId, serverTime, libraryVersion}` as of holding the lock.
 */
export async function lockVault({db, viewer}) {
  const {revision, commitId} = await db.queryRow(sql`
    insert into vaults (owner_id) values (${viewer.id})
    on conflict (owner_id) do update set revision = vaults.revision
    returning revision, commit_id as "commitId"
  `);
  const {serverTime, libraryVersion} = await db.queryRow(sql`
    select ${SERVER_TIME} as "serverTime", version as "libraryVersion"
    from library_version
  `);
  return {revision, commitId, serverTime, libraryVersion};
}

/**
 * For a moderator's change, which may touch any Vault: waits for the writes in
 * progress and holds new ones until the transaction ends. Reads go on.
 */
export async function lockAllVaults(db) {
  // A library edit holds this row, so taking it first prevents a deadlock.
  await db.execute(sql`select from library_version for update`);
  await db.execute(sql`lock table vaults in share row exclusive mode`);
}
