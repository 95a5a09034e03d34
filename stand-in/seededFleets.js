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

const fleetOf = (region) => ({
  size: TOWN_FLEET[region.kind],
  areas: [{ ...region.centre, km: region.boundsRadiusKm / 4, share: 1 }],
  ...FLEETS[region.id],
});

const times = (count, make) => Array.from({ length: Math.round(count) }, (_, index) => make(index));

const seedStations = (region, { places, scale }) => {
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

module.exports = { area, fleetOf, seedStations, times };
