import { screen } from '@testing-library/react-native';
import { analytics } from '../../src/device/analytics';
import { HOUR, MINUTE, shiftWallClock } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL } from '../support/places';
import {
  chooseRadius,
  eventually,
  isGreyMarker,
  launch,
  launchAt,
  markerIds,
  markersBecome,
  open,
  quit,
  savedFeeds,
  searchEnds,
  see,
  storedPrefs,
  tap,
  wait,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const IN_SEOUL = ['seoulbike:EMPTY', 'seoulbike:NEAR', 'socar:SEOUL'];

const rig = withServices();
const track = jest.spyOn(analytics, 'track');

test('the radius and the chips apply at once with no call, and survive a restart', async () => {
  await launchAt(CITY_HALL);
  const calls = rig.standIn.dataCalls().length;
  await tap('chip-car');
  await chooseRadius('2 km');
  await zoomOut();
  await see('marker-seoulbike:FAR');
  await searchEnds();
  expect(rig.standIn.dataCalls()).toHaveLength(calls);

  await quit();
  await launch();
  expect(screen.getByTestId('chip-car')).not.toBeChecked();
  await zoomOut();
  expect(markerIds()).toContain('seoulbike:FAR');
});

test.each([
  ['six minutes pass', () => wait(6 * MINUTE)],
  ['the clock is set back', () => shiftWallClock(-2 * HOUR)],
])('after %s, saved bikes show before any reply, grey until replaced', async (_, meanwhile) => {
  await launchAt(CITY_HALL);
  await quit();
  await meanwhile();
  const release = rig.standIn.hold('all');
  await open();
  await markersBecome(IN_SEOUL);
  expect(isGreyMarker('seoulbike:NEAR')).toBe(true);
  release();
  await eventually(() => expect(isGreyMarker('seoulbike:NEAR')).toBe(false));
});

test('hanging storage and fonts hold up nothing, and lose no preference', async () => {
  let release;
  phone.stored.set('prefs', JSON.stringify({ format: 1, radiusM: 2000, analyticsOptOut: true }));
  phone.storageGate = new Promise((resolve) => (release = resolve));
  phone.fontsLoaded = false;
  await launchAt(CITY_HALL);
  expect(markerIds()).toEqual(IN_SEOUL);
  await tap('chip-car');

  release();
  await eventually(() => expect(storedPrefs().enabledKinds).toEqual(['bike', 'scooter']));
  expect(storedPrefs()).toMatchObject({ radiusM: 2000, analyticsOptOut: true });
  expect(screen.getByText('List 3')).toBeOnTheScreen();
  expect(track).not.toHaveBeenCalled();
});

test('corrupt values are passed over', async () => {
  await launchAt(CITY_HALL);
  await quit();
  phone.stored.forEach((text, key) => phone.stored.set(key, text.slice(0, 20)));
  await launch();
  expect(markerIds()).toEqual(IN_SEOUL);
});

test('saved points of an unknown operator are discarded, and fetched again', async () => {
  await launchAt(CITY_HALL);
  await quit();
  phone.stored.forEach((text, key) =>
    phone.stored.set(key, text.replaceAll('"providerId":"socar"', '"providerId":"sucar"')),
  );
  await launch();
  expect([markerIds(), rig.callsTo('portal-car')]).toEqual([IN_SEOUL, 2]);
});

test('when it is full, saved points give way to the preferences', async () => {
  await launchAt(CITY_HALL);
  await eventually(() => expect(savedFeeds()).toHaveLength(2));
  const others = [...phone.stored].filter(([key]) => !savedFeeds().includes(key));
  phone.storageRoom = Buffer.byteLength(others.map(([, text]) => text).join(''));
  await tap('chip-car');
  await eventually(() => expect(storedPrefs().enabledKinds).toEqual(['bike', 'scooter']));
  expect(savedFeeds()).toEqual([]);
  expect(markerIds()).toEqual(['seoulbike:EMPTY', 'seoulbike:NEAR']);
});
