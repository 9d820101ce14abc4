import { createFeedBookingSource } from './adapters/bookingSource/feedBookingSource.js';
import { createGatewayPushSender } from './adapters/gatewayPushSender.js';
import { createOidcIdentityProvider } from './adapters/oidcIdentityProvider.js';
import { systemClock } from './adapters/systemClock.js';
import { createWindyClient } from './adapters/windyClient.js';
import { readConfig } from './config.js';
import { connectDatabase } from './database/connection.js';
import { assertMigrated } from './database/migrations.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startProcess } from './startProcess.js';

await runCommand(async () => {
  const config = readConfig();
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl, logger);
  await assertMigrated(database);

  if (!config.oidc.issuerUrl) logger.warn('OIDC_ISSUER_URL is not set: sign-in is unavailable');
  if (!config.windy.apiKey) logger.warn('WINDY_API_KEY is not set: forecasts are unavailable');
  if (!config.push.gatewayUrl) logger.warn('PUSH_GATEWAY_URL is not set: no push is delivered');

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
