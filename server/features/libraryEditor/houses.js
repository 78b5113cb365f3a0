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
