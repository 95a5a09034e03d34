import { METRES_PER_DEGREE } from '../distance';
import { MARKER_SPACING, ZOOM_STEP, spacingAt, seatLeads } from './markerSpacing';
import { MIN_ZOOM, offsetInView, placeAtOffset } from './projection';

// `covers` is { top, bottom }: the heights of the bands that controls or a sheet hide.

export const WALKING_ZOOM = 16;

// From a marker's middle to an edge or a band: half the marker, and a little air.
const CLEARANCE = MARKER_SPACING / 2 + 4;

// With less room than this above or below the middle, a centred search would open far out.
const LEAST_CENTRED_ROOM = 120;

// Controls can leave no room at all, and no zoom would mend that. Three markers fit in this.
const LEAST_ROOM = 2.01 * MARKER_SPACING;

// A native map comes to rest within this many points of where it was sent.
const LANDING_SLACK = 8;

/** On each axis, the [low, high] offsets from the view's middle where a marker stands clear. */
const clearRanges = ({ width, height }, { top, bottom }) => ({
  x: [CLEARANCE - width / 2, width / 2 - CLEARANCE],
  y: [top + CLEARANCE - height / 2, height / 2 - bottom - CLEARANCE],
});

/** On one axis: how many times too wide the offsets are for a range, and the shift that fits them. */
const fitAlong = (offsets, [low, high]) => {
  const least = Math.min(...offsets);
  const most = Math.max(...offsets);
  const from = most - high;
  const to = least - low;
  return {
    excess: (most - least) / Math.max(high - low, LEAST_ROOM),
    shift: from > to ? (from + to) / 2 : Math.min(Math.max(0, from), to),
  };
};

const fit = (places, camera, ranges) => {
  const offsets = places.map((place) => offsetInView(camera, place));
  const [across, down] = ['x', 'y'].map((axis) =>
    fitAlong(
      offsets.map((offset) => offset[axis]),
      ranges[axis],
    ),
  );
  return {
    excess: Math.max(across.excess, down.excess),
    shift: { x: across.shift, y: down.shift },
  };
};

const isStill = ({ x, y }) => Math.hypot(x, y) < 1;

/** The camera on a new search: at walking scale, or as far out as shows every lead's marker. */
export const openingCamera = ({ centre, leads, size, covers }) => {
  const ranges = clearRanges(size, covers);
  const mayShift = size.height / 2 - Math.max(covers.top, covers.bottom) < LEAST_CENTRED_ROOM;
  for (let zoom = WALKING_ZOOM; zoom > MIN_ZOOM; zoom -= ZOOM_STEP) {
    const camera = { centre, zoom };
    const { excess, shift } = fit([centre, ...seatLeads(leads, spacingAt(zoom))], camera, ranges);
    if (excess > 1) continue;
    if (isStill(shift)) return camera;
    if (mayShift) return { centre: placeAtOffset(camera, shift), zoom };
  }
  return { centre, zoom: MIN_ZOOM };
};

const areClear = (places, view, ranges) => {
  const { excess, shift } = fit(places, view, ranges);
  return excess <= 1.001 && isStill(shift);
};

/**
 * The least zooming out and shift that bring places into the clear, or null if they are there.
 * Where there is room for only one, the first wins.
 */
export const cameraToShow = (wanted, view, covers) => {
  const ranges = clearRanges(view, covers);
  const places = ranges.y[1] - ranges.y[0] < LEAST_ROOM ? wanted.slice(0, 1) : wanted;
  if (areClear(places, view, ranges)) return null;
  const { excess } = fit(places, view, ranges);
  const zoom = Math.max(view.zoom - Math.log2(Math.max(excess, 1)), Math.min(MIN_ZOOM, view.zoom));
  const camera = { centre: view.centre, zoom };
  return { centre: placeAtOffset(camera, fit(places, camera, ranges).shift), zoom };
};

export const isCentredOn = (camera, place) => {
  const { x, y } = offsetInView(camera, place);
  return Math.hypot(x, y) < LANDING_SLACK;
};

/** The camera that brings new leads into view, or null if `view` will do. It never zooms back in. */
export const cameraToFrame = (view, { centre, leads, covers }) => {
  const places = [centre, ...seatLeads(leads, spacingAt(view.zoom))];
  if (areClear(places, view, clearRanges(view, covers))) return null;
  const next = openingCamera({ centre, leads, size: view, covers });
  const differs = next.zoom < view.zoom || !isCentredOn(next, view.centre);
  return differs ? { ...next, zoom: Math.min(next.zoom, view.zoom) } : null;
};

/** Whether a search's ring would be narrower than half the screen. */
export const isRingTooSmall = (view, radiusM) => {
  const north = { ...view.centre, lat: view.centre.lat + radiusM / METRES_PER_DEGREE };
  return 2 * Math.abs(offsetInView(view, north).y) < view.width / 2;
};
