import {randomUUID} from 'node:crypto';

import {BOTTLE_DEFAULTS} from '@spritzfolk/rules/bottles';
import {PRIVATE_FRAGRANCE_DEFAULTS} from '@spritzfolk/rules/privateFragrances';
import {MAX_WRITES_PER_REQUEST} from '@spritzfolk/rules/vaultWrites';

export function buildWrite(
  collection,
  {id: recordId = randomUUID(), updatedAt = Date.now(), ...fields},
) {
  return {id: randomUUID(), collection, recordId, fields, updatedAt};
}

export function buildNewBottleWrite(fields) {
  return buildWrite('bottles', {
    ...BOTTLE_DEFAULTS,
    fragranceId: 'creed-aventus-edp',
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

/** Resolves to the written records, or rejects with the first rejection. */
export async function sendWrites(member, writes) {
  const records = [];
  for (let start = 0; start < writes.length; start += MAX_WRITES_PER_REQUEST) {
    const {rejections, bottles, wears, privateFragrances} = await member.post(
      '/vault/writes',
      {writes: writes.slice(start, start + MAX_WRITES_PER_REQUEST)},
    );
    if (rejections.length > 0) {
      throw Object.assign(new Error(), rejections[0]);
    }
    records.push(...bottles, ...wears, ...privateFragrances);
  }
  return records;
}

/** The bottles are created a millisecond apart, the first being the oldest. */
export function addBottles(member, bottles) {
  const startTime = Date.now() - bottles.length + 1;
  const writes = bottles.map((fields, index) =>
    buildNewBottleWrite({
      createdAt: new Date(startTime + index).toISOString(),
      ...fields,
    }),
  );
  return sendWrites(member, writes);
}

export async function addPrivateFragrance(member, fields) {
  const [fragrance] = await sendWrites(member, [
    buildWrite('privateFragrances', {
      ...PRIVATE_FRAGRANCE_DEFAULTS,
      name: 'Market Stall Oud',
      house: 'Unlabelled',
      ...fields,
    }),
  ]);
  return fragrance;
}
