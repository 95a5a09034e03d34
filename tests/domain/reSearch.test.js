import { METRES_PER_DEGREE } from '../../src/domain/distance';
import { isFixAway, reSearchMeaning } from '../../src/domain/reSearch';

const north = (metres) =>
  metres === null ? null : { lat: 37.5 + metres / METRES_PER_DEGREE, lng: 127 };
const queryCentre = north(0);

test.each([
  [true, 1000, 0, 'myLocation'],
  [true, 1000, null, 'searchHere'],
  [true, 0, null, null],
  [false, 201, 0, 'searchHere'],
  [false, 201, 1000, 'searchHere'],
  [false, 199, 201, 'myLocation'],
  [false, 199, 199, null],
  [false, 0, null, null],
])(
  'newly granted %s, map %s m and fix %s m away: %s',
  (grantedSinceSearch, mapM, fixM, meaning) => {
    const fix = north(fixM);
    const fixAway = isFixAway(fix, queryCentre, false);
    expect(
      reSearchMeaning({ grantedSinceSearch, fix, fixAway, mapCentre: north(mapM), queryCentre }),
    ).toBe(meaning);
  },
);

test('jitter round 200 m does not flicker', () => {
  let away = false;
  const states = [195, 205, 192, 210, 185, 150, 195].map(
    (metres) => (away = isFixAway(north(metres), queryCentre, away)),
  );
  expect(states).toEqual([false, true, true, true, true, false, false]);
});
