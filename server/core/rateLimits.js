import {hash} from 'node:crypto';

import rateLimit from '@fastify/rate-limit';

import {sql} from './database.js';
import {ApiError} from './errors.js';

const DEFAULT_MESSAGE = 'You’re going a little fast. Try again in a while.';

export class RateLimitError extends ApiError {
  constructor(message = DEFAULT_MESSAGE) {
    super(429, 'rate_limited', message);
  }
}

/**
 * Overload protection for one process, so it counts in memory: per member, or
 * per IP address when signed out.
 */
export async function limitRequestRate(app, requestsPerMinute) {
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: request => request.scope.viewer?.id ?? request.ip,
    errorResponseBuilder: () => new RateLimitError(),
  });
  app.addHook('onRequest', app.rateLimit());
}

/**
 * Records one hit in a rolling window that all processes share, or throws 429.
 * @param limit `{name, maxHits, windowSeconds, message?}`
 * @param subject A user id, e-mail address or IP address. Stored hashed.
 */
export async function consumeRateLimit(db, limit, subject) {
  const keyHash = hash('sha256', `${limit.name}:${subject}`, 'buffer');
  const windowLength = sql`make_interval(secs => ${limit.windowSeconds})`;
  const recentHits = sql`array(
    select hit from unnest(rate_limits.hits) hit where hit > now() - ${windowLength}
  )`;
  const rowCount = await db.execute(sql`
    insert into rate_limits (key_hash, hits, expires_at)
    values (${keyHash}, array[now()], now() + ${windowLength})
    on conflict (key_hash) do update
    set hits = ${recentHits} || now(), expires_at = excluded.expires_at
    where cardinality(${recentHits}) < ${limit.maxHits}
  `);
  if (rowCount === 0) {
    throw new RateLimitError(limit.message);
  }
}

export function deleteExpiredRateLimits(db) {
  return db.execute(sql`delete from rate_limits where expires_at < now()`);
}
