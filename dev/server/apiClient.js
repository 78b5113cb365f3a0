import {randomUUID} from 'node:crypto';

function encodeBody(body) {
  return body === undefined || body instanceof FormData
    ? {body}
    : {
        body: JSON.stringify(body),
        headers: {'content-type': 'application/json'},
      };
}

export function createFileForm(contents, fileName = 'upload') {
  const form = new FormData();
  form.append('file', new Blob([contents]), fileName);
  return form;
}

/**
 * An API client for the sample community, tests and benchmarks.
 * `request` resolves to `{status, body}`. The other methods resolve to the
 * body, or reject with an error that has `status`, `code` and `message`.
 */
export function createApiClient(serverUrl, token) {
  async function request(method, path, requestBody) {
    const {body, headers} = encodeBody(requestBody);
    const response = await fetch(`${serverUrl}/v1${path}`, {
      method,
      body,
      headers: {...headers, ...(token && {authorization: `Bearer ${token}`})},
    });
    const {status} = response;
    return {status, body: status === 204 ? null : await response.json()};
  }

  async function requestOrThrow(method, path, requestBody) {
    const {status, body} = await request(method, path, requestBody);
    if (status >= 400) {
      const details = {status, code: body.code, request: `${method} ${path}`};
      throw Object.assign(new Error(body.message), details);
    }
    return body;
  }

  return {
    token,
    request,
    get: path => requestOrThrow('GET', path),
    post: (path, body) => requestOrThrow('POST', path, body),
    put: (path, body) => requestOrThrow('PUT', path, body),
    patch: (path, body) => requestOrThrow('PATCH', path, body),
    delete: (path, body) => requestOrThrow('DELETE', path, body),
    upload: (path, contents, fileName) =>
      requestOrThrow('POST', path, createFileForm(contents, fileName)),
    createPost: (text, fields) =>
      requestOrThrow('POST', '/posts', {
        clientId: randomUUID(),
        text,
        ...fields,
      }),
  };
}

/** Signs in with a code read from `mailbox`. Resolves to the user and a client. */
export async function signIn({url, mailbox}, email) {
  const guest = createApiClient(url);
  await guest.post('/auth/code', {email});
  const code = mailbox.findLatestCode(email);
  const {token, user} = await guest.post('/auth/session', {email, code});
  return {...user, ...createApiClient(url, token)};
}

export async function signUp(server, {handle, displayName = handle, bio}) {
  const member = await signIn(server, `${handle}@example.com`);
  const profile = {handle, displayName, bio, acceptsPolicy: true};
  return {...member, ...(await member.patch('/me', profile))};
}
