import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { createFeedSupply } from '../../src/api/feedSupply';
import { forgetFetchedData } from '../../src/device/storage';
import { DAY_MS, MINUTE_MS } from '../../src/domain/freshness';
import { emptyDataset } from '../../stand-in/rows';
import { seedDataset } from '../../stand-in/seededData';
import { phone } from '../support/phone';
import { CITY_HALL, garage } from '../support/places';
import { FEEDS } from '../support/services';
import { withSupply } from '../support/supply';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('../support/storageDouble').asyncStorage,
);

const [SEOUL, BIKES, SCOOTERS, GARAGES] = Object.keys(FEEDS);
const HOUR_MS = 60 * MINUTE_MS;

const seeded = seedDataset(BUILT_IN_CONFIG);
const rig = withSupply(emptyDataset);

/** Has the source answer with so many points, and gives how many are believed, or why not. */
const replyWith = (source, count) => {
  rig.standIn.dataset = {
    seoul: seeded.seoul.slice(0, count),
    bikes: { 3000000000: seeded.bikes[3000000000].slice(0, count) },
    scooters: { '12-GBIKE': seeded.scooters['12-GBIKE'].slice(0, count) },
    garages: Array.from({ length: count }, (_, index) => garage(`G${index}`, CITY_HALL)),
  };
  return rig.outcomeOf(FEEDS[source]);
};
const savedCount = async (source) => (await rig.restart(FEEDS[source])).points.length;
const pass = (ms) => jest.advanceTimersByTime(ms);
const shiftWallClock = (ms) => jest.setSystemTime(Date.now() + ms);

test.each([
  [BIKES, 100, 81, 81],
  [BIKES, 100, 80, 'shrunk'],
  [BIKES, 20, 16, 16],
  [BIKES, 16, 12, 12],
  [BIKES, 20, 11, 11],
  [BIKES, 20, 10, 'shrunk'],
  [BIKES, 3, 0, 'shrunk'],
  [BIKES, 0, 0, 0],
  [SCOOTERS, 100, 51, 51],
  [SCOOTERS, 100, 50, 'shrunk'],
  [SCOOTERS, 1, 0, 'shrunk'],
  [GARAGES, 40, 21, 21],
  [GARAGES, 40, 20, 'shrunk'],
  [GARAGES, 10, 1, 1],
])('%s going from %i points to %i gives %s', async (source, before, after, outcome) => {
  await replyWith(source, before);
  expect(await replyWith(source, after)).toBe(outcome);
});

test.each([
  [SCOOTERS, 130, { items: '' }],
  [SCOOTERS, 130, ''],
  [GARAGES, 10, { items: '' }],
  [GARAGES, 10, ''],
])(
  '%s keeps its %i points after the body %j, until a later reply agrees',
  async (source, count, body) => {
    await replyWith(source, count);
    rig.standIn.calls.length = 0;
    rig.standIn.tell(source, { json: { response: { header: { resultCode: '00' }, body } } });
    expect(await rig.outcomeOf(FEEDS[source])).toBe('shrunk');
    expect(rig.standIn.calls).toHaveLength(1);
    expect(await savedCount(source)).toBe(count);

    pass(5 * MINUTE_MS);
    expect(await rig.outcomeOf(FEEDS[source])).toBe(0);
    expect(await savedCount(source)).toBe(0);
  },
);

test('INFO-200 on every page does not wipe a saved Seoul, and is empty without one', async () => {
  await replyWith(SEOUL, 2740);
  rig.standIn.tell(SEOUL, { form: 'seoul-json', code: 'INFO-200' });
  await expect(rig.copyOf(FEEDS[SEOUL])).rejects.toThrow('down from 2740');
  expect(await savedCount(SEOUL)).toBe(2740);

  await forgetFetchedData();
  await rig.restart(FEEDS[SEOUL]);
  expect((await rig.copyOf(FEEDS[SEOUL])).points).toEqual([]);
});

test.each([
  [7 * DAY_MS - 1, 'shrunk'],
  [7 * DAY_MS, 0],
])('against a copy %i ms old, an empty list gives %s', async (ms, outcome) => {
  await replyWith(BIKES, 100);
  pass(ms);
  await rig.restart(FEEDS[BIKES]);
  expect(await replyWith(BIKES, 0)).toBe(outcome);
});

test('a copy that slow storage gives only during the fetch still judges the reply', async () => {
  await replyWith(BIKES, 100);
  rig.supply = createFeedSupply(rig.services);
  const release = rig.standIn.hold(BIKES);
  const outcome = replyWith(BIKES, 0);
  await rig.supply.load(FEEDS[BIKES]);
  release();
  expect(await outcome).toBe('shrunk');
});

describe.each([
  ['while the app runs', () => {}],
  ['across restarts', () => rig.restart(FEEDS[BIKES])],
])('%s', (_, between) => {
  /** From a good copy of 300 stations, takes each step and then serves that many. */
  const outcomesOf = async (...steps) => {
    await replyWith(BIKES, 300);
    const outcomes = [];
    for (const [meanwhile, count] of steps) {
      meanwhile();
      await between();
      outcomes.push(await replyWith(BIKES, count));
    }
    return outcomes;
  };
  const after = (minutes, count) => [() => pass(minutes * MINUTE_MS), count];

  test('a third of the stations closing is believed five minutes after it was first seen', async () => {
    const outcomes = await outcomesOf(after(9, 200), after(4.9, 200), after(0.1, 198));
    expect(outcomes).toEqual(['shrunk', 'shrunk', 198]);
  });

  test('a reply that disagrees starts the wait again', async () => {
    const outcomes = await outcomesOf(after(1, 200), after(5, 90), after(5, 200), after(5, 200));
    expect(outcomes).toEqual(['shrunk', 'shrunk', 'shrunk', 200]);
  });

  test('a good reply ends the doubt', async () => {
    const outcomes = await outcomesOf(after(1, 200), after(1, 300), after(9, 200));
    expect(outcomes).toEqual(['shrunk', 300, 'shrunk']);
  });

  test('an empty station list stays a failure', async () => {
    const outcomes = await outcomesOf(after(1, 0), after(5, 0), after(60, 0));
    expect(outcomes).toEqual(['shrunk', 'shrunk', 'shrunk']);
    expect(await savedCount(BIKES)).toBe(300);
  });

  test('a clock set back neither ends a doubt nor makes it last', async () => {
    const setBack = [() => shiftWallClock(-30 * DAY_MS), 200];
    const outcomes = await outcomesOf(after(1, 200), setBack, after(5, 200));
    expect(outcomes).toEqual(['shrunk', 'shrunk', 200]);
  });
});

test.each([-3 * HOUR_MS, 30 * DAY_MS])(
  'a clock moved by %i ms does not let an empty Seoul overwrite its copy',
  async (ms) => {
    await replyWith(SEOUL, 2740);
    shiftWallClock(ms);
    expect(await replyWith(SEOUL, 0)).toBe('shrunk');
    expect(await savedCount(SEOUL)).toBe(2740);
  },
);

test('"Start again" forgets the doubt with the points', async () => {
  await replyWith(BIKES, 300);
  await replyWith(BIKES, 200);
  expect(phone.stored.size).toBe(2);
  await forgetFetchedData();
  expect(phone.stored.size).toBe(0);
});
