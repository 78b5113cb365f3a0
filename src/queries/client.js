import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = axios.create({timeout: REQUEST_TIMEOUT_MS});
const listeners = new Set();
let sessionToken = null;

/** `message` can be shown to a member. `status` is 0 when the server is unreachable. */
class RequestError extends Error {
  constructor({status, code, message}) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** True when the same request may succeed later. */
export function isRetryable({status}) {
  return status === 0 || status === 429 || status >= 500;
}

export function setServerUrl(serverUrl) {
  httpClient.defaults.baseURL = `${serverUrl}/v1`;
}

export function setSessionToken(token) {
  sessionToken = token;
}

/** Calls `listener({isReachable, isSessionRejected})` after each request. */
export function subscribeToResponses(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// The server's own errors have a `code`, which a proxy's error page lacks.
function isGatewayError({status, data}) {
  return status >= 502 && !data?.code;
}

/** Resolves to null if the server is unreachable. */
async function fetchResponse(config, token) {
  const headers = {
    ...config.headers,
    Authorization: token && `Bearer ${token}`,
  };
  const response = await httpClient
    .request({...config, headers})
    .catch(error => error.response);
  const isReachable = Boolean(response) && !isGatewayError(response);
  const isSessionRejected = response?.status === 401 && token === sessionToken;
  listeners.forEach(listener => listener({isReachable, isSessionRejected}));
  return isReachable ? response : null;
}

function unwrapResponse(response) {
  if (!response) {
    throw new RequestError({
      status: 0,
      code: 'offline',
      message: 'Can’t reach Spritzfolk. Check your connection.',
    });
  }
  if (response.status >= 300) {
    throw new RequestError({
      status: response.status,
      code: response.data?.code,
      message: response.data?.message ?? 'Something went wrong. Try again.',
    });
  }
  return response.data;
}

/** Takes an axios config. Resolves to the body or rejects with a RequestError. */
export async function sendRequest(config) {
  const token = sessionToken;
  const response = await fetchResponse(config, token);
  // A late response must not reach the next member's session.
  if (token !== sessionToken) {
    throw new RequestError({
      status: 401,
      code: 'unauthorized',
      message: 'Sign in to continue.',
    });
  }
  return unwrapResponse(response);
}

/** As `sendRequest`, for a `token` whose session has ended, or may end before the response. */
export async function sendRequestWithToken(config, token = sessionToken) {
  return unwrapResponse(await fetchResponse(config, token));
}
