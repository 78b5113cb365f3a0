import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {requestStore} from './storeClient';

const SUBSCRIPTION_ID_KEY = 'subscriptionId';

/**
 * The local Billing, which buys from the dev server's local store. The device
 * remembers its last purchase, as a store account would.
 * @returns {import('../../src/device/billing').Billing}
 */
export function createLocalBilling({serverUrl}) {
  const storage = createAsyncStorage('local-billing');

  async function purchase(planId) {
    const {id, receipt} = await requestStore(serverUrl, '/subscriptions', {
      planId,
    });
    if (receipt) {
      await storage.setItem(SUBSCRIPTION_ID_KEY, id);
    }
    return receipt;
  }

  async function getEntitlement() {
    const id = await storage.getItem(SUBSCRIPTION_ID_KEY);
    if (!id) {
      return null;
    }
    const {receipt} = await requestStore(serverUrl, `/subscriptions/${id}`);
    return receipt;
  }

  return {
    getPlans: () => requestStore(serverUrl, '/plans'),
    purchase,
    restore: getEntitlement,
    getEntitlement,
  };
}
