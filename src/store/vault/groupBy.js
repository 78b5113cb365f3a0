/** As `Map.groupBy`, which Hermes lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach((item, index) => {
    const key = getKey(item, index);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  });
  return groups;
}
