// The faults of a RegionConfig that lie between entries, each of which is valid alone.
import { NATIONWIDE, providersOf, serves } from '../../domain/coverage';
import { GARAGE_SOURCE_KEY } from '../../domain/feeds';
import { quoted } from '../../utils/log';
import { toCode } from '../fieldValues';
import { sourceFor } from '../sources';

/** Names the rows that a provider gets in a region, by only what its source tells apart. */
const listOf = (provider, { sourceKey, sourceCode }) => {
  const { needsSourceCode, needsSourceName } = sourceFor(sourceKey);
  const code = needsSourceCode && toCode(sourceCode);
  return `${sourceKey}/${code}/${needsSourceName && toCode(provider.sourceName)}`;
};

/**
 * Two providers that get the same rows would show each ride twice, so the first keeps them. A later
 * one loses that region, or is left out if it runs garages.
 */
export const withOneOwnerPerList = (providers, regions, problems) => {
  const owners = new Map();
  const rivalFor = (provider, region) => {
    const list = listOf(provider, region);
    if (!owners.has(list)) owners.set(list, provider.id);
    return owners.get(list) === provider.id ? null : owners.get(list);
  };

  return providers.flatMap((provider) => {
    const label = `provider "${provider.id}"`;
    if (provider.kind === 'car') {
      const rival = rivalFor(provider, { sourceKey: GARAGE_SOURCE_KEY });
      if (rival) problems.push(`${label} sourceName: "${rival}" has it. The entry is skipped.`);
      return rival ? [] : [provider];
    }
    const served = regions.filter((region) => region.enabled && serves(provider, region));
    const lost = served.filter((region) => rivalFor(provider, region));
    if (lost.length === 0) return [provider];

    const more = lost.length > 1 ? ` and ${lost.length - 1} more` : '';
    problems.push(
      `${label} regions: in "${lost[0].id}"${more} it would double the rides of ` +
        `"${rivalFor(provider, lost[0])}". It is not searched there.`,
    );
    const dropped = new Set(lost.map(({ id }) => id));
    const ids = provider.regions.includes(NATIONWIDE)
      ? served.map(({ id }) => id)
      : provider.regions;
    return [{ ...provider, regions: ids.filter((id) => !dropped.has(id)) }];
  });
};

/** Entries that do not meet, which is what a mistyped id looks like. */
export const looseEnds = (config, listedRegions) => {
  const known = new Set([NATIONWIDE, ...listedRegions.map((region) => region?.id)]);
  const regionsById = new Map(config.regions.map((region) => [region.id, region]));
  const faultOf = (provider, regionId) => {
    const region = regionsById.get(regionId);
    if (!region) return known.has(regionId) ? null : `no region has the id ${quoted(regionId)}`;
    return serves(provider, region)
      ? null
      : `"${regionId}" is a ${region.kind} region, and this is a ${provider.kind} provider`;
  };
  return [
    ...config.providers.flatMap((provider) =>
      provider.regions
        .map((regionId) => faultOf(provider, regionId))
        .filter(Boolean)
        .map((fault) => `provider "${provider.id}" regions: ${fault}.`),
    ),
    ...config.providers.flatMap(({ id, regions, fleetSizes }) =>
      Object.keys(fleetSizes ?? {})
        .filter((regionId) => !regionsById.has(regionId) && !regions.includes(regionId))
        .map((regionId) => `provider "${id}" fleetSizes: no region has the id "${regionId}".`),
    ),
    ...config.regions
      .filter((region) => region.enabled && providersOf(config, region).length === 0)
      .map(
        ({ id, kind }) => `region "${id}": no ${kind} provider lists it, so it is not searched.`,
      ),
  ];
};
