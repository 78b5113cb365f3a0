import {deleteExpiredScans} from './scans.js';

export default async function registerScanJobs(app) {
  app.jobs.register({
    name: 'sweep_scans',
    schedule: '41 3 * * *',
    handler: () => deleteExpiredScans(app.db),
  });
}
