import {
  addBottles,
  buildWrite,
  sendWrites,
} from '../../dev/server/vaultClient.js';

export * from '../../dev/server/vaultClient.js';

export async function addBottle(member, fields = {}) {
  const [bottle] = await addBottles(member, [fields]);
  return bottle;
}

export function fillVault(member, bottleCount) {
  return addBottles(member, Array(bottleCount).fill({}));
}

/** `fields` may include the write's `updatedAt`. */
export async function updateBottle(member, id, fields) {
  const write = buildWrite('bottles', {id, ...fields});
  const [bottle] = await sendWrites(member, [write]);
  return bottle;
}

export function addWears(member, bottleId, dates, fields) {
  const writes = dates.map(date =>
    buildWrite('wears', {bottleId, date, note: '', ...fields}),
  );
  return sendWrites(member, writes);
}

/** Follows every page of changes. Deleted records are included. */
export async function pullVault(member, sinceRevision = 0) {
  const pages = [];
  do {
    const revision = pages.at(-1)?.revision ?? sinceRevision;
    pages.push(await member.get(`/vault/changes?sinceRevision=${revision}`));
  } while (pages.at(-1).hasMore);
  return {
    bottles: pages.flatMap(page => page.bottles),
    wears: pages.flatMap(page => page.wears),
    privateFragrances: pages.flatMap(page => page.privateFragrances),
    fragrances: pages.flatMap(page => page.fragrances),
    revision: pages.at(-1).revision,
  };
}
