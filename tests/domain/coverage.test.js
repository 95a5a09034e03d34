import fc from 'fast-check';
import { BUILT_IN_CONFIG as config } from '../../src/api/config/builtInConfig';
import { citiesWith } from '../../src/domain/cities';
import { METRES_PER_DEGREE, metresBetween } from '../../src/domain/distance';
import { planFeeds } from '../../src/domain/feeds';
import { cellsCovering } from '../../src/domain/garageCells';
import { KINDS, kindsAfterToggle } from '../../src/domain/kinds';
import { SEOUL_CITY_HALL } from '../../src/domain/korea';

const BUSAN = { lat: 35.1, lng: 129.03 };
const [seoul] = config.regions;
const operatorsAt = (centre, kinds = KINDS, from = config) =>
  planFeeds(from, { centre, radiusM: 1000, kinds }).flatMap(({ providers }) =>
    providers.map(({ id }) => id),
  );

test.each([
  ['Seoul', SEOUL_CITY_HALL, ['seoulbike', 'socar', 'gcar']],
  ['north Sejong', { lat: 36.6, lng: 127.3 }, ['eoulling', 'gcoo', 'alpaca', 'socar', 'gcar']],
  ['Busan', BUSAN, ['socar', 'gcar']],
  ['Jeju', { lat: 33.5, lng: 126.53 }, ['socar', 'gcar']],
  ['Fukuoka', { lat: 33.59, lng: 130.4 }, []],
])('a search in %s asks only the operators there', (_, centre, operators) => {
  expect(operatorsAt(centre)).toEqual(operators);
});

test('a region is in reach up to its bounds plus the radius, if enabled', () => {
  const south = (metres) => ({
    ...seoul.centre,
    lat: seoul.centre.lat - metres / METRES_PER_DEGREE,
  });
  expect(operatorsAt(south(20990), ['bike'])).toEqual(['seoulbike']);
  expect(operatorsAt(south(21010), ['bike'])).toEqual([]);
  expect(
    operatorsAt(seoul.centre, ['bike'], { ...config, regions: [{ ...seoul, enabled: false }] }),
  ).toEqual([]);
});

test('the nearest region is offered first', () => {
  expect(citiesWith(config, ['bike'], { lat: 35.18, lng: 129.08 })[0].id).toBe('gijang');
});

test('the last kind cannot be turned off', () => {
  expect(kindsAfterToggle(KINDS, 'car')).toEqual(['bike', 'scooter']);
  expect(kindsAfterToggle(['car'], 'bike')).toEqual(['bike', 'car']);
  expect(kindsAfterToggle(['car'], 'car')).toBeNull();
});

describe('garage cells', () => {
  test('some cell covers any search, and each one offered holds all of it', () => {
    const degrees = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees(33, 38.6), lng: degrees(124.5, 132) }), (centre) => {
        const reach = cellsCovering({ centre, radiusM: 2000 }).map(
          (cell) => metresBetween(centre, cell.centre) + 2000,
        );
        expect(reach).not.toEqual([]);
        expect(Math.max(...reach)).toBeLessThanOrEqual(10000);
      }),
      { seed: 2 },
    );
  });

  const feedAt = (lat, keptCopyOf) =>
    planFeeds(
      config,
      { centre: { lat, lng: 126.978 }, radiusM: 1000, kinds: ['car'] },
      keptCopyOf,
    )[0];

  test('riders near each other make the same request', () => {
    expect(feedAt(37.5665)).toEqual(feedAt(37.57));
  });

  test('a kept reply that covers the search is used again', () => {
    const kept = feedAt(37.5665).key;
    const keptCopyOf = ({ key }) => (key === kept ? 'fresh' : null);
    expect(feedAt(37.61).key).not.toBe(kept);
    expect(feedAt(37.61, keptCopyOf).key).toBe(kept);
    expect(feedAt(37.67, keptCopyOf).key).not.toBe(kept);
  });
});
