import { createStore } from 'zustand';
import { chooseServices } from '../api/services';
import { watchOfflineHint } from '../device/connectivity';
import { watchForeground } from '../device/foreground';
import { createSavedPoints } from '../device/savedPoints';
import { allowsSampleData, buildSettings } from '../device/settings';
import { SEOUL_CITY_HALL } from '../domain/korea';
import { pause, waitAtMost } from '../utils/timing';
import { createFilters } from './filters';
import { initialState } from './initialState';
import { createLauncher } from './launcher';
import { createPreferences } from './preferences';
import { createReSearchTaps } from './reSearchTaps';
import { loadRegionConfigs } from './regionConfigs';
import { createRider } from './rider';
import { createSearch } from './search';
import { createSelection } from './selection';
import { dismissToast } from './toasts';
import { createTrips } from './trips';
import { createViewport } from './viewport';

const STORAGE_WAIT_MS = 1000;
const FIRST_SEARCH_WAIT_MS = 250;

/** The store, and all that the screens can do to it. `start` returns the function that stops it. */
export const createAppModel = () => {
  const settings = buildSettings();
  const services = chooseServices(settings, allowsSampleData());
  const store = createStore(() => initialState(settings, services));
  const lifetime = new AbortController();
  const { signal } = lifetime;

  const savedPoints = createSavedPoints();
  const preferences = createPreferences(store);
  const viewport = createViewport(store);
  const search = createSearch(store, { services, savedPoints, preferences, signal });
  const parts = { search, viewport, preferences, signal };
  const rider = createRider(store, parts);
  const launcher = createLauncher(store);

  const onReturn = () => {
    launcher.release();
    rider.setForeground(true);
    search.refresh();
  };

  const launch = async () => {
    const url = services.regionConfigUrl;
    const cachedConfig = loadRegionConfigs(store, { url, signal, onChange: search.replan });
    const stored = Promise.all([preferences.ready, savedPoints.ready, cachedConfig]);
    await waitAtMost(STORAGE_WAIT_MS, stored);
    if (signal.aborted) return;

    const { prefs, prefsLoaded } = store.getState();
    if (!prefsLoaded) preferences.ready.then(search.replan);
    const centre = prefs.lastCentre ?? SEOUL_CITY_HALL;
    viewport.frame(centre);
    search.preview(centre);
    rider.start();
    const onLeave = () => rider.setForeground(false);
    signal.addEventListener('abort', watchForeground({ onReturn, onLeave }));

    // The map is slow to mount, so the first requests leave before it and are answered meanwhile.
    await waitAtMost(FIRST_SEARCH_WAIT_MS, search.firstSearch);
    await pause(0);
    store.setState({ started: true });
  };

  const start = () => {
    signal.addEventListener('abort', watchOfflineHint(search.onOfflineHint));
    launch();
    return () => lifetime.abort();
  };

  const actions = {
    ...createFilters(store, parts),
    ...createSelection(store, parts),
    ...createTrips(store, parts),
    ...createReSearchTaps(store, { ...parts, rider }),
    openOperator: launcher.openOperator,
    retry: search.retry,
    refresh: search.refresh,
    settleView: viewport.settle,
    touchMap: viewport.touch,
    turnLocationOn: rider.turnOn,
    setAnalyticsOptOut: (analyticsOptOut) => preferences.change({ analyticsOptOut }),
    dismissToast: () => dismissToast(store),
  };

  return { store, actions, start };
};
