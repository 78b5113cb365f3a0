import {deleteExpiredRateLimits} from '../../core/rateLimits.js';
import {deleteExpiredSignInCodes} from './signInCodes.js';

export default async function registerAccountJobs(app) {
  app.jobs.register({
    name: 'delete_expired_sign_in_data',
    schedule: '7 * * * *',
    async handler() {
      await deleteExpiredSignInCodes(app.db);
      await deleteExpiredRateLimits(app.db);
    },
  });
}
