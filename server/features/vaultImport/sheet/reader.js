import {Piscina} from 'piscina';

import {assertValid} from '../../../core/errors.js';

const IDLE_TIMEOUT_MS = 60_000;
const MAX_HEAP_MB = 80;
const MAX_YOUNG_GENERATION_MB = 6;

function describeWorkerFailure(error) {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
    throw error;
  }
  return {
    errorMessage:
      'That file has too many cells or stray quotation marks. Save it as CSV again, with only the columns you need.',
  };
}

/**
 * Decodes and parses in a worker thread with a bounded heap. Both are
 * synchronous, and a malformed file can cost gigabytes to parse.
 */
export function createSheetReader() {
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_HEAP_MB,
      maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MB,
    },
  });
  return {
    /**
     * Calls must not overlap: Piscina's queue stalls when its only worker dies.
     * @param source `{bytes}` or `{text}`.
     */
    async readTable(source) {
      const {table, errorMessage} = await pool
        .run(source)
        .catch(describeWorkerFailure);
      assertValid(errorMessage);
      return table;
    },
    close: () => pool.destroy(),
  };
}
