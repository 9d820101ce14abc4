const { execFileSync } = require('node:child_process');
const path = require('node:path');

const outputDirectory = path.resolve(__dirname, '../dist/preview');

// Builds the preview that the Playwright tests open. They map localhost:4000 to their own server.
execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
    __dirname,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'http://localhost:4000',
      EXPO_PUBLIC_MAPBOX_API_URL: 'http://localhost:4000/dev/mapbox',
    },
  },
);
console.log(`Exported the preview to ${outputDirectory}`);
