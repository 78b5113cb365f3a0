import {randomBytes} from 'node:crypto';

import {createApiClient, signUp} from '../../dev/server/apiClient.js';
import {assignRoles} from '../../dev/server/roles.js';
import {sql} from '../../server/core/database.js';
import {readSettings} from '../../server/settings.js';
import {startServer} from '../../server/start.js';
import {createTestEnvironment, findFreeAddress} from './environment.js';
import {waitUntil} from './waitUntil.js';

export function generateHandle() {
  return `member_${randomBytes(4).toString('hex')}`;
}

/**
 * Starts the real server in this process, on a temporary database.
 * @param options.variables Environment variables to add or override.
 * The other options go to `startServer`. By default, pushes go to `pushes`.
 */
export async function startTestServer({variables, ...serverOptions} = {}) {
  const environment = await createTestEnvironment();
  const address = await findFreeAddress();
  const pushes = [];
  const app = await startServer({
    settings: readSettings({
      ...environment.variables,
      ...address,
      ...variables,
    }),
    pushSender: {send: async push => pushes.push(push)},
    ...serverOptions,
  });
  const {db} = app;
  const {mailbox} = environment;
  const url = address.PUBLIC_URL;

  /** Takes profile fields, and `isPro`, `isModerator` or `isOfficial`. */
  async function createMember({handle = generateHandle(), ...fields} = {}) {
    const member = await signUp({url, mailbox}, {handle, ...fields});
    await assignRoles(db, member.id, fields);
    return member;
  }

  async function isJobQueueEmpty() {
    const dueJobs = await db.queryRows(sql`
      select from graphile_worker.jobs where run_at <= now()
    `);
    return dueJobs.length === 0;
  }

  return {
    app,
    db,
    url,
    mailbox,
    pushes,
    guest: createApiClient(url),
    createMember,
    createMembers: count =>
      Promise.all(Array.from({length: count}, () => createMember())),
    runJob: (name, payload) => app.jobs.handlers[name](payload),
    waitForJobs: () => waitUntil(isJobQueueEmpty),
    async close() {
      await app.close();
      await environment.close();
    },
  };
}
