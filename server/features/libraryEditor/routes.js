import {NoContent, Page, Type} from '../../core/schemas.js';
import {Fragrance, FragranceParams} from '../library/schemas.js';
import {
  addEntry,
  editEntry,
  getLibraryEntry,
  listRetiredEntries,
  setEntryRetired,
} from './entries.js';
import {mergeEntries} from './merging.js';
import {
  EntryReference,
  LibraryEntry,
  LibraryEntryInput,
  Suggestion,
  SuggestionParams,
} from './schemas.js';
import {
  approveSuggestion,
  declineSuggestion,
  listSuggestions,
  matchSuggestion,
} from './suggestions.js';
import {runLibraryTransaction} from './transactions.js';

function defineSinglePageRoute(summary, itemSchema, listItems) {
  return {
    config: {access: 'moderator'},
    schema: {summary, response: {200: Page(itemSchema)}},
    handler: async ({scope}) => ({
      items: await listItems(scope),
      nextCursor: null,
    }),
  };
}

/** `write(scope, request)` runs in a library transaction. */
function defineWriteRoute({write, ...schema}) {
  return {
    config: {access: 'moderator'},
    schema: {...schema, response: {200: EntryReference}},
    handler: request =>
      runLibraryTransaction(request.scope, scope => write(scope, request)),
  };
}

function registerEntryRoutes(app) {
  app.get('/moderation/fragrances/:id', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Returns a library entry with every editable field',
      params: FragranceParams,
      response: {200: LibraryEntry},
    },
    handler: ({scope, params}) => getLibraryEntry(scope.catalog, params.id),
  });

  app.get(
    '/moderation/retired-fragrances',
    defineSinglePageRoute(
      'Lists retired entries',
      Fragrance,
      listRetiredEntries,
    ),
  );

  app.post(
    '/moderation/fragrances',
    defineWriteRoute({
      summary: 'Adds a library entry',
      body: LibraryEntryInput,
      write: (scope, {body}) => addEntry(scope, body),
    }),
  );

  app.put(
    '/moderation/fragrances/:id',
    defineWriteRoute({
      summary: 'Edits a library entry',
      params: FragranceParams,
      body: LibraryEntryInput,
      write: (scope, {params, body}) => editEntry(scope, params.id, body),
    }),
  );

  app.patch(
    '/moderation/fragrances/:id',
    defineWriteRoute({
      summary: 'Retires an entry, or returns it to the library',
      params: FragranceParams,
      body: Type.Object({isRetired: Type.Boolean()}),
      write: (scope, {params, body}) =>
        setEntryRetired(scope, params.id, body.isRetired),
    }),
  );

  app.post(
    '/moderation/fragrances/:id/merge',
    defineWriteRoute({
      summary: 'Merges a duplicate into the entry `fragranceId`',
      params: FragranceParams,
      body: EntryReference,
      write: (scope, {params, body}) =>
        mergeEntries(scope, params.id, body.fragranceId),
    }),
  );
}

function registerSuggestionRoutes(app) {
  app.get(
    '/moderation/suggestions',
    defineSinglePageRoute(
      'Lists members’ suggestions, oldest first',
      Suggestion,
      listSuggestions,
    ),
  );

  app.post(
    '/moderation/suggestions/:id/approve',
    defineWriteRoute({
      summary: 'Approves a suggestion as a new library entry',
      params: SuggestionParams,
      body: LibraryEntryInput,
      write: (scope, {params, body}) =>
        approveSuggestion(scope, params.id, body),
    }),
  );

  app.post(
    '/moderation/suggestions/:id/match',
    defineWriteRoute({
      summary: 'Matches a suggestion to the existing entry `fragranceId`',
      params: SuggestionParams,
      body: EntryReference,
      write: (scope, {params, body}) =>
        matchSuggestion(scope, params.id, body.fragranceId),
    }),
  );

  app.delete('/moderation/suggestions/:id', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Declines a suggestion, which stays in its member’s Vault',
      params: SuggestionParams,
      response: {204: NoContent},
    },
    async handler({scope, params}, reply) {
      await runLibraryTransaction(scope, transactionScope =>
        declineSuggestion(transactionScope, params.id),
      );
      reply.code(204);
    },
  });
}

export default async function registerLibraryEditorRoutes(app) {
  registerEntryRoutes(app);
  registerSuggestionRoutes(app);
}
