import {mkdir} from 'node:fs/promises';

import {buildApp} from './app.js';
import {applyMigrations} from './core/migrations.js';
import {loadLibraryFiles} from './features/library/loader.js';
import {getSearchIndex} from './features/library/searchIndex.js';

/**
 * Prepares the database, starts the job worker and listens.
 * Takes the options of `buildApp`. `app.close()` stops everything.
 */
export async function startServer(options) {
  const {settings} = options;
  await mkdir(settings.mediaDirectory, {recursive: true});
  const app = await buildApp(options);
  await applyMigrations(settings.databaseUrl, app.log);
  await loadLibraryFiles(app.db);
  // Built now, so that no member's first search waits for it.
  getSearchIndex(await app.catalogCache.getCatalog());
  await app.jobs.start();
  await app.listen({host: settings.host, port: settings.port});
  return app;
}
