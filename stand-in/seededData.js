const { emptyDataset } = require('./rows');
const { createSeededPlaces } = require('./seededPlaces');
const { SOURCES } = require('./sources');

/**
 * Plausible rows for a RegionConfig, at `scale` times today's real size. A region whose source the
 * stand-in does not have gets none.
 */
const seedDataset = (config, { scale = 1, seed = 2027 } = {}) => {
  const seeding = { places: createSeededPlaces(seed), config, scale };
  const dataset = emptyDataset();
  const add = ({ field, hasNamedLists }, rows) => {
    dataset[field] = hasNamedLists ? { ...dataset[field], ...rows } : rows;
  };
  for (const region of config.regions) {
    const source = SOURCES.find(({ key }) => key === region.sourceKey);
    if (source?.seedRegion) add(source, source.seedRegion(region, seeding));
  }
  for (const source of SOURCES) {
    if (source.seedNationwide) add(source, source.seedNationwide(seeding));
  }
  return dataset;
};

module.exports = { seedDataset };
