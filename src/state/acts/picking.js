import { feelTap } from '../../device/haptics';
import { WALKING_ZOOM, cameraToShow } from '../../domain/map/openingView';
import { selectTouchedSince, selectTouches } from '../selectors/basics';
import { selectClusterer } from '../selectors/map';
import { selectSelected, selectSheet, selectSheetFix } from '../selectors/sheet';
import { glance } from './refreshing';
import { touchMap } from './steering';

/** Every sheet opens through here. A point's counts as a touch, so that no late move takes it away. */
export const openSheet = (app, sheet) => {
  if (sheet.point) touchMap(app);
  app.sheet.show(sheet, app.read(selectTouches));
  glance(app);
};

export const closeSheet = (app) => app.sheet.close();

/** To the sheet that led to this one, or else to the map. */
export const leaveSheet = (app) => {
  const back = app.read(selectSheet)?.back;
  if (back) openSheet(app, back);
  else closeSheet(app);
};

/** Opens the sheet of a point that was picked off the map, and brings it and the rider into view. */
export const showPoint = (app, point) => openSheet(app, { type: 'point', point, withRider: true });

export const showChoices = (app, points, back) =>
  openSheet(app, { type: 'choices', point: points[0], pile: points.map(({ id }) => id), back });

export const pressMarker = (app, key) => {
  const view = app.read(({ camera }) => camera.view);
  const outcome = app.read(selectClusterer).outcomeOfTap(key, view, app.read(selectSelected));
  if (!outcome) return;
  feelTap();
  if (outcome.type === 'point') openSheet(app, { type: 'point', point: outcome.point });
  else if (outcome.type === 'choices') showChoices(app, outcome.points);
  else {
    touchMap(app);
    app.sheet.close();
    app.camera.glideTo(outcome);
  }
};

/**
 * Brings a sheet's point clear of what lies over the map, and the rider too where both fit, unless
 * the rider has taken the map since it opened.
 */
export const revealSheetPoint = (app, { point, withRider }, covers) => {
  if (!point || app.read((state) => selectTouchedSince(state, state.sheet))) return;
  const view = app.read(({ camera }) => camera.view);
  const closer = { ...view, zoom: withRider ? Math.max(view.zoom, WALKING_ZOOM) : view.zoom };
  const selected = app.read(selectSelected);
  const pin = selected ? app.read(selectClusterer).markerOf(selected, closer) : point;
  const rider = withRider ? app.read(selectSheetFix) : null;
  const next = cameraToShow([pin, rider ?? selected ?? point], closer, covers);
  if (next || closer.zoom !== view.zoom) app.camera.glideTo(next ?? closer);
};
