import {CursorQuery} from '../../core/pagination.js';
import {
  Enum,
  Id,
  NoContent,
  Nullable,
  Page,
  Timestamp,
  Type,
} from '../../core/schemas.js';
import {Member} from '../members/schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './notifications.js';

/** In a like group, `actor` is the latest of `actorCount` members. */
const Notification = Type.Object({
  id: Id,
  recipientId: Id,
  type: Enum(['reply', 'follow', 'like']),
  actorId: Id,
  actor: Member,
  actorCount: Type.Integer(),
  postId: Nullable(Id),
  postText: Nullable(Type.String()),
  read: Type.Boolean(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
});

export default async function registerNotificationRoutes(app) {
  app.get('/notifications', {
    schema: {
      summary: 'Lists replies, follows and grouped likes, newest first',
      querystring: CursorQuery,
      response: {200: Page(Notification)},
    },
    handler: ({scope, query}) => listNotifications(scope, query.cursor),
  });

  app.get('/notifications/unread-count', {
    schema: {
      summary: 'Counts unread notifications, up to 100',
      response: {200: Type.Object({count: Type.Integer()})},
    },
    handler: ({scope}) => countUnreadNotifications(scope),
  });

  app.post('/notifications/read', {
    schema: {
      summary: 'Marks notifications read, up to the `updatedAt` in `through`',
      body: Type.Object({through: Timestamp}),
      response: {204: NoContent},
    },
    async handler({scope, body}, reply) {
      await markNotificationsRead(scope, body.through);
      reply.code(204);
    },
  });
}
