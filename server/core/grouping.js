/** Maps each key of `listKeys(item)`, except a blank one, to the items that have it. */
export function groupByKeys(items, listKeys) {
  const groups = new Map();
  for (const item of items) {
    for (const key of new Set(listKeys(item).filter(Boolean))) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(item);
    }
  }
  return groups;
}
