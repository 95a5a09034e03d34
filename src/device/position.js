import * as Location from 'expo-location';

// Scooters stand 10 m apart. With no least distance, a rider who stands still also gets a new fix.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const ageOf = ({ timestamp }) => Math.max(Date.now() - timestamp, 0);

/**
 * Calls `onPosition(coords, ageMs)` with a last-known position up to `maxAgeMs` old, and then from a
 * watch. `getCurrentPositionAsync` can hang for good.
 */
export const watchPosition = (onPosition, maxAgeMs) => {
  let stopped = false;
  let deliveries = 0;
  let live = false;

  Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })
    .then((known) => known && !live && !stopped && onPosition(known.coords, ageOf(known)))
    .catch(() => {});

  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (position) => {
    deliveries += 1;
    // A watch can open with a cached position. Later ones are trusted, as the clock may be wrong.
    const ageMs = deliveries === 1 ? ageOf(position) : 0;
    if (stopped || ageMs > maxAgeMs) return;
    live = true;
    onPosition(position.coords, ageMs);
  }).catch(() => null);

  return () => {
    stopped = true;
    subscription.then((watch) => watch?.remove());
  };
};
