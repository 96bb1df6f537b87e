// Tests compare formatted times with literal values.
process.env.TZ = 'UTC';

const PLATFORM_TEST_PATTERNS = ['/tests/.+\\.test\\.tsx$', '/tests/(device|hooks)/.+\\.test\\.ts$'];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  clearMocks: true,
};

/** Code that imports no React Native module behaves the same on both platforms, so it runs once. */
const nodeProject = {
  ...commonConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testRegex: '/tests/.+\\.test\\.ts$',
  testPathIgnorePatterns: PLATFORM_TEST_PATTERNS,
  // babel-preset-expo replaces `process.env.EXPO_PUBLIC_…` with an import of this ES module.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/env)'],
};

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: null,
    testRegex: PLATFORM_TEST_PATTERNS,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      // The worklets Babel plugin cannot process the precompiled build of this module.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // With an empty cache, the first screen test of a file also transforms every route.
  testTimeout: 60_000,
};
