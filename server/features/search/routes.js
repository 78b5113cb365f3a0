import {Enum, Page, Type} from '../../core/schemas.js';
import {Fragrance} from '../library/schemas.js';
import {searchFragrances} from '../library/search.js';
import {Member} from '../members/schemas.js';
import {searchPeople} from './people.js';
import {searchTags} from './tags.js';

const Tag = Type.Object({tag: Type.String(), postCount: Type.Integer()});

const SEARCH_FUNCTIONS = {
  people: searchPeople,
  fragrances: ({catalog}, query) => searchFragrances(catalog, query),
  tags: searchTags,
};

export default async function registerSearchRoutes(app) {
  app.get('/search', {
    schema: {
      summary: 'Searches people, fragrances or tags, best match first',
      querystring: Type.Object({
        type: Enum(Object.keys(SEARCH_FUNCTIONS)),
        q: Type.String({maxLength: 200}),
      }),
      response: {200: Page(Type.Union([Member, Fragrance, Tag]))},
    },
    async handler({scope, query: {type, q}}) {
      const items = q.trim() ? await SEARCH_FUNCTIONS[type](scope, q) : [];
      return {items, nextCursor: null};
    },
  });
}
