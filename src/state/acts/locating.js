import { openLocationSettings, promptForLocation } from '../../device/locationAccess';
import { hasMoved } from '../../domain/reSearch';
import { refreshFor } from '../refreshPolicy';
import { isLocationOff } from '../stores/location';
import { arriveAt, searchAt, searchMapCentre } from './searching';

const NEW_OUTING_MS = 10 * 60 * 1000;

export const recheckLocation = async (app) => {
  await app.location.recheck();
  const { previewing, query } = app.search.getState();
  const off = isLocationOff(app.location.getState());
  if (off && (previewing || query.origin === 'gps')) searchMapCentre(app);
  if (!off && app.map.getState().sheet?.type === 'location') app.map.closeSheet();
  return !off;
};

/** What the wait for a fix was holding up: the first search, or the refresh after an absence. */
export const goOnWithoutFix = (app) =>
  app.search.getState().previewing ? searchMapCentre(app) : refreshFor(app, 'return');

/** Searches from the next fix, unless the rider has taken hold of the map by then. */
export const followNextFix = (app, isWorthIt = () => true) => {
  const untouched = app.map.watchForTouch();
  app.location.awaitFix((fix) =>
    untouched() && isWorthIt(fix) ? arriveAt(app, fix, 'gps') : goOnWithoutFix(app),
  );
};

const goToRider = (app, act) => {
  const { fix } = app.location.getState();
  if (fix) return arriveAt(app, fix, 'gps', act);
  followNextFix(app);
  app.location.noteOverdue();
  return refreshFor(app, act ?? 'search');
};

/** A search notices a permission that was granted without leaving the app, and then recentres. */
const noticeGrant = async (app) => {
  if (isLocationOff(app.location.getState()) && (await recheckLocation(app))) goToRider(app);
};

/** The re-search button and the locate control share one search in every two seconds. */
export const tapSearch = (app, meaning) => {
  const { search, map, location } = app;
  if (search.getState().restingSince !== null) {
    const { fix } = location.getState();
    if (meaning === 'myLocation' && fix) map.jumpTo(fix);
    search.queueTap({ meaning, untouched: map.watchForTouch() });
    return;
  }
  search.setResting(true);
  if (meaning === 'myLocation') goToRider(app);
  else searchAt(app, map.adoptView(), 'mapCentre');
  noticeGrant(app);
};

/** A waiting tap runs now, unless the rider has since put the map somewhere that overrules it. */
export const endRest = (app) => {
  const { meaning, untouched } = app.search.getState().queuedTap ?? {};
  app.search.setResting(false);
  const stillMeant =
    meaning === 'myLocation' ? untouched() : app.guide.getState().reSearchMeaning === 'searchHere';
  if (meaning && stillMeant) tapSearch(app, meaning);
};

export const locate = async (app) => {
  if (await recheckLocation(app)) tapSearch(app, 'myLocation');
  else app.map.openSheet({ type: 'location' });
};

/** Pull to refresh. A search from the rider's position is made again from where they are now. */
export const repeatSearch = (app) => {
  const { fix, grantedSinceSearch } = app.location.getState();
  const follows = grantedSinceSearch || app.search.getState().query.origin === 'gps';
  noticeGrant(app);
  return fix && follows ? goToRider(app, 'pull') : refreshFor(app, 'pull');
};

export const turnLocationOn = async (app) => {
  const { access } = app.location.getState();
  app.map.closeSheet();
  if (access !== 'unasked' && access !== 'askable') return openLocationSettings(access);
  app.preferences.change({ locationAsked: true });
  await promptForLocation();
  followNextFix(app);
  if (!(await recheckLocation(app))) app.location.awaitFix(null);
};

export const comeBack = (app, absentMs) => {
  const { query } = app.search.getState();
  app.location.comeBack(absentMs);
  recheckLocation(app);
  if (absentMs < NEW_OUTING_MS || query.origin !== 'gps') refreshFor(app, 'return');
  else followNextFix(app, (fix) => hasMoved(query.centre, fix));
};
