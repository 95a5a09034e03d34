const APPROXIMATE_OVER_M = 200;

/** A position older than this, or from before a longer absence, is not "my location". */
export const FIX_CURRENT_MS = 60 * 1000;

/** A fix is `{ lat, lng, accuracyM, approximate }`. `coarse` means that the rider shares no more. */
export const toFix = ({ latitude, longitude, accuracy }, coarse) => ({
  lat: latitude,
  lng: longitude,
  accuracyM: accuracy ?? 0,
  approximate: coarse || accuracy > APPROXIMATE_OVER_M,
});
