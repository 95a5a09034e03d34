import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SECOND } from '../support/clocks';
import { phone, standAt } from '../support/phone';
import { CITY_HALL, SEJONG, garage, northOf, station } from '../support/places';
import {
  dragTo,
  happen,
  isShown,
  launchAt,
  mapZoom,
  metresFromMapCentre,
  open,
  openList,
  see,
  tap,
  tapText,
  textIn,
  wait,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const rig = withServices();

describe('the Nearest cards', () => {
  test('name the nearest usable point of each kind that is on and has coverage', async () => {
    await launchAt(CITY_HALL);
    expect(textIn('nearest-bike')).toMatch(/3 bikes400 m Station NEAR6 min on foot$/);
    expect(textIn('nearest-car')).toMatch(/Socar500 m Garage SEOUL/);
    expect(isShown('nearest-scooter')).toBe(false);
    await tap('chip-car');
    expect(isShown('nearest-car')).toBe(false);
  });

  test("reach the operator's app in one tap from the launch, and the sheet from their face", async () => {
    phone.installed = ['bikeseoul://action'];
    await launchAt(CITY_HALL);
    await tap('nearest-open-bike');
    expect([phone.opened, isShown('point-sheet')]).toEqual([['bikeseoul://action'], false]);
    await tap('nearest-car');
    expect(textIn('point-sheet')).toContain('Garage SEOUL');
  });

  test('wait visibly, each for its own kind', async () => {
    const release = rig.standIn.hold('portal-scooter');
    standAt(SEJONG);
    await open();
    await see('nearest-open-bike');
    expect(screen.getByTestId('nearest-scooter')).toBeBusy();
    release();
    await see('nearest-open-scooter');
    expect(textIn('nearest-scooter')).toMatch(/45%350 m GCOO/);
  });

  test('come straight after the chips for a screen reader', async () => {
    await launchAt(CITY_HALL);
    const order = screen.getAllByRole(/checkbox|button/).map(({ props }) => props.testID);
    expect(order.slice(0, 8)).toEqual([
      'menu',
      'find',
      'filters',
      'chip-bike',
      'chip-scooter',
      'chip-car',
      'nearest-bike',
      'nearest-open-bike',
    ]);
  });
});

describe('before the tap', () => {
  test('cards and rows say whether an app or a store will open', async () => {
    // GCOO has no scheme, and only Android can open an app without one.
    const gcoo = Platform.OS === 'android' ? /App$/ : /Store$/;
    await launchAt(SEJONG);
    expect(textIn('nearest-open-car')).toMatch(/App$/);
    expect(textIn('nearest-open-scooter')).toMatch(gcoo);
    await openList();
    expect(textIn('row-socar:SEJONG')).toMatch(/App$/);
    expect(textIn('row-gcoo:G1')).toMatch(gcoo);
  });

  test("the Korean button says so too, and a scooter's place is called a last report", async () => {
    phone.language = 'ko';
    await launchAt(SEJONG);
    await tap('nearest-scooter');
    expect(textIn('open-app')).toBe(
      Platform.select({ android: '지쿠 앱 열기', ios: '스토어에서 지쿠 보기' }),
    );
    expect(textIn('point-sheet')).toMatch(/도보 5분 · 350m.*마지막으로 확인된 위치/);
  });

  test('an operator with no link has its buttons off', async () => {
    const socar = rig.standIn.config.providers.find(({ id }) => id === 'socar');
    Object.assign(socar, { deepLinkScheme: null, iosStoreUrl: null, androidStoreUrl: null });
    await launchAt(CITY_HALL);
    expect(screen.getByTestId('nearest-open-car')).toBeDisabled();
    await openList();
    expect(screen.getByTestId('row-socar:SEOUL')).toBeDisabled();
    await tap('show-socar:SEOUL');
    expect(screen.getByTestId('open-app')).toBeDisabled();
    expect(textIn('point-sheet')).toContain('No link is known for Socar.');
  });
});

describe('the opening view', () => {
  const EAST = { ...CITY_HALL, lng: CITY_HALL.lng + 0.0108 };

  beforeEach(() => {
    Object.assign(rig.standIn.dataset, { seoul: [station('A', 80, 3)], garages: [] });
  });

  const launchBeforeAFarGarage = async () => {
    rig.standIn.dataset.garages = [garage('EAST', EAST)];
    const release = rig.standIn.hold('portal-car');
    standAt(CITY_HALL);
    await open();
    await see('marker-seoulbike:A');
    expect(mapZoom()).toBeCloseTo(16);
    return () => happen(release);
  };

  test('is at walking scale, and a later reply widens it to its nearest point', async () => {
    const answer = await launchBeforeAFarGarage();
    await answer();
    expect(mapZoom()).toBeCloseTo(15.25);
    expect(metresFromMapCentre(CITY_HALL)).toBeLessThan(1);
  });

  test('is left alone by replies once the rider has touched the map', async () => {
    const answer = await launchBeforeAFarGarage();
    await happen(phone.map.props.onTouchStart);
    await answer();
    expect([textIn('nearest-car'), mapZoom()]).toEqual([
      expect.stringContaining('950 m'),
      expect.closeTo(16),
    ]);
  });

  test('comes back with Search here, where the ring would be under half the screen', async () => {
    await launchAt(CITY_HALL);
    await zoomOut(0.05);
    await dragTo(northOf(CITY_HALL, 300));
    await tap('re-search');
    expect(mapZoom()).toBeCloseTo(16);
  });

  test('comes back with My location, while Search here keeps the zoom', async () => {
    await launchAt(CITY_HALL);
    await zoomOut(0.04);
    const zoom = mapZoom();
    await dragTo(northOf(CITY_HALL, 600));
    await tap('re-search');
    expect(mapZoom()).toBe(zoom);
    await wait(2 * SECOND);
    await tapText('My location');
    expect(mapZoom()).toBeCloseTo(16);
  });
});
