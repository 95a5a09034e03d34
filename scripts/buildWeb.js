const { runCommand } = require('./lib/command');
const { loadKeys } = require('./lib/dataKeys');
const { exportWeb } = require('./lib/webBuild');

runCommand(() => {
  loadKeys();
  return exportWeb('dist');
});
