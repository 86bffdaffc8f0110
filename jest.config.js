const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

const TIMER_APIS = [
  'Date',
  'hrtime',
  'performance',
  'nextTick',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The React Native build of axios needs XMLHttpRequest; the Node build makes real requests.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [
    packagePattern.replace('|expo|', '|expo|@shopify/flash-list|'),
    ...otherPatterns,
  ],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/setup/nativeMocks.ts',
    '<rootDir>/tests/support/setup/failOnConsoleError.ts',
    '<rootDir>/tests/support/setup/configureTestingLibrary.ts',
  ],
};

function createAcceptanceProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: [
      ...commonOptions.setupFilesAfterEnv,
      '<rootDir>/tests/support/setup/disableKeepAlive.ts',
      '<rootDir>/tests/support/setup/retryInCi.ts',
    ],
    globalSetup: '<rootDir>/tests/support/setup/startServer.ts',
    globalTeardown: '<rootDir>/tests/support/setup/stopServer.ts',
    // `renderRouter` enables fake timers, under which real requests never complete.
    fakeTimers: { doNotFake: TIMER_APIS },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    },
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
  ],
};
