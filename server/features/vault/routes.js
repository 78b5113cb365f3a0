import {Page, Type} from '../../core/schemas.js';
import {Fragrance, FragranceId} from '../library/schemas.js';
import {listChanges, listVaultFragrances} from './changes.js';
import {
  ChangePage,
  ChangeQuery,
  ValueSnapshot,
  WriteBatch,
  WriteResult,
} from './schemas.js';
import {listValueSnapshots} from './snapshots.js';
import {applyWrites} from './writes.js';

const MAX_WRITE_BATCH_BYTES = 512 * 1024;

export default async function registerVaultRoutes(app) {
  app.post('/vault/writes', {
    bodyLimit: MAX_WRITE_BATCH_BYTES,
    schema: {
      summary: 'Merges a phone’s queued Vault writes',
      body: WriteBatch,
      response: {200: WriteResult},
    },
    handler: ({scope, body}) => applyWrites(scope, body, app.catalogCache),
  });

  app.get('/vault/changes', {
    schema: {
      summary: 'Returns a page of the Vault records changed after a revision',
      querystring: ChangeQuery,
      response: {200: ChangePage},
    },
    handler: ({scope, query: {sinceRevision = 0, commitId}}) =>
      listChanges(
        scope,
        {sinceRevision: Number(sinceRevision), commitId},
        app.catalogCache,
      ),
  });

  app.get('/vault/fragrances', {
    schema: {
      summary: 'Lists the library fragrances of the member’s bottles',
      querystring: Type.Object({cursor: Type.Optional(FragranceId)}),
      response: {200: Page(Fragrance)},
    },
    handler: ({scope, query}) => listVaultFragrances(scope, query.cursor),
  });

  app.get('/vault/value-history', {
    config: {access: 'pro'},
    schema: {
      summary: 'Lists the Vault’s daily estimated value for the last 30 days',
      response: {200: Page(ValueSnapshot)},
    },
    handler: async ({scope}) => ({
      items: await listValueSnapshots(scope),
      nextCursor: null,
    }),
  });
}
