import {CursorQuery} from '../../core/pagination.js';
import {IdParams, NoContent, Page} from '../../core/schemas.js';
import {Post} from '../posts/schemas.js';
import {listLogEntries, listMemberLogEntries} from './log.js';
import {registerMemberRoutes} from './memberRoutes.js';
import {hidePost, listHiddenPosts, restorePost} from './posts.js';
import {dismissReportGroup, listReportGroups} from './queue.js';
import {createReport} from './reports.js';
import {LogEntry, NewReport, ReportGroup, Violation} from './schemas.js';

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
