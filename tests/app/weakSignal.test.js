import { screen } from '@testing-library/react-native';
import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { seedDataset } from '../../stand-in/seededData';
import { MINUTE, SECOND } from '../support/clocks';
import { setConnected } from '../support/phone';
import { CITY_HALL, SEJONG } from '../support/places';
import {
  gone,
  happen,
  isGrey,
  isShown,
  launchAt,
  open,
  quit,
  see,
  seeText,
  tap,
  textIn,
  wait,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const SLOW = 'Slow signal. Still loading…';

test('at 200 kbit/s Seoul loads, with a notice and the saved points meanwhile', async () => {
  rig.standIn.dataset = seedDataset(BUILT_IN_CONFIG);
  await launchAt(CITY_HALL);
  await quit();
  await wait(10 * MINUTE);
  rig.standIn.tell('all', { kbps: 200 });
  await open();
  await see('nearest-open-bike');
  expect(screen.queryByText(SLOW)).toBeNull();

  await wait(16 * SECOND);
  expect(screen.getByText(SLOW)).toBeOnTheScreen();
  expect(isGrey('nearest-bike')).toBe(true);
  await gone(SLOW);
  expect([isGrey('nearest-bike'), isShown('toast'), rig.callsTo('seoul-bike')]).toEqual([
    false,
    false,
    6,
  ]);
});

describe('when the phone says that it is back online', () => {
  beforeEach(async () => {
    rig.goOffline();
    await launchAt(CITY_HALL);
    await happen(() => setConnected(true));
  });

  test('five seconds before requests work, the app recovers with no complaint', async () => {
    await wait(5 * SECOND);
    expect(isShown('toast')).toBe(false);
    rig.standIn.tell('all');
    await see('marker-seoulbike:NEAR');
  });

  test('and requests never work, the app says so and stops trying', async () => {
    await seeText(/Public bike data unavailable/);
    const calls = rig.standIn.dataCalls().length;
    await wait(2 * MINUTE);
    expect(rig.standIn.dataCalls()).toHaveLength(calls);
  });
});

test('a failure toast forgets each kind that is turned off', async () => {
  rig.standIn.tell('portal-scooter', { form: 'http-500' });
  rig.standIn.tell('portal-car', { form: 'http-500' });
  await launchAt(SEJONG);
  expect(textIn('toast')).toMatch(/^Scooter data unavailable\nCar-share data unavailable/);
  await tap('chip-scooter');
  expect(textIn('toast')).toMatch(/^Car-share data unavailable/);
  await tap('chip-car');
  expect(isShown('toast')).toBe(false);
});
