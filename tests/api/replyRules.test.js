import fc from 'fast-check';
import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { SEOUL_CITY_HALL } from '../../src/domain/korea';
import { rankPoints } from '../../src/domain/ranking';
import { loadRecordings } from '../../stand-in/recordings';
import { emptyDataset } from '../../stand-in/rows';
import { seedDataset } from '../../stand-in/seededData';
import { RECORDINGS_DIR, describeWithRecordings } from '../support/recordings';
import { FEEDS, withStandIn } from '../support/services';

const [SEOUL, BIKES, SCOOTERS, GARAGES] = Object.keys(FEEDS);
const DAEJEON = 3000000000;

const NO_SCOOTERS = { form: 'portal-code', code: '03' };
const NO_BIKES = { form: 'bike-code', code: 'K3' };
const NO_SEOUL = { form: 'seoul-json', code: 'INFO-200' };

const portalPage = (item, totalCount) => ({
  json: { response: { header: { resultCode: '00' }, body: { items: { item }, totalCount } } },
});
const seoulPage = (row, count = row.length) => ({
  json: { rentBikeStatus: { list_total_count: count, RESULT: { CODE: 'INFO-000' }, row } },
});

const seeded = seedDataset(BUILT_IN_CONFIG);
const scooters = seeded.scooters['12-GBIKE'];
const stations = seeded.bikes[DAEJEON];

const idOf = ({ vehicleid }) => `gcoo:${vehicleid}`;
const twice = (rows) => rows.flatMap((row) => [row, row]);
const withoutTime = ({ points }) => points.map((point) => ({ ...point, updatedAt: null }));

/** The number of points, or the reason for the failure. */
const outcomeIn = (rig) => (source) =>
  rig.fetch(source).then(
    ({ points }) => points.length,
    ({ reason }) => reason,
  );

describe('rows that are missing', () => {
  const rig = withStandIn(() => ({ ...seeded }));
  const outcomeOf = outcomeIn(rig);

  /** Gives the scooters a new list just before each of the calls that `lists` numbers from 0. */
  const changeScooters = (lists) => {
    rig.standIn.calls.length = 0;
    rig.intercept = () => {
      const rows = lists[rig.standIn.calls.length];
      if (rows) rig.standIn.dataset.scooters = { '12-GBIKE': rows };
    };
  };

  test.each([
    ['"no data" in mid-list', SCOOTERS, 2, NO_SCOOTERS],
    ['"no data" on the last page', SCOOTERS, 3, NO_SCOOTERS],
    ['K3 on the last page', BIKES, 2, NO_BIKES],
    ['an empty first page with a total', SCOOTERS, 1, portalPage([], 2800)],
    ['an empty last page with no total', SCOOTERS, 3, portalPage([])],
    ['a short first page', SCOOTERS, 1, portalPage(scooters.slice(0, 500), 2800)],
    ['a short middle page', SCOOTERS, 2, portalPage(scooters.slice(1000, 1900), 2800)],
    ['a short last page', SCOOTERS, 3, portalPage(scooters.slice(2000, 2771), 2800)],
    [
      'a short page whose own total agrees',
      SCOOTERS,
      3,
      portalPage(scooters.slice(2000, 2100), 2100),
    ],
    ['page 1 sent as page 2', SCOOTERS, 2, portalPage(scooters.slice(0, 1000), 2800)],
    ['page 2 starting 250 rows early', BIKES, 2, portalPage(stations.slice(750, 1030), 1280)],
    ['a short only page', GARAGES, 1, portalPage(seeded.garages.slice(0, 90), 100)],
    ['INFO-200 on the first page', SEOUL, 1, NO_SEOUL],
    ['INFO-200 on the last page', SEOUL, 3, NO_SEOUL],
    ['a short page before a full one', SEOUL, 1, seoulPage(seeded.seoul.slice(0, 900))],
    ['fewer rows than the page counts', SEOUL, 3, seoulPage(seeded.seoul.slice(2000, 2600), 740)],
  ])('%s is read once more, and fails %s if it lasts', async (_, source, page, behaviour) => {
    const whole = await outcomeOf(source);
    rig.standIn.tell(source, { ...behaviour, page, times: 1 });
    expect(await outcomeOf(source)).toBe(whole);

    rig.standIn.calls.length = 0;
    rig.standIn.tell(source, { ...behaviour, page });
    expect(await outcomeOf(source)).toBe('incomplete');
    expect(rig.callsForPage(1)).toBe(2);
  });

  test('a list that lost 1% between pages is whole', async () => {
    rig.standIn.tell(SCOOTERS, { ...portalPage(scooters.slice(2000, 2772), 2772), page: 3 });
    expect(await outcomeOf(SCOOTERS)).toBe(2772);
  });

  test.each([0, 999])('a total of %i on a full page does not end the list', async (total) => {
    rig.standIn.tell(SCOOTERS, { ...portalPage(scooters.slice(0, 1000), total), page: 1 });
    expect(await outcomeOf(SCOOTERS)).toBe(2800);
  });

  test.each([1000, 2000])('a Seoul of exactly %i stations is whole', async (stations) => {
    rig.standIn.dataset.seoul = seeded.seoul.slice(0, stations);
    expect(await outcomeOf(SEOUL)).toBe(stations);
  });

  test('when 29 of 2,800 scooters leave between pages, the second read is believed', async () => {
    changeScooters({ 1: scooters.slice(29) });
    const { points } = await rig.fetch(SCOOTERS);
    expect(points.map(({ id }) => id)).toEqual(scooters.slice(29).map(idOf));
    expect([1, 2, 3].map(rig.callsForPage)).toEqual([2, 2, 2]);
  });

  test('a healthy list, whose scooters move between pages, is never refused', async () => {
    // Half a percent move in five minutes in the recordings. Here they do between any two calls.
    const index = fc.nat(scooters.length - 1);
    const moves = fc.array(fc.tuple(index, index), { minLength: 14, maxLength: 14 });
    const moved = (rows, batch) => {
      const list = [...rows];
      batch.forEach(([from, to]) => list.splice(to, 0, ...list.splice(from, 1)));
      return list;
    };
    let repeats = 0;
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.tuple(moves, moves)), async ([early, late]) => {
        const second = moved(scooters, early);
        changeScooters([scooters, second, moved(second, late)]);
        const { points, tally } = await rig.fetch(SCOOTERS);
        expect(points.length).toBeGreaterThanOrEqual(2772);
        expect(rig.standIn.calls).toHaveLength(3);
        repeats += tally.repeated;
      }),
      { seed: 17, numRuns: 40 },
    );
    expect(repeats).toBeGreaterThan(40);
  });
});

describe('rows that come twice', () => {
  const rig = withStandIn(() => ({ ...seeded }));

  test.each([SEOUL, BIKES, SCOOTERS, GARAGES])(
    '%s gives the points of a clean reply',
    async (source) => {
      const clean = await rig.fetch(source);
      rig.standIn.dataset = {
        seoul: twice(seeded.seoul),
        bikes: { [DAEJEON]: twice(stations) },
        scooters: { '12-GBIKE': twice(scooters) },
        garages: twice(seeded.garages),
      };
      expect(withoutTime(await rig.fetch(source))).toEqual(withoutTime(clean));
    },
  );

  test.each([
    [SCOOTERS, portalPage(twice(scooters.slice(0, 1000)), 2800)],
    [SEOUL, seoulPage(twice(seeded.seoul.slice(0, 1000)), 1000)],
  ])(
    'on a page of %s that they swell, they cost no call and hide no hole',
    async (source, page) => {
      const clean = await rig.fetch(source);
      rig.standIn.tell(source, { ...page, page: 1 });
      expect(withoutTime(await rig.fetch(source))).toEqual(withoutTime(clean));
      expect(rig.standIn.calls).toHaveLength(6);

      rig.intercept = ({ url }) => {
        const isLost = /pageNo=2|\/1001\//.test(url);
        rig.standIn.dataset = isLost ? emptyDataset() : seeded;
      };
      expect((await rig.faultOf(source)).reason).toBe('incomplete');
    },
  );
});

describe('rows that are unsound', () => {
  const rig = withStandIn(() => ({ ...seeded }));
  const outcomeOf = outcomeIn(rig);
  const spoil = (rows, count, changes) =>
    rows.map((row, index) => (index < count ? { ...row, ...changes } : row));

  test.each([
    [SEOUL, { parkingBikeTotCnt: null }],
    [BIKES, { bcyclTpkctNocs: null }],
    [BIKES, { bcyclTpkctNocs: undefined }],
    [SCOOTERS, { battery: '' }],
    [GARAGES, { latitude: 'north' }],
  ])('%s with %j in every row fails, and is not read again', async (source, changes) => {
    rig.standIn.dataset = {
      seoul: spoil(seeded.seoul, Infinity, changes),
      bikes: { [DAEJEON]: spoil(stations, Infinity, changes) },
      scooters: { '12-GBIKE': spoil(scooters, Infinity, changes) },
      garages: spoil(seeded.garages, Infinity, changes),
    };
    expect(await outcomeOf(source)).toBe('invalidRows');
    expect(rig.callsForPage(1)).toBe(1);
  });

  test.each([
    [278, 279, 'invalidRows'],
    [11, 20, 'invalidRows'],
    [10, 20, 10],
    [18, 19, 1],
    [16, 16, 'invalidRows'],
  ])('%i of %i rows at 0, 0 give %s', async (spoilt, rows, outcome) => {
    const served = spoil(stations.slice(0, rows), spoilt, { lat: '0', lot: '0' });
    rig.standIn.dataset.bikes = { [DAEJEON]: served };
    expect(await outcomeOf(BIKES)).toBe(outcome);
  });

  test('empty stations are sound', async () => {
    rig.standIn.dataset.bikes = { [DAEJEON]: spoil(stations, Infinity, { bcyclTpkctNocs: '0' }) };
    expect(await outcomeOf(BIKES)).toBe(1280);
  });

  test.each([[{ zoneName: '운영종료' }], [{ type: '9' }]])(
    'garages with %j are left out, and fail nothing',
    async (changes) => {
      const open = seeded.garages.slice(0, 30).map((row) => ({ ...row, zoneName: '타워' }));
      rig.standIn.tell(GARAGES, portalPage(spoil(open, 25, changes), 30));
      expect(await outcomeOf(GARAGES)).toBe(5);
    },
  );
});

describeWithRecordings('holes in the recorded data', () => {
  const rig = withStandIn(() => loadRecordings(RECORDINGS_DIR));
  const near = (centre, feed) => rankPoints([feed], { centre, radiusM: 1000 });

  test("code 03 on page 3 does not take Jochiwon's 122 usable scooters", async () => {
    const found = near({ lat: 36.601, lng: 127.298 }, await rig.fetch(SCOOTERS));
    expect(found.filter(({ usable }) => usable)).toHaveLength(122);
    rig.standIn.tell(SCOOTERS, { ...NO_SCOOTERS, page: 3 });
    await expect(rig.fetch(SCOOTERS)).rejects.toThrow('missing (2000 of 2797 rows)');
  });

  test("K3 on page 2 does not take 281 of Daejeon's stations", async () => {
    rig.standIn.tell(BIKES, { ...NO_BIKES, page: 2 });
    await expect(rig.fetch(BIKES)).rejects.toThrow('missing (1000 of 1281 rows)');
  });

  test("INFO-200 on page 3 does not cut City Hall's 44 stations", async () => {
    expect(near(SEOUL_CITY_HALL, await rig.fetch(SEOUL))).toHaveLength(44);
    rig.standIn.tell(SEOUL, { ...NO_SEOUL, page: 3 });
    await expect(rig.fetch(SEOUL)).rejects.toThrow('missing (nothing after row 2000)');
  });

  test('28 of 2,797 scooters leaving between pages cost one more read', async () => {
    const rows = rig.standIn.dataset.scooters['12-GBIKE'];
    rig.intercept = () => void (rig.standIn.calls.length === 1 && rows.splice(0, 28));
    expect((await rig.fetch(SCOOTERS)).points).toHaveLength(2769);
    expect(rig.callsForPage(1)).toBe(2);
  });
});
