const { runCommand } = require('./lib/command');
const { loadEnvFile } = require('./lib/settings');
const { exportWeb } = require('./lib/webBuild');

runCommand(() => {
  loadEnvFile();
  return exportWeb('dist');
});
