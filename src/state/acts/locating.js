import { openLocationSettings, promptForLocation } from '../../device/locationAccess';
import { WALKING_ZOOM } from '../../domain/map/openingView';
import {
  selectFix,
  selectLocationOff,
  selectTouchedSince,
  selectTouches,
} from '../selectors/basics';
import { selectQuery } from '../selectors/query';
import { selectReSearchMeaning } from '../selectors/rider';
import { selectSheet } from '../selectors/sheet';
import { awaitRecentre, onAccessRead, onReturnToApp } from './awaitingFix';
import { openSheet } from './picking';
import { OCCASIONS, refresh } from './refreshing';
import { moveAndSearch, searchHere } from './searching';

/** Resolves with whether location is on. */
export const recheckLocation = async (app) => {
  await app.location.recheck();
  onAccessRead(app);
  const isOn = !app.read(selectLocationOff);
  if (isOn && app.read(selectSheet)?.type === 'location') app.sheet.close();
  return isOn;
};

const goToRider = (app, occasion = OCCASIONS.tap) => {
  const fix = app.read(selectFix);
  if (fix) return moveAndSearch(app, fix, 'gps', occasion);
  awaitRecentre(app);
  return refresh(app, occasion);
};

/** A search notices a permission that was granted without leaving the app, and then recentres. */
const noticeGrant = async (app) => {
  if (app.read(selectLocationOff) && (await recheckLocation(app))) goToRider(app);
};

/** The re-search button and the locate control share one search in every two seconds. */
export const tapSearch = (app, meaning) => {
  app.trips.callOff();
  if (app.read(({ tapWindow }) => tapWindow.openedAt !== null)) {
    const fix = app.read(selectFix);
    if (meaning === 'myLocation' && fix) app.camera.jumpTo({ centre: fix, zoom: WALKING_ZOOM });
    app.tapWindow.queue(meaning, app.read(selectTouches));
    return;
  }
  app.tapWindow.open();
  if (meaning === 'myLocation') goToRider(app);
  else searchHere(app);
  noticeGrant(app);
};

const isStillMeant = (state) => {
  const { queued } = state.tapWindow;
  return queued.meaning === 'myLocation'
    ? !selectTouchedSince(state, queued)
    : selectReSearchMeaning(state) === 'searchHere';
};

/** A waiting tap runs now, unless the rider has since put the map somewhere that overrules it. */
export const closeTapWindow = (app) => {
  const queued = app.read(({ tapWindow }) => tapWindow.queued);
  const runs = queued && app.read(isStillMeant);
  app.tapWindow.close();
  if (runs) tapSearch(app, queued.meaning);
};

export const locate = async (app) => {
  if (await recheckLocation(app)) tapSearch(app, 'myLocation');
  else openSheet(app, { type: 'location' });
};

/** Pull to refresh. A search from the rider's position is made again from where they are now. */
export const repeatSearch = (app) => {
  const { fix, grantedSinceSearch } = app.read(({ location }) => location);
  const follows = grantedSinceSearch || app.read(selectQuery).origin === 'gps';
  noticeGrant(app);
  return fix && follows ? goToRider(app, OCCASIONS.pull) : refresh(app, OCCASIONS.pull);
};

export const turnLocationOn = async (app) => {
  const access = app.read(({ location }) => location.access);
  app.sheet.close();
  if (access !== 'unasked' && access !== 'askable') return openLocationSettings(access);
  app.prefs.change(() => ({ locationAsked: true }));
  await promptForLocation();
  awaitRecentre(app);
  await recheckLocation(app);
};

/** The launch asks once, and never again by itself. */
export const askForLocationOnce = (app) => {
  if (!app.read(({ prefs }) => prefs.locationAsked)) turnLocationOn(app);
};

export const comeBack = (app, absentMs) => {
  const leftAt = app.read(selectFix);
  app.handOff.release();
  app.feedCache.noteTimePassed();
  app.location.comeBack(absentMs);
  onReturnToApp(app, absentMs, leftAt);
  recheckLocation(app);
};
