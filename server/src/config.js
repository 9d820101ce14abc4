import { availableParallelism } from 'node:os';
import { cleanEnv, email, host, num, port, str, url } from 'envalid';

/** Compression, image encoding and often PostgreSQL need cores too. */
const DEFAULT_PROCESS_COUNT = availableParallelism() >= 4 ? 2 : 1;

/** Validates the environment and exits with a list of the invalid variables. */
export function readConfig(environment = process.env) {
  const variables = cleanEnv(environment, {
    DATABASE_URL: str({ desc: 'PostgreSQL address, such as postgres://user:password@host/name' }),
    HOST: host({ default: '0.0.0.0' }),
    PORT: port({ default: 4000 }),
    PROCESS_COUNT: num({ default: DEFAULT_PROCESS_COUNT }),
    LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
    TRUSTED_PROXY_COUNT: num({ default: 0 }),
    WRITE_REQUESTS_PER_MINUTE: num({ default: 240 }),
    PHOTO_DIRECTORY: str({ default: 'storage/photos' }),
    SUPPORT_EMAIL: email({ default: undefined }),
    OIDC_ISSUER_URL: url({ default: undefined }),
    OIDC_CLIENT_ID: str({ default: 'pitchlight' }),
    OIDC_CLIENT_SECRET: str({ default: undefined }),
    WINDY_API_URL: url({ default: 'https://api.windy.com/api/point-forecast/v2' }),
    WINDY_API_KEY: str({ default: undefined }),
    WINDY_DAILY_REQUEST_LIMIT: num({ default: 10_000 }),
    PUSH_GATEWAY_URL: url({ default: undefined }),
    IOS_BUNDLE_IDENTIFIER: str({ default: 'app.pitchlight' }),
    BOOKING_FEED_ALLOWED_ADDRESSES: str({ default: '' }),
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    processCount: variables.PROCESS_COUNT,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    writeRequestsPerMinute: variables.WRITE_REQUESTS_PER_MINUTE,
    photoDirectory: variables.PHOTO_DIRECTORY,
    supportEmail: variables.SUPPORT_EMAIL,
    oidc: {
      issuerUrl: variables.OIDC_ISSUER_URL,
      clientId: variables.OIDC_CLIENT_ID,
      clientSecret: variables.OIDC_CLIENT_SECRET,
    },
    windy: {
      apiUrl: variables.WINDY_API_URL,
      apiKey: variables.WINDY_API_KEY,
      dailyRequestLimit: variables.WINDY_DAILY_REQUEST_LIMIT,
    },
    push: {
      gatewayUrl: variables.PUSH_GATEWAY_URL,
      iosBundleIdentifier: variables.IOS_BUNDLE_IDENTIFIER,
    },
    bookingFeeds: {
      allowedAddresses: variables.BOOKING_FEED_ALLOWED_ADDRESSES.split(/[\s,]+/).filter(Boolean),
    },
  };
}
