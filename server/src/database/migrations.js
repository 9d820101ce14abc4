import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { noop } from 'lodash-es';
import { OperatorError } from '../errors.js';
import { withDatabase } from './connection.js';

const directory = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Migrates the job queue's schema and ours. Returns the names of our applied migrations. */
export async function migrateDatabase(databaseUrl) {
  return withDatabase(databaseUrl, async (database) => {
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => noop) });
    const [, migrationNames] = await database.migrate.latest({ directory });
    return migrationNames;
  });
}

export async function assertMigrated(database) {
  const [, pendingMigrations] = await database.migrate.list({ directory });
  if (pendingMigrations.length > 0) {
    throw new OperatorError(
      `The database has ${pendingMigrations.length} pending migrations. Run "npm run migrate".`,
    );
  }
}
