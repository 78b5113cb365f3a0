import {
  findDupes,
  findResemblances,
  limitDupesToPlan,
} from '@spritzfolk/rules/dupes';

import {Page, Type} from '../../core/schemas.js';
import {Fragrance, FragranceParams} from '../library/schemas.js';

const Dupe = Type.Object({
  fragrance: Fragrance,
  sharedAccords: Type.Array(Type.String()),
  isKnownAlternative: Type.Boolean(),
  matchPct: Type.Optional(Type.Integer({description: 'Pro only'})),
  savings: Type.Optional(
    Type.Number({description: 'Pro only. In US dollars, on 100 ml'}),
  ),
});
const LockedCount = Type.Integer({
  description: 'How many more a Pro member would receive',
});

export default async function registerDupeRoutes(app) {
  app.get('/fragrances/:id/dupes', {
    schema: {
      summary: 'Lists similar fragrances that cost no more, best match first',
      params: FragranceParams,
      response: {
        200: Type.Object({...Page(Dupe).properties, lockedCount: LockedCount}),
      },
    },
    handler({scope: {catalog, viewer}, params}) {
      const original = catalog.getFragrance(params.id);
      const dupes = findDupes(original, catalog.fragrances);
      return {...limitDupesToPlan(dupes, viewer.isPro), nextCursor: null};
    },
  });

  app.get('/fragrances/:id/resemblances', {
    schema: {
      summary:
        'Returns what a fragrance is known to resemble and, for Pro, its known alternatives',
      params: FragranceParams,
      response: {
        200: Type.Object({
          originals: Type.Array(Fragrance),
          alternatives: Type.Array(Fragrance),
          lockedCount: LockedCount,
        }),
      },
    },
    handler: ({scope: {catalog, viewer}, params}) =>
      findResemblances(
        catalog.getFragrance(params.id),
        catalog.fragrances,
        viewer.isPro,
      ),
  });
}
