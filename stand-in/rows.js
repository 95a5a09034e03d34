// One row of each service, in its own field names. The services send every value as a string.

const seoulRow = ({ id, name, lat, lng, bikes, docks }) => ({
  rackTotCnt: String(docks),
  stationName: name,
  parkingBikeTotCnt: String(bikes),
  shared: String(Math.round((100 * bikes) / docks)),
  stationLatitude: lat.toFixed(8),
  stationLongitude: lng.toFixed(8),
  stationId: id,
});

const bikeRow = ({ id, name, lat, lng, bikes, code, city }) => ({
  lcgvmnInstCd: code,
  lcgvmnInstNm: city,
  rntstnId: id,
  rntstnNm: name,
  lat: lat.toFixed(6),
  lot: lng.toFixed(6),
  bcyclTpkctNocs: String(bikes),
});

const scooterRow = ({ id, lat, lng, battery, operator, code, city }) => ({
  vehicleid: id,
  providername: operator,
  citycode: code,
  cityname: city,
  longitude: lng.toFixed(8),
  latitude: lat.toFixed(8),
  battery: String(battery),
});

const garageRow = ({ id, name, address, lat, lng, type }) => ({
  zoneId: id,
  zoneName: name,
  address,
  latitude: lat.toFixed(6),
  longitude: lng.toFixed(6),
  type,
});

/** Regional bikes are kept by region code, and scooters by `<city code>-<operator>`. */
const emptyDataset = () => ({ seoul: [], bikes: {}, scooters: {}, garages: [] });

module.exports = { seoulRow, bikeRow, scooterRow, garageRow, emptyDataset };
