import {recomputeTrends, RECOMPUTE_TRENDS_JOB} from './trends.js';

export default async function registerExploreJobs(app) {
  app.jobs.register({
    name: RECOMPUTE_TRENDS_JOB,
    schedule: '*/15 * * * *',
    handler: () => recomputeTrends(app.db),
  });
}
