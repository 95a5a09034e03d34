import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { HOUR, MINUTE, shiftWallClock } from '../support/clocks';
import { phone, pressBack, standAt } from '../support/phone';
import { CITY_HALL, SEJONG, northOf, scooter } from '../support/places';
import {
  dragSheet,
  happen,
  launch,
  launchAt,
  metresFromMapCentre,
  returnToStaleData,
  tap,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const sheet = () => within(screen.getByTestId('point-sheet'));

test('describes a station, and switches to a garage', async () => {
  await launchAt(CITY_HALL);
  await tap('marker-seoulbike:NEAR');
  for (const text of ['Seoul Bike', '3 bikes · 15 docks', '6 min on foot, 400 m', /^Updated/]) {
    expect(sheet().getByText(text)).toBeOnTheScreen();
  }
  await tap('marker-socar:SEOUL');
  for (const text of ['Garage SEOUL', '세종대로 110', /Live car counts/]) {
    expect(sheet().getByText(text)).toBeOnTheScreen();
  }
});

test('gives no walking minutes from an approximate fix', async () => {
  standAt(CITY_HALL, 1500);
  await launch();
  await tap('marker-seoulbike:NEAR');
  expect(sheet().getByText('Under 1.9 km from your approximate location')).toBeOnTheScreen();
});

test('says when the scooter has gone', async () => {
  await launchAt(SEJONG);
  await tap('marker-gcoo:G1');
  expect(sheet().getByText('Battery 45%')).toBeOnTheScreen();
  rig.standIn.dataset.scooters['12-GBIKE'] = [scooter('G2', northOf(SEJONG, 600), 70)];
  await returnToStaleData();
  expect(sheet().getByText(/This scooter has gone/)).toBeOnTheScreen();
});

test('adds the day to its time once midnight has passed', async () => {
  shiftWallClock(12 * HOUR - 10 * MINUTE);
  await launchAt(CITY_HALL);
  await tap('marker-socar:SEOUL');
  expect(sheet().getByText('Updated 23:50')).toBeOnTheScreen();
  await wait(11 * MINUTE);
  expect(sheet().getByText('Updated Jan 6, 23:50')).toBeOnTheScreen();
});

test('leads from an empty station to the nearest usable one', async () => {
  await launchAt(CITY_HALL);
  await tap('marker-seoulbike:EMPTY');
  await tapText(/^Nearest with a bike/);
  expect(sheet().getByText('Station NEAR')).toBeOnTheScreen();
});

test("closes by its button, a tap on the map, and Android's back button", async () => {
  await launchAt(CITY_HALL);
  const coordinate = { latitude: 37.56, longitude: 126.97 };
  const ways = [
    () => fireEvent.press(sheet().getByLabelText('Close')),
    () => phone.map.props.onPress({ nativeEvent: { coordinate } }),
    ...(Platform.OS === 'android' ? [() => expect(pressBack()).toBe(true)] : []),
  ];
  for (const close of ways) {
    await tap('marker-seoulbike:NEAR');
    await happen(close);
    expect(screen.queryByTestId('point-sheet')).toBeNull();
  }
});

test('shifts the map clear of itself, which is not a pan', async () => {
  await launchAt(CITY_HALL);
  await tap('marker-socar:SEOUL');
  const nativeEvent = { layout: { height: 700 } };
  await happen(() => fireEvent(screen.getByTestId('sheet-frame'), 'layout', { nativeEvent }));
  expect(metresFromMapCentre(CITY_HALL)).toBeGreaterThan(200);
  await happen(() => fireEvent.press(sheet().getByLabelText('Close')));
  expect(screen.getByTestId('re-search')).toBeDisabled();
});

test('it speaks Korean on a Korean phone', async () => {
  phone.language = 'ko';
  await launchAt(CITY_HALL);
  await tap('marker-seoulbike:NEAR');
  expect(sheet().getByText('따릉이')).toBeOnTheScreen();
  expect(screen.queryByText('Open in app')).toBeNull();
});

describe('under a finger', () => {
  beforeEach(async () => {
    await launchAt(CITY_HALL);
    await tap('marker-seoulbike:NEAR');
  });

  test('takes drags on its header, and leaves those on its body to scroll it', () => {
    const dragged = within(
      screen
        .UNSAFE_getAllByType(GestureDetector)
        .find(({ props }) => props.gesture.config.testId === 'sheet-drag'),
    );
    expect(dragged.getByTestId('sheet-header')).toBeOnTheScreen();
    expect(dragged.queryByTestId('sheet-body')).not.toBeOnTheScreen();
  });

  test('stays after a short drag, and closes after a long one', async () => {
    await dragSheet(30);
    expect(screen.getByTestId('point-sheet')).toBeOnTheScreen();
    await dragSheet(200);
    expect(screen.queryByTestId('point-sheet')).not.toBeOnTheScreen();
  });
});
