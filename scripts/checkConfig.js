// Says what the app would refuse or skip in a RegionConfig file.
const { isUtf8 } = require('node:buffer');
const fs = require('node:fs');
const { appModule } = require('./lib/appModules');
const { readTextFile, runCommand, typedPath } = require('./lib/command');
const { locateJsonFault } = require('./lib/jsonFault');

const { BUILT_IN_CONFIG } = appModule('api/config/builtInConfig');
const { MAX_CONFIG_BYTES } = appModule('api/limits');
const { readRegionConfigText } = appModule('api/config/regionConfigReader');

const describeJsonFault = (text) => {
  const { line, column, character } = locateJsonFault(text);
  const fault = character ? `unexpected ${JSON.stringify(character)}` : 'it ends too soon';
  return `line ${line}, column ${column}: the file is not valid JSON (${fault}).`;
};

const checkFile = (file) => {
  const refusal = (problem) => ({ config: null, problems: [problem] });
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) return refusal('There is no such file.');
  if (stats.size > MAX_CONFIG_BYTES) {
    return refusal(`The file is over ${MAX_CONFIG_BYTES / 1024} KB.`);
  }
  if (!isUtf8(fs.readFileSync(file))) return refusal('The file must be saved as UTF-8.');

  const text = readTextFile(file);
  const outcome = readRegionConfigText(text);
  return outcome.syntaxError ? refusal(describeJsonFault(text)) : outcome;
};

runCommand(() => {
  const [file, ...others] = process.argv.slice(2);
  if (!file || others.length > 0) throw new Error('Usage: npm run check:config -- FILE');

  const { config, problems } = checkFile(typedPath(file));
  if (config && config.version < BUILT_IN_CONFIG.version) {
    problems.push(`version: below the built-in ${BUILT_IN_CONFIG.version}, so the app ignores it.`);
  }
  if (problems.length > 0) {
    problems.forEach((problem) => console.error(`${file}: ${problem}`));
    process.exitCode = 1;
    return;
  }
  const { version, regions, providers } = config;
  console.log(
    `Valid: version ${version}, ${regions.length} regions, ${providers.length} providers.`,
  );
});
