import fastifyStatic from '@fastify/static';

import {NotFoundError} from '../../core/errors.js';
import {Enum, Type, Uuid} from '../../core/schemas.js';
import {findServableMedia} from './records.js';
import {getMediaSubdirectory} from './storage.js';
import {PHOTO_FILE_NAMES} from './urls.js';

const FILE_NAMES = [
  ...Object.values(PHOTO_FILE_NAMES),
  'video.mp4',
  'video.webm',
];
// Short, because hiding or deleting a post must also withdraw its media.
const CACHE_MAX_AGE = '10m';

export default async function registerMediaFileRoutes(app) {
  await app.register(fastifyStatic, {
    root: app.settings.mediaDirectory,
    serve: false,
    maxAge: CACHE_MAX_AGE,
  });

  app.get('/media/:id/:fileName', {
    config: {access: 'public'},
    schema: {
      summary: 'Serves a photo or video, with range requests',
      params: Type.Object({id: Uuid, fileName: Enum(FILE_NAMES)}),
      querystring: Type.Object({key: Type.Optional(Uuid)}),
    },
    async handler({params, query}, reply) {
      const media = await findServableMedia(app.db, params.id, query.key);
      if (!media) {
        throw new NotFoundError('photo or video');
      }
      return reply.sendFile(
        `${getMediaSubdirectory(media.id)}/${params.fileName}`,
      );
    },
  });
}
