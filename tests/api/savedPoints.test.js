import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { regionFeeds } from '../../src/domain/feeds';
import { seedDataset } from '../../stand-in/seededData';
import { bytesStored } from '../support/storageDouble';
import { phone } from '../support/phone';
import { frozenFleet } from '../support/places';
import { FEEDS, regionById } from '../support/services';
import { withSupply } from '../support/supply';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('../support/storageDouble').asyncStorage,
);

const SEOUL = FEEDS['seoul-bike'];
const ANDROID_VALUE_BYTES = 2e6;
const ANDROID_TOTAL_BYTES = 6e6;

const seeded = seedDataset(BUILT_IN_CONFIG);
const rig = withSupply(() => ({ ...seeded }));

const feedsOf = (id) => regionFeeds(BUILT_IN_CONFIG, regionById(id));
const complaints = () => rig.logged.filter((line) => line.includes('storage is full'));

/** Saves a copy of a bike region, of about 1 KB for each station. */
const saveStations = (id, count) => {
  const [feed] = feedsOf(id);
  const rows = Array.from({ length: count }, (_, index) => ({
    ...seeded.bikes[3000000000][0],
    rntstnId: `S${index}`,
    rntstnNm: String(index).padEnd(300, '가'),
  }));
  rig.standIn.dataset.bikes = { [feed.area.sourceCode]: rows };
  jest.advanceTimersByTime(1000);
  return rig.copyOf(feed);
};
const savedCount = async (id) => (await rig.restart(feedsOf(id)[0]))?.points.length;

test('every field of every kind of point comes back as it was', async () => {
  rig.standIn.dataset.seoul = [{ ...seeded.seoul[0], stationName: '' }, ...seeded.seoul.slice(1)];
  rig.standIn.dataset.scooters = { ...seeded.scooters, '12-ALPACA': frozenFleet() };
  for (const feed of [...Object.values(FEEDS), feedsOf('sejong-scooter')[1]]) {
    const { points, savedAt } = await rig.copyOf(feed);
    const saved = await rig.restart(feed);
    expect(points).not.toHaveLength(0);
    expect([saved.points, saved.savedAt]).toEqual([points, savedAt]);
  }
});

test("a Seoul of ten times today's size is saved, in values that Android can read", async () => {
  rig.standIn.dataset = seedDataset(BUILT_IN_CONFIG, { scale: 10 });
  phone.storageRoom = ANDROID_TOTAL_BYTES;
  await rig.copyOf(SEOUL);
  expect(await savedCount('seoul')).toBe(27400);
  const sizes = [...phone.stored.values()].map((text) => Buffer.byteLength(text));
  expect(bytesStored(phone.stored)).toBeGreaterThan(ANDROID_VALUE_BYTES);
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_BYTES);
});

test('the oldest entries are dropped to stay within what Android holds', async () => {
  phone.storageRoom = ANDROID_TOTAL_BYTES;
  for (const id of ['daejeon', 'sejong', 'gongju', 'daejeon', 'yeosu', 'suncheon']) {
    await saveStations(id, 1200);
  }
  const counts = [];
  for (const id of ['sejong', 'gongju', 'daejeon', 'yeosu', 'suncheon']) {
    counts.push(await savedCount(id));
  }
  expect(counts).toEqual([undefined, undefined, 1200, 1200, 1200]);
  expect(bytesStored(phone.stored)).toBeLessThan(3.5e6);
  expect(complaints()).toEqual([]);
});

test("with storage full, a feed's old copy gives way to its new one", async () => {
  await saveStations('sejong', 100);
  await saveStations('daejeon', 1200);
  phone.storageRoom = bytesStored(phone.stored);
  await saveStations('daejeon', 1190);
  expect([await savedCount('daejeon'), await savedCount('sejong')]).toEqual([1190, 100]);
  expect(complaints()).toEqual([]);
});

test.each([
  ['over the limit for all saved points', 4000, Infinity],
  ['too large for the room that the old one frees', 1200, 1e6],
])('a copy %s leaves the old one in place', async (_, count, room) => {
  await saveStations('daejeon', 600);
  const before = new Map(phone.stored);
  phone.storageRoom = room;
  await saveStations('daejeon', count);
  expect(phone.stored).toEqual(before);
  expect(complaints()).toHaveLength(1);
});

test('a save that was cut short is not used, and the next one clears it away', async () => {
  await saveStations('daejeon', 600);
  const earlier = new Map(phone.stored);
  await saveStations('daejeon', 1200);
  phone.stored = new Map([...earlier, ...[...phone.stored].slice(0, -1)]);
  expect(await savedCount('daejeon')).toBe(600);

  await saveStations('sejong', 1);
  expect(phone.stored.size).toBe(earlier.size + 1);
});

test.each([
  ['cut off', (text) => text.slice(0, -9)],
  ['of a later format', (text) => text.replace('"format":2', '"format":3')],
  ['short of a value', (text) => text.replace(/"lat":\[[\d.]+,/, '"lat":[')],
])('one part that is %s spoils the whole copy', async (_, damage) => {
  await rig.copyOf(SEOUL);
  const [key, text] = [...phone.stored][2];
  phone.stored.set(key, damage(text));
  expect(await rig.restart(SEOUL)).toBeNull();
});
