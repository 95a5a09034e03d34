// expo-location's browser watch mixes up its own watch ids with the browser's, and loses fixes.
export const watchPosition = (onPosition, maxAgeMs) => {
  const id = navigator.geolocation.watchPosition(({ coords }) => onPosition(coords, 0), null, {
    enableHighAccuracy: true,
    maximumAge: maxAgeMs,
  });
  return () => navigator.geolocation.clearWatch(id);
};
