import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '../support/clocks';
import { phone, standAt } from '../support/phone';
import {
  CITY_HALL,
  SEJONG,
  frozenFleet,
  garage,
  northOf,
  scooter,
  smallDataset,
  station,
} from '../support/places';
import { describeWithRecordings, recordings } from '../support/recordings';
import { getInSight } from '../support/sight';
import {
  dragTo,
  happen,
  isShown,
  launch,
  launchAt,
  leaveAndReturn,
  mapZoom,
  markerIds,
  open,
  openList,
  quit,
  rowIds,
  searchEnds,
  seeText,
  setFilters,
  tap,
  textIn,
  wait,
  walk,
  withServices,
} from '../support/wholeApp';

const at = (metres) => northOf(CITY_HALL, metres);

const rig = withServices(() => ({
  ...smallDataset(),
  seoul: [station('EMPTY', 100, 0), station('ONE', -200, 1), station('FOUR', 400, 4)],
  garages: [garage('G', at(-100), '2'), garage('S', at(-900)), garage('SJ', northOf(SEJONG, -700))],
}));

const callsFor = (operator) =>
  rig.standIn.calls.filter(({ params }) => params.providerName === operator).length;

const storeFilters = (filters) =>
  phone.stored.set('filters', JSON.stringify({ format: 1, ...filters }));

describe('the sheet', () => {
  test('has a section for each kind that is on and covered, and counts each operator', async () => {
    await launchAt(CITY_HALL);
    await tap('filters');
    expect(
      ['filter-bike-2', 'filter-scooter-50', 'filter-operator-seoulbike'].map(isShown),
    ).toEqual([true, false, false]);
    expect(textIn('filter-operator-gcar')).toMatch(/G car1 nearby$/);
    await tap('chip-bike');
    expect(isShown('filter-bike-2')).toBe(false);
  });

  test('applies a choice at once, counts what is usable, and resets in one tap', async () => {
    await launchAt(CITY_HALL);
    await tap('filters');
    expect(textIn('filter-done')).toBe('Show 4');
    await tap('filter-bike-2');
    await tap('filter-operator-gcar');
    expect(textIn('filter-done')).toBe('Show 2');
    expect([textIn('chip-bike'), textIn('chip-car')]).toEqual([
      expect.stringMatching(/2\+1$/),
      expect.stringMatching(/Socar1$/),
    ]);
    await tap('filter-reset');
    expect(textIn('filter-done')).toBe('Show 4');
    await tap('filter-done');
    expect([isShown('filter-sheet'), rig.standIn.dataCalls().length]).toEqual([false, 4]);
  });

  test('opens over the list, whose rows follow it', async () => {
    await launchAt(CITY_HALL);
    await openList();
    await setFilters('filter-bike-2', 'filter-operator-gcar');
    expect(rowIds().filter((id) => !id.startsWith('seoulbike'))).toEqual(['socar:S']);
    expect(textIn('row-seoulbike:ONE')).toContain('1 bike · Under your 2+');
  });

  test('keeps the last operator of a kind on', async () => {
    await launchAt(CITY_HALL);
    await tap('filters');
    await tap('filter-operator-gcar');
    await tap('filter-operator-socar');
    expect(getInSight('filter-operator-socar')).toBeChecked();
    expect([textIn('toast'), phone.haptics.at(-1)]).toEqual([
      'Keep at least one operator on.',
      'warning',
    ]);
  });

  test("says that an operator's data is frozen", async () => {
    rig.standIn.dataset.scooters['12-ALPACA'] = frozenFleet();
    await launchAt(SEJONG);
    await tap('filters');
    expect(textIn('filter-operator-alpaca')).toContain('Not updated since Jun 12, 2026');
  });
});

test('opening the filters before the first fix still finds the rider', async () => {
  phone.permission = 'granted';
  await open();
  await tap('filters');
  await walk(SEJONG);
  expect(isShown('filter-scooter-50')).toBe(true);
});

test('a station below the minimum says why, and offers one with enough', async () => {
  await launchAt(CITY_HALL);
  await setFilters('filter-bike-2');
  await tap('marker-seoulbike:ONE');
  expect(textIn('point-sheet')).toContain('Under your 2+');
  expect(textIn('usable-offer')).toMatch(/^Nearest with 2\+ · 400 m/);
});

describe('after a change', () => {
  beforeEach(() => {
    const farEast = { ...CITY_HALL, lng: CITY_HALL.lng + 0.0108 };
    rig.standIn.dataset.garages = [garage('G', at(-100), '2'), garage('S', farEast)];
  });

  test('the map brings the new nearest ride into view, though it has been touched', async () => {
    await launchAt(CITY_HALL);
    await happen(phone.map.props.onTouchStart);
    expect(mapZoom()).toBeCloseTo(16);
    await setFilters('filter-operator-gcar');
    expect(mapZoom()).toBeCloseTo(15.25);
  });

  test('a map that the rider has panned stays', async () => {
    await launchAt(CITY_HALL);
    await dragTo(at(150));
    const { region } = phone.map;
    await setFilters('filter-operator-gcar');
    expect(phone.map.region).toEqual(region);
  });
});

describe('returning a bike', () => {
  beforeEach(async () => {
    await launchAt(CITY_HALL);
    await setFilters('filter-bike-2', 'filter-bike-0');
  });

  test('leads to the nearest station, empty or not, and calls none full', async () => {
    expect(textIn('chip-bike')).toMatch(/Returning3$/);
    expect(textIn('nearest-bike')).toMatch(/Return100 m Station EMPTY/);
    await tap('nearest-bike');
    expect(textIn('point-sheet')).toContain('You can return one here.');
    expect(isShown('usable-offer')).toBe(false);
  });

  test.each([
    ['a restart', () => quit().then(() => launch())],
    ['two hours', () => leaveAndReturn(() => wait(2 * HOUR - MINUTE)).then(() => wait(MINUTE))],
  ])('ends with %s, and the minimum before it is back', async (_, pass) => {
    await leaveAndReturn();
    expect(textIn('chip-bike')).toContain('Returning');
    await pass();
    expect(textIn('nearest-bike')).toContain('Station FOUR');
  });
});

describe('an operator that is off', () => {
  test('is not fetched after a restart, and is fetched alone when it is turned on', async () => {
    await launchAt(SEJONG);
    await setFilters('filter-operator-alpaca');
    await quit();
    await wait(2 * MINUTE);
    await launch();
    expect([callsFor('ALPACA'), markerIds().includes('alpaca:A1')]).toEqual([1, false]);

    await tap('filters');
    await wait(2 * MINUTE);
    rig.standIn.calls.length = 0;
    await tap('filter-operator-alpaca');
    await tap('filter-scooter-50');
    expect(rig.standIn.dataCalls()).toHaveLength(callsFor('ALPACA'));
    expect(markerIds()).toContain('alpaca:A1');
  });

  test('raises no toast when it fails', async () => {
    rig.standIn.tell('portal-scooter', { form: 'http-500', operator: 'ALPACA' });
    await launchAt(SEJONG);
    await seeText('Scooter data unavailable (Alpaca)');
    await setFilters('filter-operator-alpaca');
    await wait(SECOND);
    expect([isShown('toast'), isShown('notice-scooter')]).toEqual([false, false]);
  });

  test('does no harm once the config has lost it', async () => {
    storeFilters({ offOperators: ['gone'], minimums: { bike: 2, scooter: 10 } });
    await launchAt(CITY_HALL);
    expect([textIn('chip-bike'), textIn('chip-car')]).toEqual([
      expect.stringMatching(/2\+1$/),
      expect.stringMatching(/Car-share2$/),
    ]);
  });
});

describe('filters that hide everything here say so, and clear themselves', () => {
  test('a minimum, on the map, leaving the other filters', async () => {
    rig.standIn.dataset.scooters = { '12-GBIKE': [scooter('G1', northOf(SEJONG, 350), 45)] };
    storeFilters({ offOperators: [], minimums: { bike: 2, scooter: 70 } });
    await launchAt(SEJONG);
    expect(textIn('empty-message')).toMatch(/^No scooters here match your filters/);
    expect(isShown('nearest-scooter')).toBe(false);
    await wait(2 * MINUTE);
    const calls = rig.standIn.calls.length;
    await tap('filter-clear');
    expect(rig.standIn.calls).toHaveLength(calls);
    expect(textIn('nearest-scooter')).toContain('45%');
    expect([isShown('empty-message'), textIn('chip-bike')]).toEqual([
      false,
      expect.stringContaining('2+'),
    ]);
  });

  test('the only operator, turned off elsewhere, in the list', async () => {
    storeFilters({ offOperators: ['seoulbike'] });
    await launchAt(CITY_HALL);
    expect([isShown('notice-bike'), rig.callsTo('seoul-bike')]).toEqual([false, 0]);
    await openList();
    await seeText('No stations here match your filters.');
    await tap('filter-clear');
    await searchEnds();
    expect(rowIds()).toContain('seoulbike:FOUR');
  });
});

describeWithRecordings('on the recordings, in three taps and then in none', () => {
  test.each([
    ['a Socar member', [37.556, 126.91], 'filter-operator-gcar', 'nearest-car', /^.?Socar/],
    ['a long way', [36.485904, 127.248062], 'filter-scooter-70', 'nearest-scooter', /^.?100%/],
    ['two friends', [37.5665, 126.978], 'filter-bike-2', 'nearest-bike', /^.?([2-9]|\d\d) bikes/],
  ])('%s gets the right card', async (_, [lat, lng], choice, card, right) => {
    rig.standIn.dataset = recordings();
    standAt({ lat, lng });
    await launch();
    expect(textIn(card)).not.toMatch(right);
    await setFilters(choice);
    expect(textIn(card)).toMatch(right);
    await quit();
    await launch();
    expect(textIn(card)).toMatch(right);
  });

  test('a bike is returned at 서울시청', async () => {
    rig.standIn.dataset = recordings();
    await launchAt(CITY_HALL);
    await setFilters('filter-bike-0');
    expect(textIn('nearest-bike')).toMatch(/Return110 m 서울시청/);
  });

  test('twenty empty stations are said to be so', async () => {
    rig.standIn.dataset = recordings();
    await launchAt({ lat: 36.347541, lng: 127.301356 });
    expect(screen.getByText('All 20 stations here are empty.')).toBeOnTheScreen();
  });
});
