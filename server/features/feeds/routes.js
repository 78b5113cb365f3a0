import {CursorQuery} from '../../core/pagination.js';
import {Page} from '../../core/schemas.js';
import {Post} from '../posts/schemas.js';
import {listFollowingFeed} from './following.js';
import {listForYouFeed, RankedCursorQuery} from './forYou.js';
import {createRankingLoader} from './ranking.js';

export default async function registerFeedRoutes(app) {
  const rankingLoader = createRankingLoader(app.db);

  app.get('/feeds/for-you', {
    schema: {
      summary: 'Lists the best posts of the last 72 hours',
      querystring: RankedCursorQuery,
      response: {200: Page(Post)},
    },
    handler: ({scope, query}) =>
      listForYouFeed(scope, rankingLoader, query.cursor),
  });

  app.get('/feeds/following', {
    schema: {
      summary: 'Lists followed members’ posts and reposts, newest first',
      querystring: CursorQuery,
      response: {200: Page(Post)},
    },
    handler: ({scope, query}) => listFollowingFeed(scope, query.cursor),
  });
}
