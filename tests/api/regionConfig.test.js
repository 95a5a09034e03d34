import file from '../../config/regions.json';
import { MAX_CONFIG_BYTES } from '../../src/api/limits';
import { fetchRegionConfig } from '../../src/api/config/regionConfig';
import { readRegionConfig } from '../../src/api/config/regionConfigReader';
import { planFeeds } from '../../src/domain/feeds';
import { emptyDataset } from '../../stand-in/rows';
import { withStandIn } from '../support/services';

const readWith = (list, id, changes) => {
  const edited = file[list].map((entry) => (entry.id === id ? { ...entry, ...changes } : entry));
  const { config, problems } = readRegionConfig({ ...file, [list]: edited });
  return { entries: config[list], problem: problems[0] };
};

test('the built-in config has no problem', () => {
  const { config, problems } = readRegionConfig(file);
  expect(problems).toEqual([]);
  expect([config.regions.length, config.providers.length]).toEqual([
    file.regions.length,
    file.providers.length,
  ]);
});

test.each([
  ['regions', 'daejeon', 'kind', 'tram'],
  ['regions', 'daejeon', 'kind', 'scooter'],
  ['regions', 'daejeon', 'sourceKey', 'portal-tram'],
  ['regions', 'daejeon', 'sourceCode', null],
  ['regions', 'daejeon', 'centre', { lat: 127, lng: 36 }],
  ['regions', 'daejeon', 'boundsRadiusKm', 0],
  ['regions', 'daejeon', 'boundsRadiusKm', '1,5'],
  ['regions', 'daejeon', 'id', 'seoul'],
  ['regions', 'daejeon', 'name', '\u200b'],
  ['providers', 'gcoo', 'displayName', '가'.repeat(21)],
  ['providers', 'gcoo', 'kind', 'tram'],
  ['providers', 'gcoo', 'sourceName', null],
  ['providers', 'socar', 'regions', ['seoul']],
])('%s %s with %s %j is skipped alone', (list, id, field, value) => {
  const { entries, problem } = readWith(list, id, { [field]: value });
  expect(entries).toHaveLength(file[list].length - 1);
  expect(problem).toMatch(new RegExp(`^${list}\\[\\d+\\] .* ${field}: .*skipped`));
});

test.each([
  ['deepLinkScheme', 'javascript:void(0)'],
  ['deepLinkScheme', 'TEL:000'],
  ['deepLinkScheme', 'intent://open'],
  ['deepLinkScheme', 'https://example.com/'],
  ['iosStoreUrl', 'https://apps.apple.com.example.com/app'],
  ['androidStoreUrl', 'http://play.google.com/store/apps'],
  ['colour', 'red'],
  ['displayNameEn', 'W'.repeat(41)],
  ['fleetSizes', 1280],
])('%s %s is ignored, and the provider stays', (field, value) => {
  const { entries, problem } = readWith('providers', 'socar', { [field]: value });
  expect(entries.find(({ id }) => id === 'socar')[field]).toBeNull();
  expect(problem).toContain(field);
});

const seoul = file.regions.find(({ id }) => id === 'seoul');
const { frozenFeed } = file.providers.find(({ id }) => id === 'alpaca');

test.each([
  ['regions', 'seoul', { kind: ' Bike ', sourceKey: 'Seoul-Bike' }],
  ['regions', 'seoul', { centre: { lat: `${seoul.centre.lat}`, lng: ` ${seoul.centre.lng}` } }],
  ['regions', 'seoul', { name: `\u202e${seoul.name.normalize('NFD')}` }],
  ['providers', 'tashu', { fleetSizes: { daejeon: '1280' } }],
  ['regions', 'seoul', { boundsRadiusKm: `${seoul.boundsRadiusKm}` }],
  ['providers', 'alpaca', { frozenFeed: { ...frozenFeed, since: '2026-06-12 15:35:00+0900' } }],
])('%s %s with %j reads as the clean entry does', (list, id, changes) => {
  expect(readWith(list, id, changes)).toEqual(readWith(list, id, {}));
});

test('a mistyped region id is reported', () => {
  expect(readWith('providers', 'tashu', { regions: ['dajeon'] }).problem).toContain('"dajeon"');
  expect(readWith('providers', 'tashu', { fleetSizes: { dajeon: 9 } }).problem).toContain(
    '"dajeon"',
  );
});

test('a region whose name would not fit on a button is refused by name', () => {
  const longest = { name: '가'.repeat(20), nameEn: 'a'.repeat(40) };
  expect(readWith('regions', 'daejeon', longest).problem).toBeUndefined();
  expect(readWith('regions', 'daejeon', { name: '가'.repeat(21) }).problem).toBe(
    'regions[3] "daejeon" name: must be a name of up to 40 letters, or 20 in Hangul. The entry is skipped.',
  );
});

test.each([
  ['frozenfeed', 'must be spelt frozenFeed'],
  ['frozen_feed', 'must be spelt frozenFeed'],
  ['color', 'no field has this name'],
])('the unknown field %s is reported, and the provider stays', (field, message) => {
  const { entries, problem } = readWith('providers', 'gcoo', { [field]: frozenFeed });
  expect(entries).toEqual(readWith('providers', 'gcoo', {}).entries);
  expect(problem).toContain(`"${field}": ${message}`);
});

test('a scooter operator on a bike region is reported', () => {
  expect(readWith('providers', 'gcoo', { regions: ['sejong'] }).problem).toContain(
    '"sejong" is a bike region, and this is a scooter provider',
  );
});

describe('two providers that would get the same rows', () => {
  const sejong = file.regions.find(({ id }) => id === 'sejong');
  const operatorsInSejong = (config) =>
    planFeeds(config, {
      centre: sejong.centre,
      radiusM: 500,
      kinds: ['bike', 'scooter', 'car'],
    }).flatMap(({ providers }) => providers.map(({ id }) => id));

  test.each([
    [{ kind: 'bike', regions: ['sejong'] }, 'eoulling'],
    [{ kind: 'bike', regions: ['nationwide'] }, 'seoulbike'],
    [{ kind: 'bike', regions: ['twin'] }, 'eoulling'],
    [{ kind: 'scooter', regions: ['sejong-scooter'], sourceName: 'GBIKE' }, 'gcoo'],
    [{ kind: 'car', regions: ['nationwide'], sourceName: '01' }, 'socar'],
  ])('a second one with %j is reported against %s, and not searched', (changes, first) => {
    const { config, problems } = readRegionConfig({
      ...file,
      regions: [...file.regions, { ...sejong, id: 'twin' }],
      providers: [...file.providers, { id: 'second', displayName: '둘째', ...changes }],
    });
    expect(problems[0]).toMatch(new RegExp(`^provider "second".*"${first}"`));
    expect(operatorsInSejong(config)).toEqual(operatorsInSejong(readRegionConfig(file).config));
  });

  test('the second keeps its other regions', () => {
    const { entries } = readWith('providers', 'nubija', { regions: ['sejong', 'changwon'] });
    expect(entries.find(({ id }) => id === 'nubija').regions).toEqual(['changwon']);
  });
});

test('a file with no valid region is refused, though one that lists none is not', () => {
  const regions = file.regions.map(({ centre, ...region }) => ({ ...region, center: centre }));
  const { config, problems } = readRegionConfig({ ...file, regions });
  expect(config).toBeNull();
  expect(problems.slice(0, 2)).toEqual([
    'regions: none is valid. The file is refused.',
    expect.stringContaining('"seoul" centre: must be'),
  ]);
  expect(readRegionConfig({ ...file, regions: [] }).config).not.toBeNull();
});

describe('the hosted config', () => {
  const rig = withStandIn(emptyDataset);
  const fetchAfter = (behaviour) => {
    rig.standIn.tell('config', behaviour);
    return fetchRegionConfig(`${rig.url}/regions.json`, new AbortController().signal);
  };

  test('loads with a BOM and CRLF', async () => {
    const text = `\uFEFF${JSON.stringify(file, null, 2).replaceAll('\n', '\r\n')}`;
    expect((await fetchAfter({ text })).config).toEqual(readRegionConfig(file).config);
  });

  test.each([
    ['a server fault', { form: 'http-500' }],
    ['a login page', { form: 'login-page' }],
    ['cut off', { form: 'cut-off' }],
    ['without a version', { json: { ...file, version: undefined } }],
    ['without providers', { json: { ...file, providers: [] } }],
    ['too large', { json: { ...file, note: ' '.repeat(MAX_CONFIG_BYTES) } }],
  ])('is refused and logged when it is %s', async (_, behaviour) => {
    expect(await fetchAfter(behaviour)).toBeNull();
    expect(rig.logged).toHaveLength(1);
  });
});
