import fc from 'fast-check';
import file from '../../config/regions.json';
import { busiestSearch } from '../../src/api/config/busiestSearch';
import { MAX_FEEDS_PER_SEARCH } from '../../src/api/limits';
import { readRegionConfig } from '../../src/api/config/regionConfigReader';
import { planFeeds } from '../../src/domain/feeds';
import { KINDS } from '../../src/domain/kinds';
import { shifted } from '../../stand-in/geometry';

const MIDDLE = { lat: 36.3, lng: 127.8 };

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Each of `circles` is `[km north, km east, radius in km]`, and every operator serves them all. */
const scooterConfig = (circles, operators, listed = ['nationwide']) => ({
  version: 1,
  regions: circles.map(([north, east, boundsRadiusKm], index) => ({
    id: `r${index}`,
    name: '지역',
    kind: 'scooter',
    centre: shifted(MIDDLE, north, east),
    boundsRadiusKm,
    sourceKey: 'portal-scooter',
    sourceCode: `${index + 1}`,
    enabled: true,
  })),
  providers: times(operators, (index) => ({
    id: `p${index}`,
    kind: 'scooter',
    displayName: '업체',
    sourceName: `P${index}`,
    regions: listed,
  })),
});

const stacked = (count) => times(count, () => [0, 0, 10]);
const spread = (count) =>
  times(count, (index) => [12 * Math.floor(index / 23) - 110, 12 * (index % 23) - 150, 6]);

test.each([
  ['20 regions by 20 operators', scooterConfig(stacked(20), 20), 'could read 400 feeds'],
  ['one feed too many', scooterConfig(stacked(1), MAX_FEEDS_PER_SEARCH + 1), 'the limit is 30'],
  [
    'regions that only a search between them joins',
    scooterConfig(
      [
        [0, 0, 5],
        [0, 13.9, 5],
      ],
      16,
    ),
    '32 feeds',
  ],
  ['too many regions', scooterConfig(spread(501), 1), 'regions: must be a list of up to 500'],
  ['too many providers', scooterConfig(spread(1), 201), 'providers: must be a list of up to 200'],
  ['too many listed ids', scooterConfig(spread(1), 2, Array(2501).fill('r0')), 'over 5000'],
])('a config with %s is refused', (_, raw, cause) => {
  const { config, problems } = readRegionConfig(raw);
  expect(config).toBeNull();
  expect(problems[0]).toContain(cause);
});

test.each([
  ['exactly the limit', scooterConfig(stacked(1), MAX_FEEDS_PER_SEARCH)],
  [
    'busy regions that no search joins',
    scooterConfig(
      [
        [0, 0, 5],
        [0, 14.1, 5],
      ],
      16,
    ),
  ],
  ['500 regions under a wide one', scooterConfig([[0, 0, 400], ...spread(499)], 6)],
])('a config with %s is valid', (_, raw) => {
  expect(readRegionConfig(raw).problems).toEqual([]);
});

test("today's busiest search plans six feeds", () => {
  expect(busiestSearch(readRegionConfig(file).config).feeds).toBe(6);
});

test('the busiest search is the one that trying every spot finds', () => {
  const km = (min, max) => fc.integer({ min, max });
  // Radii are off the whole kilometres, so that no two circles merely touch.
  const circle = fc.tuple(
    km(-8, 8),
    km(-8, 8),
    km(1, 6).map((radius) => radius + 0.37),
  );
  fc.assert(
    fc.property(fc.array(circle, { minLength: 2, maxLength: 6 }), (circles) => {
      const { config } = readRegionConfig(scooterConfig(circles, 1));
      const spots = times(80 * 80, (index) =>
        shifted(MIDDLE, Math.floor(index / 80) / 4 - 10, (index % 80) / 4 - 10),
      );
      const planned = spots.map(
        (centre) => planFeeds(config, { centre, radiusM: 2000, kinds: KINDS }).length,
      );
      expect(busiestSearch(config).feeds).toBe(Math.max(...planned));
    }),
    { seed: 7, numRuns: 15 },
  );
});
