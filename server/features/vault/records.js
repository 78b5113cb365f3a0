import {COLLECTIONS, listFieldNames} from '@spritzfolk/rules/vaultWrites';

import {raw, sql} from '../../core/database.js';

/** The database's clock, which every server process shares, in milliseconds. */
export const SERVER_TIME = sql`floor(date_part('epoch', clock_timestamp()) * 1000)`;

const DERIVED_FIELD_NAMES = {
  bottles: ['updatedAt'],
  wears: [],
  privateFragrances: ['mergedIntoId'],
};

function convertToSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** A collection's table and columns are its own names in snake case. */
function describeTable(collection) {
  const fields = [
    'id',
    'revision',
    'fieldTimestamps',
    ...listFieldNames(collection),
    ...DERIVED_FIELD_NAMES[collection],
  ].map(name => ({name, column: convertToSnakeCase(name)}));
  const joinFields = format => raw(fields.map(format).join(', '));
  return {
    fields,
    table: raw(convertToSnakeCase(collection)),
    columns: joinFields(({column}) => column),
    aliases: joinFields(({name, column}) => `${column} as "${name}"`),
    assignments: joinFields(({column}) => `${column} = excluded.${column}`),
  };
}

const TABLES = Object.fromEntries(
  COLLECTIONS.map(collection => [collection, describeTable(collection)]),
);

export function findRecords({db, viewer}, collection, condition) {
  const {table, aliases} = TABLES[collection];
  return db.queryRows(sql`
    select ${aliases} from ${table} where owner_id = ${viewer.id} and ${condition}
  `);
}

export async function upsertRecords({db, viewer}, collection, records) {
  if (records.length === 0) {
    return;
  }
  const {fields, table, columns, assignments} = TABLES[collection];
  const rows = records.map(record =>
    Object.fromEntries(fields.map(({name, column}) => [column, record[name]])),
  );
  await db.execute(sql`
    insert into ${table} (owner_id, ${columns})
    select ${viewer.id}, ${columns}
    from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
    on conflict (id, owner_id) do update set ${assignments}
  `);
}

/** The library entries that `bottles` refer to. */
export function listLibraryFragrances(catalog, bottles) {
  const fragranceIds = new Set(bottles.map(bottle => bottle.fragranceId));
  return [...fragranceIds].flatMap(id => catalog.findFragrance(id) ?? []);
}
