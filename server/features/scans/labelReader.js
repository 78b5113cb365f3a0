import path from 'node:path';

import workerpool from 'workerpool';

import {ApiError} from '../../core/errors.js';
import {memoizeByIdentity} from '../../core/memoize.js';

const WORKER_PATH = path.join(import.meta.dirname, 'worker.js');
// The last photo in a full queue is still read within the app's 15 s timeout.
export const MAX_QUEUED_PHOTOS = 8;
const READ_TIMEOUT_MS = 60_000;

// One string crosses to the worker far faster than thousands of objects.
const serializeLibrary = memoizeByIdentity(catalog =>
  JSON.stringify(catalog.fragrances, [
    'id',
    'name',
    'house',
    'houseAliases',
    'concentration',
    'kind',
    'popularity',
    'labelKeywords',
  ]),
);

/** An error arrives from the worker with its fields but without its class. */
function convertWorkerError(error) {
  if (error.statusCode) {
    return new ApiError(error.statusCode, error.code, error.message);
  }
  return new ApiError(
    503,
    'scan_failed',
    'We couldn’t finish reading that photo. Try again.',
    {cause: error},
  );
}

/** Reads one photo at a time in a child process, which starts on demand. */
export function createLabelReader() {
  const pool = workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      serialization: 'advanced',
      // The worker parses members' files, so it inherits none of the secrets.
      env: {ORT_DISABLE_TELEMETRY: '1'},
    },
  });

  function assertQueueHasRoom() {
    if (pool.stats().pendingTasks >= MAX_QUEUED_PHOTOS) {
      throw new ApiError(
        503,
        'scan_busy',
        'Lots of people are scanning right now. Try again in a moment.',
      );
    }
  }

  function runWorkerTask(photo, catalog) {
    return pool
      .exec('identifyLabel', [photo, serializeLibrary(catalog)])
      .timeout(READ_TIMEOUT_MS);
  }

  async function identifyLabel(photo, catalog) {
    assertQueueHasRoom();
    try {
      return await runWorkerTask(photo, catalog);
    } catch (error) {
      // The pool replaces a worker that died while idle only once a task fails.
      if (error.message === 'Worker is terminated') {
        return identifyLabel(photo, catalog);
      }
      throw convertWorkerError(error);
    }
  }

  async function close() {
    await pool.terminate();
  }

  return {assertQueueHasRoom, identifyLabel, close};
}
