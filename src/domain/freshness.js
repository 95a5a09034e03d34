export const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FRESH_FOR_MS = { bike: MINUTE_MS, scooter: MINUTE_MS, car: DAY_MS };
const GREY_AFTER_MS = { bike: 5 * MINUTE_MS, scooter: 5 * MINUTE_MS, car: DAY_MS };
const FROZEN_FRESH_FOR_MS = 6 * HOUR_MS;
const NO_GARAGES_FRESH_FOR_MS = HOUR_MS;

/** Data from the future was saved before the clock was set back, so its age is unknown. */
export const ageAt = (now, savedAt) => (savedAt > now ? Infinity : now - savedAt);

export const isFrozen = ({ points }) => points?.[0]?.frozen === true;

export const hasNoGarages = ({ kind, points }) => kind === 'car' && points?.length === 0;

/** How long a feed's points spare a call. */
export const freshForMs = (feed) => {
  if (isFrozen(feed)) return FROZEN_FRESH_FOR_MS;
  return hasNoGarages(feed) ? NO_GARAGES_FRESH_FOR_MS : FRESH_FOR_MS[feed.kind];
};

export const isFresh = (feed) => feed.ageMs < freshForMs(feed);

/** Whether a feed's points show grey. What is loading makes no difference. */
export const looksGrey = (feed) =>
  feed.ageMs >= GREY_AFTER_MS[feed.kind] || (Boolean(feed.fault) && !isFresh(feed));

/** The age to show for these feeds, in whole minutes, or null. A frozen feed has a date instead. */
export const minutesToShow = (feeds) => {
  const ages = feeds.filter((feed) => !isFresh(feed) && !isFrozen(feed)).map(({ ageMs }) => ageMs);
  return ages.length > 0 ? Math.floor(Math.max(...ages) / MINUTE_MS) : null;
};

/** Every limit is a whole number of minutes, so nothing on screen changes before this. */
export const msToNextMinute = (feeds) =>
  Math.min(
    ...feeds.map(({ ageMs }) => MINUTE_MS - (Number.isFinite(ageMs) ? ageMs % MINUTE_MS : 0)),
    MINUTE_MS,
  );
