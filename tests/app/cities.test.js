import { screen } from '@testing-library/react-native';
import { regions } from '../../config/regions.json';
import { phone } from '../support/phone';
import { CITY_HALL, SEJONG, frozenFleet, northOf } from '../support/places';
import {
  EVEN_IF_COVERED,
  expectRingAt,
  happen,
  isShown,
  launch,
  launchAt,
  mapZoom,
  openSettings,
  seeText,
  tap,
  tapLabel,
  tapText,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const rig = withServices();

const STATION = northOf(SEJONG, -300);

const chooseSejong = async () => {
  phone.permission = 'denied';
  await launch();
  await tap('choose-city');
  await tap('city-sejong');
};

test.each([
  ['the drawer', () => tap('menu')],
  ['Settings', openSettings],
])('from %s, every covered city is offered, and one opens on a real point', async (_, goThere) => {
  rig.standIn.hold('portal-scooter');
  await launchAt(CITY_HALL);
  expect(isShown('choose-city')).toBe(false);
  await zoomOut();
  await goThere();
  await tap('choose-city', EVEN_IF_COVERED);
  expect(screen.getAllByTestId(/^city-/)).toHaveLength(
    new Set(regions.map(({ name }) => name)).size,
  );

  await tap('city-sejong');
  expectRingAt(STATION);
  expect([mapZoom(), isShown('cities-sheet')]).toEqual([expect.closeTo(16), false]);
});

test('a trip survives an unrelated chip', async () => {
  rig.standIn.hold('portal-scooter');
  const release = rig.standIn.hold('portal-bike');
  await chooseSejong();
  expect(screen.getByTestId('city-sejong')).toBeBusy();
  await tap('chip-car');
  await happen(release);
  expectRingAt(STATION);
});

test('closing the sheet calls the trip off', async () => {
  const releases = ['portal-scooter', 'portal-bike'].map((source) => rig.standIn.hold(source));
  await chooseSejong();
  await tapLabel('Close');
  await happen(() => releases.forEach((release) => release()));
  expectRingAt(CITY_HALL);
});

test('a trip never lands on frozen scooters, and a failed one offers Retry', async () => {
  rig.standIn.dataset.scooters = { '12-ALPACA': frozenFleet() };
  rig.standIn.tell('portal-bike', { form: 'http-500' });
  await chooseSejong();
  await seeText("Couldn't load Sejong.");
  expectRingAt(CITY_HALL);

  rig.standIn.tell('all');
  await tapText('Retry');
  expectRingAt(STATION);
});
