import { screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, SECOND, passTime, shiftWallClock } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL, SEJONG, frozenFleet, northOf, station } from '../support/places';
import {
  ageText,
  chooseRadius,
  dragTo,
  happen,
  isGrey,
  isGreyMarker,
  launch,
  launchAt,
  leaveAndReturn,
  open,
  openList,
  quit,
  rowIds,
  searchEnds,
  see,
  tap,
  tapMyLocation,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const NEAR = 'seoulbike:NEAR';

/** `text` is a pattern, and may have other words round it. */
const expectAge = (text) =>
  expect(screen.getByTestId('data-age')).toHaveTextContent(new RegExp(`(?<!\\d)${text}`));

const expectNoAge = () => expect(ageText()).toBeNull();

const expectOld = (id, age) => {
  expect(isGreyMarker(id)).toBe(true);
  expectAge(age);
};

const expectLive = (id) => {
  expect(isGreyMarker(id)).toBe(false);
  expectNoAge();
};

/** The old points are on screen while a call is out, and live ones once it is answered. */
const expectOldUntilAnswered = async (id, age) => {
  await see(`marker-${id}`);
  expectOld(id, age);
  expect(rig.pending).not.toEqual([]);
  await rig.answerAll();
  expectLive(id);
};

/** A long wait, without a render for each of its minutes. */
const skip = (ms) => {
  passTime(ms);
  return wait();
};

describe('left alone', () => {
  test('the map shows the age after a minute and goes grey after five, with no call', async () => {
    await launchAt(CITY_HALL);
    const calls = rig.standIn.dataCalls().length;
    await wait(58 * SECOND);
    expectLive(NEAR);

    await wait(3 * SECOND);
    expectAge('1 min ago');
    await wait(3 * MINUTE + 57 * SECOND);
    expectAge('4 min ago');
    expect([isGreyMarker(NEAR), isGrey('nearest-bike')]).toEqual([false, false]);

    await wait(3 * SECOND);
    expectOld(NEAR, '5 min ago');
    expect(isGrey('nearest-bike')).toBe(true);
    expect([isGreyMarker('socar:SEOUL'), isGrey('nearest-car')]).toEqual([false, false]);
    expect(rig.standIn.dataCalls()).toHaveLength(calls);
  });

  test('the list does the same', async () => {
    await launchAt(SEJONG);
    await openList();
    const calls = rig.standIn.dataCalls().length;
    const greyRows = () => rowIds().filter((id) => isGrey(`row-${id}`));
    expectNoAge();

    await wait(61 * SECOND);
    expectAge('1 min ago');
    expect(greyRows()).toEqual([]);
    await wait(4 * MINUTE);
    expectAge('5 min ago');
    expect(greyRows().sort()).toEqual(['alpaca:A1', 'eoulling:SJ', 'gcoo:G1']);
    expect(rig.standIn.dataCalls()).toHaveLength(calls);
  });

  test('the age is rounded down, to minutes, hours and days', async () => {
    await launchAt(CITY_HALL);
    const start = Date.now();
    for (const [ms, text] of [
      [HOUR - 5 * SECOND, '59 min ago'],
      [4 * HOUR - MINUTE, '3 h ago'],
      [3 * DAY - MINUTE, '2 days ago'],
    ]) {
      await skip(start + ms - Date.now());
      expectAge(text);
    }
  });

  test('a clock set back makes nothing younger', async () => {
    await launchAt(CITY_HALL);
    await wait(4 * MINUTE);
    shiftWallClock(-230 * SECOND);
    await wait(61 * SECOND);
    expectOld(NEAR, '5 min ago');
  });
});

test("the age names the kind that is old, whose chip's count goes grey with it", async () => {
  const badges = () => screen.getAllByTestId('chip-badge');
  await launchAt(CITY_HALL);
  await skip(3 * HOUR);
  expect(ageText()).toMatch(/Bikes · 3 h ago$/);
  expect(badges()[0]).toHaveStyle({ backgroundColor: '#6B7280' });
  expect(badges()[1]).toHaveStyle({ backgroundColor: '#FCC014' });
  await tap('chip-car');
  expect(ageText()).not.toContain('Bikes');
});

describe('a tap on the age refreshes', () => {
  test('on the map, for a rider without location too', async () => {
    phone.permission = 'denied';
    await launch();
    await wait(10 * MINUTE);
    expect(screen.getAllByRole('button')).toContain(screen.getByTestId('data-age'));
    rig.holdReplies();
    await tap('data-age');
    await expectOldUntilAnswered(NEAR, '10 min ago');
  });

  test('in the list', async () => {
    await launchAt(CITY_HALL);
    await openList();
    await wait(10 * MINUTE);
    rig.standIn.dataset.seoul.push(station('NEW', 200, 5));
    await tap('data-age');
    expect(rowIds()).toContain('seoulbike:NEW');
    expect(isGrey(`row-${NEAR}`)).toBe(false);
    expectNoAge();
  });
});

describe('old points stay old until new ones have come', () => {
  test('after a new radius', async () => {
    await launchAt(CITY_HALL);
    await skip(3 * HOUR);
    rig.holdReplies();
    await chooseRadius('2 km');
    await expectOldUntilAnswered(NEAR, '3 h ago');
  });

  test('after "Search within 2 km"', async () => {
    await launchAt(northOf(CITY_HALL, 3200));
    await skip(3 * HOUR);
    // The card names a station beyond the radius, so its age shows too.
    expect([isGrey('nearest-bike'), ageText()]).toEqual([true, expect.stringContaining('3 h ago')]);
    rig.holdReplies();
    await tapText('Search within 2 km');
    await expectOldUntilAnswered('seoulbike:FAR', '3 h ago');
  });

  test('when their feed comes back into reach', async () => {
    await launchAt(CITY_HALL);
    await wait(10 * MINUTE);
    await dragTo(SEJONG);
    await tap('re-search');
    await wait(3 * SECOND);
    expectLive('eoulling:SJ');

    rig.holdReplies();
    await tapMyLocation();
    await expectOldUntilAnswered(NEAR, '10 min ago');
  });

  test('when their chip is turned on again', async () => {
    await launchAt(CITY_HALL);
    await tap('chip-bike');
    await wait(10 * MINUTE);
    expectNoAge();
    rig.holdReplies();
    await tap('chip-bike');
    await expectOldUntilAnswered(NEAR, '10 min ago');
  });

  test('while a retry is under way', async () => {
    await launchAt(SEJONG);
    rig.standIn.tell('portal-scooter', { form: 'http-500', operator: 'GBIKE' });
    await leaveAndReturn(() => wait(2 * MINUTE));
    await searchEnds();
    expect(isGreyMarker('gcoo:G1')).toBe(true);

    rig.standIn.tell('all');
    rig.holdReplies();
    await tap('notice-scooter');
    await expectOldUntilAnswered('gcoo:G1', '2 min ago');
  });

  describe.each([
    ['an absence', wait],
    ['a deep sleep', shiftWallClock],
  ])('after %s', (_, pass) => {
    test('on the return', async () => {
      await launchAt(CITY_HALL);
      rig.holdReplies();
      await leaveAndReturn(() => pass(10 * MINUTE));
      await expectOldUntilAnswered(NEAR, '10 min ago');
    });

    test.each(['before', 'after'])('when a reply in flight lands %s the return', async (when) => {
      await launchAt(CITY_HALL);
      await wait(61 * SECOND);
      rig.holdReplies();
      await leaveAndReturn();
      const inFlight = rig.pending;
      expect(inFlight).not.toEqual([]);
      const land = () => happen(() => inFlight.forEach((reply) => reply.answer()));

      await leaveAndReturn(async () => {
        await pass(10 * MINUTE);
        if (when === 'before') await land();
      });
      if (when === 'after') await land();
      // If the reply was given up for lost, the points are those of a minute before.
      expectOld(NEAR, '1[01] min ago');
    });
  });
});

describe('a launch from saved points', () => {
  const relaunchAfter = async (meanwhile) => {
    await launchAt(CITY_HALL);
    await quit();
    await meanwhile();
    rig.holdReplies();
    await open();
    await see(`marker-${NEAR}`);
  };

  test('shows them as they are within a minute, with no call', async () => {
    await relaunchAfter(() => wait(30 * SECOND));
    expectLive(NEAR);
    expect(rig.pending).toEqual([]);
  });

  test('shows their age, in colour, within five minutes', async () => {
    await relaunchAfter(() => wait(2 * MINUTE));
    expectAge('2 min ago');
    expect(isGreyMarker(NEAR)).toBe(false);
  });

  test.each([
    ['3 h ago', () => wait(3 * HOUR)],
    ['Old data', () => shiftWallClock(-HOUR)],
  ])('shows them grey, with "%s"', async (age, meanwhile) => {
    await relaunchAfter(meanwhile);
    await wait();
    await expectOldUntilAnswered(NEAR, age);
  });
});

describe('which feeds set the age', () => {
  test('the oldest with points in the result', async () => {
    await launchAt(SEJONG);
    await wait(3 * MINUTE);
    rig.holdReplies();
    await leaveAndReturn();
    const others = rig.pending.filter(({ source }) => source !== 'portal-bike');
    await happen(() => others.forEach((reply) => reply.answer()));
    expectAge('3 min ago');
    await rig.answerAll();
    expectNoAge();
  });

  test('not one with no station on screen, which is not refreshed either', async () => {
    const [row] = rig.standIn.dataset.bikes[3611000000];
    Object.assign(row, { lat: northOf(SEJONG, 5000).lat.toFixed(6), bcyclTpkctNocs: '0' });
    await launchAt(SEJONG);
    const calls = rig.callsTo('portal-bike');
    await leaveAndReturn(() => wait(10 * MINUTE));
    expectLive('gcoo:G1');
    expect(rig.callsTo('portal-bike')).toBe(calls);
  });

  test('garages only past 24 hours', async () => {
    await launchAt(CITY_HALL);
    await tap('chip-bike');
    await skip(DAY - MINUTE);
    expectLive('socar:SEOUL');
    await wait(2 * MINUTE);
    expectOld('socar:SEOUL', '(1 day|24 h) ago');
  });

  test('not a frozen one, which is read only every six hours', async () => {
    rig.standIn.dataset.scooters['12-ALPACA'] = frozenFleet();
    const reads = () =>
      rig.standIn.calls.filter(({ params, page }) => params.providerName === 'ALPACA' && page === 1)
        .length;

    await launchAt(SEJONG);
    await leaveAndReturn(() => wait(6 * HOUR - MINUTE));
    expectLive('gcoo:G1');
    expect([isGreyMarker('alpaca:A1'), reads()]).toEqual([true, 1]);
    await leaveAndReturn(() => wait(2 * MINUTE));
    expect(reads()).toBe(2);
  });
});
