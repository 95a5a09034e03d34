import { screen } from '@testing-library/react-native';
import { bikeRow } from '../../stand-in/rows';
import { SECOND } from '../support/clocks';
import { SEJONG, northOf, scooter } from '../support/places';
import {
  happen,
  isShown,
  launchAt,
  leaveAndReturn,
  markerIds,
  metresFromMapCentre,
  openList,
  rowIds,
  tap,
  tapText,
  textIn,
  wait,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const rig = withServices();

// Out of reach. Without them, a pile that leaves is a loss too great to be believed.
const ACROSS_TOWN = Array.from({ length: 30 }, (_, index) =>
  scooter(`FAR${index}`, northOf(SEJONG, 5000), 50),
);

/** Scooters at so many metres north of the rider, with batteries from 50% up. */
const park = (...distances) => {
  rig.standIn.dataset.scooters = {
    '12-GBIKE': distances
      .map((metres, index) => scooter(`P${index}`, northOf(SEJONG, metres), 50 + index))
      .concat(ACROSS_TOWN),
  };
};

const refresh = () => leaveAndReturn(() => wait(61 * SECOND));

const expectControlsBack = () =>
  expect([isShown(/-sheet$/), isShown('list-button'), isShown('nearest-bike')]).toEqual([
    false,
    true,
    true,
  ]);

test('the nearest marker counts what lies under it, and its sheet leads there and back', async () => {
  park(100, 100, 100);
  await launchAt(SEJONG);
  expect(textIn('marker-gcoo:P0')).toMatch(/50%\+2$/);
  await tap('marker-gcoo:P0');
  await tapText('2 more scooters nearby');
  await tap('choice-gcoo:P2');
  expect(textIn('point-sheet')).toContain('Battery 52%');
  await tap('sheet-back');
  expect(textIn('choices-sheet')).toContain('3 scooters');
  await tap('sheet-back');
  expect(textIn('point-sheet')).toContain('Battery 50%');
});

test('where a pile has flat scooters, the sheet explains why its marker counts fewer', async () => {
  park(100, 100);
  rig.standIn.dataset.scooters['12-GBIKE'].push(scooter('FLAT', northOf(SEJONG, 100), 3));
  await launchAt(SEJONG);
  expect(textIn('marker-gcoo:P0')).toMatch(/\+1$/);
  await tap('marker-gcoo:P0');
  expect(textIn('more-here')).toMatch(/^1 more scooter nearby1 not usable now/);
});

test("a chooser's figures are its marker's, with stations and flat scooters apart", async () => {
  park(50, 400, 400, 400);
  const { scooters, bikes } = rig.standIn.dataset;
  scooters['12-GBIKE'].push(scooter('FLAT', northOf(SEJONG, 400), 3));
  const code = '3611000000';
  bikes[code].push(bikeRow({ id: 'B', name: '곁', bikes: 7, code, ...northOf(SEJONG, 401) }));
  await launchAt(SEJONG);
  expect(textIn(/^cluster-/)).toMatch(/^\D*7\D*3$/);
  await tap(/^cluster-/);
  expect(textIn('choices-sheet')).toMatch(/^7 bikes at 1 station, 3 scooters.*1 not usable now/);
});

test('an open sheet stops counting a pile that a zoom has parted', async () => {
  park(100, 130);
  await launchAt(SEJONG);
  await tap('marker-gcoo:P0');
  expect(textIn('more-here')).toContain('1 more scooter nearby');
  await zoomOut(0.003);
  expect([isShown('point-sheet'), isShown('more-here')]).toEqual([true, false]);
});

test('a tap on a cluster zooms to its nearest member, and is not a pan', async () => {
  park(50, 400, 440);
  await launchAt(SEJONG);
  await tap('cluster-gcoo:P1');
  expect(metresFromMapCentre(northOf(SEJONG, 400))).toBeLessThan(1);
  expect(markerIds()).toEqual(expect.arrayContaining(['gcoo:P1', 'gcoo:P2']));
  expect(screen.getByTestId('re-search')).toBeDisabled();
});

describe('a pile that no zoom can part', () => {
  beforeEach(async () => {
    park(50, ...Array(25).fill(400));
    await launchAt(SEJONG);
    await tap('cluster-gcoo:P1');
  });

  test('opens the chooser at once, which follows the data and closes when it empties', async () => {
    expect(screen.getAllByTestId(/^choice-/)).toHaveLength(25);
    park(50, 400, 400);
    await refresh();
    expect(textIn('choices-sheet')).toContain('2 scooters');
    park(50);
    await refresh();
    expectControlsBack();
  });

  test('cannot be gone back to once it has emptied', async () => {
    await tap('choice-gcoo:P7');
    park(50);
    await refresh();
    expect(textIn('point-sheet')).toContain('This scooter has gone');
    expect([isShown('sheet-back'), textIn('usable-offer')]).toEqual([
      false,
      expect.stringContaining('50 m'),
    ]);
  });
});

describe('a sheet closes, and gives the controls back', () => {
  test('when its kind is turned off', async () => {
    await launchAt(SEJONG);
    await tap('marker-gcoo:G1');
    expect(isShown('list-button')).toBe(false);
    await tap('chip-scooter');
    expectControlsBack();
  });

  test('when a late config drops its operator', async () => {
    const { config } = rig.standIn;
    config.providers = config.providers.filter(({ id }) => id !== 'gcoo');
    const release = rig.standIn.hold('config');
    await launchAt(SEJONG);
    await tap('marker-gcoo:G1');
    await happen(release);
    expectControlsBack();
    expect(textIn('nearest-scooter')).toContain('Alpaca');
  });
});

test('an open list loses the rows of an operator that a late config drops', async () => {
  rig.standIn.config.providers = rig.standIn.config.providers.filter(
    ({ kind }) => kind !== 'scooter',
  );
  const release = rig.standIn.hold('config');
  await launchAt(SEJONG);
  await openList();
  await happen(release);
  expect(rowIds().sort()).toEqual(['eoulling:SJ', 'socar:SEJONG']);
});
