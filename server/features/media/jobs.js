import {listReleasedMedia, releaseAbandonedUploads} from './records.js';
import {deleteMedia} from './storage.js';

export default async function registerMediaJobs(app) {
  app.jobs.register({
    name: 'sweep_media',
    schedule: '23 * * * *',
    async handler() {
      await releaseAbandonedUploads(app.db);
      for (const {id} of await listReleasedMedia(app.db)) {
        await deleteMedia(app, id);
      }
    },
  });
}
