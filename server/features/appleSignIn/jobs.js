import {createAppleClient} from './appleClient.js';
import {REVOKE_APPLE_TOKEN_JOB} from './identities.js';

export default async function registerAppleSignInJobs(app) {
  if (!app.settings.appleSignIn) {
    return;
  }
  const appleClient = createAppleClient(app.settings);
  app.jobs.register({
    name: REVOKE_APPLE_TOKEN_JOB,
    handler: ({refreshToken}) => appleClient.revokeToken(refreshToken),
  });
}
