import { METRES_PER_DEGREE, RADIANS } from './distance';

// A view is { centre, zoom, width, height }, in Web Mercator with 256-point tiles.

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;

const RING_MARGIN = 16;

export const worldSize = (zoom) => 256 * 2 ** zoom;

export const worldX = (lng) => lng / 360 + 0.5;
export const worldY = (lat) => 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI);

const metresPerPoint = ({ centre, zoom }) =>
  (360 * METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS)) / worldSize(zoom);

/** Where a place lies on screen, measured from the middle of the view. */
export const offsetInView = ({ centre, zoom }, place) => ({
  x: (worldX(place.lng) - worldX(centre.lng)) * worldSize(zoom),
  y: (worldY(place.lat) - worldY(centre.lat)) * worldSize(zoom),
});

export const placeAtOffset = ({ centre, zoom }, { x, y }) => {
  const down = worldY(centre.lat) + y / worldSize(zoom);
  return {
    lat: Math.asin(Math.tanh((0.5 - down) * 2 * Math.PI)) / RADIANS,
    lng: centre.lng + (x / worldSize(zoom)) * 360,
  };
};

export const zoomToFrame = ({ centre, radiusM }, { width, height }) => {
  const ringRadius = Math.max(Math.min(width, height) / 2 - RING_MARGIN, RING_MARGIN);
  return Math.log2((metresPerPoint({ centre, zoom: 0 }) * ringRadius) / radiusM);
};

/** So far out that the search ring is under a quarter of its framed size. */
export const isFarZoomedOut = (view, query) => view.zoom < zoomToFrame(query, view) - 2;

/** The centre that brings a place inside the clear part of the view, or null if it is there. */
export const centreToReveal = (view, place, inset) => {
  const { x, y } = offsetInView(view, place);
  const overshoot = (value, low, high) =>
    low > high ? value - (low + high) / 2 : value - Math.min(Math.max(value, low), high);
  const shift = {
    x: overshoot(x, inset.side - view.width / 2, view.width / 2 - inset.side),
    y: overshoot(y, inset.top - view.height / 2, view.height / 2 - inset.bottom),
  };
  return Math.hypot(shift.x, shift.y) < 1 ? null : placeAtOffset(view, shift);
};
