import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import pLimit from 'p-limit';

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

function startWorker() {
  const child = fork(WORKER_PATH, {
    serialization: 'advanced',
    execArgv: [],
    // The worker parses members' files, so it inherits none of the secrets.
    // ONNX Runtime reports usage to Microsoft unless this is set when it loads.
    env: {ORT_DISABLE_TELEMETRY: '1'},
  });
  const controller = new AbortController();
  const {signal} = controller;

  function stop(reason) {
    controller.abort(reason);
    child.kill('SIGKILL');
  }
  child.on('error', stop);
  child.on('exit', (exitCode, signalName) =>
    stop(new Error(`Label reader exited with ${signalName ?? exitCode}`)),
  );

  async function sendRequest(request) {
    const timeoutId = setTimeout(
      () => stop(new Error('Label reader timed out')),
      READ_TIMEOUT_MS,
    );
    try {
      child.send(request);
      const [response] = await once(child, 'message', {signal});
      return response;
    } catch (cause) {
      throw new ApiError(
        503,
        'scan_failed',
        'We couldn’t finish reading that photo. Try again.',
        {cause},
      );
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {isRunning: () => !signal.aborted, sendRequest, stop};
}

/** Reads one photo at a time in a child process, which starts on demand. */
export function createLabelReader() {
  const enqueueTask = pLimit(1);
  let worker = null;

  function assertQueueHasRoom() {
    if (
      enqueueTask.activeCount + enqueueTask.pendingCount >=
      MAX_QUEUED_PHOTOS
    ) {
      throw new ApiError(
        503,
        'scan_busy',
        'Lots of people are scanning right now. Try again in a moment.',
      );
    }
  }

  async function readPhoto(photo, catalog) {
    if (!worker?.isRunning()) {
      worker = startWorker();
    }
    const libraryJson = serializeLibrary(catalog);
    const {result, error} = await worker.sendRequest({photo, libraryJson});
    if (error) {
      throw new ApiError(error.statusCode, error.code, error.message);
    }
    return result;
  }

  async function identifyLabel(photo, catalog) {
    assertQueueHasRoom();
    return enqueueTask(readPhoto, photo, catalog);
  }

  async function close() {
    await enqueueTask(() => worker?.stop());
  }

  return {assertQueueHasRoom, identifyLabel, close};
}
