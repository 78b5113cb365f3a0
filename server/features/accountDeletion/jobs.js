import {
  enqueuePendingPurges,
  PURGE_ACCOUNT_JOB,
  purgeAccount,
} from './purge.js';

export default async function registerAccountDeletionJobs(app) {
  app.jobs.register({
    name: PURGE_ACCOUNT_JOB,
    handler: ({userId}) => purgeAccount(app.db, userId),
  });
  // A purge that used up its retries must still happen.
  app.jobs.register({
    name: 'enqueue_pending_purges',
    schedule: '41 3 * * *',
    handler: () => enqueuePendingPurges(app.db),
  });
}
