import { readConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { runCommand } from '../src/runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readConfig().databaseUrl);
  for (const migrationName of migrationNames) console.log(`Applied ${migrationName}`);
  console.log('The database is up to date.');
});
