const fs = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');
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

const checkLive = (args = [], env = {}, cwd = undefined) =>
  runScript(
    'checkLive.js',
    args,
    {
      SEOUL_API_KEY: keys.seoul,
      DATA_GO_KR_KEY: keys.portal,
      ...env,
      SEOUL_API_URL: server.url,
      DATA_GO_KR_URL: server.url,
    },
    cwd,
  );

test('every source and region is read and counted', async () => {
  const { code, output } = await checkLive();
  expect(code).toBe(0);
  config.regions.forEach(({ sourceKey, id }) =>
    expect(output).toMatch(new RegExp(`${sourceKey} ${id} \\w+: [1-9]\\d* rows read`)),
  );
  expect(output).toMatch(/portal-car near seoul: [1-9]\d* rows read/);
  expect(output).toContain('0 not in the config');
  expect(output).toMatch(/ok +bike codes: \d+ stations/);
  expect(output).toContain('0 to look at, 0 failed');
});

test('each line gives the seconds, the bytes on the wire and the compression', async () => {
  const list = `${server.url}/${keys.seoul}/json/bikeList`;
  const pages = await Promise.all(
    ['1/1000', '1001/2000', '2001/3000'].map(async (range) =>
      (await fetch(`${list}/${range}/`)).arrayBuffer(),
    ),
  );
  const bytes = (pack) =>
    pages.reduce((sum, page) => sum + pack(page).byteLength, 0).toLocaleString('en');
  const seoulLine = async () =>
    (await checkLive([], { DATA_GO_KR_KEY: '' })).output.match(
      /seoul-bike .*\[\d+\.\d s, (.*)\]/,
    )[1];

  expect(await seoulLine()).toBe(`${bytes((page) => page)} bytes, not compressed`);
  standIn.tell('all', { gzip: true });
  expect(await seoulLine()).toBe(`${bytes(gzipSync)} bytes, compressed (gzip)`);
});

test('a source whose every reply is empty fails, and one empty region only warns', async () => {
  Object.assign(standIn.dataset, { seoul: [], garages: [] });
  delete standIn.dataset.bikes[2900000000];
  const { code, output } = await checkLive();
  expect(code).toBe(1);
  expect(output.match(/^FAIL [^:]*/gm)).toEqual([
    'FAIL portal-car near seoul',
    'FAIL seoul-bike',
    'FAIL portal-car',
  ]);
  expect(output).toMatch(/WARN portal-bike gwangju .* 0 rows read/);
});

test.each([
  ['01', 0, /ok +portal-car near seoul: \d+ rows read, [1-9]\d* kept/],
  ['SOCAR', 1, /FAIL portal-car near seoul: .* 0 kept.*not in the config \("SOCAR"\)/],
])('garages of type %s give the exit code %i', async (type, code, line) => {
  standIn.dataset.garages.forEach((garage) => (garage.type = type));
  expect(await checkLive()).toEqual({ code, output: expect.stringMatching(line) });
});

test('a doubtful reply gets the verdict that the app gives it', async () => {
  const { bikes, scooters } = standIn.dataset;
  scooters['12-GBIKE'].forEach((row) => (row.battery = ''));
  bikes[4812000000].slice(1).forEach((row) => Object.assign(row, { lat: '0', lot: '0' }));
  bikes[3611000000] = bikes[3611000000].flatMap((row) => [row, row]);
  bikes[3000000000].splice(1000, 250, ...bikes[3000000000].slice(750, 1000));
  const { code, output } = await checkLive([], { SEOUL_API_KEY: 'sample' });
  expect(code).toBe(1);
  expect(output.match(/^FAIL .*\)\./gm)).toEqual([
    'FAIL seoul-bike seoul seoulbike: the "sample" key allows five rows (ERROR-335).',
    'FAIL portal-bike daejeon tashu: part of the list is missing (1030 of 1280 rows).',
    'FAIL portal-bike changwon nubija: most rows are invalid, or lack their count or battery (279 of 280).',
    'FAIL portal-scooter sejong-scooter gcoo: most rows are invalid, or lack their count or battery (2800 of 2800).',
  ]);
  expect(output).toMatch(/ok +portal-bike sejong eoulling: 1300 rows read, 650 kept/);
});

test("each bike region's operating hours are printed, commonest first", async () => {
  const { bikes } = standIn.dataset;
  const hours = (operBgngHrCn, operEndHrCn) => (row) =>
    Object.assign(row, { operBgngHrCn, operEndHrCn });
  bikes[4812000000].slice(80).forEach(hours('04:00', '01:00'));
  bikes[4415000000].forEach(hours('', null));
  const { output } = await checkLive();
  expect(output).toContain(
    'hours of changwon: 04:00 to 01:00 (200 of 280 stations), 05:00 to 23:59 (80 of 280 stations)\n',
  );
  expect(output).toContain('hours of gongju: not given (45 of 45 stations)');
  expect(output.match(/hours of /g)).toHaveLength(10);
});

test('changed and unknown bike codes are named, and Seoul needs none', async () => {
  const { bikes } = standIn.dataset;
  const under = (code, rows, changes) => {
    bikes[code] = rows.map((row) => ({ ...row, lcgvmnInstCd: code, ...changes }));
  };
  under('1213000000', bikes[4613000000]);
  under('5011000000', bikes[4613000000], { lcgvmnInstNm: '제주', lat: '33.49', lot: '126.53' });
  under('1100000000', bikes[4613000000], { lat: '37.56', lot: '126.97' });
  delete bikes[4613000000];
  const { output } = await checkLive();
  expect(output.match(/^WARN (?!portal-bike).*/gm)).toEqual([
    'WARN yeosu has sourceCode 4613000000, but its stations now come under 1213000000 (여수, 45 stations)',
    'WARN the config lacks the bike code 1213000000 (여수, 45 stations)',
    'WARN the config lacks the bike code 5011000000 (제주, 45 stations)',
  ]);
});

test.each([[{ form: 'http-500' }], [{ form: 'bike-code', code: 'K3' }]])(
  'a station list that gives %j only warns',
  async (behaviour) => {
    standIn.tell('bike-stations', behaviour);
    const output = expect.stringContaining('WARN bike codes were not checked');
    expect(await checkLive()).toEqual({ code: 0, output });
  },
);

describe('keys in .env', () => {
  const checkWithEnvFile = (text) => {
    fs.writeFileSync(path.join(folder, '.env'), text);
    const unset = { EXPO_NO_DOTENV: '', SEOUL_API_KEY: undefined, DATA_GO_KR_KEY: undefined };
    return checkLive([], unset, folder);
  };

  test('a key pasted above the example works', async () => {
    const example = fs.readFileSync(path.join(__dirname, '../../.env.example'), 'utf8');
    const { output } = await checkWithEnvFile(`SEOUL_API_KEY=${keys.seoul}\n${example}`);
    expect(output).toMatch(/ok +seoul-bike/);
  });

  test('a missing one is explained by the file and its names, never its values', async () => {
    const lines = ['SEOUL_API_KEY=sesame1', 'SEOUL_API_KEY=', 'DATA_GO_KEY=sesame2', 'sesame3=='];
    const { output } = await checkWithEnvFile(lines.join('\r\n'));
    expect(output).toContain(
      `Read ${fs.realpathSync(folder)}${path.sep}.env, which holds SEOUL_API_KEY (blank on its last line), DATA_GO_KEY, a line that is not NAME=value.`,
    );
    expect(output).not.toContain('sesame');
  });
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
