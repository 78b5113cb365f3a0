import {IdParams, NoContent} from './schemas.js';

/**
 * Registers an idempotent PUT and DELETE pair on a `url` with an `:id`.
 * `enable` and `disable` are called with `(scope, id)`.
 */
export function registerToggleRoutes(app, url, {name, enable, disable}) {
  const operations = [
    {method: 'PUT', summary: `Adds the viewer’s ${name}`, apply: enable},
    {method: 'DELETE', summary: `Removes the viewer’s ${name}`, apply: disable},
  ];
  for (const {method, summary, apply} of operations) {
    app.route({
      method,
      url,
      config: {access: 'profile'},
      schema: {summary, params: IdParams, response: {204: NoContent}},
      async handler({scope, params}, reply) {
        await apply(scope, params.id);
        reply.code(204);
      },
    });
  }
}
