import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { withDatabase } from '../src/database/connection.js';

const UNDEFINED_DATABASE_CODE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/pitchlight_dev`;

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function runMaintenanceQuery(databaseUrl, sql, bindings) {
  return withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (database) =>
    database.raw(sql, bindings),
  );
}

async function createDatabase(databaseUrl, templateName = 'template1') {
  await runMaintenanceQuery(databaseUrl, 'create database ?? template ??', [
    getDatabaseName(databaseUrl),
    templateName,
  ]);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await withDatabase(databaseUrl, (database) => database.raw('select 1'));
  } catch (error) {
    if (error.cause?.code !== UNDEFINED_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates a database beside the dev database, empty or as a copy of `templateUrl`. Returns its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseName = `pitchlight_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);
  await createDatabase(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  await runMaintenanceQuery(databaseUrl, 'drop database ?? with (force)', [
    getDatabaseName(databaseUrl),
  ]);
}
