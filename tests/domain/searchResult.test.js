import { ageAt, isFresh, looksGrey, minutesToShow } from '../../src/domain/freshness';
import { describeSearch, findPoints, searchStatus } from '../../src/domain/searchResult';
import { CITY_HALL, northOf } from '../support/places';

const MINUTE = 60 * 1000;
const HOUR = 60 * MINUTE;

test.each([
  ['bikes', { kind: 'bike' }, MINUTE],
  ['scooters', { kind: 'scooter' }, MINUTE],
  ['frozen scooters', { kind: 'scooter', points: [{ frozen: true }] }, 6 * HOUR],
  ['garages', { kind: 'car', points: [{}] }, 24 * HOUR],
  ['no garages', { kind: 'car', points: [] }, HOUR],
])('%s stay fresh for their time', (_, feed, limit) => {
  expect([limit - 1, limit].map((ageMs) => isFresh({ ...feed, ageMs }))).toEqual([true, false]);
});

test('data saved before the clock was set back is not fresh', () => {
  expect(isFresh({ kind: 'car', ageMs: ageAt(1000, 2000) })).toBe(false);
});

test.each([
  [{ ageMs: 59000, fault: true }, null, false],
  [{ ageMs: MINUTE }, 1, false],
  [{ ageMs: MINUTE, fault: true, loading: true }, 1, true],
  [{ ageMs: 5 * MINUTE - 1 }, 4, false],
  [{ ageMs: 5 * MINUTE, loading: true }, 5, true],
])('bikes %j show the age %s, and grey: %s', (state, minutes, grey) => {
  const feed = { kind: 'bike', ...state };
  expect([minutesToShow([feed]), looksGrey(feed)]).toEqual([minutes, grey]);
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
  const query = { centre: CITY_HALL, radiusM: 1000, kinds: ['bike', 'scooter', 'car'] };
  const pointAt = (kind, metres, availableCount = 1) => ({
    id: `${kind}:${metres}`,
    providerId: kind,
    name: null,
    kind,
    availableCount,
    ...northOf(CITY_HALL, metres),
  });
  const feedOf = (key, kind, rest) => ({
    key,
    sourceKey: key,
    kind,
    providers: [key],
    ageMs: 0,
    ...rest,
  });
  const bikesAt = (...points) => feedOf('bikes', 'bike', { points, savedAt: 500 });
  const resultOf = (feeds, offline = false) => {
    const batches = feeds.filter(({ points }) => points);
    return describeSearch({ query, feeds, offline }, findPoints(batches, query));
  };

  test('tells a failed kind from an uncovered one', () => {
    const bikes = bikesAt(pointAt('bike', 100, 0), pointAt('bike', 200));
    expect(resultOf([bikes, feedOf('portal-car', 'car', { fault: true })])).toMatchObject({
      status: 'partial',
      failedSources: ['portal-car'],
      kinds: {
        bike: { state: 'ready', usableCount: 1, nearest: { distanceM: 200 }, beyond: false },
        scooter: { state: 'uncovered' },
        car: { state: 'failed', usableCount: null },
      },
    });
  });

  test('offline is dated by the live kinds shown, else by the garages', () => {
    const garages = feedOf('garages', 'car', { points: [pointAt('car', 50)], savedAt: 100 });
    expect(resultOf([bikesAt(pointAt('bike', 100)), garages], true)).toMatchObject({
      offlineDataTime: 500,
      failedSources: [],
    });
    expect(resultOf([bikesAt(pointAt('bike', 5000, 0)), garages], true).offlineDataTime).toBe(100);
  });

  test.each([
    [1900, 2000],
    [2100, null],
  ])('a usable point %i m off is named, and the wider radius offered is %s', (metres, wider) => {
    expect(resultOf([bikesAt(pointAt('bike', 1200, 0), pointAt('bike', metres))])).toMatchObject({
      beyond: [{ distanceM: metres }],
      widerRadiusM: wider,
    });
  });

  test.each([
    ['loading', { loading: true }],
    ['failed', { fault: true }],
    ['noData', { points: [] }],
  ])("while the local feed is %s, a neighbour's far station is not the nearest", (state, local) => {
    const { kinds } = resultOf([bikesAt(pointAt('bike', 7000)), feedOf('local', 'bike', local)]);
    expect(kinds.bike).toEqual({ state, usableCount: null, nearest: null, beyond: false });
  });
});
