import {findPlanId} from '@spritzfolk/rules/pro';

import {serializeAccount, startSession} from './accounts.js';
import {createError} from './errors.js';

// The fake trusts every signature.
function decodePayload(jws) {
  return JSON.parse(Buffer.from(jws.split('.')[1], 'base64url'));
}

export function registerProRoutes(app, state) {
  app.post('/me/receipts', ({viewer, body}) => {
    const transaction = decodePayload(body.token);
    const subscriptionId = transaction.originalTransactionId;
    const owner = state.users.find(
      user => user.subscriptionId === subscriptionId,
    );
    if (owner && owner !== viewer) {
      throw createError(
        409,
        'purchase_in_use',
        'This subscription belongs to another Spritzfolk account.',
      );
    }
    viewer.subscriptionId = subscriptionId;
    viewer.subscription = {store: body.store};
    viewer.pro = {
      active: true,
      plan: findPlanId(transaction.productId),
      expiresAt: new Date(transaction.expiresDate).toISOString(),
      inTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    };
    return serializeAccount(state, viewer);
  });

  app.get('/me/subscription', ({viewer}) => ({
    store: null,
    willRenew: null,
    isInGracePeriod: false,
    ...viewer.subscription,
  }));

  app.post('/auth/apple', {config: {access: 'public'}}, ({body}) => {
    const {token} = startSession(
      state,
      decodePayload(body.identityToken).email,
    );
    const user = state.users.find(other => other.token === token);
    user.displayName ??= body.fullName;
    return {token, user: serializeAccount(state, user)};
  });

  app.delete('/me', ({viewer}) => {
    const account = serializeAccount(state, viewer);
    delete viewer.token;
    delete viewer.subscriptionId;
    viewer.email = null;
    return account;
  });
}
