const EARTH_RADIUS_M = 6371008.8;
const WALKING_M_PER_MINUTE = 67;
const LONGEST_WALK_MINUTES = 30;
const ARRIVED_M = 15;

// A fix this good can back a figure in steps of 10 m.
const SHARP_FIX_M = 20;

export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

const { asin, cos, round, sin, sqrt } = Math;

export const metresBetween = (from, to) => {
  const north = sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north * north + cos(from.lat * RADIANS) * cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * asin(sqrt(haversine));
};

/** The distance that riders see, and that the radius and the sort use. */
export const roundedMetresBetween = (from, to) => round(metresBetween(from, to) / 10) * 10;

/** `gap` stands before the unit. Korean has none. */
export const formatDistance = (metres, gap = ' ') =>
  metres < 1000 ? `${metres}${gap}m` : `${(round(metres / 100) / 10).toFixed(1)}${gap}km`;

export const hasArrived = (fix, place) =>
  !fix.approximate && fix.accuracyM <= SHARP_FIX_M && metresBetween(fix, place) <= ARRIVED_M;

/**
 * A distance from a fix, no finer than its accuracy. `bound` is 'exact', 'about', or 'within' for
 * a place that the fix cannot tell from the rider's own.
 */
export const distanceFromFix = (fix, place) => {
  if (fix.accuracyM <= SHARP_FIX_M) {
    return { metres: roundedMetresBetween(fix, place), bound: 'exact' };
  }
  const step = fix.accuracyM <= 75 ? 50 : 100;
  const metres = metresBetween(fix, place);
  return metres <= fix.accuracyM
    ? { metres: Math.ceil((metres + fix.accuracyM) / step) * step, bound: 'within' }
    : { metres: Math.max(1, round(metres / step)) * step, bound: 'about' };
};

/** Null for a walk that nobody would make. */
export const walkingMinutes = (metres) => {
  const minutes = Math.max(1, round(metres / WALKING_M_PER_MINUTE));
  return minutes <= LONGEST_WALK_MINUTES ? minutes : null;
};

export const nearestTo = (centre, places) => {
  let nearest = null;
  let least = Infinity;
  for (const place of places) {
    const metres = metresBetween(centre, place);
    if (metres < least) {
      nearest = place;
      least = metres;
    }
  }
  return nearest;
};
