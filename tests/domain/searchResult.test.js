import { ageAt, isFresh, looksStale } from '../../src/domain/freshness';
import { describeSearch, searchStatus } from '../../src/domain/searchResult';

const DAY_MS = 24 * 60 * 60 * 1000;

test.each([
  ['bike', 60000],
  ['scooter', 60000],
  ['car', DAY_MS],
])('%s data is fresh for %i ms', (kind, limit) => {
  expect([isFresh(kind, limit - 1), isFresh(kind, limit)]).toEqual([true, false]);
});

test('data saved before the clock was set back is not fresh', () => {
  expect(isFresh('car', ageAt(1000, 2000))).toBe(false);
});

test.each([
  [{ ageMs: 0 }, true, true],
  [{ ageMs: 90000, restoredStale: true }, false, true],
  [{ ageMs: 90000, fault: true }, false, true],
  [{ ageMs: 1000, fault: true }, false, false],
  [{ ageMs: 90000, loading: true }, false, false],
  [{ ageMs: DAY_MS, loading: true }, false, true],
])('bikes %j with offline %s show grey: %s', (feed, offline, grey) => {
  expect(Boolean(looksStale({ kind: 'bike', ...feed }, offline))).toBe(grey);
});

test.each([
  [[], false, 'ok'],
  [[{}, {}], false, 'ok'],
  [[{ loading: true }, { fault: true }], false, 'loading'],
  [[{}, { fault: true }], false, 'partial'],
  [[{ fault: true }], false, 'error'],
  [[{ fault: true }], true, 'offline'],
])('feeds %j with offline %s are %s', (feeds, offline, status) => {
  expect(searchStatus(feeds, offline)).toBe(status);
});

describe('a result', () => {
  const query = { kinds: ['bike', 'scooter', 'car'] };
  const points = [
    { kind: 'bike', usable: true },
    { kind: 'bike', usable: false },
    { kind: 'car', usable: true },
  ];
  const bikes = { kind: 'bike', sourceKey: 'seoul-bike', points, savedAt: 500 };
  const garages = { kind: 'car', sourceKey: 'portal-car', fault: true };

  test('tells a failed kind from an uncovered one', () => {
    expect(
      describeSearch({ query, feeds: [bikes, garages], points, offline: false }),
    ).toMatchObject({
      status: 'partial',
      failedSources: ['portal-car'],
      kinds: {
        bike: { state: 'ready', usableCount: 1 },
        scooter: { state: 'uncovered' },
        car: { state: 'failed', usableCount: null },
      },
    });
  });

  test('offline is dated by the live kinds shown, else by the garages', () => {
    const search = { query, feeds: [bikes, { ...garages, points, savedAt: 100 }], offline: true };
    expect(describeSearch({ ...search, points })).toMatchObject({
      offlineDataTime: 500,
      failedSources: [],
    });
    expect(describeSearch({ ...search, points: points.slice(2) }).offlineDataTime).toBe(100);
  });
});
