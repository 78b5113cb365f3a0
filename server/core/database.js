import pg from 'pg';
import sql, {raw} from 'sql-template-tag';

export {raw, sql};

const CONNECT_TIMEOUT_MS = 5000;

const types = new pg.TypeOverrides();
// A date column holds a member's local day, which a Date would shift.
types.setTypeParser(pg.types.builtins.DATE, value => value);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/**
 * Writes a constant into the SQL text. PostgreSQL cannot cache a plan that
 * stops early when its LIMIT is a parameter.
 */
export function inlineNumber(value) {
  return raw(String(Number(value)));
}

const statementNames = new Map();

// A named statement is parsed and planned once per connection.
function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function createQueryMethods(connection) {
  const runQuery = ({text, values}) =>
    connection.query({name: getStatementName(text), text, values});
  return {
    queryRows: async statement => (await runQuery(statement)).rows,
    queryRow: async statement => (await runQuery(statement)).rows[0] ?? null,
    /**
     * As `queryRows`, but faster for many columns, because PostgreSQL sends one
     * JSON value. Cast bigints to text. Timestamps arrive as strings.
     */
    async queryJsonRows(statement) {
      const {rows} = await runQuery(
        sql`select json_agg(row) as json from (${statement}) row`,
      );
      return rows[0].json ?? [];
    },
    /** Resolves to the number of affected rows. */
    execute: async statement => (await runQuery(statement)).rowCount,
  };
}

async function runTransaction(pool, callback) {
  const client = await pool.connect();
  const transaction = {
    ...createQueryMethods(client),
    // A nested call joins the open transaction.
    runTransaction: nestedCallback => nestedCallback(transaction),
  };
  try {
    await client.query('begin');
    const result = await callback(transaction);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

export function createPool(poolOptions, log) {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...poolOptions,
  });
  // An "error" event without a listener would end the process.
  const logDisconnect = err => log.warn({err}, 'database connection lost');
  pool.on('error', logDisconnect);
  pool.on('connect', client => client.on('error', logDisconnect));
  return pool;
}

/** Every method takes an `sql` template, so values are always parameters. */
export function connectDatabase({databaseUrl, databasePoolSize}, log) {
  const pool = createPool(
    {
      connectionString: databaseUrl,
      max: databasePoolSize,
      // JIT compilation costs more than any of these short queries.
      options: '-c jit=off',
      types,
    },
    log,
  );
  return {
    ...createQueryMethods(pool),
    runTransaction: callback => runTransaction(pool, callback),
    close: () => pool.end(),
  };
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator), a
// database that refuses connections, a deadlock victim, and socket errors.
const TRANSIENT_ERROR_CODE =
  /^(08|53|57|55000|40P01|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_)/;
// pg raises these without a code.
const TRANSIENT_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded|is not queryable$/;

export function isTransientDatabaseError(error) {
  return (
    TRANSIENT_ERROR_CODE.test(error.code) ||
    TRANSIENT_ERROR_MESSAGE.test(error.message)
  );
}

/** SQLSTATE class 22: a value that PostgreSQL cannot store, such as U+0000. */
export function isDataException(error) {
  return error instanceof pg.DatabaseError && error.code.startsWith('22');
}

/** The referenced row, such as the viewer's account, was deleted in mid-request. */
export function isForeignKeyViolation(error) {
  return error instanceof pg.DatabaseError && error.code === '23503';
}
