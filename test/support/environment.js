import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import getPort, {portNumbers} from 'get-port';

import {createTemporaryDatabase} from '../../dev/server/databases.js';
import {startMailbox} from '../../dev/server/mailbox.js';
import {connectDatabase} from '../../server/core/database.js';

// Above the ports that fetch() blocks, and below the ephemeral range.
const MIN_PORT = 10_100;
const PORT_RANGE_COUNT = 1000;
const PORT_RANGE_SIZE = 20;

/** A database, a mailbox, a media directory, and the variables that name them. */
export async function createTestEnvironment() {
  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'spritzfolk-'));
  const db = connectDatabase({databaseUrl: database.url}, console);
  return {
    db,
    mailbox,
    variables: {
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Spritzfolk <hello@example.com>',
      MEDIA_DIR: mediaDirectory,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    },
    async close() {
      await mailbox.close();
      await db.close();
      await database.drop();
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}

/**
 * A server binds its port only after migrating. No other process takes it
 * meanwhile, because each process id has its own range.
 */
export async function findFreeAddress() {
  const rangeStart =
    MIN_PORT + (process.pid % PORT_RANGE_COUNT) * PORT_RANGE_SIZE;
  const port = await getPort({
    port: portNumbers(rangeStart, rangeStart + PORT_RANGE_SIZE - 1),
    host: '127.0.0.1',
  });
  return {PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}`};
}
