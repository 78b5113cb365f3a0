import {CursorQuery} from '../../core/pagination.js';
import {Enum, IdParams, Page, Type} from '../../core/schemas.js';
import {
  fetchModeratedMember,
  listMemberGroup,
  MEMBER_GROUPS,
  searchModeratedMembers,
  setOfficialFlag,
} from './members.js';
import {ModeratedMember, Violation} from './schemas.js';
import {reinstateMember, suspendMember} from './suspensions.js';

function defineMemberRoute(schema, handler) {
  return {
    config: {access: 'moderator'},
    schema: {...schema, params: IdParams, response: {200: ModeratedMember}},
    handler,
  };
}

export function registerMemberRoutes(app) {
  app.get('/moderation/members', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Searches members, also suspended and blocked ones',
      querystring: Type.Object({q: Type.String({maxLength: 200})}),
      response: {200: Page(ModeratedMember)},
    },
    handler: async ({scope, query}) => ({
      items: await searchModeratedMembers(scope, query.q),
      nextCursor: null,
    }),
  });

  app.get('/moderation/member-groups/:group', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Lists the staff or the suspended members',
      params: Type.Object({group: Enum(Object.keys(MEMBER_GROUPS))}),
      querystring: CursorQuery,
      response: {200: Page(ModeratedMember)},
    },
    handler: ({scope, params, query}) =>
      listMemberGroup(scope, params.group, query.cursor),
  });

  app.get(
    '/moderation/members/:id',
    defineMemberRoute(
      {summary: 'Returns a member, also a suspended or blocked one'},
      ({scope, params}) => fetchModeratedMember(scope, params.id),
    ),
  );

  app.put(
    '/moderation/members/:id/suspended',
    defineMemberRoute(
      {summary: 'Suspends a member and ends their sessions', body: Violation},
      ({scope, params, body}) => suspendMember(scope, params.id, body.reason),
    ),
  );

  app.delete(
    '/moderation/members/:id/suspended',
    defineMemberRoute(
      {summary: 'Reinstates a suspended member'},
      ({scope, params}) => reinstateMember(scope, params.id),
    ),
  );

  app.patch(
    '/moderation/members/:id',
    defineMemberRoute(
      {
        summary: 'Sets or clears a member’s official flag',
        body: Type.Object({isOfficial: Type.Boolean()}),
      },
      ({scope, params, body}) =>
        setOfficialFlag(scope, params.id, body.isOfficial),
    ),
  );
}
