// For building a dataset by hand. Each row has its source's own field names, and only strings.
const { SOURCES } = require('./sources');
const { garageRow } = require('./sources/garages');
const { bikeRow } = require('./sources/regionalBikes');
const { scooterRow } = require('./sources/scooters');
const { seoulRow } = require('./sources/seoulBikes');

/** A dataset holds each source's rows under that source's `field`. */
const emptyDataset = () =>
  Object.fromEntries(SOURCES.map(({ field, hasNamedLists }) => [field, hasNamedLists ? {} : []]));

module.exports = { seoulRow, bikeRow, scooterRow, garageRow, emptyDataset };
