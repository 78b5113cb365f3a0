import {
  listReleasedMedia,
  releaseAbandonedUploads,
  SWEEP_MEDIA_JOB,
} from './records.js';
import {deleteMedia} from './storage.js';

export default async function registerMediaJobs(app) {
  app.jobs.register({
    name: SWEEP_MEDIA_JOB,
    schedule: '23 * * * *',
    async handler() {
      await releaseAbandonedUploads(app.db);
      for (const {id} of await listReleasedMedia(app.db)) {
        await deleteMedia(app, id);
      }
    },
  });
}
