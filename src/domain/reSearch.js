import { metresBetween } from './distance';

const MOVE_THRESHOLD_M = 200;

// Once past the threshold, a fix must come back this close before it counts as near again.
const FIX_RETURN_M = 160;

const LIST_DRIFT_M = 50;

export const TAP_WINDOW_MS = 2000;

export const hasMoved = (from, to) => metresBetween(from, to) > MOVE_THRESHOLD_M;

export const isFixAway = (fix, queryCentre, wasAway) =>
  Boolean(fix) && metresBetween(fix, queryCentre) > (wasAway ? FIX_RETURN_M : MOVE_THRESHOLD_M);

/** What a tap on the re-search button means: 'myLocation', 'searchHere', or null while it is off. */
export const reSearchMeaning = ({ grantedSinceSearch, fix, fixAway, mapCentre, queryCentre }) => {
  if (grantedSinceSearch && fix) return 'myLocation';
  if (hasMoved(queryCentre, mapCentre)) return 'searchHere';
  return fixAway ? 'myLocation' : null;
};

/** Whether the list's distances, which are from the searched spot, still hold for the rider. */
export const isFromRider = ({ centre, origin }, fix) =>
  origin === 'gps' && Boolean(fix) && metresBetween(centre, fix) <= LIST_DRIFT_M;
