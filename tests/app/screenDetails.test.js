import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, RefreshControl } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { emptyDataset } from '../../stand-in/rows';
import { passTime } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL, northOf, station } from '../support/places';
import {
  dragTo,
  eventually,
  happen,
  launchAt,
  leaveAndReturn,
  openList,
  rowIds,
  searchEnds,
  see,
  seeText,
  tap,
  tapText,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

describe('the list', () => {
  const launchIntoList = async () => {
    await launchAt(CITY_HALL);
    await openList();
  };
  const puller = () => screen.UNSAFE_getByType(RefreshControl).props;

  test('a pull spins until the new rows come', async () => {
    await launchIntoList();
    rig.standIn.dataset.seoul.push(station('NEW', 200, 5));
    const release = rig.standIn.hold('seoul-bike');
    passTime(61 * 1000);
    await happen(puller().onRefresh);
    expect(puller().refreshing).toBe(true);
    expect(rowIds()).not.toContain('seoulbike:NEW');

    release();
    await see('row-seoulbike:NEW');
    await eventually(() => expect(puller().refreshing).toBe(false));
  });

  test('says which kind is missing from it, after the toast has gone', async () => {
    rig.standIn.tell('portal-car', { form: 'http-500' });
    await launchIntoList();
    await searchEnds();
    await happen(screen.UNSAFE_getByType(Snackbar).props.onDismiss);
    expect(screen.queryByTestId('toast')).toBeNull();
    expect(screen.getByText('Car-share data unavailable')).toBeOnTheScreen();
  });

  test.each([
    [200, []],
    [201, ['Showing the first 200 of 201.']],
  ])('with %d points, ends at row 200 and has the notices %j', async (length, notices) => {
    const seoul = Array.from({ length }, (_, index) => station(`S${index}`, index * 4, 3));
    rig.standIn.dataset = { ...emptyDataset(), seoul };
    await launchIntoList();
    expect(screen.getByText(`${length} found within 1 km`)).toBeOnTheScreen();
    const shown = screen.queryAllByText(/^Showing the first/);
    expect(shown.map(({ props }) => props.children)).toEqual(notices);

    const nativeEvent = {
      contentOffset: { x: 0, y: 200 * 72 - 400 },
      contentSize: { width: 400, height: length * 72 },
      layoutMeasurement: { width: 400, height: 800 },
    };
    await happen(() => fireEvent.scroll(screen.getByTestId('list'), { nativeEvent }));
    await see('row-seoulbike:S199');
    expect(rowIds()).not.toContain('seoulbike:S200');
  });
});

test('a screen reader hears the count after each search, even an unchanged one', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await launchAt(CITY_HALL);
  await eventually(() => expect(announce.mock.calls).toEqual([['Search finished: 3 found']]));

  announce.mockClear();
  await dragTo(northOf(CITY_HALL, 300));
  await tap('re-search');
  await searchEnds();
  await eventually(() => expect(announce.mock.calls).toEqual([['Search finished: 3 found']]));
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

describe('Mapbox tiles', () => {
  test('are left out without a token', async () => {
    await launchAt(CITY_HALL);
    expect(screen.getByTestId('circle')).toBeOnTheScreen();
    expect(screen.queryByTestId('tiles')).toBeNull();
  });

  test('are mounted with one', async () => {
    phone.settings.mapbox.token = 'pk.dummy';
    await launchAt(CITY_HALL);
    expect(screen.getByTestId('tiles').props.urlTemplate).toMatch(
      /^https:\/\/api\.mapbox\.com\/.+\{z\}\/\{x\}\/\{y\}.*access_token=pk\.dummy$/,
    );
  });
});
