import { metresOutside, servedRegions } from './coverage';
import { nearestTo } from './distance';
import { regionFeeds } from './feeds';
import { SEOUL_CITY_HALL, isInKorea } from './korea';
import { isUsable } from './mobilityPoint';

/**
 * The places that a rider can choose. A city is its first region, plus all the `regions` of that
 * name, since Sejong has one for bikes and one for scooters.
 */
export const citiesOf = (config, kinds = ['bike', 'scooter']) => {
  const regions = kinds.flatMap((kind) => servedRegions(config, kind));
  return regions
    .filter(({ name }, index) => regions.findIndex((other) => other.name === name) === index)
    .map((first) => ({ ...first, regions: regions.filter(({ name }) => name === first.name) }));
};

/** The cities that have any of `kinds`, nearest first. Garages have none, so any city will do. */
export const citiesWith = (config, kinds, centre) => {
  const from = isInKorea(centre) ? centre : SEOUL_CITY_HALL;
  return citiesOf(config, kinds.includes('car') ? undefined : kinds).sort(
    (a, b) => metresOutside(a, from) - metresOutside(b, from),
  );
};

/** The feeds to look for a landing in: those of the kinds that are on, if the city has any. */
export const cityFeeds = (config, { regions }, isOn) =>
  (regions.some(isOn) ? regions.filter(isOn) : regions).flatMap((one) => regionFeeds(config, one));

const median = (values) => Float64Array.from(values).sort()[Math.floor(values.length / 2)];

/**
 * Where to take a rider who asks to see a region: a usable vehicle in the thick of it, or null.
 * The region's own centre can be kilometres from any.
 */
export const landingPoint = (region, points) => {
  const usable = points.filter((point) => isUsable(point) && metresOutside(region, point) <= 0);
  const middle = {
    lat: median(usable.map(({ lat }) => lat)),
    lng: median(usable.map(({ lng }) => lng)),
  };
  return nearestTo(middle, usable);
};
