import {Logger, parseCronItems, run} from 'graphile-worker';

import {createPool, sql} from './database.js';

const WORKER_CONCURRENCY = 3;

/** Called with a transaction, the job exists only if the transaction commits. */
export function enqueueJob(db, name, payload = {}) {
  return db.execute(sql`
    select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)
  `);
}

function createWorkerLogger(log) {
  const pinoLevels = {error: 'error', warning: 'warn'};
  return new Logger(
    () => (level, message) => log[pinoLevels[level] ?? 'debug'](message),
  );
}

export function createJobRegistry(databaseUrl, log) {
  const handlers = {};
  const cronItems = [];
  let worker = null;

  /** A job with a `schedule` (cron, UTC) runs once across all processes. */
  function register({name, schedule, handler}) {
    handlers[name] = handler;
    if (schedule) {
      cronItems.push({task: name, match: schedule, options: {maxAttempts: 5}});
    }
  }

  async function start() {
    // A pool of its own keeps slow jobs from starving requests.
    const pgPool = createPool(
      {connectionString: databaseUrl, max: WORKER_CONCURRENCY + 1},
      log,
    );
    const runner = await run({
      pgPool,
      taskList: handlers,
      parsedCronItems: parseCronItems(cronItems),
      concurrency: WORKER_CONCURRENCY,
      logger: createWorkerLogger(log),
      noHandleSignals: true,
    });
    worker = {pgPool, runner};
  }

  async function stop() {
    await worker?.runner.stop();
    await worker?.pgPool.end();
  }

  return {handlers, register, start, stop};
}
