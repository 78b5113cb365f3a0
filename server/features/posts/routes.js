import {normalizeTag} from '@spritzfolk/rules/tags';

import {CursorQuery} from '../../core/pagination.js';
import {
  Id,
  IdParams,
  NoContent,
  Nullable,
  Page,
  Type,
} from '../../core/schemas.js';
import {registerToggleRoutes} from '../../core/toggleRoutes.js';
import {FragranceParams} from '../library/schemas.js';
import {defineProfileListRoute} from '../members/routes.js';
import {createPost} from './creation.js';
import {deletePost} from './deletion.js';
import {
  bookmarkPost,
  createRepost,
  likePost,
  removeBookmark,
  removeRepost,
  unlikePost,
} from './interactions.js';
import {
  listBookmarks,
  listMemberPosts,
  listMemberReposts,
  listTopicPosts,
} from './lists.js';
import {fetchPost} from './posts.js';
import {NewPost, Post} from './schemas.js';
import {listParents, listReplies} from './threads.js';

export default async function registerPostRoutes(app) {
  app.post('/posts', {
    config: {access: 'profile'},
    schema: {
      summary: 'Creates a post, reply or quote, once per `clientId`',
      body: NewPost,
      response: {200: Post},
    },
    async handler({scope, body}) {
      const {id} = await createPost(scope, body);
      return fetchPost(scope, id);
    },
  });

  app.get('/posts/:id', {
    schema: {
      summary: 'Returns a post',
      params: IdParams,
      response: {200: Post},
    },
    handler: ({scope, params}) => fetchPost(scope, params.id),
  });

  app.delete('/posts/:id', {
    schema: {
      summary: 'Deletes one of the viewer’s posts',
      params: IdParams,
      response: {204: NoContent},
    },
    async handler({scope, params}, reply) {
      await deletePost(scope, params.id);
      reply.code(204);
    },
  });

  app.get('/posts/:id/parents', {
    schema: {
      summary: 'Lists the posts above a reply, from the top down',
      params: IdParams,
      response: {200: Page(Type.Object({id: Id, post: Nullable(Post)}))},
    },
    handler: async ({scope, params}) => ({
      items: await listParents(scope, params.id),
      nextCursor: null,
    }),
  });

  app.get('/posts/:id/replies', {
    schema: {
      summary: 'Lists a post’s replies, oldest first',
      params: IdParams,
      querystring: CursorQuery,
      response: {200: Page(Post)},
    },
    handler: ({scope, params, query}) =>
      listReplies(scope, params.id, query.cursor),
  });

  app.get(
    '/users/:id/posts',
    defineProfileListRoute('Lists a member’s posts', Post, listMemberPosts),
  );

  app.get(
    '/users/:id/reposts',
    defineProfileListRoute('Lists a member’s reposts', Post, listMemberReposts),
  );

  app.get('/me/bookmarks', {
    schema: {
      summary: 'Lists the viewer’s bookmarks',
      querystring: CursorQuery,
      response: {200: Page(Post)},
    },
    handler: ({scope, query}) => listBookmarks(scope, query.cursor),
  });

  app.get('/tags/:tag/posts', {
    schema: {
      summary: 'Lists the posts that have a tag',
      params: Type.Object({tag: Type.String()}),
      querystring: CursorQuery,
      response: {200: Page(Post)},
    },
    handler({scope, params, query}) {
      const topic = normalizeTag(params.tag);
      return listTopicPosts(scope, {kind: 'tag', topic}, query.cursor);
    },
  });

  app.get('/fragrances/:id/posts', {
    schema: {
      summary: 'Lists the posts that tag a fragrance',
      params: FragranceParams,
      querystring: CursorQuery,
      response: {200: Page(Post)},
    },
    handler({scope, params, query}) {
      const topic = scope.catalog.getFragrance(params.id).id;
      return listTopicPosts(scope, {kind: 'fragrance', topic}, query.cursor);
    },
  });

  registerToggleRoutes(app, '/posts/:id/like', {
    name: 'like',
    enable: likePost,
    disable: unlikePost,
  });

  registerToggleRoutes(app, '/posts/:id/bookmark', {
    name: 'bookmark',
    enable: bookmarkPost,
    disable: removeBookmark,
  });

  registerToggleRoutes(app, '/posts/:id/repost', {
    name: 'repost',
    enable: createRepost,
    disable: removeRepost,
  });
}
