import {sql} from '../../core/database.js';
import {Type} from '../../core/schemas.js';

export default async function registerHealthRoutes(app) {
  app.get('/health', {
    config: {access: 'public'},
    schema: {
      summary: 'Answers 200 when the server can reach its database',
      response: {200: Type.Object({status: Type.String()})},
    },
    async handler() {
      await app.db.execute(sql`select 1`);
      return {status: 'ok'};
    },
  });
}
