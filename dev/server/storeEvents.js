import {randomUUID} from 'node:crypto';

const DAY_MS = 86_400_000;
const PERIOD_DAYS = {monthly: 30, yearly: 365};
const GRACE_PERIOD_DAYS = 16;

export const PLANS = [
  {id: 'monthly', priceMicros: 4_990_000, priceText: '$4.99', trialDays: 0},
  {id: 'yearly', priceMicros: 39_990_000, priceText: '$39.99', trialDays: 7},
];

function startPeriod(plan, trialDays) {
  return {
    purchaseDate: Date.now(),
    expiresDate: Date.now() + (trialDays || PERIOD_DAYS[plan]) * DAY_MS,
    offerDiscountType: trialDays ? 'FREE_TRIAL' : undefined,
  };
}

export function createTransaction(plan, trialDays) {
  return {
    originalTransactionId: randomUUID(),
    plan,
    ...startPeriod(plan, trialDays),
  };
}

/** Each takes a transaction, and returns its `changes` and the `renewalInfo` to report. */
export const STORE_EVENTS = {
  DID_RENEW: ({plan}) => ({changes: startPeriod(plan)}),
  DID_CHANGE_RENEWAL_STATUS: () => ({renewalInfo: {autoRenewStatus: 0}}),
  DID_FAIL_TO_RENEW: () => ({
    changes: {expiresDate: Date.now()},
    renewalInfo: {
      gracePeriodExpiresDate: Date.now() + GRACE_PERIOD_DAYS * DAY_MS,
    },
  }),
  EXPIRED: () => ({
    changes: {expiresDate: Date.now()},
    renewalInfo: {autoRenewStatus: 0},
  }),
  REFUND: () => ({
    changes: {revocationDate: Date.now()},
    renewalInfo: {autoRenewStatus: 0},
  }),
};
