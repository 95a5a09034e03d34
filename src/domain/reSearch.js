import { metresBetween } from './distance';

const MOVE_THRESHOLD_M = 200;

// Once past the threshold, a fix must come back this close before it counts as near again.
const FIX_RETURN_M = 160;

export const TAP_WINDOW_MS = 2000;

const hasMoved = (from, to) => metresBetween(from, to) > MOVE_THRESHOLD_M;

export const isFixAway = (fix, queryCentre, wasAway) =>
  Boolean(fix && queryCentre) &&
  metresBetween(fix, queryCentre) > (wasAway ? FIX_RETURN_M : MOVE_THRESHOLD_M);

/** What a tap on the re-search button means: 'myLocation', 'searchHere', or null while it is off. */
export const reSearchMeaning = ({ grantedSinceSearch, fix, fixAway, mapCentre, queryCentre }) => {
  if (!queryCentre) return null;
  if (grantedSinceSearch && fix) return 'myLocation';
  if (hasMoved(queryCentre, mapCentre)) return 'searchHere';
  return fixAway ? 'myLocation' : null;
};

/** Whether the map centre or the fix has itself moved since the tap that opened the window. */
export const movedSinceTap = (then, now) =>
  hasMoved(then.mapCentre, now.mapCentre) ||
  Boolean(then.fix && now.fix && hasMoved(then.fix, now.fix));
