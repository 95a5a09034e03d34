const { chromiumLaunchOptions } = require('./scripts/lib/chromium');
const { PHONE } = require('./scripts/lib/sampleSite');

module.exports = {
  testDir: 'e2e',
  globalSetup: './e2e/buildSite.js',
  fullyParallel: true,
  workers: 2,
  timeout: 60000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumLaunchOptions() },
};
