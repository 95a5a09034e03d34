import { metresBetween } from './distance';
import { isInKorea } from './korea';

export const NATIONWIDE = 'nationwide';

export const metresOutside = (region, place) =>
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
