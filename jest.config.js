const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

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
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    },
  ],
};
