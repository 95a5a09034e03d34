const { BIKE_ENVELOPE } = require('../portalEnvelopes');
const { seedStations } = require('../seededFleets');

const bikeRow = ({ id, name, lat, lng, bikes, code, city }) => ({
  lcgvmnInstCd: code,
  lcgvmnInstNm: city,
  rntstnId: id,
  rntstnNm: name,
  lat: lat.toFixed(6),
  lot: lng.toFixed(6),
  bcyclTpkctNocs: String(bikes),
});

const select = ({ bikes }, { lcgvmnInstCd }) =>
  lcgvmnInstCd ? (bikes[lcgvmnInstCd] ?? []) : Object.values(bikes).flat();

// A row may bring hours of its own. These are made up.
const selectStations = (dataset, params) =>
  select(dataset, params).map((row) => ({ operBgngHrCn: '05:00', operEndHrCn: '23:59', ...row }));

module.exports = {
  key: 'portal-bike',
  field: 'bikes',
  // By region code.
  hasNamedLists: true,
  portalOperations: {
    '/B551982/pbdo_v2/inf_101_00010002_v2': { envelope: BIKE_ENVELOPE, select },
    '/B551982/pbdo_v2/inf_101_00010001_v2': {
      source: 'bike-stations',
      envelope: BIKE_ENVELOPE,
      select: selectStations,
    },
  },
  seedRegion: (region, seeding) => ({
    [region.sourceCode]: seedStations(region, seeding).map(bikeRow),
  }),
  bikeRow,
};
