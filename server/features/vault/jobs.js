import {deleteExpiredCommits} from './commits.js';
import {deleteExpiredSnapshots, recordValueSnapshots} from './snapshots.js';
import {deleteExpiredWriteIds} from './writes.js';

export default async function registerVaultJobs(app) {
  app.jobs.register({
    name: 'record_value_snapshots',
    // The day's last run stands. The earlier ones cover an outage at midnight.
    schedule: '50 5,11,17,23 * * *',
    handler: () => recordValueSnapshots(app.db),
  });

  app.jobs.register({
    name: 'delete_expired_vault_data',
    schedule: '20 3 * * *',
    async handler() {
      await deleteExpiredSnapshots(app.db);
      await deleteExpiredWriteIds(app.db);
      await deleteExpiredCommits(app.db);
    },
  });
}
