import {hash} from 'node:crypto';

import {normalizeEmail, validateEmail} from '@spritzfolk/rules/accounts';
import {decodeJwt, SignJWT} from 'jose';

import {ApiError} from '../../core/errors.js';
import {createIdTokenVerifier, requestProvider} from '../../core/providers.js';

const PROVIDER_NAME = 'Apple';
const APPLE_ISSUER = 'https://appleid.apple.com';

class InvalidCredentialError extends ApiError {
  constructor() {
    super(
      400,
      'invalid_credential',
      'Apple didn’t confirm this sign-in. Try again.',
    );
  }
}

/** A work or school Apple Account can carry an address that nobody verified. */
function readVerifiedEmail(claims) {
  const email = normalizeEmail(claims.email ?? '');
  // Apple sends this claim as a boolean or as a string.
  const isVerified = String(claims.email_verified) === 'true';
  return isVerified && !validateEmail(email) ? email : null;
}

/** A client of the Sign in with Apple REST API. */
export function createAppleClient({appId, appleSignIn}) {
  const {url, teamId, keyId, privateKey} = appleSignIn;
  const verifyIdentityToken = createIdTokenVerifier(PROVIDER_NAME, {
    keysUrl: new URL('/auth/keys', url),
    issuer: APPLE_ISSUER,
    audience: appId,
  });

  async function postForm(path, fields) {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setSubject(appId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
    return requestProvider(PROVIDER_NAME, new URL(path, url), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: appId,
        client_secret: clientSecret,
        ...fields,
      }),
      isRefusal: ({body}) => body.error === 'invalid_grant',
    });
  }

  /** Resolves to `{subject, email, refreshToken}`. `email` is verified, or null. */
  async function redeemCredential({identityToken, authorizationCode, nonce}) {
    const claims = await verifyIdentityToken(identityToken);
    if (claims?.nonce !== hash('sha256', nonce)) {
      throw new InvalidCredentialError();
    }
    // Apple accepts a code once, so a captured credential cannot be replayed.
    const {ok, body} = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    if (!ok || decodeJwt(body.id_token).sub !== claims.sub) {
      throw new InvalidCredentialError();
    }
    return {
      subject: claims.sub,
      email: readVerifiedEmail(claims),
      refreshToken: body.refresh_token,
    };
  }

  async function revokeToken(refreshToken) {
    await postForm('/auth/revoke', {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  return {redeemCredential, revokeToken};
}
