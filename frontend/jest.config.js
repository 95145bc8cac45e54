/** Acceptance and native adapter tests run under both platform presets; all others run once. */
const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    globalSetup: '<rootDir>/tests/support/server/globalSetup.ts',
    globalTeardown: '<rootDir>/tests/support/server/globalTeardown.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    // The React Native build of axios needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
  };
}

module.exports = {
  // The default, one less than the core count, gives a 2-core machine a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Jest keeps the modules of finished test files in memory, which slows a worker down.
  workerIdleMemoryLimit: '1200MB',
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/tests/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/tests/{acceptance,device}/**/*.test.ts?(x)']),
  ],
};
