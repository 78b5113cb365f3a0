import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';

import {
  API_REFERENCE_PATH,
  renderApiReference,
} from '../../../dev/apiReference/render.js';
import {listRoutes} from '../../../dev/server/routeTable.js';
import {describeRoute} from '../../support/routeRequests.js';

test('every API route has a summary and a response schema', async () => {
  const apiRoutes = (await listRoutes()).filter(route =>
    route.url.startsWith('/v1/'),
  );
  const incompleteRoutes = apiRoutes.filter(
    ({schema}) => !schema?.summary || !schema.response,
  );
  assert.deepEqual(incompleteRoutes.map(describeRoute), []);
});

test('the API reference matches the route schemas', async () => {
  const isCurrent =
    (await readFile(API_REFERENCE_PATH, 'utf8')) ===
    (await renderApiReference());
  assert.ok(isCurrent, 'docs/api.md is out of date: run `npm run docs:api`');
});
