import {sql} from '../../server/core/database.js';
import {ApiError} from '../../server/core/errors.js';
import {createAppStore} from '../../server/features/pro/appStore.js';
import {redeemReceipt} from '../../server/features/pro/proStatus.js';
import {createTransaction, PLANS, STORE_EVENTS} from './storeEvents.js';

const PUBLIC_ACCESS = {config: {access: 'public'}};

// The store reads the server's table, so its records persist across restarts.
function listSubscriptions(db) {
  return db.queryRows(sql`
    select split_part(e.id, ':', 2) as id, u.handle, e.plan, e.is_trial as "isTrial",
      e.purchased_at as "purchasedAt", e.expires_at as "expiresAt",
      e.ends_at > now() as "isActive"
    from entitlements e left join users u on u.id = e.user_id
    order by u.handle, e.id
  `);
}

async function findSubscription(db, id) {
  const subscriptions = await listSubscriptions(db);
  return subscriptions.find(subscription => subscription.id === id);
}

function convertToTransaction({id, plan, isTrial, purchasedAt, expiresAt}) {
  return {
    originalTransactionId: id,
    plan,
    purchaseDate: purchasedAt.getTime(),
    expiresDate: expiresAt.getTime(),
    offerDiscountType: isTrial ? 'FREE_TRIAL' : undefined,
  };
}

/** The App Store's stand-in, for the local Billing and the dev panel. */
export function createLocalStore(authority) {
  let purchaseOutcome = 'success';

  async function registerStoreRoutes(app) {
    async function notifyServer(type, transaction, renewalInfo) {
      await app.inject({
        method: 'POST',
        url: '/v1/store-notifications/app-store',
        body: await authority.signNotification(type, transaction, renewalInfo),
      });
    }

    async function issueReceipt(transaction) {
      return {
        store: 'appStore',
        token: await authority.signTransaction(transaction),
      };
    }

    app.get('/plans', PUBLIC_ACCESS, () => PLANS);

    app.get('/state', PUBLIC_ACCESS, async () => ({
      purchaseOutcome,
      subscriptions: await listSubscriptions(app.db),
    }));

    app.post('/purchase-outcome', PUBLIC_ACCESS, ({body}) => {
      purchaseOutcome = body.outcome;
      return {};
    });

    app.post('/subscriptions', PUBLIC_ACCESS, async ({body}) => {
      if (purchaseOutcome === 'failure') {
        throw new ApiError(
          402,
          'declined',
          'Your payment was declined. You haven’t been charged.',
        );
      }
      if (purchaseOutcome === 'cancellation') {
        return {receipt: null};
      }
      const plan = PLANS.find(({id}) => id === body.planId);
      const transaction = createTransaction(plan.id, plan.trialDays);
      await notifyServer('SUBSCRIBED', transaction);
      return {
        id: transaction.originalTransactionId,
        receipt: await issueReceipt(transaction),
      };
    });

    app.get('/subscriptions/:id', PUBLIC_ACCESS, async ({params}) => {
      const subscription = await findSubscription(app.db, params.id);
      return {
        receipt: subscription?.isActive
          ? await issueReceipt(convertToTransaction(subscription))
          : null,
      };
    });

    app.post('/events', PUBLIC_ACCESS, async ({body: {id, type}}) => {
      const transaction = convertToTransaction(
        await findSubscription(app.db, id),
      );
      const {changes, renewalInfo} = STORE_EVENTS[type](transaction);
      await notifyServer(type, {...transaction, ...changes}, renewalInfo);
      return {};
    });
  }

  /** Gives each seeded Pro member a subscription, so that the panel can end it. */
  async function subscribeProMembers({db, settings}) {
    const members = await db.queryRows(sql`
      select id, pro_plan as plan from users u
      where pro_expires_at > now()
        and not exists (select from subscriptions where user_id = u.id)
    `);
    for (const viewer of members) {
      const token = await authority.signTransaction(
        createTransaction(viewer.plan),
      );
      await redeemReceipt({db, viewer}, createAppStore(settings), token);
    }
  }

  return {
    subscribeProMembers,
    async registerRoutes(app) {
      await app.register(registerStoreRoutes, {prefix: '/dev-api/store'});
    },
  };
}
