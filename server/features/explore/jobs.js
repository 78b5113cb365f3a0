import {recomputeTrends} from './trends.js';

export default async function registerExploreJobs(app) {
  app.jobs.register({
    name: 'recompute_trends',
    schedule: '*/15 * * * *',
    handler: () => recomputeTrends(app.db),
  });
}
