import { feelRefusal, feelTap } from '../../device/haptics';
import { metresBetween } from '../../domain/distance';
import { kindsAfterToggle } from '../../domain/kinds';
import { t } from '../../i18n';
import { refreshFor } from '../refreshPolicy';

export const searchAt = (app, spot, origin, act = 'search') => {
  const { search, map, location, preferences } = app;
  if (metresBetween(search.getState().query.centre, spot) > 1) map.closeSheet();
  location.noteSearch();
  search.moveTo(spot, origin);
  const { centre, radiusM, kinds } = search.getState().query;
  preferences.change({ lastCentre: centre });
  preferences.trackUsage('search', { origin, radiusM, kinds });
  return refreshFor(app, act);
};

export const searchMapCentre = (app) => searchAt(app, app.map.getState().mapCentre, 'mapCentre');

/** Searches a spot, and opens the map there on the nearest rides. */
export const arriveAt = (app, spot, origin, act) => {
  const refreshed = searchAt(app, spot, origin, act);
  app.map.openAt(spot);
  return refreshed;
};

export const replanFor = (app, act) => {
  app.search.replan();
  return refreshFor(app, act);
};

export const toggleKind = (app, kind) => {
  const enabledKinds = kindsAfterToggle(app.preferences.getState().prefs.enabledKinds, kind);
  if (!enabledKinds) {
    feelRefusal();
    app.toasts.show(t('keep_one_kind'));
    return;
  }
  feelTap();
  const on = enabledKinds.includes(kind);
  app.preferences.change({ enabledKinds });
  app.preferences.trackUsage('filter', { kind, on });
  replanFor(app, on ? 'chipOn' : 'chipOff');
};

export const setRadius = (app, radiusM) => {
  app.preferences.change({ radiusM });
  app.map.closeSheet();
  replanFor(app, 'radius');
  app.map.openAt(app.search.getState().query.centre);
};
