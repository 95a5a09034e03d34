import file from '../../config/regions.json';
import { MAX_CONFIG_BYTES } from '../../src/api/limits';
import { fetchRegionConfig } from '../../src/api/regionConfig';
import { readRegionConfig } from '../../src/api/regionConfigReader';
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
  ['regions', 'seoul', { boundsRadiusKm: `${seoul.boundsRadiusKm}` }],
  ['providers', 'alpaca', { frozenFeed: { ...frozenFeed, since: '2026-06-12 15:35:00+0900' } }],
])('%s %s with %j reads as the clean entry does', (list, id, changes) => {
  expect(readWith(list, id, changes)).toEqual(readWith(list, id, {}));
});

test('a mistyped region id is reported', () => {
  expect(readWith('providers', 'tashu', { regions: ['dajeon'] }).problem).toContain('"dajeon"');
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
