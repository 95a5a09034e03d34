export const selectConfig = ({ regions }) => regions.config;

export const selectProviders = ({ regions }) => regions.config.providers;

export const selectFix = ({ location }) => location.fix;

export const selectLocationOff = ({ location: { access } }) =>
  access !== 'granted' && access !== 'unknown';

/** Whether a position is to be had, and there is none. */
export const selectFixless = (state) => !selectFix(state) && !selectLocationOff(state);

export const selectTouches = ({ camera }) => camera.touches;

/** Whether the rider has touched the map since a wait, a tap or a sheet noted its `touchesBefore`. */
export const selectTouchedSince = (state, { touchesBefore }) =>
  selectTouches(state) > touchesBefore;

/** While the first fix is awaited, saved points show but no call is spent. */
export const selectFirstSearchHeld = ({ fixWait }) => fixWait.purpose === 'firstSearch';

/** Offline means that NetInfo says so, and that a request then got no HTTP reply at all. */
export const selectOffline = ({ connection }) => connection.hintedOffline && connection.silent;

/** NetInfo can be wrong for a minute, so its word is tested with a request. */
export const selectOfflineInDoubt = ({ connection }) =>
  connection.hintedOffline &&
  (connection.silent || connection.replies === connection.repliesAtHint);
