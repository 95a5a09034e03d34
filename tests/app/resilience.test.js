import { screen } from '@testing-library/react-native';
import { analytics } from '../../src/device/analytics';
import { log } from '../../src/utils/log';
import { HOUR, MINUTE, shiftWallClock } from '../support/clocks';
import { phone, setConnected, standAt } from '../support/phone';
import { CITY_HALL, SEJONG } from '../support/places';
import {
  eventually,
  gone,
  happen,
  isGreyMarker,
  launch,
  launchAt,
  leaveAndReturn,
  markerIds,
  open,
  openSettings,
  quit,
  savedFeeds,
  searchEnds,
  seeText,
  tap,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

const IN_SEOUL = ['seoulbike:EMPTY', 'seoulbike:NEAR', 'socar:SEOUL'];
const IN_SEJONG = ['alpaca:A1', 'eoulling:SJ', 'gcoo:G1', 'socar:SEJONG'];

const rig = withServices();
const track = jest.spyOn(analytics, 'track');

const storedPrefs = () => JSON.parse(phone.stored.get('prefs'));
const markersBecome = (ids) => eventually(() => expect(markerIds()).toEqual(ids));

describe('the region config', () => {
  const disableScooters = () => {
    rig.standIn.config.version += 1;
    rig.standIn.config.regions.find(({ kind }) => kind === 'scooter').enabled = false;
  };

  test('takes effect when it comes late, and a disabled region goes', async () => {
    disableScooters();
    const release = rig.standIn.hold('config');
    await launchAt(SEJONG);
    expect(markerIds()).toEqual(IN_SEJONG);
    release();
    await markersBecome(['eoulling:SJ', 'socar:SEJONG']);
  });

  test('comes from the cache when the hosted one is invalid', async () => {
    disableScooters();
    await launchAt(SEJONG);
    await eventually(() => expect([...phone.stored.keys()].join()).toContain('config/'));
    await quit();
    rig.standIn.tell('config', { form: 'login-page' });
    await launch();
    expect(markerIds()).toEqual(['eoulling:SJ', 'socar:SEJONG']);
  });

  test('with a mistyped high version is undone by the next valid one', async () => {
    const good = structuredClone(rig.standIn.config);
    disableScooters();
    rig.standIn.config.version = 9000;
    await launchAt(SEJONG);
    await markersBecome(['eoulling:SJ', 'socar:SEJONG']);
    await quit();

    rig.standIn.config = good;
    await launch();
    await markersBecome(IN_SEJONG);
    await quit();
    rig.standIn.hold('config');
    await launch();
    expect(markerIds()).toEqual(IN_SEJONG);
  });

  test('loses to the built-in one if its version is lower', async () => {
    disableScooters();
    rig.standIn.config.version = 0;
    await launchAt(SEJONG);
    await wait();
    expect(markerIds()).toEqual(IN_SEJONG);
  });
});

describe('the network', () => {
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
    await seeText('GCOO data unavailable');
    await searchEnds();
    expect(IN_SEJONG.filter(isGreyMarker)).toEqual(['gcoo:G1']);

    rig.standIn.tell('all');
    await tap('notice-scooter');
    await eventually(() => expect(isGreyMarker('gcoo:G1')).toBe(false));
    await gone('GCOO data unavailable');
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
});

describe('storage', () => {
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
});

describe('analytics', () => {
  test('events carry no identity and no coordinates', async () => {
    await launchAt(CITY_HALL);
    await tap('chip-car');
    await tap('marker-seoulbike:NEAR');
    await tap('open-app');
    expect(track.mock.calls).toEqual([
      ['search', { origin: 'gps', radiusM: 1000, kinds: ['bike', 'scooter', 'car'] }],
      ['filter', { kind: 'car', on: false }],
      ['open_app', { providerId: 'seoulbike', outcome: 'store' }],
    ]);
  });

  test('the opt-out stops them from the first event of a launch', async () => {
    await launchAt(CITY_HALL);
    await openSettings();
    await tapText('Opt out of analytics');
    await eventually(() => expect(storedPrefs().analyticsOptOut).toBe(true));
    await quit();
    track.mockClear();

    await launch();
    await tap('chip-car');
    await tap('marker-seoulbike:NEAR');
    await tap('open-app');
    expect(track).not.toHaveBeenCalled();
  });
});

test('a release build without keys names them, and shows no sample data', async () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    await launchAt(CITY_HALL);
    expect(screen.getByText(/missing settings: SEOUL_API_KEY, DATA_GO_KR_KEY/)).toBeOnTheScreen();
    expect(screen.queryByText('Sample data')).toBeNull();
    expect([markerIds(), rig.standIn.calls]).toEqual([[], []]);
  } finally {
    development.restore();
  }
});

test('after a render error, starting again keeps the preferences and nothing else', async () => {
  await launchAt(CITY_HALL);
  await tap('chip-car');
  expect(phone.stored.size).toBe(4);
  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.mapFault = new Error('The map broke.');
  await tap('marker-seoulbike:NEAR');
  await seeText('Something went wrong.');
  reactReport.mockRestore();
  expect(log.error).toHaveBeenCalledWith(expect.stringContaining('The map broke.'));

  phone.mapFault = null;
  const release = rig.standIn.hold('all');
  await tapText('Start again');
  expect([...phone.stored.keys()]).toEqual(['prefs']);
  release();
  await markersBecome(['seoulbike:EMPTY', 'seoulbike:NEAR']);
});
