import {fetchAccount} from '../accounts/accounts.js';
import {Account} from '../accounts/schemas.js';
import {deleteAccount} from './deletion.js';

export default async function registerAccountDeletionRoutes(app) {
  app.delete('/me', {
    schema: {
      summary: 'Deletes the viewer’s account, and returns it as it was',
      response: {200: Account},
    },
    async handler({scope}) {
      const account = await fetchAccount(scope, scope.viewer.id);
      await deleteAccount(scope.db, account);
      return account;
    },
  });
}
