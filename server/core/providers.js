import {createRemoteJWKSet, errors, jwtVerify} from 'jose';

import {ApiError} from './errors.js';

// Two requests in a row still fit within the app's request timeout.
const PROVIDER_TIMEOUT_MS = 6000;

class ProviderUnavailableError extends ApiError {
  constructor(providerName, cause) {
    super(
      503,
      'provider_unavailable',
      `We couldn’t reach ${providerName}. Try again in a moment.`,
      {cause},
    );
  }
}

/** Returns `client`, which is null when its service has no settings. */
export function requireConfigured(client, serviceName) {
  if (!client) {
    throw new ApiError(
      400,
      'not_configured',
      `${serviceName} is not set up on this server.`,
    );
  }
  return client;
}

/**
 * Sends a request to Apple or Google and resolves to `{ok, body}`.
 * @param options.isRefusal Takes `{status, body}` of a failed response, and is
 *   true if the member's input caused it. Any other failure throws a 503.
 */
export async function requestProvider(
  providerName,
  url,
  {isRefusal, ...options},
) {
  try {
    const response = await fetch(url, {
      ...options,
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    const {ok, status} = response;
    const text = await response.text();
    const body = text ? JSON.parse(text) : {};
    if (!ok && !isRefusal?.({status, body})) {
      throw new Error(`${providerName} answered ${status}: ${text}`);
    }
    return {ok, body};
  } catch (error) {
    throw new ProviderUnavailableError(providerName, error);
  }
}

/** The returned function resolves to an OpenID token's claims, or to null if it is invalid. */
export function createIdTokenVerifier(
  providerName,
  {keysUrl, issuer, audience},
) {
  const keySet = createRemoteJWKSet(new URL(keysUrl), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });

  async function findKey(header) {
    try {
      return await keySet(header);
    } catch (error) {
      const hasBadKeyId =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw hasBadKeyId
        ? error
        : new ProviderUnavailableError(providerName, error);
    }
  }

  return async function verifyIdToken(token) {
    try {
      const {payload} = await jwtVerify(token, findKey, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: ['sub', 'exp'],
      });
      return payload;
    } catch (error) {
      if (error instanceof ProviderUnavailableError) {
        throw error;
      }
      return null;
    }
  };
}
