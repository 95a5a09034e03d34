// Apart from the app's own geometry on purpose: the stand-in plays the other side.
const KM_PER_DEGREE = 111.195;

const kmPerDegreeEast = (lat) => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

const kmBetween = (a, b) =>
  Math.hypot((a.lat - b.lat) * KM_PER_DEGREE, (a.lng - b.lng) * kmPerDegreeEast(a.lat));

const shifted = ({ lat, lng }, northKm, eastKm) => ({
  lat: lat + northKm / KM_PER_DEGREE,
  lng: lng + eastKm / kmPerDegreeEast(lat),
});

module.exports = { kmBetween, shifted };
