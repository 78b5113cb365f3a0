import path from 'node:path';

import {runner} from 'node-pg-migrate';

export function applyMigrations(databaseUrl, log) {
  return runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Several server processes may start at once.
    advisoryLockMode: 'wait',
    log: message => log.debug(message),
  });
}
