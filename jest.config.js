const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  // jest-expo would select uuid's ES module build, which Jest does not transform.
  '^uuid$': require.resolve('uuid'),
};
const modulePathIgnorePatterns = ['<rootDir>/(dist|ios|android)/'];

module.exports = {
  // The first test of a screen file also compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      // jest-expo stubs `fetch` and `randomUUID`, so everything without a screen runs in Node.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
      // Debounces, animations and toasts then run only inside act(), and none outlives its test.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      // Jest runs a project's globalSetup only when one of its tests is selected.
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/browser/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.ts',
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
