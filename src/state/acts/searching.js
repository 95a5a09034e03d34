// A search is made in one of three ways, which differ in what the map does. Each goes through `searchAt`.
import { metresBetween } from '../../domain/distance';
import { garageFeedsRound } from '../../domain/feeds';
import { isRingTooSmall } from '../../domain/map/openingView';
import { selectConfig } from '../selectors/basics';
import { selectQuery } from '../selectors/query';
import { selectSheet } from '../selectors/sheet';
import { OCCASIONS, refresh } from './refreshing';
import { trackUsage } from './usage';

/** Shows what is kept for a spot, and spends no call. */
export const showKeptAt = (app, spot, origin) => {
  const garages = garageFeedsRound(app.read(selectConfig), spot);
  const kept = garages.map((feed) => [feed.key, app.feedCache.keptCopyOf(feed)]);
  app.search.moveTo(spot, origin, Object.fromEntries(kept));
};

const closeSheetLeftBehind = (app, spot) => {
  const { centre, radiusM } = app.read(selectQuery);
  const point = app.read(selectSheet)?.point;
  const isLeft = point && metresBetween(centre, spot) > 1 && metresBetween(point, spot) > radiusM;
  if (isLeft) app.sheet.close();
};

/** Ends any wait for a fix, and fetches what is stale. */
const searchAt = (app, spot, origin, occasion = OCCASIONS.tap) => {
  closeSheetLeftBehind(app, spot);
  showKeptAt(app, spot, origin);
  app.fixWait.end();
  app.location.noteSearch();
  const { centre, radiusM, kinds } = app.read(selectQuery);
  app.prefs.change(() => ({ lastCentre: centre }));
  trackUsage(app, 'search', { origin, radiusM, kinds });
  return refresh(app, occasion);
};

/** Searches a spot, and opens the map there on the nearest rides. */
export const moveAndSearch = (app, spot, origin, occasion) => {
  const refreshed = searchAt(app, spot, origin, occasion);
  app.camera.openAt(spot);
  return refreshed;
};

/** Searches where the rider has put the map, and does not move it. */
export const searchMapCentre = (app) =>
  searchAt(
    app,
    app.read(({ camera }) => camera.mapCentre),
    'mapCentre',
  );

/** "Search here" keeps the rider's zoom, unless that would show little of what is found. */
export const searchHere = (app) => {
  const view = app.read(({ camera }) => camera.view);
  if (isRingTooSmall(view, app.read(selectQuery).radiusM)) {
    return moveAndSearch(app, view.centre, 'mapCentre');
  }
  app.camera.adoptView();
  return searchMapCentre(app);
};

export const setRadius = (app, radiusM) => {
  app.sheet.close();
  app.prefs.change(() => ({ radiusM }));
  app.camera.openAt(app.read(selectQuery).centre);
  refresh(app, OCCASIONS.tap);
};
