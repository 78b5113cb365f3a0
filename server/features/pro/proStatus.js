import {runScopedTransaction} from '../../core/access.js';
import {sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';
import {enqueueJob} from '../../core/jobs.js';
import {
  claimSubscription,
  fetchOwnership,
  findLatestEntitlement,
  saveSubscription,
} from './subscriptions.js';

export const PUSH_ENTITLEMENT_JOB = 'push_entitlement';
export const ACKNOWLEDGE_PURCHASE_JOB = 'acknowledge_purchase';

/** Copies the member's entitlement to the `users` columns that Pro routes read. */
async function updateProStatus({db, pushSender}, userId) {
  // Serializes reports on two subscriptions of one member.
  await db.execute(
    sql`select from users where id = ${userId} for no key update`,
  );
  const {plan, endsAt, isTrial} = await findLatestEntitlement(db, userId);
  const changedRowCount = await db.execute(sql`
    update users
    set pro_plan = ${plan}, pro_expires_at = ${endsAt}, pro_in_trial = ${isTrial}
    where id = ${userId}
      and (pro_plan, pro_expires_at, pro_in_trial)
        is distinct from (${plan}, ${endsAt}, ${isTrial})
  `);
  if (changedRowCount > 0 && pushSender) {
    await enqueueJob(db, PUSH_ENTITLEMENT_JOB, {userId});
  }
}

/**
 * Saves a verified subscription and updates its owner's Pro status.
 * @param claimantId The member who becomes the owner if it has none.
 */
export function applySubscription(scope, subscription, claimantId) {
  return runScopedTransaction(scope, async transactionScope => {
    const {db} = transactionScope;
    await saveSubscription(db, subscription);
    if (claimantId) {
      await claimSubscription(db, subscription, claimantId);
    }
    const ownership = await fetchOwnership(db, subscription);
    if (ownership.ownerId) {
      await updateProStatus(transactionScope, ownership.ownerId);
      if (subscription.needsAcknowledgement) {
        await enqueueJob(db, ACKNOWLEDGE_PURCHASE_JOB, {
          purchaseToken: subscription.id,
        });
      }
    }
    return ownership;
  });
}

/** Grants the viewer Pro for a receipt of `store`, or throws the reason not to. */
export async function redeemReceipt(scope, store, token) {
  const subscription = await store.verifyReceipt(token);
  if (!subscription) {
    throw new ApiError(
      400,
      'invalid_receipt',
      'The store didn’t confirm this purchase.',
    );
  }
  // Committed before any refusal, because the receipt may be news of a refund.
  const {ownerId, isActive} = await applySubscription(
    scope,
    subscription,
    scope.viewer.id,
  );
  if (!isActive) {
    throw new ApiError(
      400,
      'subscription_ended',
      'This subscription has ended.',
    );
  }
  if (ownerId !== scope.viewer.id) {
    throw new ApiError(
      409,
      'purchase_in_use',
      'This subscription belongs to another Spritzfolk account. Sign in to that account to use it.',
    );
  }
}
