import {Platform} from 'react-native';

/**
 * The app stores' own billing. Each method rejects with an error whose message
 * can be shown to the member. A receipt grants nothing until the server has
 * verified it.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans Both plans.
 * @property {(planId: Plan['id']) => Promise<Receipt | null>} purchase
 *   Null when the member cancels. Rejects while a payment awaits approval.
 * @property {() => Promise<Receipt | null>} restore
 *   Syncs with the store, which may ask the member to sign in. Null with no active subscription.
 * @property {() => Promise<Receipt | null>} getEntitlement As `restore`, but never prompts.
 *
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly'} id A key of `PRODUCT_IDS`.
 * @property {number} priceMicros The billed amount, in millionths of the store's currency.
 * @property {string} priceText The billed amount, as the store formats it.
 * @property {number} trialDays 0 when the plan has no trial or the member has used it.
 *
 * @typedef {object} Receipt
 * @property {'appStore' | 'googlePlay'} store
 * @property {string} token StoreKit's signed transaction, or Play's purchase token.
 */

const STORE_DETAILS = {
  appStore: {
    name: 'the App Store',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  },
  googlePlay: {
    name: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** Returns `{name, manageUrl}` for `store`, or without one for this phone's store. */
export function getStoreDetails(store) {
  const platformStore = Platform.OS === 'android' ? 'googlePlay' : 'appStore';
  return STORE_DETAILS[store ?? platformStore];
}
