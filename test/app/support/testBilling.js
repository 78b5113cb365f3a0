import {PRODUCT_IDS} from '@spritzfolk/rules/pro';

import {PLANS} from '../../../dev/server/storeEvents';

const EXPIRES_AT = new Date(2100, 0, 15);

/** A JWS that only the fake API accepts. */
export function createUnsignedJws(payload) {
  return `header.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.`;
}

export function createReceipt(planId) {
  return {
    store: 'appStore',
    token: createUnsignedJws({
      originalTransactionId: '1',
      productId: PRODUCT_IDS[planId],
      expiresDate: EXPIRES_AT.getTime(),
      offerDiscountType: planId === 'yearly' ? 'FREE_TRIAL' : undefined,
    }),
  };
}

/** @returns {import('../../../src/device/billing').Billing} */
export function createTestBilling() {
  return {
    getPlans: jest.fn(async () => PLANS),
    purchase: jest.fn(async planId => createReceipt(planId)),
    restore: jest.fn(async () => null),
    getEntitlement: jest.fn(async () => null),
  };
}
