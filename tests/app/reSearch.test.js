import { screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { analytics } from '../../src/device/analytics';
import { metresBetween } from '../../src/domain/distance';
import { SECOND } from '../support/clocks';
import { phone, setConnected, walkTo } from '../support/phone';
import { CITY_HALL, SEJONG, datasetAt, northOf } from '../support/places';
import {
  EVEN_IF_COVERED,
  dragTo,
  eventually,
  expectRingAt,
  happen,
  isShown,
  launch,
  launchAt,
  leaveAndReturn,
  markerIds,
  markerLabels,
  metresFromMapCentre,
  open,
  openList,
  quit,
  ring,
  rowIds,
  searchEnds,
  start,
  tap,
  wait,
  walk,
  withServices,
} from '../support/wholeApp';

const at = (metres) => northOf(CITY_HALL, metres);
const PLACES = [-2500, -900, 0, 300, 1200, 2600].map(at).concat(SEJONG, northOf(SEJONG, 1500));

const rig = withServices(() => datasetAt(PLACES));

let searches;
beforeEach(() => {
  searches = [];
  jest.spyOn(analytics, 'track').mockImplementation((name, { origin }) => {
    if (name === 'search') searches.push({ origin, time: performance.now() });
  });
});

/** The button's label, or null while it is off. */
const button = () => {
  const element = screen.getByTestId('re-search');
  if (element.props.accessibilityState.disabled) return null;
  return ['Search here', 'My location'].find((label) => within(element).queryByText(label));
};

const expectSearchAt = (place, origin) => {
  expectRingAt(place);
  expect(searches.at(-1).origin).toBe(origin);
};

const expectMapAt = (place) => expect(metresFromMapCentre(place)).toBeLessThan(5);

const searchFrom = async (place) => {
  await dragTo(place);
  await tap('re-search');
};

const setPermission = (permission) => leaveAndReturn(() => Object.assign(phone, { permission }));

describe('the button', () => {
  beforeEach(() => launchAt(CITY_HALL));

  test('does nothing while nothing has moved', async () => {
    await tap('re-search');
    expect([button(), searches.length]).toEqual([null, 1]);
  });

  test.each([
    [199, null, null],
    [201, 'Search here', 'My location'],
  ])('after %d m, offers %s for a pan and %s for a walk', async (metres, panned, walked) => {
    await dragTo(at(metres));
    expect(button()).toBe(panned);
    await dragTo(CITY_HALL);
    await walk(at(metres));
    expect(button()).toBe(walked);
    expect(searches).toHaveLength(1);
  });

  test('searches a panned map and leaves it there, even if the rider has walked too', async () => {
    await walk(at(-500));
    await dragTo(at(900));
    const { region } = phone.map;
    await tap('re-search');
    expectSearchAt(at(900), 'mapCentre');
    expect(phone.map.region).toEqual(region);
  });

  test('recentres on a rider who has walked', async () => {
    await walk(at(500));
    await tap('re-search');
    expectSearchAt(at(500), 'gps');
    expectMapAt(at(500));
  });

  test('does not flicker with jitter near 200 m', async () => {
    for (const metres of [205, 195, 203, 190]) {
      await walk(at(metres));
      expect(button()).toBe('My location');
    }
  });

  test('makes one more search of a burst of taps, when two seconds end', async () => {
    for (const metres of [500, 1000, 1500, 2000]) {
      await searchFrom(at(metres));
      await wait(300);
    }
    expectSearchAt(at(500), 'mapCentre');
    await wait(10 * SECOND);
    expectSearchAt(at(2000), 'mapCentre');
    expect(searches).toHaveLength(3);
    expect(searches[2].time - searches[1].time).toBe(2 * SECOND);
  });

  test('shares its two seconds with the locate control', async () => {
    await searchFrom(at(1000));
    await dragTo(at(2000));
    await tap('locate');
    expectSearchAt(at(1000), 'mapCentre');
    await wait(2 * SECOND);
    expectSearchAt(CITY_HALL, 'gps');
  });

  test('takes the place of the locate control while it says My location', async () => {
    await searchFrom(at(1000));
    expect([button(), isShown('locate')]).toEqual(['My location', false]);
  });

  test.each([
    ['My location', () => tap('re-search'), at(1500)],
    ['Search here', () => searchFrom(at(2000)), at(1000)],
  ])('forgets a waiting %s once a pan has overruled it', async (_, tapAgain, pannedTo) => {
    await searchFrom(at(1000));
    await tapAgain();
    await dragTo(pannedTo);
    await wait(3 * SECOND);
    expect(searches).toHaveLength(2);
    expectMapAt(pannedTo);
  });

  test('marks a searched spot that is not where the rider is', async () => {
    expect(isShown('searched-spot')).toBe(false);
    await searchFrom(at(1000));
    expect(isShown('searched-spot')).toBe(true);
  });

  test('ignores the late replies of an earlier search', async () => {
    const shown = markerLabels();
    expect(shown).not.toEqual([]);
    rig.holdReplies();
    await searchFrom(SEJONG);
    await wait(2 * SECOND);
    expect(rig.pending).not.toEqual([]);

    await tap('re-search');
    await rig.answerAll();
    expectSearchAt(CITY_HALL, 'gps');
    expect(markerLabels()).toEqual(shown);
    expect(screen.getByTestId('re-search')).not.toBeBusy();
  });
});

test('panning alone never searches', async () => {
  await launchAt(CITY_HALL);
  const calls = rig.standIn.dataCalls().length;
  await dragTo(SEJONG);
  expect(screen.getByTestId('re-search')).toBeEnabled();
  expect(screen.getByTestId('re-search')).not.toBeBusy();
  expect(rig.standIn.dataCalls()).toHaveLength(calls);
});

describe('location', () => {
  test('a prompt never answered holds nothing up, and is not raised again', async () => {
    phone.promptAnswer = null;
    await launch();
    expect(markerLabels()).not.toEqual([]);
    expectSearchAt(CITY_HALL, 'mapCentre');
    await leaveAndReturn();
    await quit();
    await launch();
    expect(phone.prompts).toBe(1);
  });

  test('a prompt that pauses the app is followed by a search at the fix', async () => {
    let answer;
    phone.promptPausesApp = true;
    phone.promptAnswer = new Promise((resolve) => (answer = resolve));
    walkTo(at(1200));
    await start();
    await wait(5 * SECOND);
    expect(phone.appState).toBe('background');

    await happen(() => answer('granted'));
    await eventually(() => expectSearchAt(at(1200), 'gps'));
    await searchEnds();
    expect(markerLabels()).not.toEqual([]);
  });

  test('a fix that never comes gives way to the map centre after two seconds', async () => {
    phone.permission = 'granted';
    await open();
    expect(rig.standIn.dataCalls()).toEqual([]);
    await wait(2 * SECOND);
    expectSearchAt(CITY_HALL, 'mapCentre');
    expect(markerLabels()).not.toEqual([]);
    expect(screen.getByText('Still finding you…')).toBeOnTheScreen();
  });

  test.each([
    ['recentres an untouched map', false, at(1200), 'gps'],
    ['leaves a panned map alone', true, at(-900), 'mapCentre'],
  ])('a late fix %s', async (_, pans, centre, origin) => {
    phone.permission = 'granted';
    await open();
    if (pans) await dragTo(at(-900));
    await wait(5 * SECOND);
    await walk(at(1200));
    expectSearchAt(centre, origin);
    expectMapAt(centre);
  });

  test('granted in the settings, the next search recentres, whatever was panned', async () => {
    phone.permission = 'denied';
    walkTo(at(1200));
    await launch();
    await dragTo(at(-900));
    await setPermission('granted');
    expect(button()).toBe('My location');
    expectSearchAt(CITY_HALL, 'mapCentre');
    await tap('re-search');
    expectSearchAt(at(1200), 'gps');
  });

  test('revoked, the search goes back to the map centre', async () => {
    await launchAt(CITY_HALL);
    await setPermission('denied');
    expect(screen.queryByTestId('rider')).toBeNull();
    expectSearchAt(CITY_HALL, 'mapCentre');
  });

  test('the position is watched only in the foreground', async () => {
    await launchAt(CITY_HALL);
    expect(phone.listeners.position.size).toBe(1);
    await leaveAndReturn(() => expect(phone.listeners.position.size).toBe(0));
    expect(phone.listeners.position.size).toBe(1);
  });
});

test('random use keeps results with the latest query, spaces searches and ends every spinner', async () => {
  const PROVIDERS = { bike: /^(seoulbike|eoulling):/, scooter: /^(gcoo|alpaca):/, car: /^socar:/ };
  const spot = ({ flag, size }) =>
    northOf(flag && size % 3 === 0 ? SEJONG : CITY_HALL, size - 1500);
  const pick = ({ size }) => rig.pending[size % rig.pending.length];
  // The location sheet covers the controls.
  const tapIfShown = (testID) => screen.queryByTestId(testID) && tap(testID);
  const steps = {
    pan: (step) => dragTo(spot(step)),
    walk: (step) => walk(spot(step)),
    tap: () => tapIfShown('re-search'),
    panAndTap: (step) => steps.pan(step).then(steps.tap),
    locate: () => phone.permission === 'granted' && tapIfShown('locate'),
    toggle: ({ size }) => tap(`chip-${Object.keys(PROVIDERS)[size % 3]}`),
    permit: ({ flag }) => setPermission(flag ? 'granted' : 'denied'),
    network: ({ flag }) => happen(() => setConnected(flag)),
    answer: (step) => happen(() => pick(step)?.answer()),
    fail: (step) => happen(() => pick(step)?.fail()),
    idle: ({ size, flag }) => wait(flag ? size : size * 30),
  };
  const anyStep = fc.record({
    name: fc.constantFrom(...Object.keys(steps)),
    size: fc.nat(3000),
    flag: fc.boolean(),
  });

  const expectInQuery = (id) => {
    const kind = Object.keys(PROVIDERS).find((one) => PROVIDERS[one].test(id));
    expect(screen.getByTestId(`chip-${kind}`, EVEN_IF_COVERED)).toBeChecked();
    const place = PLACES[id.split(':P')[1]];
    expect(metresBetween(ring().centre, place)).toBeLessThanOrEqual(ring().radiusM + 5);
  };
  const isSearching = () =>
    screen.getByTestId('re-search', EVEN_IF_COVERED).props.accessibilityState.busy;

  const run = async (script) => {
    await rig.startOver();
    await launchAt(CITY_HALL);
    rig.holdReplies();
    let lastByButton = -Infinity;
    for (const step of script) {
      searches = [];
      const before = ring().centre;
      await steps[step.name](step);

      if (searches.length === 0) expect(ring().centre).toEqual(before);
      // A change of permission, and the first fix after one, search by themselves.
      for (const { time } of ['permit', 'walk'].includes(step.name) ? [] : searches) {
        expect(time - lastByButton).toBeGreaterThanOrEqual(2 * SECOND);
        lastByButton = time;
      }
      if (!isSearching()) markerIds().forEach(expectInQuery);
    }
    await wait(5 * SECOND);
    await rig.answerAll();
    await searchEnds();
    await openList();
    rowIds().forEach(expectInQuery);
  };

  const scripts = fc.array(anyStep, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(scripts, run), { seed: 2027, numRuns: 8, endOnFailure: true });
});
