import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import {createTemporaryDatabase} from '../../dev/server/databases.js';
import {startMailbox} from '../../dev/server/mailbox.js';
import {connectDatabase} from '../../server/core/database.js';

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

// Below the ephemeral range, so that no outgoing connection takes the port
// while the server is still migrating.
function* generateCandidatePorts() {
  for (;;) {
    yield 10_000 + Math.floor(Math.random() * 20_000);
  }
}

export async function findFreeAddress() {
  const port = await getPort({
    port: generateCandidatePorts(),
    host: '127.0.0.1',
  });
  return {PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}`};
}
