export const SEOUL_CITY_HALL = { lat: 37.5665, lng: 126.978 };

/** A box round South Korea and its islands, less the corners that hold its neighbours. */
export const isInKorea = ({ lat, lng }) => {
  const inBox = lat >= 33 && lat <= 38.65 && lng >= 124.5 && lng <= 132;
  const inJapan = (lat < 34.9 && lng > 128.95) || (lat < 37 && lng > 130);
  const inNorth = (lat > 37.86 && lng > 124.9 && lng < 126.65) || (lat > 38.35 && lng < 128.15);
  return inBox && !inJapan && !inNorth;
};
