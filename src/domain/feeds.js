import { garageProviders, providersOf, regionsInReach, servedRegions } from './coverage';
import { cellsCovering, cellsNamedIn } from './garageCells';
import { isInKorea } from './korea';

export const GARAGE_SOURCE_KEY = 'portal-car';

/**
 * A feed is what is fetched and cached as one: one operator in one region, or the garages of one
 * cell. Its key holds all that shapes the request, so a changed config never meets an old reply.
 */
const feedOf = (sourceKey, kind, area, providers) => ({
  key: [
    sourceKey,
    area.id,
    area.sourceCode ?? '',
    ...providers.map(({ id, sourceName }) => `${id}=${sourceName ?? ''}`),
  ].join('/'),
  sourceKey,
  kind,
  area,
  providers,
});

export const regionFeeds = (config, region) =>
  providersOf(config, region).map((provider) =>
    feedOf(region.sourceKey, region.kind, region, [provider]),
  );

const cellFeeds = (config, cells) => {
  const providers = garageProviders(config);
  return providers.length > 0
    ? cells.map((cell) => feedOf(GARAGE_SOURCE_KEY, 'car', cell, providers))
    : [];
};

/** Every garage feed whose reply would hold a search at `centre`, nearest first. */
export const garageFeedsRound = (config, centre, radiusM = 0) =>
  isInKorea(centre) ? cellFeeds(config, cellsCovering({ centre, radiusM })) : [];

/** The feeds whose points have names: every region's stations, and the garages among `keys`. */
export const namedFeeds = (config, keys) => [
  ...servedRegions(config, 'bike').flatMap((region) => regionFeeds(config, region)),
  ...cellFeeds(config, keys.flatMap(cellsNamedIn)).filter(({ key }) => keys.includes(key)),
];

const garageFeeds = (config, { centre, radiusM }, keptCopyOf) => {
  const choices = garageFeedsRound(config, centre, radiusM);
  if (choices.length === 0) return [];
  const held = (state) => choices.find((feed) => keptCopyOf(feed) === state);
  return [held('fresh') ?? held('stale') ?? choices[0]];
};

/**
 * The feeds that a search needs. A kind with none has no coverage there.
 * `keptCopyOf(feed)` says 'fresh', 'stale' or null, so that a kept garage reply is used again.
 */
export const planFeeds = (config, query, keptCopyOf = () => null) =>
  query.kinds.flatMap((kind) =>
    kind === 'car'
      ? garageFeeds(config, query, keptCopyOf)
      : regionsInReach(config, kind, query).flatMap((region) => regionFeeds(config, region)),
  );
