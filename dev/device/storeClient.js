/** Calls the dev server's local store: a POST with `body`, or else a GET. */
export async function requestStore(serverUrl, path, body) {
  const response = await fetch(`${serverUrl}/dev-api/store${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error('Can’t reach the store. Check your connection.');
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}
