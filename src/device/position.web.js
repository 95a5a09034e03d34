// expo-location's browser watch mixes up its own watch ids with the browser's, and loses fixes.
export const watchPosition = (onCoords) => {
  const id = navigator.geolocation.watchPosition(({ coords }) => onCoords(coords), null, {
    maximumAge: 60 * 1000,
  });
  return () => navigator.geolocation.clearWatch(id);
};
