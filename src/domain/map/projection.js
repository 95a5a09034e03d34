import { RADIANS } from '../distance';

// A view is { centre, zoom, width, height }, in Web Mercator with 256-point tiles.

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;

const { PI, atanh, sin } = Math;

export const worldSize = (zoom) => 256 * 2 ** zoom;

export const worldX = (lng) => lng / 360 + 0.5;
export const worldY = (lat) => 0.5 - atanh(sin(lat * RADIANS)) / (2 * PI);

export const placeInWorld = (x, y) => ({
  lat: Math.asin(Math.tanh((0.5 - y) * 2 * PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});

/** Where a place lies on screen, measured from the middle of the view. */
export const offsetInView = ({ centre, zoom }, place) => ({
  x: (worldX(place.lng) - worldX(centre.lng)) * worldSize(zoom),
  y: (worldY(place.lat) - worldY(centre.lat)) * worldSize(zoom),
});

export const placeAtOffset = ({ centre, zoom }, { x, y }) =>
  placeInWorld(worldX(centre.lng) + x / worldSize(zoom), worldY(centre.lat) + y / worldSize(zoom));
