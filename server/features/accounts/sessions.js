import {hash, randomBytes} from 'node:crypto';

import DataLoader from 'dataloader';

import {sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';
import {IS_PRO} from './accounts.js';

const TOKEN_BYTES = 32;

/** The columns of a viewer, from `users u`. A block works both ways. */
const VIEWER_COLUMNS = sql`
  u.id,
  u.handle is not null as "hasProfile",
  u.is_moderator as "isModerator",
  ${IS_PRO} as "isPro",
  u.following_count as "followingCount",
  array(
    select blocked_id from blocks where blocker_id = u.id
    union all
    select blocker_id from blocks where blocked_id = u.id
  ) as "blockedIds",
  (select version from library_version) as "libraryVersion"
`;

export const ANONYMOUS_VIEWER = {id: null, isModerator: false, blockedIds: []};

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

async function findViewers(db, tokens) {
  const tokenHashes = tokens.map(hashToken);
  // The subquery hides the array's length, so PostgreSQL keeps one cached plan.
  const viewers = await db.queryRows(sql`
    select ${VIEWER_COLUMNS}, s.token_hash as "tokenHash"
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = any(array(select unnest(${tokenHashes}::bytea[])))
      and u.status = 'active'
  `);
  return tokenHashes.map(
    tokenHash =>
      viewers.find(viewer => viewer.tokenHash.equals(tokenHash)) ?? null,
  );
}

/**
 * `load(token)` resolves to the viewer or null. Requests that arrive together
 * share one query. Nothing is cached, so an ended session fails at once.
 */
export function createViewerLoader(db) {
  return new DataLoader(tokens => findViewers(db, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}

/** For jobs that read on a member's behalf. */
export function findViewerByUserId(db, userId) {
  return db.queryRow(sql`
    select ${VIEWER_COLUMNS} from users u
    where u.id = ${userId} and u.status = 'active'
  `);
}

/** Returns the new session's token, or throws 403 for a suspended account. */
export async function createSession(db, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const rowCount = await db.execute(sql`
    insert into sessions (token_hash, user_id)
    select ${hashToken(token)}, id from users
    where id = ${userId} and status = 'active'
  `);
  if (rowCount === 0) {
    throw new ApiError(
      403,
      'suspended',
      'This account is suspended for breaking the community policy.',
    );
  }
  return token;
}

export function deleteSession(db, tokenHash) {
  return db.execute(sql`delete from sessions where token_hash = ${tokenHash}`);
}

export function deleteUserSessions(db, userId) {
  return db.execute(sql`delete from sessions where user_id = ${userId}`);
}

/** A device's push token moves to the session that registered it last. */
export function setPushToken(db, tokenHash, pushToken) {
  return db.runTransaction(async transaction => {
    // Two sessions that register one token at once would break its unique index.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`,
    );
    await transaction.execute(sql`
      update sessions set push_token = null where push_token = ${pushToken}
    `);
    await transaction.execute(sql`
      update sessions set push_token = ${pushToken} where token_hash = ${tokenHash}
    `);
  });
}
