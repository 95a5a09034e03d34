import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';
import App from '../../App';
import builtInFile from '../../config/regions.json';
import { readSettings } from '../../scripts/lib/settings';
import { metresBetween } from '../../src/domain/distance';
import { listen } from '../../stand-in/server';
import { createStandIn } from '../../stand-in/standIn';
import { phone, setConnected, standAt, takeOverClocks } from './phone';
import { smallDataset } from './places';

const EVEN_IF_COVERED = { includeHiddenElements: true };

configure({ asyncUtilTimeout: 20000 });

/** Gives each test of the file a new stand-in on loopback, and points the phone at it. */
export const withServices = (makeDataset = smallDataset) => {
  const rig = {
    goOffline: () => {
      rig.standIn.tell('all', { drop: true });
      setConnected(false);
    },
  };
  let server;

  beforeEach(async () => {
    // Replies arrive over real HTTP, at moments that no `act` can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    takeOverClocks();
    const config = JSON.parse(JSON.stringify(builtInFile));
    rig.standIn = createStandIn({ dataset: makeDataset(), config });
    server = await listen(rig.standIn.handle);
    phone.settings = readSettings({ STAND_IN_URL: server.url, ANDROID_MAP_KEY: 'dummy' });
  });
  afterEach(() => server.close());
  return rig;
};

/** Lets something happen to the phone, and the app answer it. */
export const happen = (event) =>
  act(async () => {
    event();
  });

export const tap = (testID) => happen(() => fireEvent.press(screen.getByTestId(testID)));

export const tapText = async (text) => {
  const target = await screen.findByText(text);
  await happen(() => fireEvent.press(target));
};

export const dragTo = (place) => happen(() => phone.map.dragTo(place));

/** The markers follow the controls in a deferred render, so this also waits until React is idle. */
export const searchEnds = async () => {
  await waitFor(() => expect(screen.getByTestId('re-search', EVEN_IF_COVERED)).not.toBeBusy());
  await new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
};

export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const open = async () => {
  render(<App />);
  await screen.findByTestId('map');
};

export const launch = async () => {
  await open();
  await searchEnds();
};

export const launchAt = (place) => {
  standAt(place);
  return launch();
};

export const savedFeeds = () => [...phone.stored.keys()].filter((key) => key.startsWith('points/'));

/** Closes the app, once that many feeds have been saved. */
export const quit = async (feedCount = 0) => {
  await waitFor(() => expect(savedFeeds().length).toBeGreaterThanOrEqual(feedCount));
  screen.unmount();
};

export const openSettings = async () => {
  await tap('menu');
  await happen(() => fireEvent.press(screen.getByTestId('menu-settings', EVEN_IF_COVERED)));
  await screen.findByText('Search radius');
};

const idsAfter = (prefix) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .map(({ props }) => props.testID.slice(prefix.length));

export const markerIds = () => idsAfter('marker-').sort();

export const rowIds = () => idsAfter('row-');

export const markerLabels = () =>
  screen.queryAllByTestId(/^(marker|cluster)-/).map(({ props }) => props.accessibilityLabel);

export const isGreyMarker = (id) =>
  screen.getByTestId(`marker-${id}`).props.accessibilityLabel.includes('Old data');

export const metresFromMapCentre = (place) =>
  metresBetween(place, { lat: phone.map.region.latitude, lng: phone.map.region.longitude });
