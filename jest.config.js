const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'immer',
  'kdbush',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/deviceMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/testHooks.js'],
  };
}

// A zone far from Asia/Seoul exposes any date that depends on the phone's time zone.
process.env.TZ = 'America/Los_Angeles';

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
