/**
 * Runs `compute(object)` once per object. Catalogs and their entries are
 * immutable, so what is derived from one never goes stale.
 */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return object => {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}
