import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {listRoutes} from '../../../dev/server/routeTable.js';
import {createServerStandIns} from '../../../dev/server/standIns.js';
import {generateSamples} from '../../support/properties.js';
import {
  callRoute,
  createRequestArbitrary,
  describeRoute,
} from '../../support/routeRequests.js';
import {startTestServer} from '../../support/server.js';

const UUID = '00000000-0000-4000-8000-00000000000a';
// Valid values let a request past the schema, so that the handler sees the rest.
const VALID_VALUES = [
  '1',
  '2',
  'text',
  'USD',
  'creed-aventus-edp',
  UUID,
  '2026-08-10',
  '2026-08-10T10:00:00.000Z',
  1,
  50,
  true,
];
const BOUNDARY_VALUES = [
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  '%_\\\'"',
  '__proto__',
  'constructor',
  'x'.repeat(5000),
  '0',
  '9'.repeat(18),
  `${'9'.repeat(13)}_${'9'.repeat(18)}`,
  'r.0.0',
  UUID.toUpperCase(),
  '0000-01-01',
  '2026-02-30',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:60Z',
  -1,
  0,
  0.001,
  2 ** 31,
  1e308,
];

const MULTIPART = 'multipart/form-data; boundary=x';
const FILE_HEADER =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const MALFORMED_BODIES = [
  {body: '{"unclosed":'},
  {body: 'null'},
  {body: '{"__proto__":{"isModerator":true}}'},
  {body: '['.repeat(50_000) + ']'.repeat(50_000)},
  {body: 'plain', contentType: 'text/plain'},
  {body: 'no boundary', contentType: 'multipart/form-data'},
  {body: '--x--\r\n', contentType: MULTIPART},
  {body: `${FILE_HEADER}cut off`, contentType: MULTIPART},
  {body: `${FILE_HEADER}\r\n--x--\r\n`, contentType: MULTIPART},
  {body: `${FILE_HEADER}\u0000\u0001"\r\n--x--\r\n`, contentType: MULTIPART},
];

const server = await startTestServer(await createServerStandIns());
await (await server.createMember()).createPost('Post 1');
after(() => server.close());

function listRequests(route) {
  const generateRequests = (values, count) =>
    generateSamples(createRequestArbitrary(route, values), count);
  const [validRequest] = generateRequests(VALID_VALUES, 1);
  const requests = generateRequests([...VALID_VALUES, ...BOUNDARY_VALUES], 50);
  for (const name of Object.keys(route.schema.body?.properties ?? {})) {
    for (const value of [null, [[]], {}, ...BOUNDARY_VALUES]) {
      requests.push({
        ...validRequest,
        body: {...validRequest.body, [name]: value},
      });
    }
  }
  if (route.method !== 'GET') {
    requests.push(
      ...MALFORMED_BODIES.map(malformed => ({...validRequest, ...malformed})),
    );
  }
  return [
    ...new Map(
      requests.map(request => [JSON.stringify(request), request]),
    ).values(),
  ];
}

for (const route of await listRoutes()) {
  test(`${describeRoute(route)} answers malformed input without a 5xx`, async () => {
    const member = await server.createMember({isPro: true, isModerator: true});
    for (const request of listRequests(route)) {
      const {status, text} = await callRoute(server, route, {
        ...request,
        member,
      });
      assert.ok(
        status < 500,
        `${status} for ${JSON.stringify(request).slice(0, 500)}`,
      );
      if (status >= 400 && route.url.startsWith('/v1/')) {
        assert.deepEqual(Object.keys(JSON.parse(text)), ['code', 'message']);
      }
    }
  });
}
