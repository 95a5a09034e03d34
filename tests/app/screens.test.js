import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone, pressBack, standAt, walkTo } from '../support/phone';
import { BUSAN, CITY_HALL, SEJONG, northOf } from '../support/places';
import {
  chooseRadius,
  dragTo,
  eventually,
  gone,
  happen,
  launch,
  launchAt,
  leaveAndReturn,
  markerIds,
  metresFromMapCentre,
  quit,
  searchEnds,
  see,
  tap,
  tapText,
  wait,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const rig = withServices();

const sheet = () => within(screen.getByTestId('point-sheet'));

const returnToStaleData = async () => {
  await leaveAndReturn(() => wait(61 * 1000));
  await searchEnds();
};

describe('the point sheet', () => {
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
    expect(sheet().getByText('400 m from your approximate location')).toBeOnTheScreen();
  });

  test('says when the scooter has gone', async () => {
    await launchAt(SEJONG);
    await tap('marker-gcoo:G1');
    expect(sheet().getByText('Battery 45%')).toBeOnTheScreen();
    rig.standIn.dataset.scooters['12-GBIKE'] = [];
    await returnToStaleData();
    expect(sheet().getByText(/This scooter has gone/)).toBeOnTheScreen();
  });

  test('leads from an empty station to the nearest usable one', async () => {
    await launchAt(CITY_HALL);
    await tap('marker-seoulbike:EMPTY');
    await tapText(/^Nearest usable/);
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
});

describe('the map', () => {
  test('a chip with no coverage leads to a real point of the nearest region', async () => {
    await launchAt(BUSAN);
    await tap('notice-scooter');
    await tapText('Go to Sejong');
    await eventually(() =>
      expect(markerIds()).toEqual(expect.arrayContaining(['gcoo:G1', 'alpaca:A1'])),
    );
    expect(metresFromMapCentre(SEJONG)).toBeLessThan(1000);
    await gone('Not available in this area');
  });

  test('outside Korea, it offers Seoul', async () => {
    await launchAt({ lat: 35.68, lng: 139.76 });
    expect(screen.getAllByText('Not available in this area')).toHaveLength(3);
    await tapText(/Go to Seoul/);
    expect(await see(/^marker-seoulbike:(NEAR|FAR)/)).toBeOnTheScreen();
  });

  test('with nothing found, it offers a wider radius', async () => {
    await launchAt(northOf(CITY_HALL, 3200));
    expect(screen.getByText('No rides nearby for the selected types.')).toBeOnTheScreen();
    await tapText('Search within 2 km');
    expect(await see('marker-seoulbike:FAR')).toBeOnTheScreen();
  });

  test('with location refused, the locate control offers the settings', async () => {
    phone.permission = 'denied';
    await launch();
    await tap('locate');
    await tapText('Open settings');
    expect([phone.opened, phone.prompts]).toEqual([['app settings'], 0]);
  });

  test('it speaks Korean on a Korean phone', async () => {
    phone.language = 'ko';
    await launchAt(CITY_HALL);
    await tap('marker-seoulbike:NEAR');
    expect(sheet().getByText('따릉이')).toBeOnTheScreen();
    expect(screen.queryByText('Open in app')).toBeNull();
  });
});

test("a list row opens the operator's app", async () => {
  phone.installed = ['socar-v2://'];
  await launchAt(CITY_HALL);
  await tap('list-button');
  await see('row-socar:SEOUL');
  await tap('row-socar:SEOUL');
  expect(phone.opened).toEqual(['socar-v2://']);
});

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

test('markers do not render for a GPS tick or an unchanged refresh, and two at most for a selection', async () => {
  const rendersFor = async (deed) => {
    phone.renderedMarkers.clear();
    await deed();
    return phone.renderedMarkers.size;
  };
  await launchAt(CITY_HALL);
  const markersSettle = () =>
    eventually(() => {
      const tracking = screen
        .getAllByTestId(/^marker-/)
        .filter(({ props }) => props.tracksViewChanges);
      expect(tracking.length).toBe(0);
    });
  await markersSettle();

  expect(await rendersFor(() => happen(() => walkTo(northOf(CITY_HALL, 15))))).toBe(0);
  const calls = rig.standIn.dataCalls().length;
  expect(await rendersFor(returnToStaleData)).toBe(0);
  expect(rig.standIn.dataCalls().length).toBeGreaterThan(calls);
  await tap('marker-seoulbike:NEAR');
  await markersSettle();
  expect(await rendersFor(() => tap('marker-socar:SEOUL'))).toBeLessThanOrEqual(2);
});

test('panning alone never searches', async () => {
  await launchAt(CITY_HALL);
  const calls = rig.standIn.dataCalls().length;
  await dragTo(SEJONG);
  expect(screen.getByTestId('re-search')).toBeEnabled();
  expect(screen.getByTestId('re-search')).not.toBeBusy();
  expect(rig.standIn.dataCalls()).toHaveLength(calls);
});
