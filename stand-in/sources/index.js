/**
 * The stand-in's side of each data source:
 * - `key` is the app's `sourceKey`, and the name of the source's folder of recordings.
 * - `field` is where a dataset holds its rows: one list, or with `hasNamedLists` several by name.
 * - `portalOperations` (by path) or `seoulLists` (by name) are the calls that it answers. The two
 *   protocol modules describe them.
 * - `seedRegion(region, seeding)` or `seedNationwide(seeding)` makes up rows in the shape of
 *   `field`. `seeding` is `{ places, config, scale }`.
 */
const SOURCES = [
  require('./seoulBikes'),
  require('./regionalBikes'),
  require('./scooters'),
  require('./garages'),
];

/** The calls of one protocol, each with the name that `tell` knows it by as `source`. */
const callsOf = (protocol) =>
  new Map(
    SOURCES.flatMap(({ key, [protocol]: calls = {} }) =>
      Object.entries(calls).map(([address, call]) => [address, { source: key, ...call }]),
    ),
  );

module.exports = {
  SOURCES,
  PORTAL_OPERATIONS: callsOf('portalOperations'),
  SEOUL_LISTS: callsOf('seoulLists'),
};
