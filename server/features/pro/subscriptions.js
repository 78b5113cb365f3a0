import {sql} from '../../core/database.js';

/**
 * Each method resolves to null for anything but a genuine Pro subscription.
 *
 * @typedef {object} Store
 * @property {(token: string) => Promise<Subscription | null>} verifyReceipt
 * @property {(request: object) => Promise<Subscription | null>} verifyNotification Throws if the store did not send it.
 *
 * @typedef {object} Subscription What a store reported at `reportedAt`.
 * @property {'appStore' | 'googlePlay'} store
 * @property {string} id
 * @property {string | null} replacesId
 * @property {'monthly' | 'yearly'} plan
 * @property {boolean} isTrial
 * @property {Date} purchasedAt
 * @property {Date} expiresAt
 * @property {Date | null} revokedAt
 * @property {Date} reportedAt
 * @property {{willRenew: boolean, graceExpiresAt: Date | null, reportedAt: Date} | null} renewal
 * @property {boolean} needsAcknowledgement
 */

/**
 * Keeps the latest report on the latest billing period, so neither the order
 * of reports nor a repeat changes the result. Locks the row.
 */
export async function saveSubscription(db, subscription) {
  const {store, id, replacesId, plan, isTrial, renewal} = subscription;
  const {purchasedAt, expiresAt, revokedAt, reportedAt} = subscription;
  await db.execute(sql`
    insert into subscriptions as saved (
      store, id, replaces_id, plan, is_trial,
      purchased_at, expires_at, revoked_at, reported_at, user_id
    )
    values (
      ${store}, ${id}, ${replacesId}, ${plan}, ${isTrial},
      ${purchasedAt}, ${expiresAt}, ${revokedAt}, ${reportedAt},
      (select user_id from subscriptions where store = ${store} and id = ${replacesId})
    )
    on conflict (store, id) do update
    set plan = excluded.plan, is_trial = excluded.is_trial,
      purchased_at = excluded.purchased_at, expires_at = excluded.expires_at,
      revoked_at = excluded.revoked_at, reported_at = excluded.reported_at
    where (saved.purchased_at, saved.reported_at)
      < (excluded.purchased_at, excluded.reported_at)
  `);
  if (renewal) {
    await db.execute(sql`
      update subscriptions
      set will_renew = ${renewal.willRenew}, grace_expires_at = ${renewal.graceExpiresAt},
        renewal_reported_at = ${renewal.reportedAt}
      where store = ${store} and id = ${id} and renewal_reported_at < ${renewal.reportedAt}
    `);
  }
}

/** Gives an active subscription that has no owner to `userId`. */
export function claimSubscription(db, {store, id}, userId) {
  return db.execute(sql`
    update entitlements set user_id = ${userId}
    where store = ${store} and id = ${id} and user_id is null and ends_at > now()
  `);
}

/** Lets another account restore the member's purchases. */
export function releaseSubscriptions(db, userId) {
  return db.execute(sql`
    update subscriptions set user_id = null where user_id = ${userId}
  `);
}

export function fetchOwnership(db, {store, id}) {
  return db.queryRow(sql`
    select user_id as "ownerId", ends_at > now() as "isActive"
    from entitlements where store = ${store} and id = ${id}
  `);
}

/** The member's subscription that ends last, or null. */
export function findLatestEntitlement(db, userId) {
  return db.queryRow(sql`
    select store, plan, ends_at as "endsAt", will_renew as "willRenew",
      is_trial and expires_at > now() as "isTrial",
      coalesce(grace_expires_at >= greatest(expires_at, now()), false) as "isInGracePeriod"
    from entitlements where user_id = ${userId}
    order by ends_at desc limit 1
  `);
}
