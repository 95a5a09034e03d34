const { shifted } = require('../stand-in/geometry');
const { emptyDataset, garageRow, scooterRow, seoulRow } = require('../stand-in/rows');
const { PLACES } = require('./rider');

/** Rows at so many kilometres north and east of Seoul City Hall, or of Sejong for a scooter. */
const station = (id, north, east, bikes, name = `1. 대여소 ${id}`) =>
  seoulRow({ id, name, bikes, docks: 15, ...shifted(PLACES.cityHall, north, east) });

const garage = (id, north, east) =>
  garageRow({
    id,
    name: '시청 주차장',
    address: '서울 중구',
    type: '1',
    ...shifted(PLACES.cityHall, north, east),
  });

const scooter = (id, north, east, battery, from = PLACES.sejong) =>
  scooterRow({
    id,
    battery,
    operator: 'GBIKE',
    code: '12',
    city: '세종',
    ...shifted(from, north, east),
  });

const only = (rows) => ({ ...emptyDataset(), ...rows });

module.exports = { garage, only, scooter, station };
