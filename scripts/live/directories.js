// Holds the config's codes against the portal's own lists of places.
const { appModule } = require('../lib/appModules');
const { describeHours } = require('./hours');

const { explainFailure } = appModule('api/feedReport');
const { toCode, toName, toNumber, toText } = appModule('api/fieldValues');
const { readEveryPage, rowsDue, sumOfRows } = appModule('api/paging');
const { portalService } = appModule('api/portalService');
const { missingRows } = appModule('api/replyRules');
const { respell } = appModule('api/rowsToPoints');
const { fetchPage } = appModule('api/servicePage');
const { SourceFault } = appModule('api/sourceFault');
const { STATION_LIST_ENDPOINT, regionalBikes } = appModule('api/sources/regionalBikes');
const { SCOOTER_CITIES_ENDPOINT, scooters } = appModule('api/sources/scooters');
const { metresBetween } = appModule('domain/distance');
const { regionFeeds } = appModule('domain/feeds');

const readList = async (endpoint, fields, services) => {
  const call = { service: portalService, access: services[portalService.name], endpoint };
  const pages = await readEveryPage((pageNo) =>
    fetchPage({ ...call, pageNo }, (page) => ({ ...page, rowCount: page.rows.length })),
  );
  const fault = missingRows({ rowsRead: sumOfRows(pages), rowsDue: rowsDue(pages) });
  if (fault) throw fault;
  return pages.flatMap(({ rows }) => rows).map((row) => respell(row, fields));
};

const isSameCode = (a, b) => toCode(a) === toCode(b);

const checkScooterCities = async (config, { services, report }) => {
  const known = config.regions
    .filter(({ sourceKey }) => sourceKey === scooters.key)
    .flatMap((region) => regionFeeds(config, region));
  const isKnown = ({ citycode, providername }) =>
    known.some(
      ({ area, providers }) =>
        isSameCode(area.sourceCode, citycode) && isSameCode(providers[0].sourceName, providername),
    );
  try {
    const fields = ['citycode', 'cityname', 'providername'];
    const cities = await readList(SCOOTER_CITIES_ENDPOINT, fields, services);
    const lacking = cities.filter((city) => !isKnown(city));
    report(
      cities.length > 0 ? 'ok' : 'WARN',
      `scooter cities: ${cities.length} listed, ${lacking.length} not in the config`,
    );
    for (const [code, city, operator] of lacking.map((row) => Object.values(row).map(toText))) {
      report('WARN', `the config lacks ${city}: sourceCode ${code}, sourceName ${operator}`);
    }
  } catch (error) {
    report('FAIL', `scooter cities: ${explainFailure(error, portalService)}`);
  }
};

const readStations = async (services) => {
  const fields = ['lcgvmnInstCd', 'lcgvmnInstNm', 'lat', 'lot', 'operBgngHrCn', 'operEndHrCn'];
  const stations = (await readList(STATION_LIST_ENDPOINT, fields, services))
    .map((row) => ({
      code: toText(row.lcgvmnInstCd),
      city: toName(row.lcgvmnInstNm),
      lat: toNumber(row.lat),
      lng: toNumber(row.lot),
      opens: toName(row.operBgngHrCn),
      closes: toName(row.operEndHrCn),
    }))
    .filter(({ code }) => code);
  if (stations.length === 0) throw new SourceFault('unreadable', 'no station has a code');
  return stations;
};

const groupByCode = (stations) =>
  Array.from(new Set(stations.map(({ code }) => code)), (code) =>
    stations.filter((station) => station.code === code),
  );

const describeGroup = (group) =>
  `${group[0].code} (${group[0].city ?? 'unnamed'}, ${group.length} stations)`;

const holds = (region, station) =>
  metresBetween(region.centre, station) <= region.boundsRadiusKm * 1000;

const checkBikeCodes = async (config, { services, report }) => {
  let stations;
  try {
    stations = await readStations(services);
  } catch (error) {
    report('WARN', `bike codes were not checked: ${explainFailure(error, portalService)}`);
    return;
  }
  const regions = config.regions.filter(({ kind }) => kind === regionalBikes.kind);
  const coded = regions.filter(({ sourceKey }) => sourceKey === regionalBikes.key);
  // A region with a source of its own, as Seoul has, needs no code for the stations in its bounds.
  const accountsFor = (region, station) =>
    holds(region, station) &&
    (!coded.includes(region) || isSameCode(region.sourceCode, station.code));
  const strays = stations.filter(
    (station) => !regions.some((region) => accountsFor(region, station)),
  );

  const warnings = [];
  for (const region of coded.filter(({ enabled }) => enabled)) {
    const own = stations.filter((station) => accountsFor(region, station));
    const others = strays.filter((station) => holds(region, station));
    // Bounds can take in a few of a neighbour's stations, so it is the majority that tells.
    if (others.length > own.length) {
      const codes = groupByCode(others).map(describeGroup).join(', ');
      warnings.push(
        `${region.id} has sourceCode ${region.sourceCode}, but its stations now come under ${codes}`,
      );
    } else if (own.length === 0) {
      warnings.push(`${region.id} has no station in the nationwide list, under any code`);
    }
  }
  groupByCode(strays)
    .filter(([{ code }]) => !coded.some(({ sourceCode }) => isSameCode(sourceCode, code)))
    .forEach((group) => warnings.push(`the config lacks the bike code ${describeGroup(group)}`));

  report('ok', `bike codes: ${stations.length} stations listed nationwide`);
  for (const region of regions.filter(({ enabled }) => enabled)) {
    const own = stations.filter((station) => accountsFor(region, station));
    if (own.length > 0) report('ok', `hours of ${region.id}: ${describeHours(own)}`);
  }
  warnings.forEach((warning) => report('WARN', warning));
};

module.exports = { checkBikeCodes, checkScooterCities };
