// A feed that keeps failing is left alone, since all installs share one quota.
import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../support/clocks';
import { setConnected } from '../support/phone';
import { CITY_HALL, SEJONG } from '../support/places';
import {
  ageText,
  happen,
  isGreyMarker,
  isShown,
  launchAt,
  leaveAndReturn,
  markerIds,
  openList,
  searchEnds,
  seeText,
  tap,
  textIn,
  wait,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const bikeCalls = () => rig.callsTo('portal-bike');

describe('a feed that keeps failing', () => {
  // One that is not retried within a fetch, so that each fetch is one call for each region.
  const REFUSAL = { form: 'gateway-xml', code: 30 };

  beforeEach(async () => {
    rig.standIn.tell('portal-bike', REFUSAL);
    await launchAt(SEJONG);
  });

  test('is asked at once, and then after 2 s, twice as long each time, up to a minute', async () => {
    const seconds = [];
    for (let round = 0; round < 8; round += 1) {
      const calls = bikeCalls();
      const start = performance.now();
      await tap('notice-bike');
      while (bikeCalls() === calls) await wait(SECOND);
      seconds.push(Math.round((performance.now() - start) / SECOND));
      await wait();
    }
    // Each look for the call comes up to a second after it.
    [0, 2, 4, 8, 16, 32, 60, 60].forEach((rest, round) =>
      expect(Math.abs(seconds[round] - rest)).toBeLessThanOrEqual(1),
    );
  });

  test('gets one call for a burst of taps, which are told to wait', async () => {
    await tap('notice-bike');
    rig.standIn.tell('all');
    const calls = bikeCalls();
    for (let taps = 0; taps < 10; taps += 1) await tap('notice-bike');
    expect([bikeCalls(), textIn('notice-bike')]).toEqual([calls, 'Retrying soon…']);
    await wait(2 * SECOND);
    expect(markerIds()).toContain('eoulling:SJ');
    expect(bikeCalls() - calls).toBe(calls / 2);
  });

  test('is not fetched by a tap whose kind has been turned off since', async () => {
    await tap('notice-bike');
    const calls = bikeCalls();
    await tap('notice-bike');
    await tap('chip-bike');
    await wait(5 * SECOND);
    expect(bikeCalls()).toBe(calls);
  });

  test('is not fetched for the chip of another kind', async () => {
    const calls = bikeCalls();
    await tap('chip-car');
    await tap('chip-car');
    await wait(5 * SECOND);
    expect(bikeCalls()).toBe(calls);
  });
});

test('a spent quota is said in words, and nothing calls for ten minutes', async () => {
  await launchAt(SEJONG);
  rig.standIn.tell('portal-bike', { form: 'gateway-xml', code: 22 });
  await leaveAndReturn(() => wait(2 * MINUTE));
  await seeText("Public bike data unavailable. Today's request limit is used up.");
  expect([screen.queryByText('Retry'), textIn('notice-bike')]).toEqual([
    null,
    'Daily limit reached',
  ]);
  expect(textIn('chip-bike')).toMatch(/bike1$/);
  rig.standIn.tell('all');
  const calls = bikeCalls();

  await wait(9 * MINUTE);
  await tap('data-age');
  expect(textIn('toast')).toContain('request limit');
  await leaveAndReturn();
  await openList();
  await tap('back');
  await wait(61 * SECOND);
  expect(bikeCalls()).toBe(calls);

  await tap('data-age');
  expect([isGreyMarker('eoulling:SJ'), isShown('notice-bike')]).toEqual([false, false]);
});

describe('losing the signal while all is fresh', () => {
  beforeEach(async () => {
    await launchAt(CITY_HALL);
    await happen(rig.goOffline);
  });

  test('is found out by one cheap request, and said', async () => {
    await seeText(/^Offline — data from/);
    expect(rig.callsTo('seoul-bike')).toBe(3);
  });

  test('and getting it back after six minutes refreshes what went stale', async () => {
    await wait(6 * MINUTE);
    rig.standIn.tell('all');
    await happen(() => setConnected(true));
    await searchEnds();
    expect([isGreyMarker('seoulbike:NEAR'), ageText()]).toEqual([false, null]);
  });

  test('and tapping away at it does not delay the recovery', async () => {
    await wait(2 * MINUTE);
    for (let taps = 0; taps < 5; taps += 1) await tap('data-age').then(() => wait(10 * SECOND));
    rig.standIn.tell('all');
    await happen(() => setConnected(true));
    expect(isGreyMarker('seoulbike:NEAR')).toBe(false);
  });
});
