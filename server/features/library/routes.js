import {TIERS} from '@spritzfolk/rules/fragrances';

import {Enum, Page, Type} from '../../core/schemas.js';
import {listPopularFragrances} from './popular.js';
import {Fragrance, FragranceParams} from './schemas.js';

export default async function registerLibraryRoutes(app) {
  app.get('/fragrances/:id', {
    schema: {
      summary: 'Returns a fragrance',
      params: FragranceParams,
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
