import {buffer} from 'node:stream/consumers';

import {MAX_SHEET_BYTES} from '@spritzfolk/rules/sheets';

import {consumeRateLimit} from '../../core/rateLimits.js';
import {Type} from '../../core/schemas.js';
import {receiveFile} from '../../core/uploads.js';
import {previewTable} from './preview.js';
import {Preview} from './schemas.js';
import {sendPreview} from './serialization.js';
import {createSheetReader} from './sheet/reader.js';

const PREVIEWS_PER_MEMBER = {
  name: 'import_previews',
  maxHits: 200,
  windowSeconds: 600,
};

async function limitPreviewRate({scope}) {
  await consumeRateLimit(scope.db, PREVIEWS_PER_MEMBER, scope.viewer.id);
}

export default async function registerVaultImportRoutes(app) {
  const reader = createSheetReader();
  app.addHook('onClose', reader.close);

  async function respondWithPreview(reply, source) {
    const table = await reader.readTable(source);
    return sendPreview(
      reply,
      await previewTable(table, reply.request.scope.catalog),
    );
  }

  app.post('/vault/import/preview', {
    schema: {
      summary:
        'Matches the rows of a CSV file, the multipart field `file`, to the library',
      consumes: ['multipart/form-data'],
      response: {200: Preview},
    },
    onRequest: limitPreviewRate,
    async handler(request, reply) {
      const bytes = await receiveFile(request, MAX_SHEET_BYTES, buffer);
      return respondWithPreview(reply, {bytes});
    },
  });

  app.post('/vault/import/preview-text', {
    bodyLimit: MAX_SHEET_BYTES,
    schema: {
      summary: 'Matches pasted rows to the library',
      body: Type.Object({text: Type.String()}),
      response: {200: Preview},
    },
    onRequest: limitPreviewRate,
    handler: ({body}, reply) => respondWithPreview(reply, {text: body.text}),
  });
}
