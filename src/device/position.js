import * as Location from 'expo-location';

const RECENT_FIX_MS = 60 * 1000;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 10,
  mayShowUserSettingsDialog: false,
};

/** A recent last-known fix first, then the watch. `getCurrentPositionAsync` can hang for good. */
export const watchPosition = (onCoords) => {
  let stopped = false;
  let live = false;

  Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })
    .then((known) => known && !live && !stopped && onCoords(known.coords))
    .catch(() => {});

  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords }) => {
    live = true;
    if (!stopped) onCoords(coords);
  }).catch(() => null);

  return () => {
    stopped = true;
    subscription.then((watch) => watch?.remove());
  };
};
