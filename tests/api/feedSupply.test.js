import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { regionFeeds } from '../../src/domain/feeds';
import { seedDataset } from '../../stand-in/seededData';
import { FEEDS } from '../support/services';
import { withSupply } from '../support/supply';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('../support/storageDouble').asyncStorage,
);

const [SEOUL, BIKES, SCOOTERS] = Object.values(FEEDS);

const seeded = seedDataset(BUILT_IN_CONFIG);
const rig = withSupply(() => ({ ...seeded }));

const withFleetSizes = (feed, fleetSizes) => ({
  ...feed,
  providers: [{ ...feed.providers[0], fleetSizes }],
});

describe('the pages asked for at once', () => {
  /** No call is answered until that many have come, so a fetch that asks for fewer never ends. */
  const expectTogether = async (feed, pages) => {
    const waiting = [];
    rig.intercept = (...exchange) => {
      waiting.push(exchange);
      if (waiting.length === pages) waiting.forEach((held) => rig.standIn.handle(...held));
      return waiting.length <= pages;
    };
    await rig.copyOf(feed);
    expect(waiting).toHaveLength(pages);
  };

  test.each([
    ['Daejeon', BIKES, 2],
    ["Sejong's scooters", SCOOTERS, 3],
    ['Daejeon, under a hosted config with no sizes', withFleetSizes(BIKES, null), 2],
  ])('are all of them on a fresh install, for %s', (_, feed, pages) => expectTogether(feed, pages));

  test("follow a hosted config's size, and then the last copy's", async () => {
    rig.standIn.dataset.bikes = { 3000000000: seeded.bikes[3000000000].slice(0, 900) };
    await expectTogether(withFleetSizes(BIKES, { daejeon: 900 }), 1);
    await rig.restart(BIKES);
    await expectTogether(BIKES, 1);
  });

  test('are never more than a feed has', async () => {
    const feeds = BUILT_IN_CONFIG.regions.flatMap((region) => regionFeeds(BUILT_IN_CONFIG, region));
    for (const feed of feeds) {
      rig.standIn.calls.length = 0;
      const pages = Math.ceil((await rig.outcomeOf(feed)) / 1000);
      expect([feed.key, rig.standIn.calls.length]).toEqual([feed.key, pages]);
    }
  });
});

test.each([
  ['100 scooters have left', SCOOTERS, 'scooters', 100],
  ['a Seoul station has closed', SEOUL, 'seoul', 1],
])('a retry after a failed page gives the true list, though %s', async (_, feed, field, gone) => {
  rig.standIn.tell(feed.sourceKey, { form: 'http-500', page: 2 });
  expect(await rig.outcomeOf(feed)).toBe('serverFault');

  jest.advanceTimersByTime(40 * 1000);
  const rows = (seeded[field]['12-GBIKE'] ?? seeded[field]).slice(gone);
  rig.standIn.dataset[field] = feed === SEOUL ? rows : { '12-GBIKE': rows };
  rig.standIn.tell('all');
  const { points, age } = await rig.copyOf(feed);
  expect(points.map(({ id }) => id.split(':')[1])).toEqual(
    rows.map((row) => row.vehicleid ?? row.stationId),
  );
  expect(age()).toBe(0);
});

test('a clock that steps back during a fetch leaves the copy its true age, also once saved', async () => {
  const release = rig.standIn.hold(SEOUL.sourceKey);
  const fetching = rig.copyOf(SEOUL);
  jest.advanceTimersByTime(2000);
  jest.setSystemTime(Date.now() - 5000);
  release();
  expect((await fetching).age()).toBe(2000);
  expect((await rig.restart(SEOUL)).age()).toBe(2000);
});
