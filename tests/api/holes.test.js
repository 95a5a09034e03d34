import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { SEOUL_CITY_HALL } from '../../src/domain/korea';
import { rankPoints } from '../../src/domain/ranking';
import { loadRecordings } from '../../stand-in/recordings';
import { seedDataset } from '../../stand-in/seededData';
import { RECORDINGS_DIR, describeWithRecordings } from '../support/recordings';
import { FEEDS, withStandIn } from '../support/services';

const [SEOUL, BIKES, SCOOTERS, GARAGES] = Object.keys(FEEDS);
const HOUR_MS = 60 * 60 * 1000;

const NO_SCOOTERS = { form: 'portal-code', code: '03' };
const NO_BIKES = { form: 'bike-code', code: 'K3' };
const NO_SEOUL = { form: 'seoul-json', code: 'INFO-200' };

const portalPage = (item, totalCount) => ({
  json: { response: { header: { resultCode: '00' }, body: { items: { item }, totalCount } } },
});
const seoulPage = (row, count = row.length) => ({
  json: { rentBikeStatus: { list_total_count: count, RESULT: { CODE: 'INFO-000' }, row } },
});

describe('on seeded data', () => {
  const seeded = seedDataset(BUILT_IN_CONFIG);
  const scooters = seeded.scooters['12-GBIKE'];
  const rig = withStandIn(() => ({ ...seeded }));
  const outcomeOf = (source, options) =>
    rig.fetch(source, options).then(
      ({ points }) => points.length,
      ({ reason }) => reason,
    );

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
    ['a short only page', GARAGES, 1, portalPage(seeded.garages.slice(0, 90), 100)],
    ['INFO-200 on the first page', SEOUL, 1, NO_SEOUL],
    ['INFO-200 on the last page', SEOUL, 3, NO_SEOUL],
    ['a short page before a full one', SEOUL, 1, seoulPage(seeded.seoul.slice(0, 900))],
    ['fewer rows than the page counts', SEOUL, 3, seoulPage(seeded.seoul.slice(2000, 2600), 740)],
  ])('%s fails %s, and a retry cures it', async (_, source, page, behaviour) => {
    const keptPages = new Map();
    const whole = await outcomeOf(source);
    rig.standIn.tell(source, { ...behaviour, page });
    expect(await outcomeOf(source, { keptPages })).toBe('incomplete');
    rig.standIn.tell(source);
    expect(await outcomeOf(source, { keptPages })).toBe(whole);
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

  test('kept pages that disagree with the new ones are read again', async () => {
    const keptPages = new Map();
    rig.standIn.tell(SCOOTERS, { form: 'gateway-xml', code: 12, page: 3 });
    expect(await outcomeOf(SCOOTERS, { keptPages })).toBe('refused');
    rig.standIn.tell(SCOOTERS);
    rig.standIn.dataset.scooters = { '12-GBIKE': scooters.slice(0, 2500) };
    expect(await outcomeOf(SCOOTERS, { keptPages })).toBe(2500);
  });

  test.each([
    [100, 1, 81, 81],
    [100, 1, 80, 'incomplete'],
    [100, 23.9, 0, 'incomplete'],
    [100, 24.1, 0, 0],
    [100, 24.1, 80, 80],
    [0, 1, 0, 0],
  ])('%i stations %d h ago and %i now gives %s', async (before, hours, now, outcome) => {
    rig.standIn.dataset.bikes = { 3000000000: seeded.bikes[3000000000].slice(0, now) };
    const previous = { points: Array(before).fill({}), savedAt: Date.now() - hours * HOUR_MS };
    expect(await outcomeOf(BIKES, { previous })).toBe(outcome);
  });

  test.each([SCOOTERS, GARAGES])('%s may empty, as stations may not', async (source) => {
    const previous = await rig.fetch(source);
    rig.standIn.tell(source, NO_SCOOTERS);
    expect(await outcomeOf(source, { previous })).toBe(0);
  });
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

  test("INFO-200 on page 3 does not cut City Hall's 44 stations, with or without a copy", async () => {
    const previous = await rig.fetch(SEOUL);
    expect(near(SEOUL_CITY_HALL, previous)).toHaveLength(44);
    rig.standIn.tell(SEOUL, { ...NO_SEOUL, page: 3 });
    await expect(rig.fetch(SEOUL, { previous })).rejects.toThrow('missing');
    await expect(rig.fetch(SEOUL)).rejects.toThrow('missing (nothing after row 2000)');
  });

  test('INFO-200 on every page does not wipe a saved Seoul, and is empty without one', async () => {
    const previous = await rig.fetch(SEOUL);
    rig.standIn.tell(SEOUL, NO_SEOUL);
    await expect(rig.fetch(SEOUL, { previous })).rejects.toThrow('0 stations, down from 2721');
    expect((await rig.fetch(SEOUL)).points).toEqual([]);
  });
});
