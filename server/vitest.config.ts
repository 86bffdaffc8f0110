import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,tests}/**/*.test.ts'],
    globalSetup: './tests/support/global-setup.ts',
    // Each test has its own store, so files can share loaded modules and one pool per worker.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
