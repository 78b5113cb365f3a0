import {getById} from './errors.js';
import {registerList, registerToggle} from './routeHelpers.js';

export function listVisibleUsers(state, viewer) {
  return state.users.filter(
    user =>
      user.handle &&
      !user.blockerIds.has(viewer.id) &&
      !viewer.blockerIds.has(user.id),
  );
}

export function serializeMember(state, user, viewer) {
  const {id, handle, displayName, bio, isOfficial, followerIds} = user;
  return {
    id,
    handle,
    displayName,
    avatarUrl: null,
    bio,
    isOfficial,
    followerCount: followerIds.size,
    followingCount: state.users.filter(other => other.followerIds.has(id))
      .length,
    isFollowing: followerIds.has(viewer.id),
  };
}

export function addNotification(state, {type, actor, recipient, post}) {
  const createdAt = new Date().toISOString();
  state.notifications.unshift({
    id: String(state.notifications.length + 1),
    recipientId: recipient.id,
    type,
    actorId: actor.id,
    actor: serializeMember(state, actor, recipient),
    actorCount: 1,
    postId: post?.id ?? null,
    postText: post?.text ?? null,
    read: false,
    createdAt,
    updatedAt: createdAt,
  });
}

function registerNotificationRoutes(app, state) {
  const listNotifications = ({viewer}) =>
    state.notifications.filter(
      ({recipientId, actorId}) =>
        recipientId === viewer.id && actorId !== viewer.id,
    );

  registerList(app, '/notifications', listNotifications);
  app.get('/notifications/unread-count', request => ({
    count: listNotifications(request).filter(({read}) => !read).length,
  }));
  app.post('/notifications/read', (request, reply) => {
    listNotifications(request).forEach(notification =>
      Object.assign(notification, {read: true}),
    );
    reply.code(204).send();
  });
}

export function registerMemberRoutes(app, state) {
  const getUser = ({viewer, params}) =>
    getById(listVisibleUsers(state, viewer), params.id, 'profile');
  const registerMemberList = (url, isListed) =>
    registerList(app, url, request =>
      state.users
        .filter(user => isListed(user, request))
        .map(user => serializeMember(state, user, request.viewer)),
    );

  app.get('/users/:id', request =>
    serializeMember(state, getUser(request), request.viewer),
  );
  app.get('/handles/:handle', ({viewer, params}) => {
    const id = state.users.find(user => user.handle === params.handle)?.id;
    return serializeMember(state, getUser({viewer, params: {id}}), viewer);
  });

  registerMemberList('/users/:id/followers', (user, request) =>
    getUser(request).followerIds.has(user.id),
  );
  registerMemberList('/users/:id/following', (user, {params}) =>
    user.followerIds.has(params.id),
  );
  registerMemberList('/me/blocks', (user, {viewer}) =>
    user.blockerIds.has(viewer.id),
  );
  registerMemberList(
    '/me/suggested-members',
    (user, {viewer}) => user !== viewer && !user.followerIds.has(viewer.id),
  );

  registerToggle(
    app,
    '/users/:id/follow',
    request => getUser(request).followerIds,
    request =>
      addNotification(state, {
        type: 'follow',
        actor: request.viewer,
        recipient: getUser(request),
      }),
  );
  registerToggle(
    app,
    '/users/:id/block',
    ({params}) => getById(state.users, params.id, 'profile').blockerIds,
  );
  registerNotificationRoutes(app, state);
}
