import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { groupBy } from 'lodash-es';
import { systemClock as clock } from '../src/adapters/systemClock.js';
import { readConfig } from '../src/config.js';
import { withDatabase } from '../src/database/connection.js';
import { assertMigrated } from '../src/database/migrations.js';
import { OperatorError } from '../src/errors.js';
import { createCampsiteService } from '../src/modules/campsites/campsiteService.js';
import { parseGoCampingFile } from '../src/modules/campsites/goCampingFile.js';
import { runCommand } from '../src/runCommand.js';

async function readRecords(filePath) {
  try {
    // npm runs scripts in the package directory; INIT_CWD is where the operator typed the command.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
    const records = parseGoCampingFile(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    if (records.length === 0) console.warn(`${filePath} is an empty page: it has no campsites.`);
    return records;
  } catch (error) {
    throw new OperatorError(`Cannot import ${filePath}: ${error.message}\nNothing was imported.`);
  }
}

function printResult({ addedCount, updatedCount, unchangedCount, skippedRecords }) {
  console.log(
    `${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged, ` +
      `${skippedRecords.length} skipped`,
  );
  for (const [reason, records] of Object.entries(groupBy(skippedRecords, 'reason'))) {
    console.log(`${records.length} skipped: ${reason}`);
    for (const { sourceId, name } of records) console.log(`  ${sourceId} ${name}`);
  }
}

await runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) throw new OperatorError('Usage: npm run import:campsites -- FILE...');
  const { databaseUrl } = readConfig();
  const records = (await Promise.all(filePaths.map(readRecords))).flat();

  await withDatabase(databaseUrl, async (database) => {
    await assertMigrated(database);
    printResult(await createCampsiteService({ database, clock }).importCampsites(records));
  });
});
