const { TRANSPORT_ENVELOPE } = require('../portalEnvelopes');
const { fleetOf, times } = require('../seededFleets');

const PILE_EVERY = 700;
const PILE_SIZE = 25;

const scooterRow = ({ id, lat, lng, battery, operator, code, city }) => ({
  vehicleid: id,
  providername: operator,
  citycode: code,
  cityname: city,
  longitude: lng.toFixed(8),
  latitude: lat.toFixed(8),
  battery: String(battery),
});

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

module.exports = {
  key: 'portal-scooter',
  field: 'scooters',
  // By `<city code>-<operator>`.
  hasNamedLists: true,
  portalOperations: {
    '/1613000/PersonalMobilityInfo/GetPMListByProvider': {
      envelope: TRANSPORT_ENVELOPE,
      select: ({ scooters }, { cityCode, providerName }) =>
        cityCode && providerName ? (scooters[`${cityCode}-${providerName}`] ?? []) : null,
    },
    '/1613000/PersonalMobilityInfo/GetPMProvider': {
      source: 'scooter-cities',
      envelope: TRANSPORT_ENVELOPE,
      select: ({ scooters }) =>
        Object.values(scooters)
          .flatMap((rows) => rows.slice(0, 1))
          .map(({ citycode, cityname, providername }) => ({ citycode, cityname, providername })),
    },
  },
  seedRegion: (region, { places, config, scale }) =>
    Object.fromEntries(
      config.providers
        .filter(({ kind }) => kind === region.kind)
        .filter(({ regions }) => regions.includes(region.id) || regions.includes('nationwide'))
        .map(({ sourceName }, rank) => [
          `${region.sourceCode}-${sourceName}`,
          seedScooters(places, region, sourceName, scale / (1 + 3 * rank)),
        ]),
    ),
  scooterRow,
};
