import { METRES_PER_DEGREE } from '../../src/domain/distance';
import { isFixAway, movedSinceTap, reSearchMeaning } from '../../src/domain/reSearch';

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

test('the button is off before the first search', () => {
  expect(reSearchMeaning({ mapCentre: north(0), queryCentre: null })).toBeNull();
});

test('jitter round 200 m does not flicker', () => {
  let away = false;
  const states = [195, 205, 192, 210, 185, 150, 195].map(
    (metres) => (away = isFixAway(north(metres), queryCentre, away)),
  );
  expect(states).toEqual([false, true, true, true, true, false, false]);
});

test.each([
  [199, 199, false],
  [201, 0, true],
  [0, 201, true],
  [0, null, false],
])(
  'since a tap the map moved %s m and the fix %s m, so a waiting tap searches: %s',
  (mapM, fixM, moved) => {
    expect(
      movedSinceTap(
        { mapCentre: north(0), fix: north(0) },
        { mapCentre: north(mapM), fix: north(fixM) },
      ),
    ).toBe(moved);
  },
);
