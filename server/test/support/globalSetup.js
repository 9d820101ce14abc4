import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdministration.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { runCommand } from '../../src/runCommand.js';

/** Migrates one template database, which each test file copies. */
export default async function setUpTemplateDatabase(project) {
  let templateDatabaseUrl;
  await runCommand(async () => {
    templateDatabaseUrl = await createTemporaryDatabase();
    await migrateDatabase(templateDatabaseUrl);
  });
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
