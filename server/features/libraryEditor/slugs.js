import {tokenizeName} from '@spritzfolk/rules/nameTokens';

const MAX_SLUG_LENGTH = 60;

/** Ids are ASCII, so a name wholly in another script gets `fallback`. */
export function buildSlug(name, fallback) {
  const tokens = tokenizeName(name).filter(token => /^[a-z\d]+$/.test(token));
  return tokens.join('-').slice(0, MAX_SLUG_LENGTH) || fallback;
}

/** Returns `baseId`, or `baseId-2` and so on when one of `rows` has it. */
export function findUnusedId(baseId, rows) {
  const usedIds = new Set(rows.map(row => row.id));
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix++) {
    id = `${baseId}-${suffix}`;
  }
  return id;
}
