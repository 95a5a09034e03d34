import { NATIONWIDE, providersOf } from '../domain/coverage';
import { GARAGE_SOURCE_KEY } from '../domain/feeds';
import { quoted } from '../utils/log';
import { MAX_CONFIG_BYTES } from './limits';
import { CONFIG_FIELDS, PROVIDER_FIELDS, REGION_FIELDS } from './regionConfigSchema';
import { sourceFor } from './sources';

const isBlank = (value) => value === undefined || value === null || value === '';

/** A bad required field costs the whole entry, and a bad optional one only itself. */
const readFields = (raw, { required, optional }, report) => {
  const entry = {};
  let whole = true;
  for (const [name, [schema, expected]] of Object.entries({ ...required, ...optional })) {
    const isRequired = name in required;
    const { success, data } = schema.safeParse(raw?.[name]);
    entry[name] = success ? data : null;
    if (success || (!isRequired && isBlank(raw?.[name]))) continue;
    report(name, `must be ${expected}`, isRequired);
    whole &&= !isRequired;
  }
  return whole ? entry : null;
};

const regionFault = (region) => {
  const source = sourceFor(region.sourceKey);
  if (!source) return ['sourceKey', `${quoted(region.sourceKey)} is unknown to this version`];
  if (source.key === GARAGE_SOURCE_KEY) return ['sourceKey', 'garages have no regions'];
  if (source.kind !== region.kind) return ['kind', `must be ${source.kind} for ${source.key}`];
  if (source.needsSourceCode && !region.sourceCode)
    return ['sourceCode', `${source.key} needs one`];
  return null;
};

const providerFault = (provider, regions) => {
  const nationwide = provider.regions.includes(NATIONWIDE);
  if (provider.kind === 'car' && !nationwide) return ['regions', `must be ["${NATIONWIDE}"]`];
  const sourceKeys = regions
    .filter(
      ({ id, kind }) => kind === provider.kind && (nationwide || provider.regions.includes(id)),
    )
    .map(({ sourceKey }) => sourceKey);
  const needy = (provider.kind === 'car' ? [GARAGE_SOURCE_KEY] : sourceKeys).find(
    (key) => sourceFor(key).needsSourceName,
  );
  return needy && !provider.sourceName ? ['sourceName', `${needy} needs one`] : null;
};

const readEntries = (listName, list, { fields, faultOf, problems }) => {
  const entries = [];
  list.forEach((raw, index) => {
    const label = typeof raw?.id === 'string' ? ` ${quoted(raw.id)}` : '';
    const report = (field, message, skipped = true) => {
      const outcome = skipped ? 'The entry is skipped.' : 'The field is ignored.';
      problems.push(`${listName}[${index}]${label} ${field}: ${message}. ${outcome}`);
    };
    const entry = readFields(raw, fields, report);
    if (!entry) return;
    const repeated = entries.some(({ id }) => id === entry.id);
    const fault = repeated ? ['id', 'an earlier entry has it'] : faultOf(entry);
    if (fault) report(...fault);
    else entries.push(entry);
  });
  return entries;
};

/** Entries that are valid alone but do not meet, which is what a mistyped id looks like. */
const looseEnds = (config, listedRegions) => {
  const known = new Set([NATIONWIDE, ...listedRegions.map((region) => region?.id)]);
  return [
    ...config.providers.flatMap(({ id, regions }) =>
      regions
        .filter((regionId) => !known.has(regionId))
        .map((regionId) => `provider "${id}" regions: no region has the id ${quoted(regionId)}.`),
    ),
    ...config.regions
      .filter((region) => region.enabled && providersOf(config, region).length === 0)
      .map(
        ({ id, kind }) => `region "${id}": no ${kind} provider lists it, so it is not searched.`,
      ),
  ];
};

/**
 * Validates a RegionConfig. Returns the usable part as `config`, which is null if there is none,
 * and a line in `problems` for each thing left out.
 */
export const readRegionConfig = (raw) => {
  const problems = [];
  const top = readFields(raw, CONFIG_FIELDS, (field, message) =>
    problems.push(`${field}: ${message}. The file is refused.`),
  );
  if (!top) return { config: null, problems };

  const regions = readEntries('regions', top.regions, {
    fields: REGION_FIELDS,
    faultOf: regionFault,
    problems,
  });
  const providers = readEntries('providers', top.providers, {
    fields: PROVIDER_FIELDS,
    faultOf: (provider) => providerFault(provider, regions),
    problems,
  });
  if (providers.length === 0) {
    return {
      config: null,
      problems: [...problems, 'providers: none is valid. The file is refused.'],
    };
  }
  const config = { version: top.version, regions, providers };
  return { config, problems: [...problems, ...looseEnds(config, top.regions)] };
};

/** As `readRegionConfig`, from a file's text. Text that is not JSON also gives `syntaxError`. */
export const readRegionConfigText = (text) => {
  if (text.length > MAX_CONFIG_BYTES) {
    return { config: null, problems: [`The file is over ${MAX_CONFIG_BYTES / 1024} KB.`] };
  }
  let raw;
  try {
    raw = JSON.parse(text);
  } catch (syntaxError) {
    return { config: null, problems: ['The file is not valid JSON.'], syntaxError };
  }
  return readRegionConfig(raw);
};
