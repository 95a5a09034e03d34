import { SEOUL_CITY_HALL } from '../../domain/korea';
import { pause, waitAtMost } from '../../utils/timing';
import { startReactions } from '../reactions';
import { selectFirstSearchHeld } from '../selectors/basics';
import { recheckLocation } from './locating';
import { showKeptAt } from './searching';

const STORAGE_WAIT_MS = 1000;
const LAUNCH_SCREEN_HOLD_MS = 250;

const untilFirstSearch = (app) =>
  new Promise((resolve) => {
    const stop = app.state.subscribe(selectFirstSearchHeld, () => resolve(stop()));
  });

/**
 * Reads what is stored, and shows the last searched spot. The first search itself is held until
 * there is a fix, or none is to be had; awaitingFix.js takes it from there.
 */
export const launch = async (app, signal) => {
  app.regions.fetchHosted(signal);
  app.recent.load();
  const stored = [app.prefs.load(), app.filters.load(), app.regions.readCached()];
  await waitAtMost(STORAGE_WAIT_MS, Promise.all([...stored, app.feedCache.listSaved()]));
  if (signal.aborted) return;

  const centre = app.read(({ prefs }) => prefs.lastCentre) ?? SEOUL_CITY_HALL;
  showKeptAt(app, centre, 'mapCentre');
  app.camera.openAt(centre);
  signal.addEventListener('abort', startReactions(app));

  // The first requests leave before the map screen mounts, so that their replies travel meanwhile.
  const searched = untilFirstSearch(app);
  recheckLocation(app);
  await waitAtMost(LAUNCH_SCREEN_HOLD_MS, searched);
  await pause(0);
  app.search.noteStarted();
};
