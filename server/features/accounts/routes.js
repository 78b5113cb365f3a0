import {normalizeEmail, validateEmail} from '@spritzfolk/rules/accounts';
import {normalizeHandle} from '@spritzfolk/rules/handles';

import {assertValid} from '../../core/errors.js';
import {NoContent, Nullable, Type} from '../../core/schemas.js';
import {fetchAccount, findOrCreateUserId} from './accounts.js';
import {checkHandleAvailability} from './handles.js';
import {updateProfile} from './profile.js';
import {Account, ProfileChanges, Session} from './schemas.js';
import {createSession, deleteSession, setPushToken} from './sessions.js';
import {redeemSignInCode, sendSignInCode} from './signInCodes.js';

function parseEmail(input) {
  const email = normalizeEmail(input);
  assertValid(validateEmail(email));
  return email;
}

export default async function registerAccountRoutes(app) {
  app.post('/auth/code', {
    config: {access: 'public'},
    schema: {
      summary: 'E-mails a sign-in code',
      body: Type.Object({email: Type.String()}),
      response: {204: NoContent},
    },
    async handler({body, ip}, reply) {
      await sendSignInCode(app, {email: parseEmail(body.email), ipAddress: ip});
      reply.code(204);
    },
  });

  app.post('/auth/session', {
    config: {access: 'public'},
    schema: {
      summary: 'Signs in with a code, creating the account on first use',
      body: Type.Object({
        email: Type.String(),
        code: Type.String({maxLength: 20}),
      }),
      response: {200: Session},
    },
    async handler({scope, body}) {
      const email = parseEmail(body.email);
      const code = body.code.replace(/[\s-]/g, '');
      await redeemSignInCode(scope.db, {email, code});
      const userId = await findOrCreateUserId(scope.db, email);
      const token = await createSession(scope.db, userId);
      return {token, user: await fetchAccount(scope, userId)};
    },
  });

  app.delete('/auth/session', {
    schema: {
      summary: 'Signs out and removes this device’s push token',
      response: {204: NoContent},
    },
    async handler({scope}, reply) {
      await deleteSession(scope.db, scope.viewer.tokenHash);
      reply.code(204);
    },
  });

  app.get('/me', {
    schema: {summary: 'Returns the viewer’s account', response: {200: Account}},
    handler: ({scope}) => fetchAccount(scope, scope.viewer.id),
  });

  app.patch('/me', {
    schema: {
      summary: 'Sets up or edits the viewer’s profile',
      body: ProfileChanges,
      response: {200: Account},
    },
    async handler({scope, body}) {
      await updateProfile(scope.db, scope.viewer.id, body);
      return fetchAccount(scope, scope.viewer.id);
    },
  });

  app.get('/me/handle-availability', {
    schema: {
      summary: 'Checks whether the viewer may take a handle',
      querystring: Type.Object({handle: Type.String({maxLength: 100})}),
      response: {
        200: Type.Object({
          isAvailable: Type.Boolean(),
          reason: Nullable(Type.String()),
        }),
      },
    },
    async handler({scope: {db, viewer}, query}) {
      const handle = normalizeHandle(query.handle);
      const reason = await checkHandleAvailability(db, viewer.id, handle);
      return {isAvailable: !reason, reason};
    },
  });

  app.put('/me/push-token', {
    schema: {
      summary: 'Registers this device for pushes',
      body: Type.Object({token: Type.String({minLength: 1, maxLength: 512})}),
      response: {204: NoContent},
    },
    async handler({scope, body}, reply) {
      await setPushToken(scope.db, scope.viewer.tokenHash, body.token);
      reply.code(204);
    },
  });
}
