import { centreToReveal, isFarZoomedOut, offsetInView, zoomToFrame } from '../domain/projection';

const LANDING_SLACK = 8;

/** What the map shows. It is moved by `camera` commands, and reports back where it came to rest. */
export const createViewport = (store) => {
  let touches = 0;
  let sheetShift = null;

  const command = (centre, zoom, animate = true) =>
    store.setState(({ camera }) => ({ camera: { id: camera.id + 1, centre, zoom, animate } }));

  const moveTo = ({ lat, lng }, zoom, animate) => {
    sheetShift = null;
    command({ lat, lng }, zoom, animate);
    store.setState({ mapCentre: { lat, lng } });
  };

  const searchAround = (centre) => ({ centre, radiusM: store.getState().prefs.radiusM });

  /** Jumps to a search, with its whole radius in view. */
  const frame = ({ lat, lng }) => {
    const { view } = store.getState();
    const centre = { lat, lng };
    const zoom = zoomToFrame(searchAround(centre), view);
    moveTo(centre, zoom, false);
    store.setState({ view: { ...view, centre, zoom } });
  };

  const isFarOut = (centre) => isFarZoomedOut(store.getState().view, searchAround(centre));

  const settle = (view) => {
    const off = sheetShift && offsetInView(view, sheetShift.centre);
    const byTheSheet = off && Math.hypot(off.x, off.y) < LANDING_SLACK;
    store.setState({ view, mapCentre: byTheSheet ? sheetShift.mapCentre : view.centre });
  };

  /** Shifts the map so that a place is clear of the sheet. That is not the rider's pan. */
  const reveal = (place, zoom, inset) => {
    const { view, mapCentre } = store.getState();
    const shifted = centreToReveal({ ...view, zoom }, place, inset);
    if (!shifted && zoom === view.zoom) return;
    sheetShift = { centre: shifted ?? view.centre, mapCentre };
    command(sheetShift.centre, zoom);
  };

  return {
    moveTo,
    frame,
    settle,
    reveal,
    frameIfFarOut: (centre) => isFarOut(centre) && frame(centre),
    recentre: (centre) =>
      isFarOut(centre) ? frame(centre) : moveTo(centre, store.getState().view.zoom),
    touch: () => {
      touches += 1;
    },
    /** Returns a check that the rider has not touched the map since now. */
    watchForTouch: () => {
      const before = touches;
      return () => touches === before;
    },
  };
};
