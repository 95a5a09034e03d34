import fs from 'node:fs';
import path from 'node:path';
import { BUILT_IN_CONFIG as config } from '../../src/api/config/builtInConfig';
import { readFeed } from '../../src/api/fetchFeed';
import { landingSpot } from '../../src/domain/landing';
import { planFeeds, regionFeeds } from '../../src/domain/feeds';
import { KINDS } from '../../src/domain/kinds';
import { SEOUL_CITY_HALL } from '../../src/domain/korea';
import { isUsable } from '../../src/domain/mobilityPoint';
import { rankPoints } from '../../src/domain/ranking';
import { loadRecordings } from '../../stand-in/recordings';
import { RECORDINGS_DIR, describeWithRecordings } from '../support/recordings';
import { regionById, withStandIn } from '../support/services';

describeWithRecordings('the recorded data', () => {
  const rig = withStandIn(() => loadRecordings(RECORDINGS_DIR));
  const readAll = (feeds) => Promise.all(feeds.map((feed) => readFeed(feed, rig.services)));
  const search = async (centre, radiusM) => {
    const query = { centre, radiusM, kinds: KINDS };
    return rankPoints(await readAll(planFeeds(config, query)), query);
  };
  const count = (points, field, value) => points.filter((point) => point[field] === value).length;

  test.each([
    [500, 12, 5, 6],
    [1000, 44, 17, 10],
    [2000, 120, 62, 40],
  ])(
    'City Hall within %i m: %i stations, %i usable, %i garages',
    async (radiusM, all, usable, garages) => {
      const points = await search(SEOUL_CITY_HALL, radiusM);
      const stations = points.filter(({ kind }) => kind === 'bike');
      expect(stations).toHaveLength(all);
      expect(count(stations, 'usable', true)).toBe(usable);
      expect(count(points, 'kind', 'car')).toBe(garages);
    },
  );

  test('at City Hall a nearer empty station sorts after every usable point', async () => {
    const points = await search(SEOUL_CITY_HALL, 1000);
    expect(points[0]).toMatchObject({
      id: 'seoulbike:ST-3297',
      name: '시청역 2번출구',
      distanceM: 130,
      availableCount: 1,
      dockCount: 15,
    });
    expect(points[count(points, 'usable', true)]).toMatchObject({
      id: 'seoulbike:ST-2693',
      distanceM: 110,
      usable: false,
    });
  });

  test('Sejong: 130 GCOO scooters, 58 stations and nothing else', async () => {
    const points = await search({ lat: 36.48, lng: 127.289 }, 1000);
    expect(count(points, 'providerId', 'gcoo')).toBe(130);
    expect(count(points, 'providerId', 'eoulling')).toBe(58);
    expect(points).toHaveLength(188);
  });

  test('Daejeon: 62 stations and 8 garages', async () => {
    const points = await search({ lat: 36.3504, lng: 127.3845 }, 1000);
    expect(count(points, 'providerId', 'tashu')).toBe(62);
    expect(count(points, 'kind', 'car')).toBe(8);
  });

  test("of Daejeon's 1,281 stations only the test one is left out", async () => {
    const names = (await rig.fetch('portal-bike')).points.map(({ name }) => name);
    expect(names).toHaveLength(1280);
    expect(names.filter((name) => name.includes('시험'))).toEqual(['대전운전면허시험장']);
  });

  test("every one of Seoul's rows is read, in three calls", async () => {
    expect((await rig.fetch('seoul-bike')).tally.rows).toBe(2721);
    expect(rig.standIn.calls).toHaveLength(3);
  });

  describe("Alpaca's frozen feed", () => {
    const feeds = regionFeeds(config, regionById('sejong-scooter'));
    const { since, sourceId } = feeds[1].providers[0].frozenFeed;

    test('is dated from when it froze and is not usable, while GCOO is live', async () => {
      const [gcoo, alpaca] = await readAll(feeds);
      expect([gcoo.tally.rows, alpaca.tally.rows]).toEqual([2797, 1368]);
      expect(new Set(alpaca.points.map(({ updatedAt }) => updatedAt))).toEqual(new Set([since]));
      expect(alpaca.points.some((point) => isUsable(point))).toBe(false);
      expect(count(gcoo.points, 'frozen', true)).toBe(0);
    });

    test('one row short, leaves the 271 usable scooters of Jochiwon as they are', async () => {
      rig.standIn.dataset.scooters['12-ALPACA'].pop();
      const query = { centre: { lat: 36.610325, lng: 127.29679 }, radiusM: 1000 };
      expect(count(rankPoints(await readAll(feeds), query), 'usable', true)).toBe(271);
    });

    test.each([
      ['its row count changes by over 2%', (rows) => rows.splice(-28)],
      [
        'the known vehicle moves',
        (rows) => (rows.find(({ vehicleid }) => vehicleid === sourceId).latitude = '36.33'),
      ],
    ])('is live once %s', async (_, change) => {
      change(rig.standIn.dataset.scooters['12-ALPACA']);
      const { points } = await readFeed(feeds[1], rig.services);
      expect(count(points, 'frozen', true)).toBe(0);
      expect(points.some((point) => isUsable(point))).toBe(true);
    });
  });

  const recorded = config.regions.filter(({ id }) => !['gijang', 'gyeongju'].includes(id));
  test.each(recorded)('a rider sent to $id lands by a usable point', async (region) => {
    const points = (await readAll(regionFeeds(config, region))).flatMap((feed) => feed.points);
    const landing = landingSpot(
      region,
      points.filter((point) => isUsable(point)),
    );
    // Seoul is entered at City Hall, and not on a station.
    const distanceM = region.id === 'seoul' ? 130 : 0;
    expect(await search(landing, 500)).toContainEqual(
      expect.objectContaining({ distanceM, usable: true }),
    );
  });

  test.each([
    ['bad-gateway.html', 502, 'serverFault'],
    ['forbidden.txt', 403, 'badKey'],
    ['upstream-reset.txt', 503, 'serverFault'],
  ])('the error body %s fails the source', async (file, status, reason) => {
    const text = fs.readFileSync(path.join(RECORDINGS_DIR, 'gateway-errors', file), 'utf8');
    rig.standIn.tell('portal-scooter', { text, status });
    expect((await rig.faultOf('portal-scooter')).reason).toBe(reason);
  });
});
