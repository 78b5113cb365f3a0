import {findPlanId} from '@spritzfolk/rules/pro';

import {verifySignedData} from './appStoreSignature.js';
import {UnverifiedNotificationError} from './errors.js';

function parseOptionalDate(timestamp) {
  return timestamp ? new Date(timestamp) : null;
}

function convertRenewalInfo(renewalInfo) {
  return {
    willRenew: renewalInfo.autoRenewStatus === 1,
    graceExpiresAt: parseOptionalDate(renewalInfo.gracePeriodExpiresDate),
    reportedAt: new Date(renewalInfo.signedDate),
  };
}

function convertTransaction(transaction) {
  const {environment, originalTransactionId, signedDate} = transaction;
  // After an upgrade, a later transaction carries the subscription.
  const upgradeDate = transaction.isUpgraded ? signedDate : null;
  return {
    store: 'appStore',
    id: `${environment}:${originalTransactionId}`,
    replacesId: null,
    plan: findPlanId(transaction.productId),
    isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    purchasedAt: new Date(transaction.purchaseDate),
    expiresAt: new Date(transaction.expiresDate),
    revokedAt: parseOptionalDate(transaction.revocationDate ?? upgradeDate),
    reportedAt: new Date(signedDate),
    renewal: null,
    needsAcknowledgement: false,
  };
}

/** @returns {import('./subscriptions.js').Store} */
export function createAppStore({appId, appStore, acceptsSandboxPurchases}) {
  const verifyJws = jws => verifySignedData(jws, appStore.rootCertificate);
  // App Review buys in the sandbox, with a build that uses the production server.
  const environments = acceptsSandboxPurchases
    ? ['Production', 'Sandbox']
    : ['Production'];

  async function verifyReceipt(signedTransaction) {
    const transaction = await verifyJws(signedTransaction);
    const isProPurchase =
      transaction?.bundleId === appId &&
      environments.includes(transaction.environment) &&
      findPlanId(transaction.productId);
    return isProPurchase ? convertTransaction(transaction) : null;
  }

  // Every type of notification about a subscription carries its whole state.
  async function verifyNotification({body}) {
    const notification = await verifyJws(body.signedPayload);
    if (!notification) {
      throw new UnverifiedNotificationError();
    }
    const {signedTransactionInfo, signedRenewalInfo} = notification.data ?? {};
    const subscription = await verifyReceipt(signedTransactionInfo);
    const renewalInfo = await verifyJws(signedRenewalInfo);
    const renewal = renewalInfo && convertRenewalInfo(renewalInfo);
    return subscription && {...subscription, renewal};
  }

  return {verifyReceipt, verifyNotification};
}
