import { metresOutside, servedRegions } from './coverage';
import { regionFeeds } from './feeds';
import { isWanted } from './filters';
import { SEOUL_CITY_HALL, isInKorea } from './korea';

// About an hour's journey.
const NEARBY_CITY_M = 50000;

/**
 * The places that a rider can choose. A city is its first region, plus all the `regions` of that
 * name, since Sejong has one for bikes and one for scooters.
 */
export const citiesOf = (config, kinds = ['bike', 'scooter']) => {
  const regions = kinds.flatMap((kind) => servedRegions(config, kind));
  return regions
    .filter(({ name }, index) => regions.findIndex((other) => other.name === name) === index)
    .map((first) => ({
      ...first,
      // The same whichever kinds are asked for.
      id: config.regions.find(({ name }) => name === first.name).id,
      regions: regions.filter(({ name }) => name === first.name),
    }));
};

/** The cities that have any of `kinds`, nearest first. Garages have none, so any city will do. */
export const citiesWith = (config, kinds, centre) => {
  const from = isInKorea(centre) ? centre : SEOUL_CITY_HALL;
  return citiesOf(config, kinds.includes('car') ? undefined : kinds).sort(
    (a, b) => metresOutside(a, from) - metresOutside(b, from),
  );
};

/** From abroad every city is far, and the map is only for looking. */
export const isHoursAway = (city, centre) =>
  isInKorea(centre) && metresOutside(city, centre) > NEARBY_CITY_M;

/** The feeds to look for a landing in: those that the rider has on, if the city has any. */
export const cityFeeds = (config, { regions }, { kinds, filters }) => {
  const feeds = regions.flatMap((region) => regionFeeds(config, region));
  const on = feeds.filter((feed) => kinds.includes(feed.kind) && isWanted(feed, filters));
  return on.length > 0 ? on : feeds;
};
