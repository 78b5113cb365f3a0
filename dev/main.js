import path from 'node:path';

import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import {createServer as createViteServer} from 'vite';

import {readSettings} from '../server/settings.js';
import {startServer} from '../server/start.js';
import {createViteConfig} from './browser/viteConfig.js';
import {seedSampleCommunity} from './samples/seed.js';
import {createDevDatabaseIfMissing, DATABASE_URL} from './server/databases.js';
import {startMailbox} from './server/mailbox.js';
import {createServerStandIns} from './server/standIns.js';

const apiPort = Number(process.env.PORT ?? 4000);
const webPort = Number(process.env.WEB_PORT ?? 5173);
const apiUrl = `http://127.0.0.1:${apiPort}`;

if ((await getPort({port: apiPort, host: '127.0.0.1'})) !== apiPort) {
  console.error(`Port ${apiPort} is in use. Set PORT to a free one.`);
  process.exit(1);
}

try {
  await createDevDatabaseIfMissing();
} catch (error) {
  console.error(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/spritzfolk_dev`,
  );
  process.exit(1);
}

const mailbox = await startMailbox();
const {variables, plugins, localStore, ...standIns} =
  await createServerStandIns();
const app = await startServer({
  settings: readSettings({
    MAIL_FROM: 'Spritzfolk <hello@example.com>',
    MEDIA_DIR: path.join(import.meta.dirname, '.data/media'),
    PUBLIC_URL: apiUrl,
    LOG_LEVEL: 'warn',
    ...process.env,
    ...variables,
    DATABASE_URL,
    SMTP_URL: mailbox.url,
    PORT: String(apiPort),
  }),
  plugins: [...plugins, mailbox.registerRoutes],
  ...standIns,
});
await seedSampleCommunity({url: apiUrl, db: app.db, mailbox});
await localStore.subscribeProMembers(app);

const viteServer = await createViteServer(
  createViteConfig({apiUrl, port: webPort}),
);
await viteServer.listen();
console.log(
  `\nSpritzfolk is running at ${viteServer.resolvedUrls.local[0]}panel.html\n`,
);

closeWithGrace(async ({err}) => {
  if (err) {
    console.error(err);
  }
  await viteServer.close();
  await app.close();
  await mailbox.close();
});
