const { seedStations } = require('../seededFleets');

const seoulRow = ({ id, name, lat, lng, bikes, docks }) => ({
  rackTotCnt: String(docks),
  stationName: name,
  parkingBikeTotCnt: String(bikes),
  shared: String(Math.round((100 * bikes) / docks)),
  stationLatitude: lat.toFixed(8),
  stationLongitude: lng.toFixed(8),
  stationId: id,
});

module.exports = {
  key: 'seoul-bike',
  field: 'seoul',
  seoulLists: { bikeList: { wrapper: 'rentBikeStatus', select: ({ seoul }) => seoul } },
  seedRegion: (region, seeding) =>
    seedStations(region, seeding).map((station, index) =>
      seoulRow({ ...station, name: `${index + 101}. ${station.name}` }),
    ),
  seoulRow,
};
