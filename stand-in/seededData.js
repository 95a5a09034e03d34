const { bikeRow, emptyDataset, garageRow, scooterRow, seoulRow } = require('./rows');
const { createSeededPlaces } = require('./seededPlaces');

const area = (lat, lng, km, share, city) => ({ lat, lng, km, share, city });

const SEJONG = [area(36.502, 127.252, 2, 50), area(36.485, 127.285, 2.2, 25)];

// Fleet sizes and busy districts, close to the real ones. Any other region gets a town's worth.
const FLEETS = {
  seoul: { size: 2740, areas: [area(37.5665, 126.978, 2, 4), area(37.55, 126.99, 13, 96)] },
  daejeon: { size: 1280, areas: [area(36.3504, 127.3845, 2, 15), area(36.35, 127.39, 8, 85)] },
  sejong: { size: 650, areas: [...SEJONG, area(36.6, 127.3, 1.5, 15)] },
  changwon: { size: 280 },
  'sejong-scooter': { size: 2800, areas: [...SEJONG, area(36.6, 127.3, 1.5, 25)] },
};
const TOWN_FLEET = { bike: 45, scooter: 400 };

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

const PILE_EVERY = 700;
const PILE_SIZE = 25;

const fleetOf = (region) => ({
  size: TOWN_FLEET[region.kind],
  areas: [{ ...region.centre, km: region.boundsRadiusKm / 4, share: 1 }],
  ...FLEETS[region.id],
});

const times = (count, make) => Array.from({ length: Math.round(count) }, (_, index) => make(index));

const seedStations = (places, region, scale) => {
  const { size, areas } = fleetOf(region);
  return times(size * scale, (index) => ({
    ...places.inAreas(areas),
    id: `ST-${index + 1}`,
    name: places.stationName(),
    bikes: places.random() < 0.25 ? 0 : places.between(1, 22),
    docks: places.pick([10, 10, 12, 15, 20]),
    code: region.sourceCode,
    city: region.name,
  }));
};

const seedScooters = (places, region, operator, scale) => {
  const { size, areas } = fleetOf(region);
  let corner;
  let leftAtCorner = 0;
  const scooters = times(size * scale, (index) => {
    // Scooters stand in small groups, and now and then in a pile that no zoom can part.
    if (leftAtCorner === 0 || index % PILE_EVERY === 0) {
      corner = places.inAreas(areas);
      leftAtCorner = index % PILE_EVERY === 0 ? PILE_SIZE : places.pick([1, 1, 1, 2, 3]);
    }
    leftAtCorner -= 1;
    return {
      ...places.within(corner, 0.002),
      id: String(100001 + index),
      battery: places.between(2, 100),
      operator,
      code: region.sourceCode,
      city: region.name,
    };
  });
  return scooters.sort((a, b) => a.lat - b.lat).map(scooterRow);
};

const seedGarages = (places, config, scale) => {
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

/** Plausible rows for every region of a RegionConfig, at `scale` times today's real size. */
const seedDataset = (config, { scale = 1, seed = 2027 } = {}) => {
  const places = createSeededPlaces(seed);
  const dataset = emptyDataset();
  for (const region of config.regions) {
    if (region.sourceKey === 'seoul-bike') {
      dataset.seoul = seedStations(places, region, scale).map((station, index) =>
        seoulRow({ ...station, name: `${index + 101}. ${station.name}` }),
      );
    } else if (region.sourceKey === 'portal-bike') {
      dataset.bikes[region.sourceCode] = seedStations(places, region, scale).map(bikeRow);
    } else {
      config.providers
        .filter(({ kind }) => kind === region.kind)
        .filter(({ regions }) => regions.includes(region.id) || regions.includes('nationwide'))
        .forEach(({ sourceName }, rank) => {
          const share = scale / (1 + 3 * rank);
          const rows = seedScooters(places, region, sourceName, share);
          dataset.scooters[`${region.sourceCode}-${sourceName}`] = rows;
        });
    }
  }
  dataset.garages = seedGarages(places, config, scale);
  return dataset;
};

module.exports = { seedDataset };
