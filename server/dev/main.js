import { allowInsecureRequests, enableNonRepudiationChecks } from 'openid-client';
import pinoPretty from 'pino-pretty';
import { createOidcIdentityProvider } from '../src/adapters/oidcIdentityProvider.js';
import { readConfig } from '../src/config.js';
import { createServices } from '../src/createServices.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { runCommand } from '../src/runCommand.js';
import { startProcess } from '../src/startProcess.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databaseAdministration.js';
import { createDevRouter } from './devRouter.js';
import { createFakeAdapters } from './fakes/fakeAdapters.js';
import { createFakeClock } from './fakes/fakeClock.js';
import { seedDatabase } from './seed/seedDatabase.js';

function readDevConfig() {
  const host = process.env.LAN_ADDRESS ?? '127.0.0.1';
  const publicUrl = `http://${host}:${process.env.PORT ?? 4000}`;
  const config = readConfig({
    LOG_LEVEL: 'warn',
    PHOTO_DIRECTORY: 'storage/dev-photos',
    SUPPORT_EMAIL: 'support@pitchlight.example',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    HOST: host,
    OIDC_ISSUER_URL: `${publicUrl}/dev/oidc`,
  });
  return { ...config, publicUrl };
}

await runCommand(async () => {
  const config = readDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const database = await connectDatabase(config.databaseUrl);
  const clock = createFakeClock();
  const dependencies = {
    config,
    database,
    clock,
    logger: createLogger(config.logLevel, pinoPretty()),
    identityProvider: createOidcIdentityProvider({
      ...config.oidc,
      discoveryOptions: { execute: [allowInsecureRequests, enableNonRepudiationChecks] },
    }),
    ...createFakeAdapters({ database, clock }),
  };

  await seedDatabase(createServices(dependencies));
  await startProcess({ ...dependencies, createExtraRouter: createDevRouter });
  console.log(`API:          ${config.publicUrl}`);
  console.log(`Dev controls: ${config.publicUrl}/dev`);
});
