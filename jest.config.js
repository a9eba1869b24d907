const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.ts$';

const nodeProject = {
  testEnvironment: '<rootDir>/jest.environment.js',
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?functions/build'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  maxWorkers: '100%',
  // Jest allows a worker 500 ms to exit, and freeing a heap of several GB takes longer.
  workerIdleMemoryLimit: '512MB',
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,functions,dev,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testRegex: EMULATOR_TEST_PATTERN,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [EMULATOR_TEST_PATTERN],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
      transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|lucide-react-native|firebase|@firebase|nanoid|standard-navigation|@[^/]+/react-native))',
      ],
    },
  ],
};
