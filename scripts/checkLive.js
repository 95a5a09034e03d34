// Calls every source and region with the owner's keys, through the app's own modules.
const { parseArgs } = require('node:util');
const { appModule } = require('./lib/appModules');
const { runCommand, typedPath } = require('./lib/command');
const { createRecorder, keyScrubber } = require('./lib/recorder');
const { loadEnvFile, readSettings } = require('./lib/settings');
const { checkBikeCodes, checkScooterCities } = require('./live/directories');
const { checkFeeds } = require('./live/feeds');

const { BUILT_IN_CONFIG, chooseConfig } = appModule('api/config/builtInConfig');
const { fetchRegionConfig } = appModule('api/config/regionConfig');
const { SERVICES, chooseServices } = appModule('api/services');

const configToCheck = async ({ regionConfigUrl }, report) => {
  if (!regionConfigUrl) return BUILT_IN_CONFIG;
  const hosted = await fetchRegionConfig(regionConfigUrl, new AbortController().signal);
  if (!hosted) {
    report('FAIL', 'REGION_CONFIG_URL gave no usable config. Checking the built-in one.');
    return BUILT_IN_CONFIG;
  }
  const { version } = hosted.config;
  const chosen = chooseConfig(hosted.config);
  if (chosen === hosted.config) report('ok', `hosted config: version ${version}`);
  else report('WARN', `hosted config: version ${version} loses to the built-in one`);
  return chosen;
};

runCommand(async () => {
  const { values } = parseArgs({ options: { record: { type: 'string' } } });
  const envFile = loadEnvFile();
  const services = chooseServices(readSettings(), false);
  // Seoul's "sample" key is no secret, and its cure names it.
  const secrets = SERVICES.map(({ name }) => services[name].key).filter((key) => key !== 'sample');
  const scrub = keyScrubber(secrets);
  const record = values.record ? createRecorder(typedPath(values.record), scrub) : null;

  const counts = { ok: 0, WARN: 0, FAIL: 0 };
  const report = (verdict, line) => {
    counts[verdict] += 1;
    // A line can hold a service's own text, which must not steer the terminal.
    console.log(`${verdict.padEnd(4)} ${scrub(line).replace(/[\p{Cc}\p{Cf}]/gu, ' ')}`);
  };
  services.missingSettings.forEach((setting) =>
    report('FAIL', `${setting} is not set, so its sources are skipped. See docs/keys.md.`),
  );
  if (services.missingSettings.length > 0) console.log(`     ${scrub(envFile)}`);

  const config = await configToCheck(services, report);
  const context = { services, report, record };
  await checkFeeds(config, context);
  if (services.portal.key) {
    await checkScooterCities(config, context);
    await checkBikeCodes(config, context);
  }

  console.log(`\n${counts.ok} ok, ${counts.WARN} to look at, ${counts.FAIL} failed.`);
  if (counts.FAIL > 0) process.exitCode = 1;
});
