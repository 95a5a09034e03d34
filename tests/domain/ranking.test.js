import fc from 'fast-check';
import { formatDistance, metresBetween, roundedMetresBetween } from '../../src/domain/distance';
import { KINDS } from '../../src/domain/kinds';
import { POINT_FIELDS, isUsable } from '../../src/domain/mobilityPoint';
import { measurePoint, rankPoints } from '../../src/domain/ranking';
import { createSeededPlaces } from '../../stand-in/seededPlaces';
import { northOf } from '../support/places';
import { CENTRE, at, rank } from '../support/scatteredPoints';

test.each([
  [0, '0 m'],
  [350, '350 m'],
  [990, '990 m'],
  [1000, '1.0 km'],
  [1150, '1.2 km'],
  [1950, '2.0 km'],
])('%i m reads %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test('Seoul to Busan is 325 km', () => {
  expect(
    metresBetween({ lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 }) / 1000,
  ).toBeCloseTo(325, 0);
});

test.each([
  [{ kind: 'bike', availableCount: 1 }, true],
  [{ kind: 'bike', availableCount: 0 }, false],
  [{ kind: 'bike', availableCount: null }, false],
  [{ kind: 'scooter', batteryPct: 10 }, true],
  [{ kind: 'scooter', batteryPct: 9 }, false],
  [{ kind: 'scooter', batteryPct: 90, frozen: true }, false],
  [{ kind: 'car' }, true],
])('%j is usable: %s', (point, usable) => {
  expect(isUsable(point)).toBe(usable);
});

test('ranking agrees with measuring and sorting every point', () => {
  const place = fc.record({
    north: fc.integer({ min: -210, max: 210 }),
    east: fc.integer({ min: -260, max: 260 }),
    kind: fc.constantFrom(...KINDS),
    name: fc.constantFrom(null, '가람', '나래'),
    availableCount: fc.nat(2),
    batteryPct: fc.nat(20),
  });
  const pad = (number) => String(number).padStart(5, '0');
  fc.assert(
    fc.property(
      fc.array(place, { maxLength: 400, size: 'max' }),
      fc.constantFrom(500, 1000, 2000),
      fc.constantFrom(33.5, 38),
      (places, radiusM, lat) => {
        const centre = { lat, lng: 127 };
        const points = places.map((rest, index) => ({
          ...rest,
          id: pad(index),
          lat: lat + rest.north / 1e4,
          lng: 127 + rest.east / 1e4,
        }));
        const expected = points
          .map((point) => ({
            ...point,
            metres: Math.round(metresBetween(centre, point) / 10) * 10,
          }))
          .filter(({ metres }) => metres <= radiusM)
          .map(
            (point) =>
              `${isUsable(point) ? 0 : 1} ${pad(point.metres)} ${point.name ?? ''} ${point.id}`,
          )
          .sort()
          .map((line) => line.slice(-5));
        const ranked = rankPoints([{ points }, { points: points.slice(0, 5) }], {
          centre,
          radiusM,
        });
        expect(ranked.map(({ id }) => id)).toEqual(expected);
      },
    ),
    { seed: 2, numRuns: 100 },
  );
});

test('every distance is the rounded haversine, also a hair from where the rounding turns', () => {
  const places = createSeededPlaces(3);
  const points = Array.from({ length: 20000 }, (_, index) =>
    at('scooter', `p${index}`, 0, places.within(CENTRE, 2.05)),
  );
  const edges = [4.9999, 5.0001, 1994.9999, 2004.9999, 2005.0001];
  points.push(...edges.map((metres) => at('bike', `edge${metres}`, metres)));
  const inRadius = points.filter((point) => roundedMetresBetween(CENTRE, point) <= 2000);
  const ranked = rank(points);
  expect(ranked).toHaveLength(inRadius.length);
  expect(ranked.filter((point) => point.distanceM !== roundedMetresBetween(CENTRE, point))).toEqual(
    [],
  );
});

test('a vehicle that two feeds report keeps its best rank', () => {
  const feed = (key, metres) => ({ key, points: [at('scooter', 'twice', metres)] });
  const ranked = rankPoints([feed('far', 300), feed('near', 100)], {
    centre: CENTRE,
    radiusM: 500,
  });
  expect(ranked).toMatchObject([{ id: 'twice', feedKey: 'near' }]);
});

test('a ranked point keeps every field of the schema, and names its feed', () => {
  const point = {
    ...Object.fromEntries(Object.keys(POINT_FIELDS).map((field) => [field, `the ${field}`])),
    ...northOf(CENTRE, 120),
  };
  const expected = {
    ...point,
    distanceM: 120,
    measuredFrom: CENTRE,
    usable: false,
    feedKey: 'feed',
  };
  expect(rank([point])).toEqual([expected]);
  expect(measurePoint(point, CENTRE, { key: 'feed' })).toEqual(expected);
});
