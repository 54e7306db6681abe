import { configDefaults, defineConfig } from 'vitest/config';

// *.test.ts runs in Node. *.test.tsx runs under the iOS and Android presets (app/jest.config.js).
export default defineConfig({
  test: {
    include: ['{core,api,app,dev,test}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'test/journeys/**'],
    setupFiles: ['test/support/vitestSetup.ts'],
    silent: 'passed-only',
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 3,
    // Test files share no module state, and importing the server once per worker is much faster.
    isolate: false,
  },
});
