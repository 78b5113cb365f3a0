import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import path from 'node:path';

import {findFreeAddress} from './environment.js';
import {waitUntil} from './waitUntil.js';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const {scripts} = createRequire(import.meta.url)('../../package.json');
const START_TIMEOUT_MS = 120_000;

/**
 * Runs the command of `npm run server` in a child process until it is healthy.
 * @param environment The result of `createTestEnvironment`.
 * @param options.stdout "pipe" to read the log from `child.stdout`.
 */
export async function startServerProcess(
  environment,
  {variables, command = scripts.server, stdout = 'ignore'} = {},
) {
  const address = await findFreeAddress();
  const url = address.PUBLIC_URL;
  const child = spawn(command, {
    shell: true,
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      ...environment.variables,
      ...address,
      LOG_LEVEL: 'info',
      ...variables,
    },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  await waitUntil(async () => {
    if (child.exitCode !== null) {
      throw new Error(`"${command}" exited with code ${child.exitCode}`);
    }
    const response = await fetch(`${url}/v1/health`).catch(() => null);
    return response?.ok;
  }, START_TIMEOUT_MS);

  return {
    url,
    child,
    mailbox: environment.mailbox,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
