import fastifyPlugin from 'fastify-plugin';

import {buildApp} from '../../server/app.js';
import {readSettings} from '../../server/settings.js';

// Building the app opens no connection, so these are never contacted.
const UNUSED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  MEDIA_DIR: '.',
  PUBLIC_URL: 'http://localhost',
};

/** Every production route, as `{method, url, access, schema}`. */
export async function listRoutes() {
  const routes = [];
  const collectRoutes = fastifyPlugin(async app => {
    app.addHook('onRoute', ({method, url, config, schema}) => {
      routes.push({method, url, access: config?.access ?? 'session', schema});
    });
  });
  const app = await buildApp({
    settings: readSettings(UNUSED_VARIABLES),
    plugins: [collectRoutes],
  });
  await app.close();
  return routes.filter(route => route.method !== 'HEAD');
}
