import { FIX_CURRENT_MS } from '../domain/fix';

// expo-location's browser watch mixes up its own watch ids with the browser's, and loses fixes.
export const watchPosition = (onCoords) => {
  const id = navigator.geolocation.watchPosition(({ coords }) => onCoords(coords), null, {
    enableHighAccuracy: true,
    maximumAge: FIX_CURRENT_MS,
  });
  return () => navigator.geolocation.clearWatch(id);
};
