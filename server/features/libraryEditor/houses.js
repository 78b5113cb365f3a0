import {buildNameKey} from '@spritzfolk/rules/libraryEntries';

import {sql} from '../../core/database.js';
import {buildSlug, findUnusedId} from './slugs.js';

/** Matches a house by any spelling of its name or of an alias. */
export async function findOrCreateHouseId(db, houseName) {
  const houses = await db.queryRows(sql`select id, name, aliases from houses`);
  const nameKey = buildNameKey(houseName);
  const isMatch = name => buildNameKey(name) === nameKey;
  const house =
    houses.find(({name}) => isMatch(name)) ??
    houses.find(({aliases}) => aliases.some(isMatch));
  if (house) {
    return house.id;
  }
  const id = findUnusedId(buildSlug(houseName, 'house'), houses);
  await db.execute(
    sql`insert into houses (id, name) values (${id}, ${houseName})`,
  );
  return id;
}

/** Corrects the case, accents or punctuation of a house whose entries are all moderators'. */
export async function respellHouse(db, houseId, houseName) {
  const house = await db.queryRow(sql`
    select name from houses h
    where id = ${houseId} and not exists (
      select from fragrances where house_id = h.id and edited_at is null
    )
  `);
  if (house && buildNameKey(house.name) === buildNameKey(houseName)) {
    await db.execute(
      sql`update houses set name = ${houseName} where id = ${houseId}`,
    );
  }
}
