import {createPushRelay} from './pushRelay.js';

/**
 * What development hands to the real server in place of outside services:
 * `startServer` options, and the environment `variables` that go with them.
 */
export async function createServerStandIns() {
  const pushRelay = createPushRelay();
  return {
    variables: {},
    pushSender: pushRelay,
    plugins: [pushRelay.registerRoutes],
  };
}
