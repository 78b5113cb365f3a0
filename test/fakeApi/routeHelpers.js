import {PAGE_SIZE} from '@spritzfolk/rules/posts';

/** Registers a paged GET route over all the items that `listItems(request)` returns. */
export function registerList(app, url, listItems) {
  app.get(url, request => {
    const items = listItems(request);
    const start = Number(request.query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      items: items.slice(start, end),
      nextCursor: end < items.length ? String(end) : null,
    };
  });
}

/** Registers PUT and DELETE routes that add and remove the viewer in a set. */
export function registerToggle(app, url, getUserIds, onAdded) {
  app.route({
    method: ['PUT', 'DELETE'],
    url,
    handler(request, reply) {
      const userIds = getUserIds(request);
      if (request.method === 'DELETE') {
        userIds.delete(request.viewer.id);
      } else if (!userIds.has(request.viewer.id)) {
        userIds.add(request.viewer.id);
        onAdded?.(request);
      }
      reply.code(204).send();
    },
  });
}
