import Fastify from 'fastify';

import {createApiClient, signUp} from '../../dev/server/apiClient.js';
import {registerAccountRoutes} from './accounts.js';
import {createError} from './errors.js';
import {FRAGRANCES} from './fragrances.js';
import {registerLibraryRoutes} from './library.js';
import {registerMemberRoutes} from './members.js';
import {registerModerationRoutes} from './moderation.js';
import {registerPostRoutes} from './posts.js';
import {registerProRoutes} from './pro.js';
import {registerScanRoutes} from './scans.js';
import {registerVaultRoutes} from './vault.js';
import {registerVaultImportRoutes} from './vaultImport.js';

const ROUTE_GROUPS = [
  registerAccountRoutes,
  registerLibraryRoutes,
  registerMemberRoutes,
  registerModerationRoutes,
  registerPostRoutes,
  registerProRoutes,
  registerScanRoutes,
  registerVaultRoutes,
  registerVaultImportRoutes,
];

function formatRequestLine({method, url}) {
  return `${method} ${url.replace('/v1', '')}`;
}

/**
 * The in-memory API of the screen tests. It has the shape of `startTestServer`,
 * and test/server/contract runs the same tests against both.
 */
export async function startFakeApi() {
  const state = {
    users: [],
    posts: [],
    notifications: [],
    codes: new Map(),
    fragrances: structuredClone(FRAGRANCES),
  };
  const requests = [];
  const completedRequests = [];
  let interceptor = null;

  const app = Fastify({forceCloseConnections: true});
  app.addContentTypeParser('*', {parseAs: 'buffer'}, async () => ({}));
  app.addHook('onRequest', async request => {
    const requestLine = formatRequestLine(request);
    requests.push(requestLine);
    await interceptor?.(requestLine, request);
    request.viewer = state.users.find(
      ({token}) => request.headers.authorization === `Bearer ${token}`,
    );
    if (!request.viewer && request.routeOptions.config.access !== 'public') {
      throw createError(401, 'unauthorized', 'Sign in to continue.');
    }
  });
  app.addHook('onResponse', async request => {
    completedRequests.push(formatRequestLine(request));
  });
  for (const registerRoutes of ROUTE_GROUPS) {
    app.register(async instance => registerRoutes(instance, state), {
      prefix: '/v1',
    });
  }
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const mailbox = {findLatestCode: email => state.codes.get(email)};

  async function createMember({
    handle = `member_${state.users.length}`,
    ...fields
  } = {}) {
    const member = await signUp({url, mailbox}, {handle, ...fields});
    const {isPro = false, isModerator = false, isOfficial = false} = fields;
    const user = state.users.find(({id}) => id === member.id);
    Object.assign(user, {isModerator, isOfficial});
    if (isPro) {
      user.pro = {
        active: true,
        plan: 'yearly',
        expiresAt: '2100-01-01T00:00:00.000Z',
        inTrial: false,
      };
    }
    return member;
  }

  return {
    url,
    state,
    mailbox,
    /** Each request so far, as "METHOD /path". */
    requests,
    /** Those whose response has been sent. */
    completedRequests,
    guest: createApiClient(url),
    createMember,
    /** `callback(requestLine, request)` may throw or delay to simulate a fault. */
    intercept(callback) {
      interceptor = callback;
    },
    close: () => app.close(),
  };
}
