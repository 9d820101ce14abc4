import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // A zone far from Asia/Seoul exposes any rule that depends on the process's time zone.
    env: { TZ: 'America/Los_Angeles' },
    // Each test builds its own server, so files can share a worker's loaded modules.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
