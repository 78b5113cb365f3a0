import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = axios.create({timeout: REQUEST_TIMEOUT_MS});
const listeners = new Set();
let sessionToken = null;

/** `message` can be shown to a member. `status` is 0 when nothing answered. */
export class RequestError extends Error {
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

/** Calls `listener` with the status of each request, or 0 for no response. */
export function subscribeToResponses(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createRequestError(response) {
  if (!response) {
    return new RequestError({
      status: 0,
      code: 'offline',
      message: 'Can’t reach Spritzfolk. Check your connection.',
    });
  }
  // A proxy's error page has no `code` or `message`.
  return new RequestError({
    status: response.status,
    code: response.data?.code,
    message: response.data?.message ?? 'Something went wrong. Try again.',
  });
}

/** Takes an axios config. Resolves to the body or rejects with a RequestError. */
export async function sendRequest(config) {
  const token = sessionToken;
  const headers = {
    ...config.headers,
    Authorization: token && `Bearer ${token}`,
  };
  const response = await httpClient
    .request({...config, headers})
    .catch(error => error.response);

  // A late response must not reach, or end, the next member's session.
  if (token !== sessionToken) {
    throw new RequestError({
      status: 401,
      code: 'unauthorized',
      message: 'Sign in to continue.',
    });
  }
  listeners.forEach(listener => listener(response?.status ?? 0));
  if (!response || response.status >= 300) {
    throw createRequestError(response);
  }
  return response.data;
}
