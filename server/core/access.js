import {ApiError} from './errors.js';

export class ProRequiredError extends ApiError {
  constructor(message = 'This is part of Spritzfolk Pro.') {
    super(403, 'pro_required', message);
  }
}

/**
 * Sets `request.scope`, the first argument of most feature functions.
 * `viewer` and `catalog` are null when the request has no valid session.
 */
export async function createRequestScope(request) {
  const {db, settings, pushSender, catalogCache, viewerLoader} = request.server;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const viewer = token ? await viewerLoader.load(token) : null;
  const catalog =
    viewer && (await catalogCache.getCatalog(viewer.libraryVersion));
  request.scope = {db, settings, pushSender, viewer, catalog};
}

/** Runs `callback` with a copy of `scope` whose `db` is one transaction. */
export function runScopedTransaction(scope, callback) {
  return scope.db.runTransaction(db => callback({...scope, db}));
}

/**
 * Enforces a route's `config.access`: "public", "session" (the default),
 * "profile" (Profile setup is complete), "pro" or "moderator".
 */
export async function enforceAccess(request) {
  const {access = 'session'} = request.routeOptions.config;
  const {viewer} = request.scope;
  if (access === 'public' || request.is404) {
    return;
  }
  if (!viewer) {
    throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
  }
  if (access === 'profile' && !viewer.hasProfile) {
    throw new ApiError(
      403,
      'profile_required',
      'Finish setting up your profile first.',
    );
  }
  if (access === 'pro' && !viewer.isPro) {
    throw new ProRequiredError();
  }
  if (access === 'moderator' && !viewer.isModerator) {
    throw new ApiError(403, 'forbidden', 'Only moderators can do this.');
  }
}
