const APPROXIMATE_OVER_M = 200;
const MINUTE_MS = 60 * 1000;

/**
 * A fix is `{ lat, lng, accuracyM, approximate, coarse }`. It is `approximate` when it is poor for any
 * reason, and `coarse` when the reason is that the rider shares no more.
 */
export const toFix = ({ latitude, longitude, accuracy }, coarse) => ({
  lat: latitude,
  lng: longitude,
  accuracyM: accuracy ?? 0,
  approximate: coarse || accuracy > APPROXIMATE_OVER_M,
  coarse,
});

/**
 * A fix older than this, or from before a longer absence, is not "my location". A phone renews a
 * coarse one only about four times an hour.
 */
export const currentForMs = ({ coarse }) => (coarse ? 20 * MINUTE_MS : MINUTE_MS);
