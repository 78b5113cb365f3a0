import {
  estimateValue,
  isOwned,
  VALUE_HISTORY_DAYS,
} from '@spritzfolk/rules/bottles';
import {sumMoney} from '@spritzfolk/rules/money';
import {formatLocalDate} from '@spritzfolk/rules/wears';
import {subDays} from 'date-fns/subDays';

import {sql} from '../../server/core/database.js';
import {
  addBottles,
  addPrivateFragrance,
  buildWrite,
  sendWrites,
} from '../server/vaultClient.js';

const CONTAINERS = [
  {format: 'bottle', sizeMl: 100},
  {format: 'bottle', sizeMl: 50},
  {format: 'bottle', sizeMl: 100},
  {format: 'decant', sizeMl: 10},
  {format: 'bottle', sizeMl: 75},
  {format: 'bottle', sizeMl: 50},
  {format: 'sample', sizeMl: 2},
];
const FILL_LEVELS = [80, 12, 55, 70, 95, 40, 100, 65, 30, 85, 60];
const WEAR_NOTES = [
  '',
  '',
  'Office, three sprays.',
  '',
  '',
  'Lasted all day.',
  '',
];
const UNOWNED_STATUSES = [
  'wishlist',
  'finished',
  'wishlist',
  'sold',
  'givenAway',
];
const DAYS_BETWEEN_PURCHASES = 6;
const WEAR_HISTORY_DAYS = 365;
const FILL_PCT_PER_WEAR = 1;

function pickCyclic(values, index) {
  return values[index % values.length];
}

/** The best-known fragrances, in an order that mixes the houses. */
function listFragrances(db, count) {
  return db.queryRows(sql`
    select id, retail_price_per_ml as "retailPricePerMl" from fragrances
    where kind = 'fragrance' order by popularity desc, md5(id) limit ${count}
  `);
}

function computeAgeDays(bottleIndex) {
  return (bottleIndex + 1) * DAYS_BETWEEN_PURCHASES;
}

function buildBottle(fragrance, index, status) {
  const container = pickCyclic(CONTAINERS, index);
  const isWish = status === 'wishlist';
  const salePrice = fragrance.retailPricePerMl * container.sizeMl * 0.85;
  return {
    ...container,
    fragranceId: fragrance.id,
    status,
    fillPct: isWish ? 100 : pickCyclic(FILL_LEVELS, index),
    purchasePrice: isWish || !salePrice ? null : Math.ceil(salePrice),
    isFavorite: index % 4 === 1 && container.format === 'bottle',
    notes: index % 5 === 1 ? 'A blind buy that worked out.' : '',
    createdAt: subDays(new Date(), computeAgeDays(index)).toISOString(),
  };
}

/** Favourites come round every few days and the rest every few months. */
function buildWears(bottle, index) {
  const intervalDays = bottle.isFavorite ? 3 + (index % 23) : 70 + index;
  const ageDays = Math.min(computeAgeDays(index), WEAR_HISTORY_DAYS);
  const wears = [];
  let daysAgo = 1 + ((index * 2) % intervalDays);
  while (daysAgo < ageDays) {
    wears.push({
      bottleId: bottle.id,
      date: formatLocalDate(subDays(new Date(), daysAgo)),
      note: pickCyclic(WEAR_NOTES, index + wears.length),
    });
    daysAgo += Math.ceil(intervalDays * pickCyclic([0.3, 1, 2], wears.length));
  }
  return wears;
}

/** Works back from today by undoing later purchases and wears. */
function computePastTotal(date, {bottles, wears, fragrances}) {
  const values = bottles
    .filter(bottle => isOwned(bottle) && bottle.createdAt.slice(0, 10) <= date)
    .map(({id, fragranceId, sizeMl, fillPct}) => {
      const laterWears = wears.filter(
        wear => wear.bottleId === id && wear.date > date,
      );
      return estimateValue(
        {sizeMl, fillPct: fillPct + laterWears.length * FILL_PCT_PER_WEAR},
        fragrances.find(fragrance => fragrance.id === fragranceId),
      );
    });
  return sumMoney(values.filter(value => value !== null));
}

async function seedSnapshots(db, member, vault) {
  for (let daysAgo = 1; daysAgo < VALUE_HISTORY_DAYS; daysAgo++) {
    const date = formatLocalDate(subDays(new Date(), daysAgo));
    await db.execute(sql`
      insert into value_snapshots (owner_id, date, total_value)
      values (${member.id}, ${date}, ${computePastTotal(date, vault)})
      on conflict do nothing
    `);
  }
}

/** The fragrances after the first `ownedCount` are wished for or gone. */
async function seedVault(db, member, fragrances, ownedCount) {
  const bottles = await addBottles(
    member,
    fragrances.map((fragrance, index) =>
      buildBottle(
        fragrance,
        index,
        index < ownedCount ? 'owned' : pickCyclic(UNOWNED_STATUSES, index),
      ),
    ),
  );
  const wears = bottles.flatMap((bottle, index) =>
    bottle.status === 'wishlist' ? [] : buildWears(bottle, index),
  );
  await sendWrites(
    member,
    wears.map(wear => buildWrite('wears', wear)),
  );
  await seedSnapshots(db, member, {bottles, wears, fragrances});
}

/** @param members API clients by handle. */
export async function seedVaults(db, members) {
  const {sample_collector: collector, sample_newcomer: newcomer} = members;
  const fragrances = await listFragrances(db, 154);
  const privateFragrance = await addPrivateFragrance(collector, {
    accords: ['oud', 'rose'],
  });
  await seedVault(
    db,
    collector,
    fragrances.toSpliced(9, 0, privateFragrance),
    140,
  );
  await seedVault(db, newcomer, fragrances.slice(0, 6), 4);
}
