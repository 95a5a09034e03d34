import {
  openLocationSettings,
  promptForLocation,
  readLocationAccess,
} from '../device/locationAccess';
import { watchPosition } from '../device/position';
import { isFixAway } from '../domain/reSearch';

const FIRST_FIX_WAIT_MS = 2000;
const APPROXIMATE_OVER_M = 200;

/** Location permission and position. Nothing here waits on the rider or on a fix. */
export const createRider = (store, { search, viewport, preferences, signal }) => {
  let stopWatch = null;
  let coarse = false;
  let prompting = false;
  let inForeground = true;
  // Set while the next fix should recentre the map. It says whether that is still welcome.
  let mayFollowFix = null;

  const searchMapCentre = () => search.searchAt(store.getState().mapCentre, 'mapCentre');

  const followNextFix = () => {
    mayFollowFix = viewport.watchForTouch();
  };

  const onCoords = ({ latitude, longitude, accuracy }) => {
    const approximate = coarse || accuracy > APPROXIMATE_OVER_M;
    const fix = { lat: latitude, lng: longitude, accuracyM: accuracy ?? 0, approximate };
    store.setState(({ result, fixAway }) => ({
      fix,
      fixAway: isFixAway(fix, result.query?.centre, fixAway),
    }));
    const follow = mayFollowFix?.();
    mayFollowFix = null;
    if (!follow) return;
    viewport.frame(fix);
    search.searchAt(fix, 'gps');
  };

  const syncWatch = () => {
    const wanted = store.getState().access === 'granted' && inForeground && !signal.aborted;
    if (wanted) {
      stopWatch ??= watchPosition(onCoords);
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  };

  const recheck = async () => {
    const now = await readLocationAccess();
    if (signal.aborted) return;
    const { access: before, result, sheet } = store.getState();
    const granted = now.access === 'granted';
    coarse = now.coarse === true;
    store.setState({ access: now.access });
    if (granted && sheet?.type === 'location') store.setState({ sheet: null });

    if (granted && !['granted', 'unknown'].includes(before) && !prompting) {
      mayFollowFix = null;
      store.setState({ grantedSinceSearch: true });
    }
    if (!granted) {
      store.setState({ fix: null, fixAway: false, grantedSinceSearch: false });
      if (search.isPreviewing() || result.query?.origin === 'gps') searchMapCentre();
    }
    syncWatch();
  };

  const prompt = async () => {
    prompting = true;
    preferences.change({ locationAsked: true });
    await promptForLocation();
    await recheck();
    prompting = false;
  };

  const start = async () => {
    followNextFix();
    const deadline = setTimeout(() => {
      store.setState({ fixOverdue: true });
      if (search.isPreviewing()) searchMapCentre();
    }, FIRST_FIX_WAIT_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(deadline);
      syncWatch();
    });
    await recheck();
    const { access, prefs } = store.getState();
    if (access === 'unasked' && !prefs.locationAsked) await prompt();
  };

  const setForeground = (value) => {
    inForeground = value;
    return value ? recheck() : syncWatch();
  };

  const turnOn = () => {
    const { access } = store.getState();
    store.setState({ sheet: null });
    if (access !== 'unasked' && access !== 'askable') return openLocationSettings(access);
    followNextFix();
    return prompt();
  };

  return { start, recheck, setForeground, turnOn, followNextFix };
};

export const isLocationOff = ({ access }) => access !== 'granted' && access !== 'unknown';
