const { kmBetween } = require('../geometry');
const { TRANSPORT_ENVELOPE } = require('../portalEnvelopes');
const { area, times } = require('../seededFleets');

const MAX_RADIUS_KM = 10;

const GARAGES = 3000;
const GARAGE_CITIES = [
  area(37.5665, 126.978, 2, 1.2, '서울 중구'),
  area(37.54, 126.99, 13, 32, '서울'),
  area(37.4563, 126.7052, 7, 9, '인천'),
  area(37.2636, 127.0286, 12, 16, '경기 수원시'),
  area(35.1796, 129.0756, 7, 10, '부산'),
  area(35.8714, 128.6014, 7, 6, '대구'),
  area(36.3504, 127.3845, 5, 5, '대전'),
  area(33.4896, 126.5312, 3, 2, '제주'),
];

const garageRow = ({ id, name, address, lat, lng, type }) => ({
  zoneId: id,
  zoneName: name,
  address,
  latitude: lat.toFixed(6),
  longitude: lng.toFixed(6),
  type,
});

const garagesAround = (dataset, { latitude, longitude, radius }) => {
  if (!latitude || !longitude || !/^\d+$/.test(radius) || radius > MAX_RADIUS_KM) return null;
  const centre = { lat: Number(latitude), lng: Number(longitude) };
  // A row with no usable position is sent to everyone, so that tests can serve one.
  return dataset.garages.filter(
    (row) => !(kmBetween(centre, { lat: row.latitude, lng: row.longitude }) > radius),
  );
};

const seedGarages = ({ places, config, scale }) => {
  const types = config.providers.filter(({ kind }) => kind === 'car').map((car) => car.sourceName);
  const towns = config.regions.map(({ centre, name }) => area(centre.lat, centre.lng, 4, 1, name));
  return times(GARAGES * scale, (index) => {
    const place = places.inAreas([...GARAGE_CITIES, ...towns]);
    return garageRow({
      ...place,
      id: String(index + 1),
      name: places.garageName() + (places.random() < 0.03 ? '(운영종료)' : ''),
      address: places.address(place.area.city),
      type: places.pick(types),
    });
  });
};

module.exports = {
  key: 'portal-car',
  field: 'garages',
  portalOperations: {
    '/1613000/CarSharingInfo/GetCarZoneListByCoord': {
      envelope: TRANSPORT_ENVELOPE,
      select: garagesAround,
    },
  },
  seedNationwide: seedGarages,
  garageRow,
};
