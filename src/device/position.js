import * as Location from 'expo-location';
import { FIX_CURRENT_MS } from '../domain/fix';

// Scooters stand 10 m apart. With no least distance, a rider who stands still also gets a new fix.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** A recent last-known fix first, then the watch. `getCurrentPositionAsync` can hang for good. */
export const watchPosition = (onCoords) => {
  let stopped = false;
  let deliveries = 0;
  let live = false;

  Location.getLastKnownPositionAsync({ maxAge: FIX_CURRENT_MS })
    .then((known) => known && !live && !stopped && onCoords(known.coords))
    .catch(() => {});

  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) => {
    deliveries += 1;
    // A watch can open with a cached position. Later ones are trusted, as the clock may be wrong.
    if (stopped || (deliveries === 1 && Date.now() - timestamp > FIX_CURRENT_MS)) return;
    live = true;
    onCoords(coords);
  }).catch(() => null);

  return () => {
    stopped = true;
    subscription.then((watch) => watch?.remove());
  };
};
