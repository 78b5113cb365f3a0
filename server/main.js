import closeWithGrace from 'close-with-grace';

import {readSettings} from './settings.js';
import {startServer} from './start.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const app = await startServer({settings: readSettings(process.env)});
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err, signal}) => {
    app.log[err ? 'fatal' : 'info']({err, signal}, 'shutting down');
    await app.close();
  });
} catch (error) {
  console.error(`Spritzfolk did not start: ${error.message || error.code}`);
  process.exit(1);
}
