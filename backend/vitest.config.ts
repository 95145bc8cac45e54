import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    // Each file has its own server and database, so files can share the loaded modules.
    isolate: false,
    globalSetup: 'tests/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
