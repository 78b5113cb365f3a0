import {TIERS} from '@spritzfolk/rules/fragrances';
import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {Enum, Page, Type} from '../../core/schemas.js';
import {Fragrance, FragranceId} from './schemas.js';

function listPopularFragrances(catalog, tier) {
  return catalog.fragrances
    .filter(
      entry => entry.kind === 'fragrance' && (!tier || entry.tier === tier),
    )
    .sort((a, b) => b.popularity - a.popularity)
    .slice(0, PAGE_SIZE);
}

export default async function registerLibraryRoutes(app) {
  app.get('/fragrances/:id', {
    schema: {
      summary: 'Returns a fragrance',
      params: Type.Object({id: FragranceId}),
      response: {200: Fragrance},
    },
    handler: ({scope, params}) => scope.catalog.getFragrance(params.id),
  });

  app.get('/popular-fragrances', {
    schema: {
      summary: 'Lists the best-known fragrances, optionally of one tier',
      querystring: Type.Object({tier: Type.Optional(Enum(TIERS))}),
      response: {200: Page(Fragrance)},
    },
    handler: ({scope, query}) => ({
      items: listPopularFragrances(scope.catalog, query.tier),
      nextCursor: null,
    }),
  });
}
