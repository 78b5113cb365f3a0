import {MAX_SHEET_BYTES} from '@spritzfolk/rules/sheets';
import pLimit from 'p-limit';

import {limitBufferedBytes} from '../../core/memoryBudget.js';
import {consumeRateLimit} from '../../core/rateLimits.js';
import {Type} from '../../core/schemas.js';
import {receiveFileBytes} from '../../core/uploads.js';
import {previewTable} from './preview.js';
import {Preview} from './schemas.js';
import {sendPreview} from './serialization.js';
import {createSheetReader} from './sheet/reader.js';

export const PREVIEW_BUDGET_BYTES = 6 * MAX_SHEET_BYTES;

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

  const reserveBodyBytes = limitBufferedBytes({
    budgetBytes: PREVIEW_BUDGET_BYTES,
    maxBodyBytes: MAX_SHEET_BYTES,
  });
  // A preview takes hundreds of times its sheet's memory, so one is built at a time.
  const enqueuePreview = pLimit(1);

  async function respondWithPreview(reply, source) {
    const {catalog} = reply.request.scope;
    const preview = await enqueuePreview(async () =>
      previewTable(await reader.readTable(source), catalog),
    );
    return sendPreview(reply, preview);
  }

  app.post('/vault/import/preview', {
    schema: {
      summary:
        'Matches the rows of a CSV file, the multipart field `file`, to the library',
      consumes: ['multipart/form-data'],
      response: {200: Preview},
    },
    onRequest: [reserveBodyBytes, limitPreviewRate],
    async handler(request, reply) {
      const bytes = await receiveFileBytes(request, MAX_SHEET_BYTES);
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
    onRequest: [reserveBodyBytes, limitPreviewRate],
    handler: ({body}, reply) => respondWithPreview(reply, {text: body.text}),
  });
}
