import { screen } from '@testing-library/react-native';
import { MINUTE } from '../support/clocks';
import { setConnected, standAt } from '../support/phone';
import { CITY_HALL, SEJONG } from '../support/places';
import {
  eventually,
  gone,
  happen,
  isGreyMarker,
  launchAt,
  leaveAndReturn,
  markersBecome,
  open,
  searchEnds,
  seeText,
  tap,
  wait,
  withServices,
} from '../support/wholeApp';

const IN_SEOUL = ['seoulbike:EMPTY', 'seoulbike:NEAR', 'socar:SEOUL'];
const IN_SEJONG = ['alpaca:A1', 'eoulling:SJ', 'gcoo:G1', 'socar:SEJONG'];

const rig = withServices();

test('offline with nothing saved, the app says so, and recovers by itself', async () => {
  rig.goOffline();
  await launchAt(CITY_HALL);
  expect(screen.getByText('Offline — no saved data for this area')).toBeOnTheScreen();
  expect(screen.queryByText(/No rides/)).toBeNull();

  rig.standIn.tell('all');
  await happen(() => setConnected(true));
  await markersBecome(IN_SEOUL);
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(IN_SEOUL.filter(isGreyMarker)).toEqual([]);
});

test('a wrong offline hint on a return to the app shows no banner', async () => {
  await launchAt(CITY_HALL);
  const release = rig.standIn.hold('all');
  await leaveAndReturn(() => setConnected(false));
  expect(screen.queryByText(/^Offline/)).toBeNull();
  release();
  await searchEnds();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(IN_SEOUL.filter(isGreyMarker)).toEqual([]);
});

test("a failed operator's older points stay, grey, until Retry works", async () => {
  await launchAt(SEJONG);
  rig.standIn.tell('portal-scooter', { form: 'http-500', operator: 'GBIKE' });
  await leaveAndReturn(() => wait(2 * MINUTE));
  await seeText('Scooter data unavailable (GCOO)');
  await searchEnds();
  expect(IN_SEJONG.filter(isGreyMarker)).toEqual(['gcoo:G1']);

  rig.standIn.tell('all');
  await tap('notice-scooter');
  await eventually(() => expect(isGreyMarker('gcoo:G1')).toBe(false));
  await gone('Scooter data unavailable (GCOO)');
});

test('a slow source holds up no other', async () => {
  const release = rig.standIn.hold('seoul-bike');
  standAt(CITY_HALL);
  await open();
  await markersBecome(['socar:SEOUL']);
  expect(screen.getByTestId('chip-bike')).toBeBusy();
  release();
  await markersBecome(IN_SEOUL);
});
