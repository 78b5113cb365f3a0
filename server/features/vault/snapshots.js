import {VALUE_HISTORY_DAYS} from '@spritzfolk/rules/bottles';

import {inlineNumber, sql} from '../../core/database.js';

const TODAY = sql`(now() at time zone 'utc')::date`;
const FIRST_CHARTED_DAY = sql`${TODAY} - ${inlineNumber(VALUE_HISTORY_DAYS - 1)}`;

/**
 * Stores today's total for every Vault, with or without Pro. Each bottle is
 * rounded before the sum, as in `estimateValue`.
 */
export function recordValueSnapshots(db) {
  return db.execute(sql`
    insert into value_snapshots (owner_id, date, total_value)
    select v.owner_id, ${TODAY}, coalesce(sum(round(
      coalesce(f.retail_price_per_ml, p.retail_price_per_ml)
        * b.size_ml * b.fill_pct * 0.01,
      2
    )), 0)
    from vaults v
    left join owned_bottles b on b.owner_id = v.owner_id
    left join fragrances f on f.id = b.fragrance_id
    left join private_fragrances p
      on p.owner_id = b.owner_id and p.id::text = b.fragrance_id
    group by v.owner_id
    on conflict (owner_id, date) do update set total_value = excluded.total_value
    where value_snapshots.total_value <> excluded.total_value
  `);
}

export function deleteExpiredSnapshots(db) {
  return db.execute(sql`
    delete from value_snapshots where date < ${FIRST_CHARTED_DAY}
  `);
}

export function listValueSnapshots({db, viewer}) {
  return db.queryRows(sql`
    select date, total_value as "totalValue" from value_snapshots
    where owner_id = ${viewer.id} and date >= ${FIRST_CHARTED_DAY}
    order by date
  `);
}
