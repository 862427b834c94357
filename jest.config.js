const PURE_TESTS = '<rootDir>/test/{domain,content,tools,plugins}/**/*.test.ts';
const SCREEN_TESTS = '<rootDir>/test/{features,components}/**/*.test.{ts,tsx}';
const ADAPTER_TESTS = '<rootDir>/test/{infrastructure,contracts}/**/*.test.{ts,tsx}';
/** Runs each flow many times and checks nothing that differs by platform, so it runs on iOS only. */
const FLOW_FAULT_TESTS = '**/flowFaults.test.ts';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Packages that publish untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify',
];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a file transforms the app's modules when the cache is empty.
  testTimeout: 120_000,
  // Each screen suite loads the whole app. This restarts a worker that has grown, also on two cores.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [PURE_TESTS],
      moduleNameMapper,
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    },
    createPlatformProject('ios', [SCREEN_TESTS, ADAPTER_TESTS]),
    createPlatformProject('android', [SCREEN_TESTS, ADAPTER_TESTS, `!${FLOW_FAULT_TESTS}`]),
  ],
};
