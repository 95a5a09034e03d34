import { metresBetween } from './distance';

const MOVE_THRESHOLD_M = 200;

// Once past the threshold, a fix must come back this close before it counts as near again.
const FIX_RETURN_M = 160;

const LIST_DRIFT_M = 50;

export const TAP_WINDOW_MS = 2000;

/** After this long away from the app, the rider is on another outing. */
export const LONG_ABSENCE_MS = 10 * 60 * 1000;

/** Two rough fixes of a rider who stands still can lie twice their accuracy apart. */
export const hasWalked = (from, fix) =>
  metresBetween(from, fix) > Math.max(MOVE_THRESHOLD_M, 2 * (fix.accuracyM ?? 0));

export const isFixAway = (fix, queryCentre, wasAway) =>
  Boolean(fix) &&
  (wasAway ? metresBetween(fix, queryCentre) > FIX_RETURN_M : hasWalked(queryCentre, fix));

/** What a tap on the re-search button means: 'myLocation', 'searchHere', or null while it is off. */
export const reSearchMeaning = ({ grantedSinceSearch, fix, fixAway, mapCentre, queryCentre }) => {
  if (grantedSinceSearch && fix) return 'myLocation';
  if (metresBetween(queryCentre, mapCentre) > MOVE_THRESHOLD_M) return 'searchHere';
  return fixAway ? 'myLocation' : null;
};

/** Whether the list's distances, which are from the searched spot, still hold for the rider. */
export const isFromRider = ({ centre, origin }, fix) =>
  origin === 'gps' && Boolean(fix) && metresBetween(centre, fix) <= LIST_DRIFT_M;

// In these two, `leftAt` is the rider's fix when they left the app, or null.

export const hasMovedOn = ({ centre, origin }, leftAt, fix) =>
  hasWalked(leftAt ?? centre, fix) || (origin === 'gps' && hasWalked(centre, fix));

export const hasLeftOwnRing = ({ centre, origin, radiusM }, leftAt, fix) =>
  origin === 'gps' &&
  metresBetween(centre, leftAt ?? centre) <= radiusM &&
  metresBetween(centre, fix) > radiusM &&
  hasWalked(centre, fix);
