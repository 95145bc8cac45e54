import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/resilience/faultRun.ts'],
    disableConsoleIntercept: true,
    testTimeout: 300_000,
    hookTimeout: 600_000,
  },
});
