import {PAGE_SIZE} from '@spritzfolk/rules/posts';

import {inlineNumber, raw, sql} from './database.js';
import {Type} from './schemas.js';

// When the viewer may not see some rows, larger batches refill the page.
const REFILL_BATCH_SIZE = 100;
const MAX_BATCHES_PER_PAGE = 10;

export const CursorQuery = Type.Object({
  cursor: Type.Optional(Type.String({pattern: '^(\\d{1,13}_\\d{1,18})?$'})),
});

function encodeCursor({timeMs, id}) {
  return `${timeMs}_${id}`;
}

function decodeCursor(cursor) {
  const [timeMs, id] = cursor.split('_');
  return {timeMs: Number(timeMs), id};
}

/**
 * Limits `source`, a query with `id` and `created_at` columns, to one batch.
 * @param range `{afterKey, limit}`, as `loadPage` passes it to `findKeys`.
 */
export function selectKeyRange(source, {afterKey, limit}, order = 'desc') {
  const isDescending = order === 'desc';
  const {timeMs, id} = afterKey ?? {
    timeMs: isDescending ? Infinity : -Infinity,
    id: 0,
  };
  return sql`
    select source.*, round(date_part('epoch', created_at) * 1000) as "timeMs"
    from (${source}) source
    where (created_at, id) ${raw(isDescending ? '<' : '>')}
      (to_timestamp(${timeMs / 1000}), ${id}::bigint)
    order by created_at ${raw(order)}, id ${raw(order)}
    limit ${inlineNumber(limit)}
  `;
}

/**
 * Builds one `{items, nextCursor}` page by keyset pagination.
 * @param findKeys `range => [{id, timeMs}]`, in list order.
 * @param fetchItems `ids => items`, in order, without those the viewer may not see.
 */
export async function loadPage({cursor, findKeys, fetchItems}) {
  const items = [];
  let afterKey = cursor ? decodeCursor(cursor) : null;

  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_PAGE; batchIndex++) {
    const batchSize = batchIndex === 0 ? PAGE_SIZE : REFILL_BATCH_SIZE;
    // The extra key shows whether the list goes on.
    const keys = await findKeys({afterKey, limit: batchSize + 1});
    const batchIds = keys.slice(0, batchSize).map(key => key.id);
    const batchItems = await fetchItems(batchIds);
    items.push(...batchItems.slice(0, PAGE_SIZE - items.length));

    const isFull = items.length === PAGE_SIZE;
    const lastId = isFull ? items.at(-1).id : batchIds.at(-1);
    if (lastId === keys.at(-1)?.id) {
      return {items, nextCursor: null};
    }
    afterKey = keys.find(key => key.id === lastId);
    if (isFull) {
      break;
    }
  }
  return {items, nextCursor: encodeCursor(afterKey)};
}

/** `loadPage` for a list whose keys come from the one query `source`. */
export function loadQueryPage(scope, {source, order, cursor, fetchItems}) {
  return loadPage({
    cursor,
    findKeys: range => scope.db.queryRows(selectKeyRange(source, range, order)),
    fetchItems: ids => fetchItems(scope, ids),
  });
}

export function sortByIds(rows, ids) {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => rowsById.get(id) ?? []);
}
