import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { analytics } from '../../src/device/analytics';
import { phone } from '../support/phone';
import { CITY_HALL } from '../support/places';
import {
  eventually,
  launch,
  launchAt,
  openSettings,
  quit,
  storedPrefs,
  tap,
  tapText,
  withServices,
} from '../support/wholeApp';

withServices();
const track = jest.spyOn(analytics, 'track');

describe('analytics', () => {
  test('events carry no identity and no coordinates', async () => {
    await launchAt(CITY_HALL);
    await tap('chip-car');
    await tap('marker-seoulbike:NEAR');
    await tap('open-app');
    expect(track.mock.calls).toEqual([
      ['search', { origin: 'gps', radiusM: 1000, kinds: ['bike', 'scooter', 'car'] }],
      ['filter', { kind: 'car', on: false }],
      ['open_app', { providerId: 'seoulbike', outcome: 'store' }],
    ]);
  });

  test('the opt-out stops them from the first event of a launch', async () => {
    await launchAt(CITY_HALL);
    await openSettings();
    await tapText('Opt out of analytics');
    await eventually(() => expect(storedPrefs().analyticsOptOut).toBe(true));
    await quit();
    track.mockClear();

    await launch();
    await tap('chip-car');
    await tap('marker-seoulbike:NEAR');
    await tap('open-app');
    expect(track).not.toHaveBeenCalled();
  });
});

test("NetInfo's probe of a Google host is off", async () => {
  const configure = jest.spyOn(NetInfo, 'configure');
  await launchAt(CITY_HALL);
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

describe('the privacy policy link that Apple requires', () => {
  test('opens from Settings', async () => {
    phone.settings.privacyPolicyUrl = 'https://owner.example/privacy';
    await launchAt(CITY_HALL);
    await openSettings();
    await tapText('Privacy policy');
    expect(phone.opened).toEqual(['https://owner.example/privacy']);
  });

  test('is left out until it is set', async () => {
    await launchAt(CITY_HALL);
    await openSettings();
    expect(screen.queryByText('Privacy policy')).not.toBeOnTheScreen();
  });
});
