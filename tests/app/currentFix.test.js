import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../support/clocks';
import { phone, walkTo } from '../support/phone';
import { CITY_HALL, northOf } from '../support/places';
import {
  ageText,
  dragTo,
  expectRingAt,
  isShown,
  launch,
  launchAt,
  leaveAndReturn,
  metresFromMapCentre,
  openList,
  pullList,
  seeText,
  tap,
  tapText,
  textIn,
  wait,
  walk,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const at = (metres) => northOf(CITY_HALL, metres);

const comeBackAt = (place, absentMs) =>
  leaveAndReturn(async () => {
    await wait(absentMs);
    walkTo(place);
  });

describe('after an absence', () => {
  test('the old fix is not my location, and locate waits for a new one', async () => {
    await launchAt(CITY_HALL);
    phone.watchFindsFix = false;
    phone.cachedPosition = phone.position;
    await leaveAndReturn(() => wait(3 * MINUTE));
    expect([isShown('rider'), textIn('nearest-bike')]).toEqual([
      false,
      expect.stringMatching(/searched spot$/),
    ]);

    await dragTo(at(-900));
    await tap('locate');
    await seeText('Still finding you…');
    expect(metresFromMapCentre(at(-900))).toBeLessThan(1);
    await walk(at(1500));
    expectRingAt(at(1500));
    expect(metresFromMapCentre(at(1500))).toBeLessThan(1);
    expect(screen.queryByText('Still finding you…')).toBeNull();
  });

  test.each([
    [10, 1500, 1500],
    [9, 900, 0],
    [2, 1500, 1500],
    [10, 190, 0],
  ])(
    'of %d minutes, %d m away, the search is %d m from where it was',
    async (minutes, walked, moved) => {
      await launchAt(CITY_HALL);
      await tap('nearest-bike');
      await comeBackAt(at(walked), minutes * MINUTE);
      expectRingAt(at(moved));
      expect(isShown('point-sheet')).toBe(moved === 0);
      expect(rig.callsTo('seoul-bike')).toBe(6);
    },
  );

  test.each([
    [20, 9000, 9000],
    [20, 100, 700],
    [9, 9000, 700],
  ])(
    'of %d minutes, %d m away, a search of the map centre is at %d m',
    async (minutes, walked, spot) => {
      await launchAt(CITY_HALL);
      await dragTo(at(700));
      await tap('re-search');
      await comeBackAt(at(walked), minutes * MINUTE);
      expectRingAt(at(spot));
    },
  );

  test('with no fix in two seconds, the same map is refreshed', async () => {
    await launchAt(CITY_HALL);
    phone.watchFindsFix = false;
    await leaveAndReturn(() => wait(20 * MINUTE));
    await wait(2 * SECOND);
    expect([ageText(), rig.callsTo('seoul-bike')]).toEqual([null, 6]);
  });
});

describe('with the app open', () => {
  test('a rider who stands still keeps their fix', async () => {
    await launchAt(CITY_HALL);
    await wait(3 * MINUTE);
    expect(textIn('nearest-bike')).toMatch(/6 min on foot$/);
  });

  test('a rider who goes underground loses it, with no call, until the next one', async () => {
    await launchAt(CITY_HALL);
    phone.watchFindsFix = false;
    await wait(3 * MINUTE);
    await seeText('Still finding you…');
    expect(textIn('nearest-bike')).toMatch(/searched spot$/);
    await walk(at(100));
    expect(textIn('nearest-bike')).toMatch(/300 m.*on foot$/);
    expect(rig.callsTo('seoul-bike')).toBe(3);
  });
});

test.each([
  ['the first tap on locate', () => tap('locate')],
  ['Search here', () => dragTo(at(-900)).then(() => tap('re-search'))],
  [
    'a pull on the list',
    () =>
      openList()
        .then(pullList)
        .then(() => tap('back')),
  ],
])('a permission granted without leaving the app is noticed by %s', async (_, search) => {
  phone.permission = 'denied';
  await launch();
  phone.permission = 'granted';
  walkTo(at(1500));
  await search();
  expectRingAt(at(1500));
  expect(metresFromMapCentre(at(1500))).toBeLessThan(1);
  expect(screen.queryByText(/^Location off/)).toBeNull();
});

test('My location, tapped 1.2 s after Search here, runs when the two seconds are up', async () => {
  await launchAt(CITY_HALL);
  await dragTo(at(900));
  await tapText('Search here');
  await wait(1150);
  await tapText('My location');
  await wait(700);
  expectRingAt(at(900));
  await wait(100);
  expectRingAt(CITY_HALL);
});
