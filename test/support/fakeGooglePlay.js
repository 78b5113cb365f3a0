import {randomUUID} from 'node:crypto';

import Fastify from 'fastify';
import {jwtVerify} from 'jose';

import {createIdTokenIssuer, exportPem, generateRsaKeys} from './idTokens.js';

const APP_ID = 'com.spritzfolk.app';
const PUSH_EMAIL = 'push@example.com';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

/** Serves Google's OAuth, signing keys and Play Developer API on loopback. */
export async function startFakeGooglePlay() {
  const {keySet, signIdToken} = createIdTokenIssuer(
    'https://accounts.google.com',
  );
  const accountKeys = generateRsaKeys();
  const accessToken = randomUUID();
  /** `purchases` maps a purchase token to its SubscriptionPurchaseV2. */
  const state = {isDown: false, purchases: new Map()};

  const app = Fastify({forceCloseConnections: true});
  app.addContentTypeParser(
    '*',
    {parseAs: 'string'},
    async (request, text) => new URLSearchParams(text),
  );

  async function findPurchase(request, reply) {
    if (state.isDown) {
      return reply.code(503).send({error: {code: 503}});
    }
    if (request.headers.authorization !== `Bearer ${accessToken}`) {
      return reply.code(401).send({error: {code: 401}});
    }
    request.purchase = state.purchases.get(request.params.token);
    if (!request.purchase) {
      return reply.code(400).send({error: {code: 400}});
    }
  }

  app.get('/certs', () => keySet);
  app.post('/token', async ({body}, reply) => {
    const {payload} = await jwtVerify(
      body.get('assertion'),
      accountKeys.publicKey,
      {audience: `${url}/token`},
    );
    const isValid =
      body.get('grant_type') ===
        'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValid
      ? {access_token: accessToken, expires_in: 3600}
      : reply.code(400).send({error: 'invalid_grant'});
  });
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    {preHandler: findPurchase},
    ({purchase}) => purchase,
  );
  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    {preHandler: findPurchase},
    ({purchase}, reply) => {
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      reply.send();
    },
  );
  const url = await app.listen({host: '127.0.0.1', port: 0});

  /** Pushes a DeveloperNotification as Pub/Sub does. Resolves to the status. */
  async function pushNotification(server, notification, claims) {
    const endpoint = `${server.url}/v1/store-notifications/google-play`;
    const token = await signIdToken({
      aud: endpoint,
      sub: '1',
      email: PUSH_EMAIL,
      email_verified: true,
      ...claims,
    });
    const json = JSON.stringify({packageName: APP_ID, ...notification});
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        message: {data: Buffer.from(json).toString('base64')},
      }),
    });
    return response.status;
  }

  return {
    variables: {
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_KEYS_URL: `${url}/certs`,
      GOOGLE_PLAY_PUSH_EMAIL: PUSH_EMAIL,
      GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
        client_email: 'server@example.com',
        private_key: exportPem(accountKeys.privateKey),
        token_uri: `${url}/token`,
      }),
    },
    state,
    pushNotification,
    close: () => app.close(),
  };
}
