const os = require('node:os');
const expoPreset = require('jest-expo/jest-preset');

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // As in the bundles that ship, the app's components go through the React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  // The build of axios for phones needs a native XMLHttpRequest.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
});

module.exports = {
  // Only a guard against a hang: a test of random acts takes half a minute on an idle machine.
  testTimeout: 5 * 60 * 1000,
  // Jest's default leaves a core idle. On a cold cache each worker compiles React Native for itself.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  // Jest gives a worker half a second to exit, and one grown large needs more to free its memory.
  workerIdleMemoryLimit: '400MB',
  projects: [
    phone('ios'),
    phone('android'),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{domain,api,tooling}/**/*.test.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
    },
  ],
};
