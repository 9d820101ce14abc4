import knex from 'knex';
import { camelCase, memoize } from 'lodash-es';
import pg from 'pg';
import { OperatorError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 5000;

// A calendar date stays a YYYY-MM-DD string; a Date would shift with the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// Counts and sequence numbers stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const toPropertyName = memoize(camelCase);
const toSqlName = memoize((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

function convertRow(row) {
  if (row?.constructor !== Object) return row;
  const convertedRow = {};
  for (const name in row) convertedRow[toPropertyName(name)] = row[name];
  return convertedRow;
}

async function assertReachable(connection) {
  try {
    const client = new pg.Client(connection);
    await client.connect();
    await client.end();
  } catch (error) {
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.',
      { cause: error },
    );
  }
}

/**
 * Returns a Knex instance whose query builder takes and returns camelCase names.
 * The SQL text and the `rows` of `database.raw()` stay in snake_case, and `pluck()` works only on
 * one-word columns.
 */
export async function connectDatabase(databaseUrl, logger = console) {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
  await assertReachable(connection);

  return knex({
    client: 'pg',
    connection,
    pool: { min: 0, max: 10 },
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
    // Keeps bound values, which can be tokens or users' text, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (name, quoteIdentifier) => quoteIdentifier(toSqlName(name)),
    postProcessResponse: (result) =>
      Array.isArray(result) ? result.map(convertRow) : convertRow(result),
  });
}

/** Calls `runQueries(database)` on a connection pool that is closed afterwards. */
export async function withDatabase(databaseUrl, runQueries) {
  const database = await connectDatabase(databaseUrl);
  try {
    return await runQueries(database);
  } finally {
    await database.destroy();
  }
}
