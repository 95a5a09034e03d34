// Lets Node load the app's own modules, compiled to CommonJS as Metro does for a phone.
const path = require('node:path');

const SOURCE = path.join(__dirname, '..', '..', 'src');

require('@babel/register')({
  cwd: path.dirname(SOURCE),
  only: [(file) => file.startsWith(SOURCE)],
  ignore: [],
  babelrc: false,
  configFile: false,
  cache: false,
  plugins: [require.resolve('@babel/plugin-transform-modules-commonjs')],
});

const appModule = (name) => require(path.join(SOURCE, name));

module.exports = { appModule };
