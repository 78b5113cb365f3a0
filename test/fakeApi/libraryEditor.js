import {randomUUID} from 'node:crypto';

import {deriveDimensions} from '@spritzfolk/rules/accords';
import {
  normalizeLibraryEntry,
  validateLibraryEntry,
} from '@spritzfolk/rules/libraryEntries';

import {assertValid, getById} from './errors.js';
import {registerList} from './routeHelpers.js';
import {getVault} from './vault.js';

function parseEntry(input) {
  const entry = normalizeLibraryEntry(input);
  assertValid(validateLibraryEntry(entry));
  return {...entry, dims: deriveDimensions(entry)};
}

export function registerLibraryEditorRoutes(app, state) {
  const getEntry = id => getById(state.fragrances, id, 'fragrance');
  const listSuggestions = () =>
    state.users
      .flatMap(user => [...getVault(user).privateFragrances.values()])
      .filter(fragrance => fragrance.isSuggested);

  function addEntry(input) {
    const fragranceId = `entry-${randomUUID()}`;
    state.fragrances.push({...parseEntry(input), id: fragranceId});
    return {fragranceId};
  }

  function updateEntry(fragranceId, changes) {
    Object.assign(getEntry(fragranceId), changes);
    return {fragranceId};
  }

  function closeSuggestion(id) {
    getById(listSuggestions(), id, 'suggestion').isSuggested = false;
  }

  app.get('/fragrances/:id', ({params}) => {
    const {alternativeTo = [], ...entry} = getEntry(params.id);
    return {isRetired: false, ...entry, originals: alternativeTo.map(getEntry)};
  });
  registerList(app, '/retired-fragrances', () =>
    state.fragrances.filter(entry => entry.isRetired),
  );
  app.post('/fragrances', ({body}) => addEntry(body));
  app.put('/fragrances/:id', ({params, body}) =>
    updateEntry(params.id, parseEntry(body)),
  );
  app.patch('/fragrances/:id', ({params, body}) =>
    updateEntry(params.id, body),
  );
  app.post('/fragrances/:id/merge', ({params, body}) => {
    state.fragrances = state.fragrances.filter(entry => entry.id !== params.id);
    return body;
  });

  registerList(app, '/suggestions', () =>
    listSuggestions().map(suggestion => ({
      ...suggestion,
      createdAt: new Date().toISOString(),
    })),
  );
  app.post('/suggestions/:id/approve', ({params, body}) => {
    closeSuggestion(params.id);
    return addEntry(body);
  });
  app.post('/suggestions/:id/match', ({params, body}) => {
    closeSuggestion(params.id);
    return body;
  });
  app.delete('/suggestions/:id', ({params}, reply) => {
    closeSuggestion(params.id);
    reply.code(204).send();
  });
}
