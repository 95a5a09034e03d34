// Calls every source and region with the owner's keys, through the app's own modules.
const { parseArgs } = require('node:util');
const { appModule } = require('./lib/appModules');
const { runCommand, typedPath } = require('./lib/command');
const { createRecorder, keyScrubber } = require('./lib/recorder');
const { loadEnvFile, readSettings } = require('./lib/settings');

const { BUILT_IN_CONFIG } = appModule('api/builtInConfig');
const { explainFailure, nameFeed, summariseFeed } = appModule('api/feedReport');
const { readFeed } = appModule('api/fetchFeed');
const { toText } = appModule('api/fieldValues');
const { readEveryPage } = appModule('api/paging');
const { fetchRegionConfig } = appModule('api/regionConfig');
const { respell } = appModule('api/rowsToPoints');
const { fetchPage } = appModule('api/servicePage');
const { chooseServices } = appModule('api/services');
const { sourceFor } = appModule('api/sources');
const { SCOOTER_CITIES_ENDPOINT, scooters } = appModule('api/sources/scooters');
const { planFeeds, regionFeeds } = appModule('domain/feeds');

const CITY_FIELDS = ['citycode', 'cityname', 'providername'];

/** Each region's feeds, then the garages round each region's centre. */
const feedsToCheck = (config) => {
  const regions = config.regions.filter(({ enabled }) => enabled);
  const garages = new Map(
    regions.flatMap(({ id, centre }) =>
      planFeeds(config, { kinds: ['car'], centre, radiusM: 0 }).map((feed) => [
        feed.key,
        { feed, name: `${nameFeed(feed)} near ${id}` },
      ]),
    ),
  );
  return [
    ...regions
      .flatMap((region) => regionFeeds(config, region))
      .map((feed) => ({ feed, name: nameFeed(feed) })),
    ...garages.values(),
  ];
};

const chooseConfig = async ({ regionConfigUrl }, report) => {
  if (!regionConfigUrl) return BUILT_IN_CONFIG;
  const hosted = await fetchRegionConfig(regionConfigUrl, new AbortController().signal);
  if (!hosted) {
    report('FAIL', 'REGION_CONFIG_URL gave no usable config. Checking the built-in one.');
    return BUILT_IN_CONFIG;
  }
  const { version } = hosted.config;
  const wins = version >= BUILT_IN_CONFIG.version;
  if (wins) report('ok', `hosted config: version ${version}`);
  else report('WARN', `hosted config: version ${version} loses to the built-in one`);
  return wins ? hosted.config : BUILT_IN_CONFIG;
};

const checkFeed = async ({ feed, name }, { services, report, record }) => {
  const pages = new Map();
  let outcome;
  try {
    outcome = await readFeed(feed, services, { onPage: (pageNo, text) => pages.set(pageNo, text) });
  } catch (error) {
    report('FAIL', `${name}: ${explainFailure(error, sourceFor(feed.sourceKey).service)}`);
    return;
  }
  const { points, tally } = outcome;
  // Many places have no garages, but a configured region should have rides.
  const isEmpty = points.length === 0 && feed.kind !== 'car';
  const doubtful = isEmpty || tally.missingFields.size > 0 || points[0]?.frozen;
  report(doubtful ? 'WARN' : 'ok', `${name}: ${summariseFeed(outcome)}`);
  record?.(feed, pages);
};

const readScooterCities = async (access) => {
  const call = { service: scooters.service, access, endpoint: SCOOTER_CITIES_ENDPOINT };
  const pages = await readEveryPage((pageNo) =>
    fetchPage({ ...call, pageNo }, ({ rows, total }) => ({ rows, total, rowCount: rows.length })),
  );
  return pages
    .flatMap(({ rows }) => rows)
    .map((row) => Object.values(respell(row, CITY_FIELDS)).map(toText));
};

const checkScooterCities = async (config, { services, report }) => {
  const known = config.regions
    .filter(({ sourceKey }) => sourceKey === scooters.key)
    .flatMap((region) => regionFeeds(config, region));
  const isKnown = ([code, , operator]) =>
    known.some(
      ({ area, providers }) => area.sourceCode === code && providers[0].sourceName === operator,
    );
  try {
    const cities = await readScooterCities(services.portal);
    const lacking = cities.filter((city) => !isKnown(city));
    report('ok', `scooter cities: ${cities.length} listed, ${lacking.length} not in the config`);
    lacking.forEach(([code, city, operator]) =>
      report('WARN', `the config lacks ${city}: sourceCode ${code}, sourceName ${operator}`),
    );
  } catch (error) {
    report('FAIL', `scooter cities: ${explainFailure(error, scooters.service)}`);
  }
};

runCommand(async () => {
  const { values } = parseArgs({ options: { record: { type: 'string' } } });
  loadEnvFile();
  const services = chooseServices(readSettings(), false);
  const scrub = keyScrubber([services.seoul.key, services.portal.key]);
  const record = values.record ? createRecorder(typedPath(values.record), scrub) : null;

  const counts = { ok: 0, WARN: 0, FAIL: 0 };
  const report = (verdict, line) => {
    counts[verdict] += 1;
    console.log(`${verdict.padEnd(4)} ${scrub(line)}`);
  };
  services.missingSettings.forEach((setting) =>
    report('FAIL', `${setting} is not set, so its sources are skipped. See docs/keys.md.`),
  );

  const config = await chooseConfig(services, report);
  const hasKey = ({ feed }) => services[sourceFor(feed.sourceKey).service.name].key;
  // One feed at a time stays under the gateway's limit on calls in a second.
  for (const check of feedsToCheck(config).filter(hasKey)) {
    await checkFeed(check, { services, report, record });
  }
  if (services.portal.key) await checkScooterCities(config, { services, report });

  console.log(`\n${counts.ok} ok, ${counts.WARN} to look at, ${counts.FAIL} failed.`);
  if (counts.FAIL > 0) process.exitCode = 1;
});
