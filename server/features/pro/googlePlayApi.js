import {SignJWT} from 'jose';

import {requestProvider} from '../../core/providers.js';

const PROVIDER_NAME = 'Google Play';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TOKEN_RENEWAL_MARGIN_S = 60;
// A malformed token, an unknown one, and one that expired over 60 days ago.
const BAD_PURCHASE_TOKEN_STATUSES = [400, 404, 410];

async function fetchAccessToken({email, privateKey, tokenUrl}) {
  const assertion = await new SignJWT({scope: OAUTH_SCOPE})
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
  const {body} = await requestProvider(PROVIDER_NAME, tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return {
    value: body.access_token,
    renewAt: Date.now() + (body.expires_in - TOKEN_RENEWAL_MARGIN_S) * 1000,
  };
}

/** A client of the Google Play Developer API. */
export function createGooglePlayApi({appId, googlePlay}) {
  let accessToken = null;

  async function requestPurchases(path, options) {
    if (!accessToken || accessToken.renewAt < Date.now()) {
      accessToken = await fetchAccessToken(googlePlay.serviceAccount);
    }
    const url = new URL(
      `/androidpublisher/v3/applications/${appId}/purchases/${path}`,
      googlePlay.apiUrl,
    );
    return requestProvider(PROVIDER_NAME, url, {
      ...options,
      headers: {
        authorization: `Bearer ${accessToken.value}`,
        'content-type': 'application/json',
      },
    });
  }

  /** Resolves to a SubscriptionPurchaseV2, or to null for a bad token. */
  async function fetchPurchase(purchaseToken) {
    const {ok, body} = await requestPurchases(
      `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      {isRefusal: ({status}) => BAD_PURCHASE_TOKEN_STATUSES.includes(status)},
    );
    return ok ? body : null;
  }

  function acknowledgePurchase(productId, purchaseToken) {
    return requestPurchases(
      `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
      {method: 'POST', body: '{}'},
    );
  }

  return {fetchPurchase, acknowledgePurchase};
}
