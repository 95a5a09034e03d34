import { feelTap } from '../../device/haptics';
import { refreshFor } from '../refreshPolicy';

const open = (app, sheet, pile) => {
  app.map.openSheet({ ...sheet, pile: pile.map(({ id }) => id) });
  refreshFor(app, 'sheet');
};

/** Opens the sheet of a point that was picked off the map, and brings it and the rider into view. */
export const showPoint = (app, point) => {
  const pile = app.guide.getState().clusterer.pileOf(point, app.map.getState().view);
  open(app, { type: 'point', point, withRider: true }, pile);
};

export const pressMarker = (app, key) => {
  const { clusterer, selected } = app.guide.getState();
  const outcome = clusterer.outcomeOfTap(key, app.map.getState().view, selected ?? undefined);
  if (!outcome) return;
  feelTap();
  if (outcome.type === 'point') open(app, { type: 'point', point: outcome.point }, outcome.pile);
  else if (outcome.type === 'choices') {
    open(app, { type: 'choices', point: outcome.points[0] }, outcome.points);
  } else {
    app.map.touch();
    app.map.closeSheet();
    app.map.zoomTo(outcome);
  }
};

export const revealSheetPoint = ({ map, guide }, sheetHeight) => {
  const { point, withRider } = map.getState().sheet ?? {};
  const { from, selected } = guide.getState();
  const places = [selected ?? point, withRider && from].filter(Boolean);
  if (point) map.reveal(places, sheetHeight, withRider);
};
