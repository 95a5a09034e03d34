import { screen } from '@testing-library/react-native';
import { regions } from '../../config/regions.json';
import { bikeRow } from '../../stand-in/rows';
import { MINUTE } from '../support/clocks';
import { phone } from '../support/phone';
import { BUSAN, CITY_HALL, SEJONG, frozenFleet, northOf, station } from '../support/places';
import { getInSight } from '../support/sight';
import {
  EVEN_IF_COVERED,
  dragTo,
  expectRingAt,
  happen,
  isShown,
  launch,
  launchAt,
  mapZoom,
  open,
  openSettings,
  seeText,
  storedPrefs,
  tap,
  tapText,
  textIn,
  wait,
  walk,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const rig = withServices();

const STATION = northOf(SEJONG, -300);
const CHANGWON = { lat: 35.228, lng: 128.681 };
const GOLD = { backgroundColor: '#FCC014' };

const chooseSejong = async () => {
  phone.permission = 'denied';
  await launch();
  await tap('choose-city');
  await tap('found-sejong');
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
  expect(screen.getByTestId('find-input').props.autoFocus).toBe(false);
  expect(screen.getAllByTestId(/^found-/)).toHaveLength(
    new Set(regions.map(({ name }) => name)).size,
  );

  await tap('found-sejong');
  expectRingAt(STATION);
  expect([mapZoom(), isShown('list-button')]).toEqual([expect.closeTo(16), true]);
});

test('a trip shows that it is under way, and lands with the first reply', async () => {
  rig.standIn.hold('portal-scooter');
  const release = rig.standIn.hold('portal-bike');
  await chooseSejong();
  expect(screen.getByTestId('found-sejong')).toBeBusy();
  await happen(release);
  expectRingAt(STATION);
});

test('going back calls the trip off', async () => {
  const releases = ['portal-scooter', 'portal-bike'].map((source) => rig.standIn.hold(source));
  await chooseSejong();
  await tap('back');
  await happen(() => releases.forEach((release) => release()));
  expectRingAt(CITY_HALL);
});

test('a trip never lands on frozen scooters, and a failed one can be tried again', async () => {
  rig.standIn.dataset.scooters = { '12-ALPACA': frozenFleet() };
  rig.standIn.tell('portal-bike', { form: 'http-500' });
  await chooseSejong();
  await seeText("Couldn't load Sejong.");
  expect(textIn('found-sejong')).toContain("Couldn't load");
  expectRingAt(CITY_HALL);

  rig.standIn.tell('all');
  await tap('found-sejong');
  expectRingAt(STATION);
});

test('Seoul is entered at City Hall, with its bikes turned on', async () => {
  await launchAt(CITY_HALL);
  await tap('chip-bike');
  await dragTo(northOf(CITY_HALL, 900));
  await tap('re-search');
  await wait(6 * MINUTE);
  rig.standIn.dataset.seoul = [station('NEW', 200, 5)];
  await tap('find');
  await tap('found-seoul');
  expectRingAt(CITY_HALL);
  expect(textIn('nearest-bike')).toContain('Station NEW');
});

describe('in Busan, the offer moves on from an empty Gijang', () => {
  beforeEach(async () => {
    const code = '4812000000';
    rig.standIn.dataset.bikes[code] = [
      bikeRow({ id: 'C', name: '창원시청', bikes: 4, code, ...CHANGWON }),
    ];
    await launchAt(BUSAN);
  });

  test.each([
    ['under the chip', () => tap('notice-bike')],
    ['on the map', () => tap('chip-car')],
  ])('%s', async (_, goThere) => {
    await goThere();
    await tapText('Go to Gijang (Busan)');
    await seeText('Gijang (Busan) has no rides right now.');
    await tapText('Go to Changwon');
    expectRingAt(CHANGWON);
    await tap('find');
    expect(textIn('found-gijang')).toContain('No rides right now');
  });
});

test('from Jeju, a city that is hours away says how far, and is not the main action', async () => {
  await launchAt({ lat: 33.4996, lng: 126.5312 });
  await tap('chip-car');
  expect(screen.getByLabelText('Choose a city')).toHaveStyle(GOLD);
  expect(screen.getByLabelText(/^Go to Yeosu/)).not.toHaveStyle(GOLD);
  await tap('notice-bike');
  expect(textIn('city-offer')).toMatch(/^Go to Yeosu\n17\d(\.\d)? km away$/);
  expect(getInSight('city-offer')).not.toHaveStyle(GOLD);
});

test('a late first fix does not take a trip over', async () => {
  rig.standIn.hold('portal-scooter');
  const release = rig.standIn.hold('portal-bike');
  phone.permission = 'granted';
  await open();
  await tap('find');
  await tap('found-sejong');
  await walk(northOf(CITY_HALL, 900));
  expect(storedPrefs().lastCentre).toEqual(CITY_HALL);
  await happen(release);
  expectRingAt(STATION);
});

test('a pan calls off a trip that began on the map', async () => {
  await launchAt(BUSAN);
  await tap('chip-bike');
  await tap('chip-car');
  const release = rig.standIn.hold('portal-scooter');
  await tapText(/^Go to Sejong/);
  await dragTo(northOf(BUSAN, 500));
  await happen(release);
  expectRingAt(BUSAN);
});

test('a city is remembered once, whichever kind led there', async () => {
  await launchAt(CITY_HALL);
  await tap('notice-scooter');
  await tap('city-offer');
  await tap('find');
  await tap('recent-sejong');
  await tap('find');
  expect(screen.getAllByTestId(/^recent-/)).toHaveLength(1);
});
