import path from 'node:path';

import autoload from '@fastify/autoload';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import view from '@fastify/view';
import {Eta} from 'eta';
import Fastify, {LogController} from 'fastify';

import {createRequestScope, enforceAccess} from './core/access.js';
import {acceptEmptyBodies} from './core/bodyParsers.js';
import {connectDatabase} from './core/database.js';
import {handleError, handleUnknownRoute} from './core/errorHandler.js';
import {createJobRegistry} from './core/jobs.js';
import {createLoggerOptions, logResponse} from './core/logging.js';
import {createMailer} from './core/mailer.js';
import {limitRequestRate} from './core/rateLimits.js';
import {createViewerLoader} from './features/accounts/sessions.js';
import {createCatalogCache} from './features/library/catalog.js';

const FEATURES_DIRECTORY = path.join(import.meta.dirname, 'features');
const MAX_JSON_BYTES = 128 * 1024;
// A percent-encoded tag is longer than the router's default of 100.
const MAX_PARAM_LENGTH = 1200;
// A phone that loses its signal during an upload never closes the socket.
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

function loadFeatureFiles(app, fileName) {
  return app.register(autoload, {
    dir: FEATURES_DIRECTORY,
    matchFilter: filePath => path.basename(filePath) === fileName,
    dirNameRoutePrefix: false,
  });
}

async function registerApi(app) {
  await app.register(multipart, {limits: {files: 1, fields: 10}});
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });
  await loadFeatureFiles(app, 'routes.js');
}

/** The pages and media files that a browser opens. */
async function registerWebsite(app) {
  await app.register(helmet, {
    crossOriginResourcePolicy: {policy: 'cross-origin'},
  });
  await app.register(view, {
    engine: {eta: new Eta()},
    root: path.join(import.meta.dirname, 'views'),
    production: true,
  });
  await loadFeatureFiles(app, 'webRoutes.js');
}

/**
 * @param options.settings The result of `readSettings`.
 * @param options.pushSender `{send({token, message})}`. With none, no push is queued.
 * @param options.plugins Fastify plugins to register before the routes.
 */
export async function buildApp({settings, pushSender = null, plugins = []}) {
  const app = Fastify({
    logger: createLoggerOptions(settings.logLevel),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    routerOptions: {maxParamLength: MAX_PARAM_LENGTH},
    ajv: {customOptions: {coerceTypes: false}},
    frameworkErrors: handleError,
  });

  const db = connectDatabase(settings, app.log);
  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('mailer', createMailer(settings));
  app.decorate('pushSender', pushSender);
  app.decorate('viewerLoader', createViewerLoader(db));
  app.decorate('catalogCache', createCatalogCache(db));
  app.decorate('jobs', createJobRegistry(settings.databaseUrl, app.log));
  app.decorateRequest('scope', null);

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  acceptEmptyBodies(app);

  for (const plugin of plugins) {
    await app.register(plugin);
  }

  app.addHook('onRequest', createRequestScope);
  await limitRequestRate(app, settings.requestsPerMinute);
  app.addHook('onRequest', enforceAccess);
  app.addHook('onResponse', logResponse);
  // Otherwise a request that finishes during shutdown keeps its socket open.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    await app.jobs.stop();
    app.mailer.close();
    await db.close();
  });

  await app.register(registerApi, {prefix: '/v1'});
  await app.register(registerWebsite);
  await loadFeatureFiles(app, 'jobs.js');
  return app;
}
