import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '../../App';
import builtInFile from '../../config/regions.json';
import { readSettings } from '../../scripts/lib/settings';
import { toPlace, toView } from '../../src/components/map/native/nativeRegion';
import { metresBetween } from '../../src/domain/distance';
import { createStandIn } from '../../stand-in/standIn';
import { SECOND, msToNextTimer, passTime, resetClocks } from './clocks';
import { phone, resetPhone, setAppState, setConnected, standAt, walkTo } from './phone';
import { smallDataset } from './places';
import { allInSight, getInSight } from './sight';
import { quiet, serve } from './traffic';

export const EVEN_IF_COVERED = { includeHiddenElements: true };

/** How long each act of the rider's takes: enough for a few frames, and for replies to be read. */
export const MOMENT_MS = 50;

const PATIENCE_MS = 20 * SECOND;

/**
 * Lets time pass. Timers fire in order, and the traffic that one starts settles before the next.
 * In the background no timer fires.
 */
export const wait = async (ms = MOMENT_MS) => {
  let left = ms;
  await quiet();
  while (phone.appState !== 'background') {
    const step = Math.min(msToNextTimer(), left);
    jest.advanceTimersByTime(step);
    left -= step;
    await quiet();
    if (left === 0 && msToNextTimer() > 0) return;
  }
  passTime(left);
};

/** Lets time pass until `check` stops throwing. It is `waitFor` on the fake clocks. */
export const eventually = async (check) => {
  for (let waited = 0; ;) {
    try {
      return check();
    } catch (error) {
      if (waited >= PATIENCE_MS) throw error;
    }
    const step = Math.min(waited + MOMENT_MS, SECOND);
    await wait(step);
    waited += step;
  }
};

/** Lets something happen to the phone, and the app answer it. */
export const happen = async (event) => {
  await act(async () => {
    event();
  });
  await wait();
};

/** Closes the app, once it has had time to save. */
export const quit = async () => {
  await wait();
  cleanup();
  await wait();
};

/** Gives each test of the file fake clocks and a new stand-in on loopback for the phone to call. */
export const withServices = (makeDataset = smallDataset) => {
  let server;
  const rig = {
    goOffline: () => {
      rig.standIn.tell('all', { drop: true });
      setConnected(false);
    },
    /** From now on, each reply waits in `pending` until the test answers or fails it. */
    holdReplies: () => (rig.holding = true),
    /** Answers all that is pending, and holds no more. */
    answerAll: () => {
      rig.holding = false;
      return happen(() => rig.pending.forEach((reply) => reply.answer()));
    },
    callsTo: (source) => rig.standIn.calls.filter((call) => call.source === source).length,
    /** For a test that plays many runs, each on a fresh install. */
    startOver: async () => {
      await tearDown();
      resetPhone();
      await setUp();
    },
  };

  const setUp = async () => {
    // Replies arrive over real HTTP, at moments that no `act` can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    resetClocks();
    const config = JSON.parse(JSON.stringify(builtInFile));
    const standIn = createStandIn({ dataset: makeDataset(), config });
    Object.assign(rig, { standIn, holding: false, pending: [] });
    server = await serve(rig);
    phone.settings = readSettings({ STAND_IN_URL: server.url, ANDROID_MAP_KEY: 'dummy' });
  };

  const tearDown = async () => {
    cleanup();
    phone.appState = 'active';
    // Whatever the app left running ends here, and not in the next test.
    await wait(PATIENCE_MS);
    await server.close();
  };

  beforeEach(setUp);
  afterEach(tearDown);
  return rig;
};

export const see = (testID) => eventually(() => getInSight(testID));

export const seeText = (text) => eventually(() => screen.getByText(text));

export const gone = (text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));

const press = (element) => happen(() => fireEvent.press(element));

export const tap = (testID, options) =>
  press(options ? screen.getByTestId(testID, options) : getInSight(testID));

export const tapText = async (text) => press(await seeText(text));

export const tapLabel = (label) => press(screen.getByLabelText(label));

export const walk = (place) => happen(() => walkTo(place));

export const pullList = () => happen(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

export const dragTo = (place) => happen(() => phone.map.dragTo(place));

export const dragSheet = (translationY) =>
  happen(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );

/** Pinches the map until it shows about 3 km each way, or so many degrees across. */
export const zoomOut = (longitudeDelta = 0.06) => {
  const { map } = phone;
  map.region = { ...map.region, latitudeDelta: (4 / 3) * longitudeDelta, longitudeDelta };
  return dragTo(toPlace(map.region));
};

/** `meanwhile` may `wait`, which runs no timers, or `shiftWallClock`, which is a deep sleep. */
export const leaveAndReturn = async (meanwhile) => {
  await happen(() => setAppState('background'));
  await meanwhile?.();
  await happen(() => setAppState('active'));
};

export const searchEnds = () =>
  eventually(() => expect(screen.getByTestId('re-search', EVEN_IF_COVERED)).not.toBeBusy());

export const returnToStaleData = async () => {
  await leaveAndReturn(() => wait(61 * SECOND));
  await searchEnds();
};

export const start = (options) => {
  render(<App />, options);
  return wait();
};

/** Starts the app, and waits for the map but not for its points. */
export const open = async (options) => {
  await start(options);
  await see('map');
};

export const launch = async (options) => {
  await open(options);
  await searchEnds();
};

export const launchAt = (place, options) => {
  standAt(place);
  return launch(options);
};

export const savedFeeds = () => [...phone.stored.keys()].filter((key) => key.startsWith('points/'));

export const storedPrefs = () => JSON.parse(phone.stored.get('prefs'));

export const openSettings = async () => {
  await tap('menu');
  await tap('menu-settings', EVEN_IF_COVERED);
  await seeText('Search radius');
};

/** Leaves the rider back on the map. */
export const chooseRadius = async (label) => {
  await openSettings();
  await tapText(label);
  await tap('back');
};

/** Opens the filters, taps each choice, and closes them. */
export const setFilters = async (...choices) => {
  for (const testID of ['filters', ...choices, 'filter-done']) await tap(testID);
};

/** The locate control gives way to the re-search button while that says "My location". */
export const tapMyLocation = () => tap(isShown('locate') ? 'locate' : 're-search');

export const openList = async () => {
  await tap('list-button');
  await see('list');
};

const idsAfter = (prefix) =>
  allInSight(new RegExp(`^${prefix}`)).map(({ props }) => props.testID.slice(prefix.length));

export const markerIds = () => idsAfter('marker-').sort();

export const markersBecome = (ids) => eventually(() => expect(markerIds()).toEqual(ids));

export const rowIds = () => idsAfter('row-');

export const markerLabels = () =>
  allInSight(/^(marker|cluster)-/).map(({ props }) => props.accessibilityLabel);

export const isGrey = (testID) => getInSight(testID).props.accessibilityLabel.includes('Old data');

export const isGreyMarker = (id) => isGrey(`marker-${id}`);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** All the text of an element, or null if it is not on the screen in front. */
export const textIn = (testID) => {
  const [element] = allInSight(testID);
  return element ? textOf(element) : null;
};

export const isShown = (testID) => textIn(testID) !== null;

export const ageText = () => textIn('data-age');

export const mapZoom = () => toView(phone.map.region, Dimensions.get('window')).zoom;

export const metresFromMapCentre = (place) => metresBetween(place, toPlace(phone.map.region));

/** The circle that marks the search. */
export const ring = () => {
  const { center, radius } = screen.getAllByTestId('circle', EVEN_IF_COVERED)[0].props;
  return { centre: toPlace(center), radiusM: radius };
};

export const expectRingAt = (place) => expect(metresBetween(ring().centre, place)).toBeLessThan(1);
