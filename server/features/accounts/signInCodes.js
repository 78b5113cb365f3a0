import {randomBytes, randomInt, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@spritzfolk/rules/accounts';

import {sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';
import {consumeRateLimit} from '../../core/rateLimits.js';

const MAX_ATTEMPTS_PER_CODE = 5;

const CODES_PER_ADDRESS = {
  name: 'codes-per-address',
  maxHits: 15,
  windowSeconds: 3600,
  message: 'Too many codes were sent to this address. Try again in an hour.',
};
// High, because a mobile carrier puts many phones behind one IP address.
const CODES_PER_IP = {name: 'codes-per-ip', maxHits: 600, windowSeconds: 300};
const GUESSES_PER_ADDRESS = {
  name: 'guesses-per-address',
  maxHits: 20,
  windowSeconds: 3600,
  message: 'Too many tries for this address. Try again in an hour.',
};

// A fast hash of six digits could be inverted before the code expires.
function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, 32, {cost: 4096});
}

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

export async function sendSignInCode({db, mailer}, {email, ipAddress}) {
  await consumeRateLimit(db, CODES_PER_IP, ipAddress);
  await consumeRateLimit(db, CODES_PER_ADDRESS, email);

  const code = generateCode();
  const salt = randomBytes(16);
  const codeHash = await hashCode(code, salt);
  const {id} = await db.queryRow(sql`
    insert into sign_in_codes (email, salt, code_hash, expires_at)
    values (
      ${email}, ${salt}, ${codeHash},
      now() + make_interval(mins => ${SIGN_IN_CODE_TTL_MINUTES})
    )
    returning id
  `);
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Spritzfolk code`,
      text:
        `Enter ${code} in Spritzfolk to sign in. It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes.\n\n` +
        'If you didn’t ask for it, you can ignore this e-mail.',
    });
  } catch (error) {
    await db.execute(sql`delete from sign_in_codes where id = ${id}`);
    throw error;
  }
}

/** Consumes the newest code sent to `email`, or throws if `code` is not it. */
export async function redeemSignInCode(db, {email, code}) {
  await consumeRateLimit(db, GUESSES_PER_ADDRESS, email);

  const stored = await db.queryRow(sql`
    update sign_in_codes set attempt_count = attempt_count + 1
    where id = (select max(id) from sign_in_codes where email = ${email})
      and attempt_count < ${MAX_ATTEMPTS_PER_CODE} and expires_at > now()
    returning id, salt, code_hash as "codeHash"
  `);
  const isMatch =
    stored &&
    timingSafeEqual(stored.codeHash, await hashCode(code, stored.salt));
  // Of two concurrent correct guesses, only one deletes any rows.
  const isRedeemed =
    isMatch &&
    (await db.execute(sql`
      delete from sign_in_codes where email = ${email} and id <= ${stored.id}
    `));
  if (!isRedeemed) {
    throw new ApiError(
      400,
      'invalid_code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
}

export function deleteExpiredSignInCodes(db) {
  return db.execute(sql`delete from sign_in_codes where expires_at < now()`);
}
