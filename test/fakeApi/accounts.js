import {randomInt, randomUUID} from 'node:crypto';

import {
  normalizeEmail,
  validateBio,
  validateEmail,
} from '@spritzfolk/rules/accounts';
import {validateHandle} from '@spritzfolk/rules/handles';

import {assertValid, createError} from './errors.js';
import {serializeMember} from './members.js';

const PUBLIC_ACCESS = {config: {access: 'public'}};

function createUser(state, email) {
  const user = {
    id: String(state.users.length + 1),
    email,
    handle: null,
    displayName: null,
    bio: '',
    isOfficial: false,
    isModerator: false,
    pro: {active: false, plan: null, expiresAt: null, inTrial: false},
    scansUsed: 0,
    notifPrefs: {replies: true, follows: true, likes: true},
    createdAt: new Date().toISOString(),
    followerIds: new Set(),
    blockerIds: new Set(),
  };
  state.users.push(user);
  return user;
}

export function serializeAccount(state, user) {
  const {email, isModerator, pro, scansUsed, notifPrefs, createdAt} = user;
  return {
    ...serializeMember(state, user, user),
    isFollowing: undefined,
    email,
    isModerator,
    pro,
    scansUsed,
    notifPrefs,
    createdAt,
  };
}

export function startSession(state, email) {
  const user =
    state.users.find(other => other.email === email) ??
    createUser(state, email);
  user.token ??= randomUUID();
  return {token: user.token, user: serializeAccount(state, user)};
}

export function registerAccountRoutes(app, state) {
  app.get('/health', PUBLIC_ACCESS, () => ({status: 'ok'}));

  app.post('/auth/code', PUBLIC_ACCESS, ({body}, reply) => {
    const email = normalizeEmail(body.email);
    assertValid(validateEmail(email));
    state.codes.set(email, String(randomInt(100_000, 1_000_000)));
    reply.code(204).send();
  });

  app.post('/auth/session', PUBLIC_ACCESS, ({body: {email, code}}) => {
    if (state.codes.get(email) !== code) {
      throw createError(
        400,
        'invalid_code',
        'That code is wrong or has expired.',
      );
    }
    state.codes.delete(email);
    return startSession(state, email);
  });

  app.delete('/auth/session', ({viewer}, reply) => {
    delete viewer.token;
    reply.code(204).send();
  });

  app.get('/me', ({viewer}) => serializeAccount(state, viewer));

  app.patch('/me', ({viewer, body}) => {
    const {handle, displayName, bio} = {...viewer, ...body};
    assertValid(validateHandle(handle) ?? validateBio(bio));
    const notifPrefs = {...viewer.notifPrefs, ...body.notifPrefs};
    return serializeAccount(
      state,
      Object.assign(viewer, {handle, displayName, bio, notifPrefs}),
    );
  });

  app.get('/me/handle-availability', ({query}) => {
    const isTaken = state.users.some(user => user.handle === query.handle);
    return {
      isAvailable: !isTaken,
      reason: isTaken ? 'That handle is taken.' : null,
    };
  });

  app.put('/me/push-token', (request, reply) => reply.code(204).send());
}
