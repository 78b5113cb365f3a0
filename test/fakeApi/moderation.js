import {VIOLATIONS} from '@spritzfolk/rules/reports';

import {buildDocuments} from '../../server/features/documents/documents.js';
import {createError, getById} from './errors.js';
import {registerLibraryEditorRoutes} from './libraryEditor.js';
import {serializeMember} from './members.js';
import {serializePost} from './posts.js';
import {registerList} from './routeHelpers.js';

const MEMBER_GROUPS = {
  staff: user => user.isOfficial || user.isModerator,
  suspended: user => user.isSuspended,
};

function serializeModeratedMember(state, user, viewer) {
  const {isModerator, isSuspended = false, createdAt} = user;
  return {
    ...serializeMember(state, user, viewer),
    isModerator,
    isSuspended,
    createdAt,
  };
}

function recordAction(state, viewer, action, {user, post, detail = null}) {
  state.moderationLog.unshift({
    id: String(state.moderationLog.length + 1),
    action,
    moderatorHandle: viewer.handle,
    userId: user.id,
    userHandle: user.handle,
    postId: post?.id ?? null,
    fragranceId: null,
    detail,
    createdAt: new Date().toISOString(),
  });
}

function findOpenGroup(state, {user, post}) {
  return state.reportGroups.find(
    group => group.isOpen && group.user === user && group.post === post,
  );
}

function closeGroup(state, target) {
  const group = findOpenGroup(state, target);
  if (group) {
    group.isOpen = false;
  }
}

function openGroup(state, target) {
  const id = String(state.reportGroups.length + 1);
  const createdAt = new Date().toISOString();
  state.reportGroups.push({
    ...target,
    id,
    createdAt,
    isOpen: true,
    reasons: [],
  });
  return state.reportGroups.at(-1);
}

function registerQueueRoutes(app, state) {
  registerList(app, '/reports', ({viewer}) =>
    state.reportGroups
      .filter(group => group.isOpen)
      .map(({id, user, post, reasons, createdAt}) => ({
        id,
        member: serializeModeratedMember(state, user, viewer),
        post: post ? serializePost(state, post, viewer) : null,
        reasons: [...new Set(reasons)]
          .map(reason => ({
            reason,
            count: reasons.filter(other => other === reason).length,
          }))
          .sort((a, b) => b.count - a.count),
        createdAt,
      })),
  );
  app.put('/reports/:id/dismissed', ({viewer, params}, reply) => {
    const group = getById(state.reportGroups, params.id, 'report');
    closeGroup(state, group);
    recordAction(state, viewer, 'dismiss_reports', group);
    reply.code(204).send();
  });
  registerList(app, '/hidden-posts', ({viewer}) =>
    state.posts
      .filter(post => post.state === 'hidden')
      .map(post => serializePost(state, post, viewer)),
  );

  function setHiddenReason({viewer, params}, hiddenReason) {
    const post = getById(state.posts, params.id, 'post');
    const target = {user: post.author, post, detail: hiddenReason};
    Object.assign(post, {
      state: hiddenReason ? 'hidden' : 'visible',
      hiddenReason,
    });
    closeGroup(state, target);
    recordAction(
      state,
      viewer,
      hiddenReason ? 'hide_post' : 'restore_post',
      target,
    );
    return serializePost(state, post, viewer);
  }
  app.put('/posts/:id/hidden', request =>
    setHiddenReason(request, VIOLATIONS[request.body.reason]),
  );
  app.delete('/posts/:id/hidden', request => setHiddenReason(request, null));
}

function registerMemberRoutes(app, state) {
  const getUser = ({params}) => getById(state.users, params.id, 'profile');
  const listMembers = ({viewer}, isListed) =>
    state.users
      .filter(isListed)
      .map(user => serializeModeratedMember(state, user, viewer));

  function updateUser(request, action, changes) {
    const user = Object.assign(getUser(request), changes);
    const detail = VIOLATIONS[request.body?.reason];
    recordAction(state, request.viewer, action, {user, detail});
    return serializeModeratedMember(state, user, request.viewer);
  }

  registerList(app, '/members', request =>
    listMembers(request, user => user.handle.includes(request.query.q)),
  );
  registerList(app, '/member-groups/:group', request =>
    listMembers(request, MEMBER_GROUPS[request.params.group]),
  );
  app.get('/members/:id', request =>
    serializeModeratedMember(state, getUser(request), request.viewer),
  );
  app.patch('/members/:id', request => {
    const {isOfficial} = request.body;
    return updateUser(request, isOfficial ? 'set_official' : 'unset_official', {
      isOfficial,
    });
  });
  app.put('/members/:id/suspended', request => {
    closeGroup(state, {user: getUser(request)});
    return updateUser(request, 'suspend_member', {
      isSuspended: true,
      token: null,
    });
  });
  app.delete('/members/:id/suspended', request =>
    updateUser(request, 'reinstate_member', {isSuspended: false}),
  );
  registerList(app, '/log', () => state.moderationLog);
  registerList(app, '/members/:id/log', ({params}) =>
    state.moderationLog.filter(entry => entry.userId === params.id),
  );
}

async function registerModeratorRoutes(app, {state}) {
  app.addHook('onRequest', async ({viewer}) => {
    if (!viewer.isModerator) {
      throw createError(403, 'forbidden', 'Only moderators can do this.');
    }
  });
  registerQueueRoutes(app, state);
  registerMemberRoutes(app, state);
  registerLibraryEditorRoutes(app, state);
}

export function registerModerationRoutes(app, state) {
  Object.assign(state, {reportGroups: [], moderationLog: []});

  for (const document of buildDocuments({contactEmail: 'hello@example.com'})) {
    app.get(
      `/documents/${document.slug}`,
      {config: {access: 'public'}},
      () => document,
    );
  }
  app.post('/reports', ({body: {postId, userId, reason}}, reply) => {
    const post = postId && getById(state.posts, postId, 'post');
    const target = {
      post,
      user: post?.author ?? getById(state.users, userId, 'profile'),
    };
    const group = findOpenGroup(state, target) ?? openGroup(state, target);
    group.reasons.push(reason);
    reply.code(204).send();
  });
  app.register(registerModeratorRoutes, {prefix: '/moderation', state});
}
