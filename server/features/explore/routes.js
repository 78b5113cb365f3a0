import {Page, Type} from '../../core/schemas.js';
import {Fragrance, FragranceId} from '../library/schemas.js';
import {Member} from '../members/schemas.js';
import {listSuggestedMembers} from './suggestions.js';
import {listTrends} from './trends.js';

const Trends = topicProperties =>
  Type.Array(
    Type.Object({
      ...topicProperties,
      score: Type.Integer(),
      window: Type.String(),
    }),
  );

export default async function registerExploreRoutes(app) {
  app.get('/trending', {
    schema: {
      summary: 'Returns the tags and fragrances with most authors in 24 hours',
      response: {
        200: Type.Object({
          tags: Trends({tag: Type.String()}),
          fragrances: Trends({fragranceId: FragranceId, fragrance: Fragrance}),
        }),
      },
    },
    handler: ({scope}) => listTrends(scope),
  });

  app.get('/me/suggested-members', {
    schema: {
      summary: 'Lists collectors to follow',
      response: {200: Page(Member)},
    },
    handler: async ({scope}) => ({
      items: await listSuggestedMembers(scope),
      nextCursor: null,
    }),
  });
}
