import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {after, describe, test} from 'node:test';

import {MAX_PHOTO_BYTES} from '@spritzfolk/rules/media';
import {MAX_SHEET_BYTES} from '@spritzfolk/rules/sheets';

import {SCAN_BUDGET_BYTES} from '../../../server/features/scans/routes.js';
import {PREVIEW_BUDGET_BYTES} from '../../../server/features/vaultImport/routes.js';
import {startTestServer} from '../../support/server.js';
import {waitUntil} from '../../support/waitUntil.js';

const ROUTES = [
  {path: '/scans', maxBytes: MAX_PHOTO_BYTES, budgetBytes: SCAN_BUDGET_BYTES},
  {
    path: '/vault/import/preview',
    maxBytes: MAX_SHEET_BYTES,
    budgetBytes: PREVIEW_BUDGET_BYTES,
  },
];

const server = await startTestServer();
after(() => server.close());

/** Declares a body of `route.maxBytes`, and sends none of it. */
function startStalledUpload(route, member) {
  const request = http.request(`${server.url}/v1${route.path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      'content-length': route.maxBytes,
    },
  });
  // Destroying the request emits "socket hang up".
  request.on('error', () => {});
  request.flushHeaders();
  return request;
}

/** A request with no file gets 400 once the memory budget has admitted it. */
async function isAdmitted(route, member) {
  const {status} = await member.request('POST', route.path, {});
  return status === 400;
}

async function abortUploads(route, members, requests) {
  requests.forEach(request => request.destroy());
  for (const member of members) {
    await waitUntil(() => isAdmitted(route, member));
  }
}

/**
 * Stalls one upload for each of `members`, and resolves when one is refused.
 * The others hold their reservations until `abort` or the end of the test.
 */
async function stallUntilRefused(context, route, members) {
  const requests = members.map(member => startStalledUpload(route, member));
  const abort = () => abortUploads(route, members, requests);
  context.after(abort);
  const [response] = await Promise.any(
    requests.map(request => once(request, 'response')),
  );
  return {refusalStatus: response.statusCode, abort};
}

for (const route of ROUTES) {
  describe(`POST ${route.path}`, () => {
    test('a member’s second upload of the largest size gets 429', async context => {
      const member = await server.createMember();
      const {refusalStatus} = await stallUntilRefused(context, route, [
        member,
        member,
      ]);
      assert.equal(refusalStatus, 429);
    });

    test('a member’s stalled uploads do not block another member', async context => {
      const [member, otherMember] = await server.createMembers(2);
      await stallUntilRefused(context, route, Array(20).fill(member));
      assert.ok(await isAdmitted(route, otherMember));
    });

    test('an upload past the budget of all members gets 503', async context => {
      const members = await server.createMembers(
        route.budgetBytes / route.maxBytes + 1,
      );
      const {refusalStatus} = await stallUntilRefused(context, route, members);
      assert.equal(refusalStatus, 503);
    });

    test('an aborted upload releases its reservation', async context => {
      const member = await server.createMember();
      const {abort} = await stallUntilRefused(context, route, [member, member]);
      assert.equal(await isAdmitted(route, member), false);
      await abort();
      assert.equal(await isAdmitted(route, member), true);
    });
  });
}
