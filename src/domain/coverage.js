import { metresBetween, nearestTo } from './distance';
import { isInKorea } from './korea';
import { isUsable } from './mobilityPoint';

export const NATIONWIDE = 'nationwide';

const metresOutside = (region, place) =>
  metresBetween(place, region.centre) - region.boundsRadiusKm * 1000;

export const serves = ({ kind, regions }, region) =>
  kind === region.kind && (regions.includes(region.id) || regions.includes(NATIONWIDE));

export const providersOf = (config, region) =>
  config.providers.filter((provider) => serves(provider, region));

export const garageProviders = (config) => config.providers.filter(({ kind }) => kind === 'car');

export const servedRegions = (config, kind) =>
  config.regions.filter(
    (region) => region.enabled && region.kind === kind && providersOf(config, region).length > 0,
  );

export const regionsInReach = (config, kind, { centre, radiusM }) =>
  isInKorea(centre)
    ? servedRegions(config, kind).filter((region) => metresOutside(region, centre) <= radiusM)
    : [];

export const regionsByNearness = (config, kind, centre) =>
  servedRegions(config, kind).sort((a, b) => metresOutside(a, centre) - metresOutside(b, centre));

const median = (values) => Float64Array.from(values).sort()[Math.floor(values.length / 2)];

/**
 * Where to take a rider who asks to see a region: a real vehicle in the thick of it.
 * The region's own centre can be kilometres from any.
 */
export const landingPoint = (region, points) => {
  const inside = points.filter((point) => metresOutside(region, point) <= 0);
  const usable = inside.filter(isUsable);
  const candidates = usable.length > 0 ? usable : inside;
  const middle = {
    lat: median(candidates.map(({ lat }) => lat)),
    lng: median(candidates.map(({ lng }) => lng)),
  };
  return nearestTo(middle, candidates);
};
