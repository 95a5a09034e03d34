import { screen } from '@testing-library/react-native';
import { Accuracy } from 'expo-location';
import { Platform } from 'react-native';
import { SECOND } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL } from '../support/places';
import {
  eventually,
  happen,
  launch,
  launchAt,
  leaveAndReturn,
  see,
  seeText,
  start,
  tap,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

withServices();

test('with location refused, the locate control offers the settings', async () => {
  phone.permission = 'denied';
  await launch();
  await tap('locate');
  await tapText('Open settings');
  expect([phone.opened, phone.prompts]).toEqual([['app settings'], 0]);
});

test('location switched off on the device is explained, and leads to the settings', async () => {
  phone.locationSwitchedOn = false;
  await launchAt(CITY_HALL);
  expect(screen.getByText('Location off: showing the map centre.')).toBeOnTheScreen();
  expect(screen.queryByTestId('rider')).toBeNull();

  await tap('locate');
  expect(await seeText('Location is switched off on this device.')).toBeOnTheScreen();
  await tapText('Open settings');
  expect(phone.opened).toEqual([
    Platform.select({ ios: 'app settings', android: 'android.settings.LOCATION_SOURCE_SETTINGS' }),
  ]);
  expect(phone.prompts).toBe(0);
});

test('the location sheet gives the controls back once location is on', async () => {
  phone.locationSwitchedOn = false;
  await launchAt(CITY_HALL);
  await tap('locate');
  expect(screen.queryByTestId('list-button')).toBeNull();
  await leaveAndReturn(() => (phone.locationSwitchedOn = true));
  expect(await see('list-button')).toBeOnTheScreen();
});

test.each([
  ['at once', true],
  ['never', false],
])(
  'the map is up as soon as a permission dialog that stops the timers goes, when fonts load %s',
  async (_, fontsLoaded) => {
    let answer;
    const promptAnswer = new Promise((resolve) => (answer = resolve));
    Object.assign(phone, { promptPausesApp: true, promptAnswer, fontsLoaded });
    await start();
    await eventually(() => expect(phone.appState).toBe('background'));
    await wait(5 * SECOND);
    await happen(() => answer('denied'));
    expect(screen.queryByTestId('launch')).not.toBeOnTheScreen();
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  },
);

test("the position is watched finely enough to tell scooters apart, without Android's dialog", async () => {
  await launchAt(CITY_HALL);
  expect(phone.watchOptions).toMatchObject({
    accuracy: Accuracy.High,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});
