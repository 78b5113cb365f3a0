import {requireConfigured} from '../../core/providers.js';
import {Nullable, Type} from '../../core/schemas.js';
import {fetchAccount} from '../accounts/accounts.js';
import {Session} from '../accounts/schemas.js';
import {createSession} from '../accounts/sessions.js';
import {createAppleClient} from './appleClient.js';
import {linkAppleIdentity, suggestDisplayName} from './identities.js';

export default async function registerAppleSignInRoutes(app) {
  const {settings} = app;
  const appleClient = settings.appleSignIn && createAppleClient(settings);

  app.post('/auth/apple', {
    config: {access: 'public'},
    schema: {
      summary: 'Signs in with Apple, creating the account on first use',
      body: Type.Object({
        identityToken: Type.String({maxLength: 8000}),
        authorizationCode: Type.String({minLength: 1, maxLength: 1000}),
        nonce: Type.String({minLength: 1, maxLength: 1000}),
        fullName: Type.Optional(Nullable(Type.String({maxLength: 1000}))),
      }),
      response: {200: Session},
    },
    async handler({scope, body}) {
      const {redeemCredential} = requireConfigured(
        appleClient,
        'Sign in with Apple',
      );
      const userId = await linkAppleIdentity(
        scope.db,
        await redeemCredential(body),
      );
      await suggestDisplayName(scope.db, userId, body.fullName);
      const token = await createSession(scope.db, userId);
      return {token, user: await fetchAccount(scope, userId)};
    },
  });
}
