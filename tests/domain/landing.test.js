import { metresBetween } from '../../src/domain/distance';
import { landingSpot } from '../../src/domain/landing';
import { CITY_HALL, SEJONG, northOf } from '../support/places';

const SEOUL_REGION = { centre: northOf(CITY_HALL, -900), boundsRadiusKm: 20 };
const SEJONG_REGION = { centre: SEJONG, boundsRadiusKm: 12 };

const row = (from, count, gapM) =>
  Array.from({ length: count }, (_, place) => northOf(from, place * gapM));

test('Seoul lands at City Hall, wherever its points are', () =>
  expect(landingSpot(SEOUL_REGION, row(northOf(CITY_HALL, 8000), 9, 20))).toEqual(CITY_HALL));

test('another city lands on a point where they are densest, not amid the most', () => {
  const dense = row(northOf(SEJONG, 6000), 5, 60);
  const sparse = row(northOf(SEJONG, -9000), 20, 600);
  const spot = landingSpot(SEJONG_REGION, [...sparse, ...dense]);
  expect(metresBetween(spot, dense[2])).toBeLessThan(1);
});

test('a crowd outside the region does not count', () => {
  const outside = row(northOf(SEJONG, 30000), 9, 20);
  expect(landingSpot(SEJONG_REGION, [...outside, SEJONG])).toEqual(SEJONG);
  expect(landingSpot(SEJONG_REGION, outside)).toBeNull();
  expect(landingSpot(SEOUL_REGION, outside)).toBeNull();
});
