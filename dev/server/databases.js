import {randomUUID} from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/spritzfolk_dev';
const DATABASE_DOES_NOT_EXIST = '3D000';

export const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeStatement(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function executeAsAdministrator(statement) {
  return executeStatement(
    replaceDatabaseName(DATABASE_URL, 'postgres'),
    statement,
  );
}

function createDatabase(databaseName) {
  return executeAsAdministrator(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

export async function createDevDatabaseIfMissing() {
  try {
    await executeStatement(DATABASE_URL, 'select 1');
  } catch (error) {
    if (error.code !== DATABASE_DOES_NOT_EXIST) {
      throw error;
    }
    await createDatabase(new pg.Client(DATABASE_URL).database);
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const name = `spritzfolk_temp_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name);
  return {
    url: replaceDatabaseName(DATABASE_URL, name),
    drop: () => executeAsAdministrator(`drop database ${name}`),
  };
}
