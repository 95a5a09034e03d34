const MINUTE_MS = 60 * 1000;

const FRESH_FOR_MS = { bike: MINUTE_MS, scooter: MINUTE_MS, car: 24 * 60 * MINUTE_MS };

// A routine refresh should not grey the map, but data from an earlier outing should not pass as live.
const REFRESH_GRACE_MS = 5 * MINUTE_MS;

/** Data from the future was saved before the clock was set back, so its age is unknown. */
export const ageAt = (now, savedAt) => (savedAt > now ? Infinity : now - savedAt);

export const isFresh = (kind, ageMs) => ageMs < FRESH_FOR_MS[kind];

/** Whether a feed is worth a call. */
export const isDue = ({ kind, ageMs, fault }) => Boolean(fault) || !isFresh(kind, ageMs);

/** Whether a feed's points show grey. */
export const looksStale = ({ kind, ageMs, restoredStale, loading, fault }, offline) => {
  if (offline || restoredStale) return true;
  if (fault) return !isFresh(kind, ageMs);
  return loading && !isFresh(kind, ageMs - REFRESH_GRACE_MS);
};
