const fs = require('node:fs');
const path = require('node:path');
const config = require('../../config/regions.json');
const keys = require('../../stand-in/keys');
const { loadRecordings } = require('../../stand-in/recordings');
const { seedDataset } = require('../../stand-in/seededData');
const { listen } = require('../../stand-in/server');
const { createStandIn } = require('../../stand-in/standIn');
const { runScript, scratchFolder } = require('./scriptRunner');

const folder = scratchFolder();
let standIn;
let server;

beforeEach(async () => {
  standIn = createStandIn({ dataset: seedDataset(config), config });
  server = await listen(standIn.handle);
});
afterEach(() => server.close());

const checkLive = (args = [], env = {}) =>
  runScript('checkLive.js', args, {
    SEOUL_API_KEY: keys.seoul,
    DATA_GO_KR_KEY: keys.portal,
    ...env,
    SEOUL_API_URL: server.url,
    DATA_GO_KR_URL: server.url,
  });

test('every source and region is read and counted', async () => {
  const { code, output } = await checkLive();
  expect(code).toBe(0);
  config.regions.forEach(({ sourceKey, id }) =>
    expect(output).toMatch(new RegExp(`${sourceKey} ${id} \\w+: [1-9]\\d* rows read`)),
  );
  expect(output).toMatch(/portal-car near seoul: [1-9]\d* rows read/);
  expect(output).toContain('0 not in the config');
});

test('dropped rows, missing fields and new scooter cities are reported', async () => {
  const { seoul, scooters } = standIn.dataset;
  seoul[0].stationLatitude = '0';
  delete seoul[1].rackTotCnt;
  scooters['25-SWING'] = [{ citycode: '25', cityname: '대전', providername: 'SWING' }];
  const { output } = await checkLive();
  expect(output).toMatch(/WARN seoul-bike .* 1 dropped as invalid, fields missing: rackTotCnt/);
  expect(output).toContain('the config lacks 대전: sourceCode 25, sourceName SWING');
});

test('a missing key is named, and the other service is still checked', async () => {
  const { code, output } = await checkLive([], { DATA_GO_KR_KEY: '' });
  expect(code).toBe(1);
  expect(output).toContain('DATA_GO_KR_KEY is not set');
  expect(new Set(standIn.calls.map(({ source }) => source))).toEqual(new Set(['seoul-bike']));
});

test('a bad key and a spent quota come with their cures', async () => {
  standIn.tell('portal-scooter', { form: 'gateway-xml', code: 22 });
  const { code, output } = await checkLive([], { SEOUL_API_KEY: 'mistyped-key' });
  expect(code).toBe(1);
  expect(output).toMatch(/FAIL seoul-bike .*key was refused.*Check SEOUL_API_KEY/);
  expect(output).toMatch(/FAIL portal-scooter .*quota is spent.*raise the quota of DATA_GO_KR_KEY/);
  expect(output).not.toContain('mistyped-key');
});

test('a newer hosted config decides what is checked', async () => {
  const regions = config.regions.map((region) => ({ ...region, enabled: region.id === 'daejeon' }));
  standIn.config = { ...config, version: config.version + 1, regions };
  const { output } = await checkLive([], { REGION_CONFIG_URL: `${server.url}/regions.json` });
  expect(output).toContain('portal-bike daejeon');
  expect(output).not.toContain('seoul-bike');
});

test('a recording loads as the dataset it came from, even from XML', async () => {
  standIn.tell('portal-scooter', { xml: true });
  const target = path.join(folder, 'whole');
  expect((await checkLive(['--record', target])).code).toBe(0);

  const { garages, ...recorded } = loadRecordings(target);
  const { seoul, bikes, scooters } = standIn.dataset;
  expect(recorded).toEqual({ seoul, bikes, scooters });
  expect(garages.length).toBeGreaterThan(0);

  const again = await checkLive(['--record', target]);
  expect(again).toEqual({ code: 1, output: expect.stringContaining('is not empty') });
});

test('a recording holds no key in any spelling', async () => {
  const encoded = encodeURIComponent(keys.portal);
  const spellings = [
    keys.seoul,
    keys.portal,
    keys.portal.replace('+', ' '),
    encoded,
    encoded.toLowerCase(),
    encodeURIComponent(encoded),
  ];
  const reply = { RESULT: { CODE: 'INFO-200' }, echoed: spellings };
  standIn.tell('seoul-bike', { text: JSON.stringify(reply).replaceAll('/', '\\/') });
  const target = path.join(folder, 'echoed');
  await checkLive(['--record', target], { DATA_GO_KR_KEY: encoded });

  const saved = JSON.parse(fs.readFileSync(path.join(target, 'seoul-bike/seoul-page-1.json')));
  expect(saved.echoed).toEqual(spellings.map(() => '[key]'));
});
