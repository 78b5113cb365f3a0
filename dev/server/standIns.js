import {createLocalStore} from './localStore.js';
import {createPushRelay} from './pushRelay.js';
import {createReceiptAuthority} from './receiptAuthority.js';

/**
 * What development hands to the real server in place of outside services:
 * `startServer` options, the environment `variables` that go with them, and
 * the `localStore` that signs receipts.
 */
export async function createServerStandIns() {
  const pushRelay = createPushRelay();
  const authority = await createReceiptAuthority();
  const localStore = createLocalStore(authority);
  return {
    variables: authority.serverVariables,
    pushSender: pushRelay,
    plugins: [pushRelay.registerRoutes, localStore.registerRoutes],
    localStore,
  };
}
