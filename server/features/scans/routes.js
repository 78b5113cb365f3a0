import {MAX_PHOTO_BYTES} from '@spritzfolk/rules/media';

import {runScopedTransaction} from '../../core/access.js';
import {limitBufferedBytes} from '../../core/memoryBudget.js';
import {consumeRateLimit} from '../../core/rateLimits.js';
import {Nullable, Type, Uuid} from '../../core/schemas.js';
import {receiveFileBytes} from '../../core/uploads.js';
import {fetchAccount} from '../accounts/accounts.js';
import {Account} from '../accounts/schemas.js';
import {Fragrance, FragranceId} from '../library/schemas.js';
import {createLabelReader} from './labelReader.js';
import {assertCanScan, confirmScan, recordScan} from './scans.js';

export const SCANS_PER_MEMBER = {
  name: 'scans',
  maxHits: 120,
  windowSeconds: 60,
};

export const SCAN_BUDGET_BYTES = 4 * MAX_PHOTO_BYTES;

const Scan = Type.Object({
  id: Uuid,
  candidates: Type.Array(Fragrance),
  isNameRead: Type.Boolean({
    description: 'False when the candidates rest on the house alone',
  }),
  sizeMl: Nullable(Type.Number()),
});

export default async function registerScanRoutes(app) {
  const labelReader = createLabelReader();
  app.addHook('onClose', labelReader.close);

  app.post('/scans', {
    schema: {
      summary:
        'Matches a label, sent as the multipart field `file`, to the library',
      consumes: ['multipart/form-data'],
      response: {200: Scan},
    },
    onRequest: limitBufferedBytes({
      budgetBytes: SCAN_BUDGET_BYTES,
      maxBodyBytes: MAX_PHOTO_BYTES,
    }),
    async handler(request) {
      const {scope} = request;
      await assertCanScan(scope);
      labelReader.assertQueueHasRoom();
      await consumeRateLimit(scope.db, SCANS_PER_MEMBER, scope.viewer.id);
      const photo = await receiveFileBytes(request, MAX_PHOTO_BYTES);
      const {candidateIds, isNameRead, sizeMl} =
        await labelReader.identifyLabel(photo, scope.catalog);
      return {
        id: await recordScan(scope, candidateIds),
        candidates: candidateIds.map(scope.catalog.getFragrance),
        isNameRead,
        sizeMl,
      };
    },
  });

  app.post('/scans/:id/confirm', {
    schema: {
      summary: 'Confirms one of a scan’s candidates, and returns the account',
      params: Type.Object({id: Uuid}),
      body: Type.Object({fragranceId: FragranceId}),
      response: {200: Account},
    },
    async handler({scope, params, body}) {
      await runScopedTransaction(scope, transactionScope =>
        confirmScan(transactionScope, params.id, body.fragranceId),
      );
      return fetchAccount(scope, scope.viewer.id);
    },
  });
}
