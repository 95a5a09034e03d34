import { execFile } from 'node:child_process';
import { inspect, promisify } from 'node:util';
import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { MAX_PAGES, MAX_REPLY_BYTES, MAX_ROWS } from '../../src/api/limits';
import { seedDataset } from '../../stand-in/seededData';
import { FEEDS, withStandIn } from '../support/services';

jest.mock('../../src/utils/timing', () => ({
  ...jest.requireActual('../../src/utils/timing'),
  pause: () => Promise.resolve(),
}));

const SOURCES = Object.keys(FEEDS);
const [SEOUL, BIKES, SCOOTERS, GARAGES] = SOURCES;
const CALLS = { busy: 4, serverFault: 2, rateLimit: 2, unreadable: 2, noReply: 2 };

const seeded = seedDataset(BUILT_IN_CONFIG);
const rig = withStandIn(() => ({ ...seeded }));

const scooter = (vehicleid, changes) => ({
  vehicleid,
  latitude: '36.48',
  longitude: '127.289',
  battery: '45',
  ...changes,
});
const station = {
  rntstnId: '1',
  rntstnNm: ' 시청_ 앞 ',
  lat: '36.35',
  lot: '127.38',
  bcyclTpkctNocs: '3',
};
const portalReply = (body) => ({ response: { header: { resultCode: '00' }, body } });
const listOf = (item) => portalReply({ items: { item }, totalCount: [item].flat().length });
const pointsFrom = async (source, json) => {
  rig.standIn.tell(source, { json });
  return (await rig.fetch(source)).points;
};
const withKey = (key) => ({
  services: { seoul: { origin: rig.url, key }, portal: { origin: rig.url, key } },
});
const withoutTime = (points) => points.map((point) => ({ ...point, updatedAt: null }));

describe('good replies', () => {
  test.each([
    [SEOUL, 2740, 3],
    [BIKES, 1280, 2],
    [SCOOTERS, 2800, 3],
  ])('%s gives %i points in %i calls and one log line', async (source, rows, calls) => {
    expect((await rig.fetch(source)).points).toHaveLength(rows);
    expect(rig.standIn.calls).toHaveLength(calls);
    expect(rig.logged).toEqual([expect.stringContaining(`${rows} rows read, ${rows} kept`)]);
  });

  test.each(SOURCES)('%s reads the same from XML', async (source) => {
    const { points } = await rig.fetch(source);
    rig.standIn.tell(source, { xml: true });
    expect(points).not.toHaveLength(0);
    expect(withoutTime((await rig.fetch(source)).points)).toEqual(withoutTime(points));
  });

  test.each([0, 900, 1500, 4100])('expecting %i rows changes no result', async (expectedRows) => {
    expect((await rig.fetch(SCOOTERS, { expectedRows })).points).toHaveLength(2800);
  });

  test('Seoul is read on while its last page is full', async () => {
    rig.standIn.dataset.seoul = Array.from({ length: 3000 }, (_, index) => ({
      ...seeded.seoul[0],
      stationId: `ST-${index}`,
    }));
    expect((await rig.fetch(SEOUL)).points).toHaveLength(3000);
    expect(rig.callsForPage(4)).toBe(1);
  });

  test('a Seoul name gives up its number once, and bikes may outnumber docks', async () => {
    rig.standIn.dataset.seoul = [
      {
        ...seeded.seoul[0],
        stationName: '1551.4.19탑 앞',
        parkingBikeTotCnt: '30',
        rackTotCnt: '10',
      },
    ];
    expect((await rig.fetch(SEOUL)).points).toMatchObject([
      { name: '4.19탑 앞', signNumber: '1551', availableCount: 30, dockCount: 10 },
    ]);
  });

  test.each([[{ item: [station] }], [{ item: station }], [{ items: { item: [station] } }]])(
    'regional bike body %# is read',
    async (rows) => {
      const reply = { header: { resultCode: 'K0' }, body: { totalCount: '1', ...rows } };
      expect(await pointsFrom(BIKES, reply)).toMatchObject([
        { id: 'tashu:1', name: '시청 앞', lng: 127.38, availableCount: 3, dockCount: null },
      ]);
    },
  );

  test.each([
    [SEOUL, { RESULT: { CODE: 'INFO-200' } }],
    [SEOUL, { CODE: 'INFO-200' }],
    [BIKES, { header: { resultCode: 'K3' } }],
    [BIKES, { header: { resultCode: 'K03' } }],
    [SCOOTERS, portalReply({ items: '', totalCount: 0 })],
    [SCOOTERS, portalReply({ items: { item: [] }, totalCount: '0' })],
    [GARAGES, portalReply(undefined)],
  ])('%s %j is an empty list', async (source, reply) => {
    expect(await pointsFrom(source, reply)).toEqual([]);
  });

  test('garage fields come in any case and type, and closed ones are left out', async () => {
    const garage = (ZONEID, zonename, Type) => ({
      ZONEID,
      zonename,
      Type,
      address: '서울',
      latitude: 37.56,
      longitude: '126.97',
    });
    const rows = [
      garage(1, '<b>타워</b>', 1),
      garage(2, '빌딩', '2'),
      garage(3, '역(폐쇄)', 1),
      garage(4, '역', 9),
      garage(5, '역', '01'),
    ];
    expect(await pointsFrom(GARAGES, listOf(rows))).toMatchObject([
      { id: 'socar:1', name: '<b>타워</b>' },
      { id: 'gcar:2' },
      { id: 'socar:5' },
    ]);
    const closed = Array.from({ length: 12 }, (_, id) => garage(id, '운영종료', 1));
    expect(await pointsFrom(GARAGES, listOf(closed))).toEqual([]);
  });

  test('a test station is left out, and a test centre stays', async () => {
    const names = ['타슈 시험용 대여소', '운전면허시험장', '테스트_대여소', '콘테스트홀'];
    const rows = names.map((rntstnNm, rntstnId) => ({ ...station, rntstnId, rntstnNm }));
    const points = await pointsFrom(BIKES, listOf(rows));
    expect(points.map(({ name }) => name)).toEqual(['운전면허시험장', '콘테스트홀']);
  });

  test('a repeated scooter is kept once, as last seen', async () => {
    const rows = [scooter('1'), scooter('1', { battery: '44' })];
    expect(await pointsFrom(SCOOTERS, listOf(rows))).toMatchObject([{ batteryPct: 44 }]);
  });
});

describe('bad rows', () => {
  test.each([
    { latitude: '' },
    { longitude: null },
    { latitude: '0', longitude: '0' },
    { latitude: '127.289', longitude: '36.48' },
    { latitude: '35.68', longitude: '139.69' },
    { latitude: 'north' },
    { battery: '101' },
    { battery: '-1' },
    { vehicleid: '' },
  ])('%j drops that row alone', async (changes) => {
    const points = await pointsFrom(SCOOTERS, listOf([scooter('1', changes), scooter('2')]));
    expect(points).toMatchObject([{ id: 'gcoo:2' }]);
    expect(rig.logged).toEqual([expect.stringContaining('1 dropped as invalid')]);
  });

  test('a blank count or battery is unknown, not 0', async () => {
    expect(await pointsFrom(SCOOTERS, listOf(scooter('1', { battery: ' ' })))).toMatchObject([
      { batteryPct: null },
    ]);
    expect(await pointsFrom(BIKES, listOf({ ...station, bcyclTpkctNocs: '' }))).toMatchObject([
      { availableCount: null },
    ]);
  });
});

describe('outside text', () => {
  test.each([
    ['a direction mark', '세종대로 \u202e110', '세종대로 110'],
    ['marks inside a word', '세종\u2067대\u200b\u200f로', '세종대로'],
    ['line breaks', '세종대로\r\n110\u2028층', '세종대로 110 층'],
    ['nothing to see', '\u200b', null],
    ['only fillers and spaces', '\u3164 \ufeff', null],
    ['300 characters', '가'.repeat(300), '가'.repeat(300)],
    ['301 characters', '가'.repeat(301), `${'가'.repeat(299)}…`],
    ['an emoji at the cut', `${'가'.repeat(298)}🚲🚲`, `${'가'.repeat(298)}…`],
  ])('a name and an address with %s are made plain', async (_, text, plain) => {
    const garage = { ...seeded.garages[0], zoneName: text, address: text };
    expect(await pointsFrom(GARAGES, listOf(garage))).toMatchObject([
      { name: plain, address: plain },
    ]);
    expect(await pointsFrom(BIKES, listOf({ ...station, rntstnNm: text }))).toMatchObject([
      { name: plain },
    ]);
  });

  test.each([
    ['102. 망원역', '102', '망원역'],
    [' 1024 .  구청 앞', '1024', '구청 앞'],
    ['\u202e7. \u200b', '7', null],
    ['망원역', undefined, '망원역'],
  ])("Seoul's %j is number %s, %s", async (stationName, signNumber, name) => {
    rig.standIn.dataset.seoul = [{ ...seeded.seoul[0], stationName }];
    const [point] = (await rig.fetch(SEOUL)).points;
    expect([point.signNumber, point.name]).toEqual([signNumber, name]);
  });
});

describe('failures', () => {
  const coded = (source, form, reasons, status) =>
    Object.entries(reasons).map(([code, reason]) => [source, { form, code, status }, reason]);
  const gateway = {
    12: 'refused',
    20: 'badKey',
    22: 'quota',
    23: 'rateLimit',
    30: 'badKey',
    31: 'badKey',
    32: 'badKey',
    1: 'serverFault',
    '01': 'serverFault',
    '04': 'serverFault',
    5: 'serverFault',
    99: 'busy',
  };
  const seoul = {
    'INFO-100': 'badKey',
    'ERROR-335': 'sampleKey',
    'ERROR-336': 'refused',
    'ERROR-337': 'quota',
    'ERROR-500': 'serverFault',
    'ERROR-600': 'serverFault',
    'ERROR-601': 'serverFault',
  };

  test.each([
    ...coded(SCOOTERS, 'gateway-xml', gateway),
    ...coded(GARAGES, 'gateway-json', gateway),
    ...coded(BIKES, 'gateway-json', { 30: 'badKey' }, 403),
    ...coded(BIKES, 'gateway-json', { 22: 'quota' }, 429),
    ...coded(SCOOTERS, 'portal-code', { 99: 'busy' }),
    ...coded(BIKES, 'bike-code', { K10: 'refused', K22: 'quota', K30: 'badKey', K77: 'refused' }),
    ...coded(BIKES, 'bike-code', {
      K02: 'serverFault',
      K90: 'serverFault',
      K21: 'badKey',
      K33: 'badKey',
    }),
    ...coded(SEOUL, 'seoul-json', seoul),
    ...coded(SEOUL, 'seoul-xml', seoul),
    [GARAGES, { text: 'Unauthorized', status: 401 }, 'badKey'],
    [GARAGES, { text: 'Forbidden', status: 403 }, 'badKey'],
    [GARAGES, { text: 'API token quota exceeded', status: 429 }, 'quota'],
    [GARAGES, { text: 'API rate limit exceeded', status: 429 }, 'rateLimit'],
    [GARAGES, { text: 'API not found', status: 500 }, 'refused'],
    [GARAGES, { text: '' }, 'unreadable'],
    [GARAGES, { json: {} }, 'unreadable'],
    ...SOURCES.flatMap((source) => [
      [source, { form: 'http-500' }, 'serverFault'],
      [source, { form: 'bad-gateway' }, 'serverFault'],
      [source, { form: 'login-page' }, 'unreadable'],
      [source, { form: 'cut-off' }, 'unreadable'],
      [source, { form: 'cut-off', xml: true }, 'unreadable'],
      [source, { drop: true }, 'noReply'],
    ]),
  ])('%s %j is %s, retried only if it may pass', async (source, behaviour, reason) => {
    rig.standIn.tell(source, { ...behaviour, page: 1 });
    expect((await rig.faultOf(source)).reason).toBe(reason);
    expect(rig.callsForPage(1)).toBe(CALLS[reason] ?? 1);
    expect(rig.logged).toHaveLength(1);
  });

  test('a passing fault costs one more call, for its page alone', async () => {
    rig.standIn.tell(SCOOTERS, { form: 'portal-code', code: '99', page: 2, times: 1 });
    expect((await rig.fetch(SCOOTERS)).points).toHaveLength(2800);
    expect([1, 2, 3].map(rig.callsForPage)).toEqual([1, 2, 1]);
  });

  test.each([
    [SEOUL, { form: 'http-500' }, 'serverFault'],
    [SEOUL, { form: 'seoul-json', code: 'INFO-200' }, 'incomplete'],
    [SCOOTERS, { form: 'http-500' }, 'serverFault'],
    [SCOOTERS, { json: portalReply({ items: '', totalCount: 2800 }) }, 'incomplete'],
  ])('%s fails whole when page 2 is %j', async (source, behaviour, reason) => {
    rig.standIn.tell(source, { ...behaviour, page: 2 });
    expect((await rig.faultOf(source)).reason).toBe(reason);
  });

  test('a fetch cancelled before it starts spends no call', async () => {
    await rig.faultOf(SEOUL, { signal: AbortSignal.abort() });
    expect(rig.standIn.calls).toEqual([]);
  });

  test('a cancelled fetch logs nothing', async () => {
    const search = new AbortController();
    const release = rig.standIn.hold(GARAGES);
    const fetching = rig.fetch(GARAGES, { signal: search.signal });
    search.abort();
    await expect(fetching).rejects.toThrow();
    release();
    expect(rig.logged).toEqual([]);
  });
});

describe('keys', () => {
  test('the portal key works as shown encoded, too', async () => {
    const encoded = encodeURIComponent(rig.standIn.keys.portal);
    expect((await rig.fetch(BIKES, withKey(encoded))).points).toHaveLength(1280);
  });

  test.each([
    [SEOUL, 'SEOUL_API_KEY'],
    [SCOOTERS, 'DATA_GO_KR_KEY'],
  ])('%s names %s as the cure for a bad or missing key', async (source, setting) => {
    await rig.faultOf(source, withKey(''));
    expect(rig.standIn.calls).toEqual([]);
    await rig.faultOf(source, withKey('wrong'));
    expect(rig.logged).toEqual([
      expect.stringContaining(`Set ${setting}`),
      expect.stringContaining(`Check ${setting}`),
    ]);
  });

  test("Seoul's sample key is logged with its limit", async () => {
    await rig.faultOf(SEOUL, withKey('sample'));
    expect(rig.logged).toEqual([
      expect.stringContaining('"sample" key allows five rows (ERROR-335). Set SEOUL_API_KEY'),
    ]);
  });

  test('a spent quota is logged with its cure', async () => {
    rig.standIn.tell(BIKES, { form: 'bike-code', code: 'K22' });
    await rig.faultOf(BIKES);
    expect(rig.logged).toEqual([expect.stringMatching(/quota is spent.*Wait for the next day/)]);
  });

  test.each([
    {},
    { drop: true },
    { text: 'No route for sesame', status: 502 },
    { json: { CODE: 'sesame', header: { resultCode: 'sesame' } } },
  ])('no key reaches the log or the error after %j', async (behaviour) => {
    rig.standIn.tell('all', behaviour);
    const faults = await Promise.all(
      SOURCES.map((source) => rig.faultOf(source, withKey('sesame'))),
    );
    expect(inspect([faults, rig.logged], { depth: null, showHidden: true })).not.toContain(
      'sesame',
    );
  });
});

describe('limits', () => {
  test("ten times today's data is read whole", async () => {
    rig.standIn.dataset = seedDataset(BUILT_IN_CONFIG, { scale: 10 });
    const read = await Promise.all(SOURCES.map((source) => rig.fetch(source)));
    expect(read.slice(0, 3).map(({ points }) => points.length)).toEqual([27400, 12800, 28000]);
    expect(read[3].points.length).toBeGreaterThan(5000);
  });

  test.each([
    ['a huge reply', () => ({ text: ' '.repeat(MAX_REPLY_BYTES + 1) })],
    [
      'a huge total',
      () => ({ json: portalReply({ item: [scooter('1')], totalCount: MAX_ROWS + 1 }) }),
    ],
    [
      'too many small pages',
      () => ({ json: portalReply({ item: [scooter('1')], totalCount: 5000 }) }),
    ],
  ])('%s is refused after one call', async (_, behaviour) => {
    rig.standIn.tell(SCOOTERS, behaviour());
    expect((await rig.faultOf(SCOOTERS)).reason).toBe('tooLarge');
    expect(rig.standIn.calls).toHaveLength(1);
  });

  test('XML that declares entities is refused, and plain escapes are read', async () => {
    const xml = (name) =>
      `<response><header><resultCode>K0</resultCode></header><body><item><rntstnId>01</rntstnId><rntstnNm>${name}</rntstnNm><lat>36.35</lat><lot>127.38</lot></item></body></response>`;
    rig.standIn.tell(BIKES, { text: xml('A&amp;B') });
    expect((await rig.fetch(BIKES)).points).toMatchObject([{ id: 'tashu:01', name: 'A&B' }]);
    rig.standIn.tell(BIKES, {
      text: `<!DOCTYPE r [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>${xml('&b;')}`,
    });
    expect((await rig.faultOf(BIKES)).reason).toBe('unreadable');
  });

  test.each([SEOUL, SCOOTERS])(
    '%s paging for ever is refused within a 128 MB heap',
    async (source) => {
      rig.standIn.tell(source, { endless: true });
      const script = `
      const [loader, feed, services] = process.argv.slice(1);
      require(loader).appModule('api/fetchFeed')
        .readFeed(JSON.parse(feed), JSON.parse(services))
        .catch((fault) => console.log(fault.reason));`;
      const inputs = [
        require.resolve('../../scripts/lib/appModules'),
        JSON.stringify(FEEDS[source]),
        JSON.stringify(rig.services),
      ];
      const { stdout } = await promisify(execFile)(
        process.execPath,
        ['--max-old-space-size=128', '-e', script, ...inputs],
        { timeout: 50000 },
      );
      expect(stdout.trim()).toBe('tooLarge');
      expect(rig.standIn.calls.length).toBeLessThanOrEqual(MAX_PAGES);
    },
  );
});
