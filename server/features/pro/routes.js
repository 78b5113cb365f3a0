import {STORES} from '@spritzfolk/rules/pro';

import {requireConfigured} from '../../core/providers.js';
import {consumeRateLimit} from '../../core/rateLimits.js';
import {Enum, NoContent, Nullable, Type} from '../../core/schemas.js';
import {fetchAccount} from '../accounts/accounts.js';
import {Account} from '../accounts/schemas.js';
import {createAppStore} from './appStore.js';
import {createGooglePlay, PLAY_NOTIFICATION_PATH} from './googlePlay.js';
import {applySubscription, redeemReceipt} from './proStatus.js';
import {findLatestEntitlement} from './subscriptions.js';

const SERVICE_NAMES = {
  appStore: 'App Store billing',
  googlePlay: 'Google Play billing',
};
const RECEIPTS_PER_MEMBER = {
  name: 'receipts',
  maxHits: 120,
  windowSeconds: 3600,
};
const NO_SUBSCRIPTION = {store: null, willRenew: null, isInGracePeriod: false};

export default async function registerProRoutes(app) {
  const {settings} = app;
  const stores = {
    appStore: settings.appStore && createAppStore(settings),
    googlePlay: settings.googlePlay && createGooglePlay(settings),
  };
  const getStore = name => requireConfigured(stores[name], SERVICE_NAMES[name]);

  function createNotificationHandler(storeName) {
    return async (request, reply) => {
      const subscription =
        await getStore(storeName).verifyNotification(request);
      if (subscription) {
        await applySubscription(request.scope, subscription);
      }
      reply.code(204);
    };
  }

  app.post('/me/receipts', {
    schema: {
      summary: 'Verifies a store receipt and grants Pro',
      body: Type.Object({
        store: Enum(STORES),
        token: Type.String({pattern: '^[!-~]+$', maxLength: 20_000}),
      }),
      response: {200: Account},
    },
    async handler({scope, body}) {
      const store = getStore(body.store);
      await consumeRateLimit(scope.db, RECEIPTS_PER_MEMBER, scope.viewer.id);
      await redeemReceipt(scope, store, body.token);
      return fetchAccount(scope, scope.viewer.id);
    },
  });

  app.get('/me/subscription', {
    schema: {
      summary:
        'Returns which store bills the viewer, and whether it will renew',
      response: {
        200: Type.Object({
          store: Nullable(Type.String()),
          willRenew: Nullable(Type.Boolean()),
          isInGracePeriod: Type.Boolean(),
        }),
      },
    },
    handler: async ({scope: {db, viewer}}) =>
      (await findLatestEntitlement(db, viewer.id)) ?? NO_SUBSCRIPTION,
  });

  app.post('/store-notifications/app-store', {
    config: {access: 'public'},
    schema: {
      summary: 'Receives App Store Server Notifications, version 2',
      body: Type.Object({signedPayload: Type.String()}),
      response: {204: NoContent},
    },
    handler: createNotificationHandler('appStore'),
  });

  app.post(PLAY_NOTIFICATION_PATH, {
    config: {access: 'public'},
    schema: {
      summary: 'Receives Google Play’s developer notifications from Pub/Sub',
      body: Type.Object({message: Type.Object({data: Type.String()})}),
      response: {204: NoContent},
    },
    handler: createNotificationHandler('googlePlay'),
  });
}
