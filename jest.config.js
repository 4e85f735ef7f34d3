const transformIgnorePatterns =
  require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(immer|react-redux|@reduxjs|uuid|'),
  );

const moduleNameMapper = {
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  '^@/(.*)$': '<rootDir>/$1',
};

/** Tests under test/phone run once for each system. */
const phone = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: [`<rootDir>/test/{phone,${system}}/**/*.test.{ts,tsx}`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns,
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/test/(phone|ios|android)/'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
