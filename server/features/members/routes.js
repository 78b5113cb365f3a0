import {normalizeHandle} from '@spritzfolk/rules/handles';

import {CursorQuery} from '../../core/pagination.js';
import {IdParams, Page, Type} from '../../core/schemas.js';
import {registerToggleRoutes} from '../../core/toggleRoutes.js';
import {listBlockedMembers, listFollowees, listFollowers} from './lists.js';
import {fetchMember, fetchMemberByHandle} from './members.js';
import {
  blockMember,
  followMember,
  unblockMember,
  unfollowMember,
} from './relationships.js';
import {Member} from './schemas.js';

/** Route options for a list that belongs to the member in `:id`. */
export function defineProfileListRoute(summary, itemSchema, listItems) {
  return {
    schema: {
      summary,
      params: IdParams,
      querystring: CursorQuery,
      response: {200: Page(itemSchema)},
    },
    async handler({scope, params, query}) {
      const member = await fetchMember(scope, params.id);
      return listItems(scope, member.id, query.cursor);
    },
  };
}

export default async function registerMemberRoutes(app) {
  app.get('/users/:id', {
    schema: {
      summary: 'Returns a public profile',
      params: IdParams,
      response: {200: Member},
    },
    handler: ({scope, params}) => fetchMember(scope, params.id),
  });

  app.get('/handles/:handle', {
    schema: {
      summary: 'Returns the public profile that has a handle',
      params: Type.Object({handle: Type.String()}),
      response: {200: Member},
    },
    handler: ({scope, params}) =>
      fetchMemberByHandle(scope, normalizeHandle(params.handle)),
  });

  app.get(
    '/users/:id/followers',
    defineProfileListRoute('Lists a member’s followers', Member, listFollowers),
  );

  app.get(
    '/users/:id/following',
    defineProfileListRoute(
      'Lists whom a member follows',
      Member,
      listFollowees,
    ),
  );

  app.get('/me/blocks', {
    schema: {
      summary: 'Lists the members whom the viewer has blocked',
      querystring: CursorQuery,
      response: {200: Page(Member)},
    },
    handler: ({scope, query}) => listBlockedMembers(scope, query.cursor),
  });

  registerToggleRoutes(app, '/users/:id/follow', {
    name: 'follow',
    enable: followMember,
    disable: unfollowMember,
  });

  registerToggleRoutes(app, '/users/:id/block', {
    name: 'block',
    enable: blockMember,
    disable: unblockMember,
  });
}
