import cluster from 'node:cluster';
import { createFeedBookingSource } from './adapters/bookingSource/feedBookingSource.js';
import { createGatewayPushSender } from './adapters/gatewayPushSender.js';
import { createOidcIdentityProvider } from './adapters/oidcIdentityProvider.js';
import { systemClock } from './adapters/systemClock.js';
import { createWindyClient } from './adapters/windyClient.js';
import { forkProcesses } from './cluster.js';
import { readConfig } from './config.js';
import { connectDatabase } from './database/connection.js';
import { assertMigrated } from './database/migrations.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startProcess } from './startProcess.js';

function logMissingSettings(config, logger) {
  if (!config.oidc.issuerUrl) logger.warn('OIDC_ISSUER_URL is not set: sign-in is unavailable');
  if (!config.windy.apiKey) logger.warn('WINDY_API_KEY is not set: forecasts are unavailable');
  if (!config.push.gatewayUrl) logger.warn('PUSH_GATEWAY_URL is not set: no push is delivered');
}

await runCommand(async () => {
  const config = readConfig();
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl, logger);

  if (cluster.isPrimary) {
    await assertMigrated(database);
    logMissingSettings(config, logger);
    if (config.processCount > 1) {
      await database.destroy();
      forkProcesses(config.processCount);
      return;
    }
  }

  const clock = systemClock;
  await startProcess({
    config,
    logger,
    database,
    clock,
    identityProvider: createOidcIdentityProvider(config.oidc),
    windyClient: createWindyClient(config.windy),
    pushSender: createGatewayPushSender(config.push),
    bookingSource: createFeedBookingSource({ ...config.bookingFeeds, database, clock, logger }),
  });
});
