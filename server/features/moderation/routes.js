import {CursorQuery} from '../../core/pagination.js';
import {Enum, IdParams, NoContent, Page, Type} from '../../core/schemas.js';
import {Post} from '../posts/schemas.js';
import {listLogEntries, listMemberLogEntries} from './log.js';
import {
  fetchModeratedMember,
  listMemberGroup,
  MEMBER_GROUPS,
  setOfficialFlag,
} from './members.js';
import {hidePost, listHiddenPosts, restorePost} from './posts.js';
import {dismissReportGroup, listReportGroups} from './queue.js';
import {createReport} from './reports.js';
import {
  LogEntry,
  ModeratedMember,
  NewReport,
  ReportGroup,
  Violation,
} from './schemas.js';
import {reinstateMember, suspendMember} from './suspensions.js';

function defineListRoute(summary, itemSchema, listItems) {
  return {
    config: {access: 'moderator'},
    schema: {
      summary,
      querystring: CursorQuery,
      response: {200: Page(itemSchema)},
    },
    handler: ({scope, query}) => listItems(scope, query.cursor),
  };
}

function registerReportRoutes(app) {
  app.post('/reports', {
    config: {access: 'profile'},
    schema: {
      summary: 'Reports a post or an account',
      body: NewReport,
      response: {204: NoContent},
    },
    async handler({scope, body}, reply) {
      await createReport(scope, body);
      reply.code(204);
    },
  });

  app.get(
    '/moderation/reports',
    defineListRoute(
      'Lists open reports by target, oldest first',
      ReportGroup,
      listReportGroups,
    ),
  );

  app.put('/moderation/reports/:id/dismissed', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Dismisses a report and the other open reports on its target',
      params: IdParams,
      response: {204: NoContent},
    },
    async handler({scope, params}, reply) {
      await dismissReportGroup(scope, params.id);
      reply.code(204);
    },
  });
}

function registerPostRoutes(app) {
  app.get(
    '/moderation/hidden-posts',
    defineListRoute(
      'Lists hidden posts, most recently hidden first',
      Post,
      listHiddenPosts,
    ),
  );

  app.put('/moderation/posts/:id/hidden', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Hides a post and closes its reports',
      params: IdParams,
      body: Violation,
      response: {200: Post},
    },
    handler: ({scope, params, body}) => hidePost(scope, params.id, body.reason),
  });

  app.delete('/moderation/posts/:id/hidden', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Restores a hidden post',
      params: IdParams,
      response: {200: Post},
    },
    handler: ({scope, params}) => restorePost(scope, params.id),
  });
}

function defineMemberRoute(schema, handler) {
  return {
    config: {access: 'moderator'},
    schema: {...schema, params: IdParams, response: {200: ModeratedMember}},
    handler,
  };
}

function registerMemberRoutes(app) {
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

function registerLogRoutes(app) {
  app.get(
    '/moderation/log',
    defineListRoute(
      'Lists moderators’ actions, newest first',
      LogEntry,
      listLogEntries,
    ),
  );

  app.get('/moderation/members/:id/log', {
    config: {access: 'moderator'},
    schema: {
      summary: 'Lists the actions taken on a member and their posts',
      params: IdParams,
      querystring: CursorQuery,
      response: {200: Page(LogEntry)},
    },
    handler: ({scope, params, query}) =>
      listMemberLogEntries(scope, params.id, query.cursor),
  });
}

export default async function registerModerationRoutes(app) {
  registerReportRoutes(app);
  registerPostRoutes(app);
  registerMemberRoutes(app);
  registerLogRoutes(app);
}
