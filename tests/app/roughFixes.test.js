// No claim is finer than the fix, and its jitter moves nothing.
import { screen } from '@testing-library/react-native';
import { createSeededPlaces } from '../../stand-in/seededPlaces';
import { standAt, walkTo } from '../support/phone';
import { CITY_HALL, SEJONG, northOf, scooter, station } from '../support/places';
import {
  happen,
  launch,
  launchAt,
  returnToStaleData,
  textIn,
  walk,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const at = (metres) => northOf(CITY_HALL, metres);

test('40 m of jitter at 60 m accuracy leaves the scooter card alone', async () => {
  const places = createSeededPlaces(21);
  rig.standIn.dataset.scooters = {
    '12-GBIKE': Array.from({ length: 60 }, (_, index) =>
      scooter(`J${index}`, places.within(SEJONG, 0.08), 30 + index),
    ),
  };
  standAt(SEJONG, 60);
  await launch();
  const batteries = new Set();
  for (let fixes = 0; fixes < 40; fixes += 1) {
    await happen(() => walkTo(places.within(SEJONG, 0.04), 60));
    batteries.add(textIn('nearest-scooter').match(/\d+%/)[0]);
  }
  expect(batteries.size).toBe(1);
});

test.each([
  [395, 10, /NEARRight here$/],
  [395, 200, /Under 300 m Station NEARfrom you$/],
  [130, 60, /~250 m Station NEAR4 min on foot$/],
])('%d m on, with a fix good to %d m, the card reads %s', async (metres, accuracy, words) => {
  await launchAt(CITY_HALL);
  await happen(() => walkTo(at(metres), accuracy));
  expect(textIn('nearest-bike')).toMatch(words);
});

test('a coarse fix that jumps about does not light the re-search button', async () => {
  standAt(CITY_HALL, 1500);
  await launch();
  for (const metres of [900, -100, -1200, 50]) {
    await happen(() => walkTo(at(metres), 1500));
    expect(screen.getByTestId('re-search')).toBeDisabled();
  }
  await happen(() => walkTo(at(900), 10));
  expect(screen.getByTestId('re-search')).toBeEnabled();
});

test('a refresh with the same data leaves the card where the walk took it', async () => {
  rig.standIn.dataset.seoul = [station('SOUTH', -100, 2), station('NORTH', 300, 5)];
  await launchAt(CITY_HALL);
  await walk(at(150));
  await walk(at(104));
  await returnToStaleData();
  expect(textIn('nearest-bike')).toContain('Station NORTH');
});

test('a walk of over half an hour is given no time', async () => {
  rig.standIn.dataset.seoul = [station('FAR', 2100, 2)];
  await launchAt(CITY_HALL);
  expect(textIn('nearest-bike')).toMatch(/2\.1 km Station FARfrom you$/);
});
