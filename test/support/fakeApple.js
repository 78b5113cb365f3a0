import {generateKeyPairSync, hash, randomUUID} from 'node:crypto';

import Fastify from 'fastify';
import {jwtVerify} from 'jose';

import {createIdTokenIssuer, exportPem} from './idTokens.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const APP_ID = 'com.spritzfolk.app';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

/** Serves the Sign in with Apple REST API on loopback. */
export async function startFakeApple() {
  const {keySet, signIdToken} = createIdTokenIssuer(APPLE_ISSUER);
  const clientKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const tokensByCode = new Map();
  const state = {isDown: false, revokedTokens: []};

  const app = Fastify({forceCloseConnections: true});
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (request, text) => Object.fromEntries(new URLSearchParams(text)),
  );

  async function authenticateClient({body}, reply) {
    if (state.isDown) {
      return reply.code(503).send('Service Unavailable');
    }
    const {protectedHeader} = await jwtVerify(
      body.client_secret,
      clientKeys.publicKey,
      {
        issuer: TEAM_ID,
        subject: APP_ID,
        audience: APPLE_ISSUER,
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (protectedHeader.kid !== KEY_ID || body.client_id !== APP_ID) {
      return reply.code(400).send({error: 'invalid_client'});
    }
  }

  app.get('/auth/keys', () => keySet);
  app.post('/auth/token', {preHandler: authenticateClient}, ({body}, reply) => {
    const tokens =
      body.grant_type === 'authorization_code' && tokensByCode.get(body.code);
    tokensByCode.delete(body.code);
    reply.code(tokens ? 200 : 400).send(tokens || {error: 'invalid_grant'});
  });
  app.post(
    '/auth/revoke',
    {preHandler: authenticateClient},
    ({body}, reply) => {
      state.revokedTokens.push(body.token);
      reply.send();
    },
  );

  /** What the phone receives. Its refresh token is "refresh-<authorizationCode>". */
  async function createCredential(claims) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    const identityToken = await signIdToken({
      aud: APP_ID,
      sub: randomUUID(),
      nonce: hash('sha256', nonce),
      ...claims,
    });
    tokensByCode.set(authorizationCode, {
      id_token: identityToken,
      refresh_token: `refresh-${authorizationCode}`,
    });
    return {identityToken, authorizationCode, nonce, fullName: null};
  }

  return {
    variables: {
      APPLE_ID_URL: await app.listen({host: '127.0.0.1', port: 0}),
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: exportPem(clientKeys.privateKey),
    },
    state,
    createCredential,
    close: () => app.close(),
  };
}
