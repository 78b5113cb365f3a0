import {
  normalizeDisplayName,
  validateBio,
  validateDisplayName,
  validatePolicyAcceptance,
} from '@spritzfolk/rules/accounts';
import {
  foldHandle,
  normalizeHandle,
  validateHandle,
} from '@spritzfolk/rules/handles';
import {foldText} from '@spritzfolk/rules/text';

import {sql} from '../../core/database.js';
import {ApiError, assertValid} from '../../core/errors.js';
import {lockUnusedUploads, releaseMedia} from '../media/records.js';
import {checkHandleAvailability, HANDLE_TAKEN_MESSAGE} from './handles.js';

class HandleUnavailableError extends ApiError {
  constructor(message) {
    super(409, 'handle_unavailable', message);
  }
}

/** A profile becomes public with its handle, name and policy acceptance together. */
async function updateIdentity(db, user, changes) {
  const handle = normalizeHandle(changes.handle ?? user.handle ?? '');
  const displayName = normalizeDisplayName(
    changes.displayName ?? user.displayName ?? '',
  );
  assertValid(validateHandle(handle));
  assertValid(validateDisplayName(displayName));
  assertValid(validatePolicyAcceptance(user.hasAcceptedPolicy));
  const unavailableReason = await checkHandleAvailability(db, user.id, handle);
  if (unavailableReason) {
    throw new HandleUnavailableError(unavailableReason);
  }
  try {
    await db.execute(sql`
      update users
      set handle = ${handle}, folded_handle = ${foldHandle(handle)},
        display_name = ${displayName},
        search_text = ${foldText(`${handle} ${displayName}`)}
      where id = ${user.id}
    `);
  } catch (error) {
    throw error.constraint === 'users_handle_key'
      ? new HandleUnavailableError(HANDLE_TAKEN_MESSAGE)
      : error;
  }
}

async function updateAvatar(db, user, avatarId) {
  if (avatarId) {
    const [upload] = await lockUnusedUploads(db, user.id, [avatarId]);
    assertValid(upload.kind !== 'photo' && 'Choose a photo for your avatar.');
  }
  await db.execute(sql`
    update users set avatar_id = ${avatarId} where id = ${user.id}
  `);
  await releaseMedia(db, user.avatarId);
}

export function updateProfile(db, userId, changes) {
  const bio = changes.bio?.trim();
  assertValid(validateBio(bio ?? ''));

  return db.runTransaction(async transaction => {
    const user = await transaction.queryRow(sql`
      update users
      set bio = coalesce(${bio}, bio),
        notif_prefs = notif_prefs || ${changes.notifPrefs ?? {}},
        policy_accepted_at = coalesce(
          policy_accepted_at, case when ${changes.acceptsPolicy} then now() end
        )
      where id = ${userId}
      returning id, handle, display_name as "displayName", avatar_id as "avatarId",
        policy_accepted_at is not null as "hasAcceptedPolicy"
    `);
    if ('handle' in changes || 'displayName' in changes) {
      await updateIdentity(transaction, user, changes);
    }
    if ('avatarId' in changes && changes.avatarId !== user.avatarId) {
      await updateAvatar(transaction, user, changes.avatarId);
    }
  });
}
