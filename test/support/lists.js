/** The ids on the first page of a list route. */
export async function listIds(member, path) {
  const {items} = await member.get(path);
  return items.map(item => item.id);
}

/** Follows `nextCursor` to the end, and returns each page's items. */
export async function listPages(member, path, cursor) {
  const {items, nextCursor} = await member.get(
    cursor ? `${path}?cursor=${cursor}` : path,
  );
  return nextCursor
    ? [items, ...(await listPages(member, path, nextCursor))]
    : [items];
}
