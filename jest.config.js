const expoPreset = require('jest-expo/jest-preset');

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // The build of axios for phones needs a native XMLHttpRequest.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
});

module.exports = {
  testTimeout: 60000,
  maxWorkers: 3,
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
