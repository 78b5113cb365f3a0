import {consumeRateLimit} from '../../core/rateLimits.js';
import {Media} from './schemas.js';
import {storeUpload} from './storage.js';
import {serializeMedia} from './urls.js';

const UPLOADS_PER_MEMBER = {name: 'uploads', maxHits: 200, windowSeconds: 600};

export default async function registerMediaRoutes(app) {
  app.post('/media', {
    schema: {
      summary: 'Uploads a photo or video as the multipart field `file`',
      consumes: ['multipart/form-data'],
      response: {200: Media},
    },
    async handler(request) {
      const {db, settings, viewer} = request.scope;
      await consumeRateLimit(db, UPLOADS_PER_MEMBER, viewer.id);
      return serializeMedia(settings, await storeUpload(request));
    },
  });
}
