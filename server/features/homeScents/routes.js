import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {rankHomeScents} from '@spritzfolk/rules/scentProfile';

import {Page, Type} from '../../core/schemas.js';
import {Fragrance} from '../library/schemas.js';

const ScentProfile = Type.Array(Type.Number({minimum: 0, maximum: 1}), {
  minItems: DIMENSIONS.length,
  maxItems: DIMENSIONS.length,
});
const HomeScentMatch = Type.Object({
  fragrance: Fragrance,
  matchPct: Type.Integer(),
});

export default async function registerHomeScentRoutes(app) {
  // The phone sends the profile because it also knows its unsynced writes.
  app.post('/home-scents/matches', {
    config: {access: 'pro'},
    schema: {
      summary: 'Ranks home scents and candles against a scent profile',
      body: Type.Object({profile: ScentProfile}),
      response: {200: Page(HomeScentMatch)},
    },
    handler: ({scope, body}) => ({
      items: rankHomeScents(scope.catalog.fragrances, body.profile),
      nextCursor: null,
    }),
  });
}
