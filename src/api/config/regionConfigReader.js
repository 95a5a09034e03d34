import { NATIONWIDE, serves } from '../../domain/coverage';
import { GARAGE_SOURCE_KEY } from '../../domain/feeds';
import { quoted } from '../../utils/log';
import { busiestSearch } from './busiestSearch';
import { MAX_CONFIG_BYTES, MAX_FEEDS_PER_SEARCH, MAX_LISTED_REGIONS } from '../limits';
import { looseEnds, withOneOwnerPerList } from './regionConfigLinks';
import { CONFIG_FIELDS, PROVIDER_FIELDS, REGION_FIELDS } from './regionConfigSchema';
import { sourceFor } from '../sources';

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
    .filter((region) => serves(provider, region))
    .map(({ sourceKey }) => sourceKey);
  const needy = (provider.kind === 'car' ? [GARAGE_SOURCE_KEY] : sourceKeys).find(
    (key) => sourceFor(key).needsSourceName,
  );
  return needy && !provider.sourceName ? ['sourceName', `${needy} needs one`] : null;
};

/** Says which field an unknown name may stand for, or gives null for a known one. */
const unknownNameFault = (name, known) => {
  if (known.includes(name)) return null;
  const typed = name.toLowerCase().replace(/[^a-z]/g, '');
  const meant = known.find((field) => field.toLowerCase() === typed);
  return meant ? `must be spelt ${meant}` : 'no field has this name';
};

const readEntries = (listName, list, { fields, faultOf, problems }) => {
  const known = Object.keys({ ...fields.required, ...fields.optional });
  const entries = new Map();
  list.forEach((raw, index) => {
    const label = typeof raw?.id === 'string' ? ` ${quoted(raw.id)}` : '';
    const report = (field, message, skipped = true) => {
      const outcome = skipped ? 'The entry is skipped.' : 'The field is ignored.';
      problems.push(`${listName}[${index}]${label} ${field}: ${message}. ${outcome}`);
    };
    const entry = readFields(raw, fields, report);
    for (const name of raw && typeof raw === 'object' && !Array.isArray(raw)
      ? Object.keys(raw)
      : []) {
      const fault = unknownNameFault(name, known);
      if (fault) report(quoted(name), fault, false);
    }
    if (!entry) return;
    const fault = entries.has(entry.id) ? ['id', 'an earlier entry has it'] : faultOf(entry);
    if (fault) report(...fault);
    else entries.set(entry.id, entry);
  });
  return Array.from(entries.values());
};

const countListedRegions = (providers) =>
  providers.reduce((sum, raw) => sum + (Array.isArray(raw?.regions) ? raw.regions.length : 0), 0);

/**
 * Validates a RegionConfig. Returns the usable part as `config`, which is null if there is none,
 * and a line in `problems` for each thing left out.
 */
export const readRegionConfig = (raw) => {
  const problems = [];
  // The cause of a refusal goes first, since the log takes only the first few problems.
  const refusal = (cause) => ({
    config: null,
    problems: [`${cause}. The file is refused.`, ...problems],
  });
  const top = readFields(raw, CONFIG_FIELDS, (field, message) =>
    problems.push(`${field}: ${message}. The file is refused.`),
  );
  if (!top) return { config: null, problems };
  if (countListedRegions(top.providers) > MAX_LISTED_REGIONS) {
    return refusal(`providers: together they list over ${MAX_LISTED_REGIONS} region ids`);
  }

  const regions = readEntries('regions', top.regions, {
    fields: REGION_FIELDS,
    faultOf: regionFault,
    problems,
  });
  if (regions.length === 0 && top.regions.length > 0) return refusal('regions: none is valid');
  const listed = readEntries('providers', top.providers, {
    fields: PROVIDER_FIELDS,
    faultOf: (provider) => providerFault(provider, regions),
    problems,
  });
  if (listed.length === 0) return refusal('providers: none is valid');

  const providers = withOneOwnerPerList(listed, regions, problems);
  const config = { version: top.version, regions, providers };
  const { feeds, region } = busiestSearch(config, MAX_FEEDS_PER_SEARCH);
  if (feeds > MAX_FEEDS_PER_SEARCH) {
    return refusal(
      `region "${region.id}": one search there could read ${feeds} feeds, and the limit is ${MAX_FEEDS_PER_SEARCH}`,
    );
  }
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
