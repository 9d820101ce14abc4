const { concurrently } = require('concurrently');

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const host = process.env.LAN_ADDRESS ?? '127.0.0.1';
const apiUrl = `http://${host}:${process.env.PORT ?? 4000}`;

const expoEnvironment = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
  EXPO_PUBLIC_API_URL: apiUrl,
  // Without a Mapbox token, the dev server draws the base map.
  ...(!process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN && {
    EXPO_PUBLIC_MAPBOX_API_URL: `${apiUrl}/dev/mapbox`,
  }),
};

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro for phones  http://${host}:${METRO_PORT}
  API               ${apiUrl}
  Dev controls      ${apiUrl}/dev
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'node dev/main.js', cwd: 'server' },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan', 'magenta'] },
);

result.catch(() => {
  process.exitCode = 1;
});
