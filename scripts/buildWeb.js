const { runCommand } = require('./lib/command');
const { exportApp } = require('./lib/expoCli');
const { loadEnvFile } = require('./lib/settings');

runCommand(() => {
  loadEnvFile();
  return exportApp(['web'], 'dist');
});
