import {findPlanId, PRODUCT_IDS} from '@spritzfolk/rules/pro';

import {createIdTokenVerifier} from '../../core/providers.js';
import {UnverifiedNotificationError} from './errors.js';
import {createGooglePlayApi} from './googlePlayApi.js';

export const PLAY_NOTIFICATION_PATH = '/store-notifications/google-play';

const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
// A cancelled subscription runs to its expiry time. One that is pending, on
// hold, paused or revoked gives no access.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_STATE,
];

/** A deferred plan change lists both plans, the future one with no expiry time. */
function findCurrentItem({lineItems = []}) {
  return lineItems
    .filter(item => findPlanId(item.productId) && item.expiryTime)
    .sort((a, b) => Date.parse(b.expiryTime) - Date.parse(a.expiryTime))[0];
}

function convertPurchase(purchase, {purchaseToken, reportedAt}) {
  const item = findCurrentItem(purchase);
  // A purchase has no start time until it is paid for.
  if (!item || !purchase.startTime) {
    return null;
  }
  const state = purchase.subscriptionState;
  const isEntitled = ENTITLED_STATES.includes(state);
  const expiresAt = new Date(item.expiryTime);
  return {
    store: 'googlePlay',
    id: purchaseToken,
    replacesId: purchase.linkedPurchaseToken ?? null,
    plan: findPlanId(item.productId),
    isTrial: Boolean(item.offerPhase?.freeTrial),
    purchasedAt: new Date(purchase.startTime),
    expiresAt,
    revokedAt: isEntitled ? null : reportedAt,
    reportedAt,
    renewal: {
      willRenew: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
      graceExpiresAt: state === GRACE_STATE ? expiresAt : null,
      reportedAt,
    },
    needsAcknowledgement:
      isEntitled &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Returns undefined for a message that is not about a purchase of `appId`. */
function parsePurchaseToken(message, appId) {
  try {
    const notification = JSON.parse(Buffer.from(message.data, 'base64'));
    const event =
      notification.subscriptionNotification ??
      notification.voidedPurchaseNotification;
    return notification.packageName === appId
      ? event?.purchaseToken
      : undefined;
  } catch {
    // Pub/Sub would redeliver a refused message for days.
    return undefined;
  }
}

/** @returns {import('./subscriptions.js').Store} */
export function createGooglePlay(settings) {
  const {appId, googlePlay, publicUrl, acceptsSandboxPurchases} = settings;
  const api = createGooglePlayApi(settings);
  const verifyPushToken = createIdTokenVerifier('Google', {
    keysUrl: googlePlay.keysUrl,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: `${publicUrl}/v1${PLAY_NOTIFICATION_PATH}`,
  });

  async function verifyReceipt(purchaseToken) {
    const reportedAt = new Date();
    const purchase = await api.fetchPurchase(purchaseToken);
    const isAccepted =
      purchase && (acceptsSandboxPurchases || !purchase.testPurchase);
    return isAccepted
      ? convertPurchase(purchase, {purchaseToken, reportedAt})
      : null;
  }

  // A notification only names the purchase. Its state comes from the API.
  async function verifyNotification({headers, body}) {
    const claims = await verifyPushToken(
      headers.authorization?.replace(/^Bearer /, ''),
    );
    if (claims?.email !== googlePlay.pushEmail || !claims.email_verified) {
      throw new UnverifiedNotificationError();
    }
    const purchaseToken = parsePurchaseToken(body.message, appId);
    return purchaseToken ? verifyReceipt(purchaseToken) : null;
  }

  async function acknowledgePurchase(purchaseToken) {
    const subscription = await verifyReceipt(purchaseToken);
    if (subscription?.needsAcknowledgement) {
      await api.acknowledgePurchase(
        PRODUCT_IDS[subscription.plan],
        purchaseToken,
      );
    }
  }

  return {verifyReceipt, verifyNotification, acknowledgePurchase};
}
